import { randomUUID } from 'node:crypto';
import { getBalance } from '@wallet/domain';
import { onTestFinished } from 'vitest';
import { buildPaymentRequest } from './requests.ts';
import { createTestUser, treasuryApi } from './test-server.ts';

/** Previews a payment, by default from dollars, and builds the transfer that accepts the preview. */
export async function prepareTransfer(user, destination, fields) {
  const request = { destination, currency: 'USD', ...fields };
  const { amount, feeAmount, quoteId } = await user.api.previewTransfer(request);
  return buildPaymentRequest({ ...request, amount, maxFeeAmount: feeAmount, quoteId });
}

export async function payAtQuote(user, destination, fields) {
  return user.api.createTransfer(await prepareTransfer(user, destination, fields));
}

export async function getBalances(user) {
  const { usdCents, btcSats } = await user.api.getWallet();
  return { usdCents, btcSats };
}

export async function createDollarRecipient(options) {
  const user = await createTestUser(options);
  await user.api.updateWallet({ receiveAs: 'USD' });
  return user;
}

/** Withdraws the treasury's inventory, down to `remainingAmount`, until the current test ends. */
export async function reduceInventoryTo(remainingAmount, currency = 'USD') {
  const funding = { currency, amount: getBalance(await treasuryApi.getInventory(), currency) - remainingAmount };
  await treasuryApi.recordFunding({ ...funding, id: randomUUID(), type: 'withdraw' });
  onTestFinished(() => treasuryApi.recordFunding({ ...funding, id: randomUUID(), type: 'deposit' }));
}
