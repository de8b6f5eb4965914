import { randomBytes } from 'node:crypto';
import { LND_TEST_VARIABLES } from './lnd-variables.ts';

function generateKey() {
  return randomBytes(32).toString('hex');
}

/** Builds a valid production environment in which every service address is on loopback. */
export function buildProductionVariables(overrides) {
  return {
    DATABASE_URL: 'postgresql://localhost/wallet',
    TLS_PROXY_ADDRESSES: '127.0.0.1',
    PIN_PEPPER: generateKey(),
    ENCRYPTION_KEY: generateKey(),
    HASH_KEY: generateKey(),
    TREASURY_API_KEY: generateKey(),
    LIGHTNING_ADDRESS_DOMAIN: 'wallet.example.com',
    SUPPORT_PHONE: '+50322000000',
    SUPPORT_EMAIL: 'support@example.com',
    PUSH_API_URL: 'https://127.0.0.1',
    PUSH_ACCESS_TOKEN: generateKey(),
    SMTP_HOST: '127.0.0.1',
    SMTP_USER: 'wallet',
    SMTP_PASSWORD: 'password',
    SMS_FROM_ADDRESS: 'wallet@example.com',
    SMS_ADDRESS_TEMPLATE: '{digits}@sms.example.com',
    BANK_API_URL: 'https://127.0.0.1',
    BANK_API_KEY: generateKey(),
    TAX_API_URL: 'https://127.0.0.1',
    TAX_API_KEY: generateKey(),
    ...LND_TEST_VARIABLES,
    ...overrides,
  };
}
