import { DEFAULT_CONDITIONS } from '@wallet/dev/fakes/lnd/wallet-methods.ts';
import { parseDestination } from '@wallet/domain';
import { afterEach, vi } from 'vitest';
import { scanChain } from '../src/features/onchain/index.ts';
import { buildPaymentRequest } from './requests.ts';
import { createTestUser, testContext } from './test-server.ts';

export const fakeLnd = testContext.fakes.lnd;

afterEach(async () => {
  vi.restoreAllMocks();
  Object.assign(fakeLnd.conditions, DEFAULT_CONDITIONS);
  await fakeLnd.setOnline(true);
});

export function buildBitcoinRequest(destination, overrides) {
  return buildPaymentRequest({ destination, currency: 'BTC', ...overrides });
}

export function sendBitcoin(user, destination, overrides) {
  return user.api.createTransfer(buildBitcoinRequest(destination, overrides));
}

export function previewBitcoin(user, destination, overrides) {
  return user.api.previewTransfer({ destination, currency: 'BTC', ...overrides });
}

export async function getSats(user) {
  return (await user.api.getWallet()).btcSats;
}

export function parseRegtestDestination(text) {
  return parseDestination(text, { network: 'regtest' });
}

/** Creates a user with an empty wallet, and an invoice of that user. */
export async function createRecipient(invoiceRequest) {
  const recipient = await createTestUser();
  return { recipient, invoice: await recipient.api.createInvoice(invoiceRequest) };
}

export async function mineAndScan(blockCount, options) {
  await fakeLnd.mineBlocks(blockCount, options);
  await scanChain(testContext);
}

/** Returns the sum that the journal entries of `operationId` have posted to `accountId`. */
export async function sumPostings(accountId, operationId) {
  const postings = await testContext.database
    .selectFrom('postings')
    .innerJoin('journalEntries', 'journalEntries.id', 'postings.entryId')
    .select('amount')
    .where((builder) => builder.and({ accountId, operationId }))
    .execute();
  return postings.reduce((sum, posting) => sum + posting.amount, 0);
}
