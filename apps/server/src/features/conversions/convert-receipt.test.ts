import { expect, it } from 'vitest';
import { sendBitcoin } from '../../../test/bitcoin.ts';
import { payFromOutside } from '../../../test/businesses.ts';
import { createDollarRecipient, getBalances, reduceInventoryTo } from '../../../test/either-balance.ts';
import { countConcurrentOutcomes } from '../../../test/requests.ts';
import { advanceTime, createTestUser, setRate, testContext } from '../../../test/test-server.ts';

async function receiveSats(user, request, beforePayment) {
  const invoice = await user.api.createInvoice({ rail: 'lightning', amountSats: 20_000, ...request });
  await beforePayment?.();
  await payFromOutside(invoice);
  return (await user.api.getInvoice(invoice.id)).transaction;
}

it('receives bitcoin by default', async () => {
  expect(await receiveSats(await createTestUser())).toMatchObject({ currency: 'BTC', amount: 20_000 });
});

it('converts at the rate of the settlement, rounding down', async () => {
  const transaction = await receiveSats(await createDollarRecipient(), {}, () => setRate(67_114.09));

  expect(transaction).toMatchObject({ currency: 'USD', amount: 1342, counterAmount: 20_000, rateUsdPerBtc: 67_114.09 });
});

it.each([
  ['USD', createTestUser],
  ['BTC', createDollarRecipient],
])('lets an invoice override the setting with %s', async (receiveAs, createUser) => {
  expect(await receiveSats(await createUser(), { receiveAs })).toMatchObject({ currency: receiveAs });
});

it('does not change the setting of another user’s wallet', async () => {
  const { id: walletId } = await (await createTestUser()).api.getWallet();

  const response = (await createTestUser()).api.updateWallet({ walletId, receiveAs: 'USD' });

  await expect(response).rejects.toMatchObject({ code: 'not_found' });
});

it.each([
  ['receipt_rate_unavailable', 20_000, () => advanceTime({ minutes: 5 })],
  ['receipt_too_small', 19, undefined],
  ['receipt_limit_exceeded', 20_000_020, undefined],
  ['receipt_capacity_exceeded', 20_000, () => reduceInventoryTo(999)],
  ['receipt_capacity_exceeded', 40_000, () => (testContext.config.hourlyNetConversionLimitCents = 1)],
])('credits bitcoin with the reason %s for %i sats', async (unconvertedReason, amountSats, beforePayment) => {
  const transaction = await receiveSats(await createDollarRecipient(), { amountSats }, beforePayment);

  expect(transaction).toMatchObject({ status: 'completed', currency: 'BTC', amount: amountSats, unconvertedReason });
});

it('keeps concurrent receipts within the daily limit', async () => {
  const user = await createDollarRecipient();

  await countConcurrentOutcomes(4, () => receiveSats(user, { amountSats: 8_000_000 }));

  expect(await getBalances(user)).toEqual({ usdCents: 800_000, btcSats: 16_000_000 });
});

it('converts sats that are sent to a username', async () => {
  const recipient = await createDollarRecipient();

  await sendBitcoin(await createTestUser({ btcSats: 20_000 }), recipient.username, { amount: 20_000 });

  expect(await getBalances(recipient)).toEqual({ usdCents: 1000, btcSats: 0 });
});

it('completes converted payments in opposite directions without a deadlock', async () => {
  const users = [await createDollarRecipient({ btcSats: 20_000 }), await createDollarRecipient({ btcSats: 20_000 })];
  const invoices = await Promise.all(users.map(({ api }) => api.createInvoice({ rail: 'onchain' })));
  const destinations = [users[1].username, users[0].username, invoices[1].address, invoices[0].address];

  const outcomes = await countConcurrentOutcomes(12, (index) =>
    sendBitcoin(users[index % 2], destinations[index % 4], { amount: 1000 }),
  );

  expect(outcomes).toEqual({ ok: 12 });
});
