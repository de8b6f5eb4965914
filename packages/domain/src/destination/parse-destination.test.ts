import { expect, it } from 'vitest';
import { buildPaymentLink, parseDestination } from '../index.ts';

it.each([
  '7012-3456',
  '+503 7012 3456',
  '(+503) 7012 3456',
  '50370123456',
  '\u202A+503\u00A07012‑3456\u202C',
  'tel:70123456',
])('parses %j as the same phone number', (input) => {
  expect(parseDestination(input, { network: 'regtest' })).toEqual({ type: 'phone', phone: '+50370123456' });
});

it('parses a foreign phone number', () => {
  expect(parseDestination('+1 (213) 373-4253', { network: 'regtest' })).toEqual({
    type: 'phone',
    phone: '+12133734253',
  });
});

it.each(['ana', '@ana', ' @Ana\n', buildPaymentLink('ana'), `Pay me. I’m @ana: ${buildPaymentLink('ana')}`])(
  'parses %j as the same username',
  (input) => {
    expect(parseDestination(input, { network: 'regtest' })).toEqual({ type: 'username', username: 'ana' });
  },
);

it.each([
  { input: '7012-345', reason: 'invalid_phone' },
  { input: '@a', reason: 'invalid_username' },
  { input: 'https://other.example/ana', reason: 'invalid_destination' },
  { input: 'call 7012 3456', reason: 'invalid_destination' },
  { input: 'an\u0000a', reason: 'invalid_destination' },
  { input: '', reason: 'invalid_destination' },
])('rejects $input with $reason', ({ input, reason }) => {
  expect(parseDestination(input, { network: 'regtest' })).toEqual({ type: 'invalid', reason });
});
