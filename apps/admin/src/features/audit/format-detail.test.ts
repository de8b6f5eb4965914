import { createInstance } from 'i18next';
import { expect, it } from 'vitest';
import { RESOURCES } from '../../i18n/resources.ts';
import { DETAIL_NAMESPACES, formatDetail } from './format-detail.ts';

const i18n = createInstance();
await i18n.init({ lng: 'es', resources: RESOURCES });
const t = i18n.getFixedT('es', DETAIL_NAMESPACES);

it.each([
  ['role', { role: 'treasuryOperator' }, 'Tesorería'],
  ['cause', { cause: 'wrongPassword' }, 'Contraseña incorrecta'],
  ['isApplied', { isApplied: false }, 'No aplicado'],
  ['reason', { status: 'rejected', reason: 'duplicateId' }, 'Otra billetera usa este DUI'],
])('translates the code in %s', (name, details, expectedText) => {
  expect(formatDetail(t, details, name)).toBe(expectedText);
});

it.each([
  ['usdCents', { usdCents: 6000 }, '$60.00'],
  ['receivedSats', { receivedSats: 1600 }, '1,600 sats'],
  ['usdPerBtc', { usdPerBtc: 81_500.5 }, '$81,500.50'],
  ['amount', { amount: -2500, source: 'bank' }, '−$25.00'],
  ['amount', { amount: -2500, source: 'node' }, '−2,500 sats'],
  ['amount', { amount: 2500, currency: 'BTC' }, '2,500 sats'],
])('formats %s of %j with its unit', (name, details, expectedText) => {
  expect(formatDetail(t, details, name)).toBe(expectedText);
});

it('keeps an operator’s reason that equals a code', () => {
  expect(formatDetail(t, { reason: 'duplicateId' }, 'reason')).toBe('duplicateId');
});

it('keeps a code that has no translation', () => {
  expect(formatDetail(t, { cause: 'newCause' }, 'cause')).toBe('newCause');
});
