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

it('accepts a worker without TLS settings', () => {
  const variables = buildProductionVariables({ PROCESS_ROLE: 'worker', TLS_PROXY_ADDRESSES: undefined });

  expect(parseEnvironment(variables)).toHaveProperty('environment');
});

it('reports every error at once', () => {
  const { errors } = parseEnvironment(buildProductionVariables({ PIN_PEPPER: '', TLS_PROXY_ADDRESSES: '' }));

  expect(errors).toEqual(['PIN_PEPPER: is required', expect.stringContaining('TLS_CERT_FILE: is required')]);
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
  { overrides: { TLS_PROXY_ADDRESSES: '0.0.0.0/0' }, expected: 'TLS_PROXY_ADDRESSES: must not contain a /0 range' },
  { overrides: { BANK_CA_FILE: import.meta.dirname }, expected: 'BANK_CA_FILE: must be the path of a readable file' },
  {
    overrides: { TLS_CERT_FILE: import.meta.filename, TLS_KEY_FILE: import.meta.filename },
    expected: 'TLS_KEY_FILE: must be the PEM private key',
  },
  { overrides: { NODE_TLS_REJECT_UNAUTHORIZED: '0' }, expected: 'NODE_TLS_REJECT_UNAUTHORIZED: must not be 0' },
  {
    overrides: { HASH_KEY: '0123456789abcdef'.repeat(4), TREASURY_API_KEY: '0123456789abcdef'.repeat(4) },
    expected: 'TREASURY_API_KEY: must differ from HASH_KEY',
  },
])('reports $expected', ({ overrides, expected }) => {
  expect(parseEnvironment(buildProductionVariables(overrides))).toEqual({
    errors: [expect.stringContaining(expected)],
  });
});
