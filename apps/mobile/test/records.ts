import { randomUUID } from 'node:crypto';
import { encodeLnurl } from '@wallet/domain';
import { SERVER_TIME } from './api-stub.ts';

export const PIN = '246810';
export const RECIPIENT = { username: 'carlos', displayName: 'Carlos R.', isFirstPayment: false };

export function buildUser(overrides) {
  const security = { biometricsOn: false, lockedUntil: null, isPinResetRequired: false, paymentsBlockedUntil: null };
  const identity = { fullName: 'Ana Mejía', kycStatus: 'approved', kycRejectionReason: null };
  return {
    id: 'user-id',
    phone: '+50370000001',
    username: 'ana',
    createdAt: SERVER_TIME,
    ...identity,
    ...security,
    ...overrides,
  };
}

export function buildWallet(overrides) {
  return {
    id: 'wallet-id',
    ownerType: 'user',
    ownerId: 'user-id',
    usdCents: 12_000,
    btcSats: 50_000,
    receiveAs: 'BTC',
    lightningAddress: 'ana@wallet.example',
    lnurl: encodeLnurl('https://wallet.example/.well-known/lnurlp/ana'),
    lastActivityAt: null,
    isFrozen: false,
    pauses: [],
    ...overrides,
  };
}

export function buildTransaction(overrides) {
  return {
    id: randomUUID(),
    walletId: 'wallet-id',
    type: 'send',
    currency: 'USD',
    amount: 400,
    feeAmount: 0,
    outputAmount: null,
    rail: 'internal',
    status: 'completed',
    counterparty: RECIPIENT.displayName,
    counterpartyUsername: RECIPIENT.username,
    note: '',
    rateUsdPerBtc: null,
    externalRef: null,
    failureReason: null,
    createdAt: SERVER_TIME,
    updatedAt: SERVER_TIME,
    ...overrides,
  };
}

export function buildPage(items) {
  return { items, nextCursor: null };
}
