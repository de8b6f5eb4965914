import { expect, it } from 'vitest';
import { buildProductionVariables } from '../../test/production-variables.ts';
import { parseEnvironment } from './environment.ts';

it('accepts a complete environment', () => {
  expect(parseEnvironment(buildProductionVariables())).toMatchObject({ environment: { PORT: 4000 } });
});

it('accepts a remote database with sslmode=verify-full', () => {
  const variables = buildProductionVariables({
    DATABASE_URL: 'postgresql://db.example.com/wallet?sslmode=verify-full',
  });

  expect(parseEnvironment(variables)).toHaveProperty('environment');
});

it.each([
  { overrides: { PIN_PEPPER: '' }, expected: 'PIN_PEPPER: is required' },
  { overrides: { ENCRYPTION_KEY: 'secret' }, expected: 'ENCRYPTION_KEY: must be 64 hex digits' },
  { overrides: { HASH_KEY: '0'.repeat(64) }, expected: 'HASH_KEY: must be random' },
  {
    overrides: { DATABASE_URL: 'postgresql://db.example.com/wallet' },
    expected: 'DATABASE_URL: must have sslmode=verify-full',
  },
  {
    overrides: { DATABASE_URL: 'postgresql://db.example.com/wallet?sslmode=no-verify' },
    expected: 'DATABASE_URL: must have sslmode=verify-full for a database on another host',
  },
  { overrides: { SMS_ADDRESS_TEMPLATE: 'sms@example.com' }, expected: 'SMS_ADDRESS_TEMPLATE: must look like' },
  { overrides: { BANK_API_URL: 'http://127.0.0.1' }, expected: 'BANK_API_URL: must be an https:// URL' },
  { overrides: { TLS_PROXY_ADDRESSES: undefined }, expected: 'TLS_CERT_FILE: is required' },
])('reports $expected', ({ overrides, expected }) => {
  expect(parseEnvironment(buildProductionVariables(overrides))).toEqual({
    errors: [expect.stringContaining(expected)],
  });
});
