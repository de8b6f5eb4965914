import { beforeEach, describe, expect, it } from 'vitest';
import { createRecipient, fakeLnd } from '../../../test/bitcoin.ts';
import { getBalances, payAtQuote, prepareTransfer, reduceInventoryTo } from '../../../test/either-balance.ts';
import { convertAmount, countConcurrentOutcomes } from '../../../test/requests.ts';
import { advanceTime, createTestUser, setRate, testContext } from '../../../test/test-server.ts';
import { runWorkerAfter } from '../../../test/worker.ts';
import { getSendLimit } from '../bitcoin/index.ts';
import { getConversionLimit } from '../conversions/index.ts';

let user;
beforeEach(async () => {
  user = await createTestUser({ usdCents: 10_000 });
});

/** By default 20,000 sats, which cost $10.00 and have a fee limit of 100 sats, or $0.05. */
function createInvoice(overrides) {
  return fakeLnd.createInvoice({ amountMsat: 20_000_000, ...overrides });
}

describe('preview', () => {
  it('states the debit in cents, rounded up, with its locked rate', async () => {
    await setRate(67_114.09);

    const preview = await user.api.previewTransfer({ destination: await createInvoice(), currency: 'USD' });

    expect(preview).toMatchObject({ amount: 1343, feeAmount: 7, counterAmount: 20_000, rateUsdPerBtc: 67_114.09 });
  });

  it('takes the fee limit out of Send all', async () => {
    const destination = await createInvoice({ amountMsat: 0 });

    const preview = await user.api.previewTransfer({ destination, currency: 'USD', sendAll: true });

    expect(preview).toMatchObject({ amount: 9950, feeAmount: 50, counterAmount: 199_000 });
  });

  it('needs a fresh rate', async () => {
    await advanceTime({ minutes: 5 });

    await expect(prepareTransfer(user, await createInvoice())).rejects.toMatchObject({ code: 'rate_unavailable' });
  });
});

it('debits 1 cent for a 10-sat invoice', async () => {
  await payAtQuote(user, await createInvoice({ amountMsat: 10_000 }));

  expect(await getBalances(user)).toEqual({ usdCents: 9999, btcSats: 0 });
});

it('returns the unused fee in dollars', async () => {
  await payAtQuote(user, await createInvoice({ feeMsat: 21_000 }));

  expect(await getBalances(user)).toEqual({ usdCents: 8998, btcSats: 0 });
});

it('pays at the locked rate after the price moves', async () => {
  const request = await prepareTransfer(user, await createInvoice());
  await setRate(54_000);

  const transaction = await user.api.createTransfer(request);

  expect(transaction).toMatchObject({ status: 'completed', currency: 'USD', amount: 1000, rateUsdPerBtc: 50_000 });
});

it('rounds down the sats that a chosen dollar amount buys', async () => {
  await setRate(67_114.09);

  const transaction = await payAtQuote(user, await createInvoice({ amountMsat: 0 }), { amount: 500 });

  expect(transaction).toMatchObject({ amount: 500, counterAmount: 7450 });
});

it('debits once for concurrent repeats of a request', async () => {
  const request = await prepareTransfer(user, await createInvoice());

  expect(await countConcurrentOutcomes(4, () => user.api.createTransfer(request))).toEqual({ ok: 4 });
  expect(await getBalances(user)).toEqual({ usdCents: 9000, btcSats: 0 });
});

it.each([
  ['quote_expired', () => advanceTime({ seconds: 30 })],
  ['quote_not_found', () => user.api.createQuote({ direction: 'usdToBtc', inputAmount: 100 })],
  ['conversion_capacity_exceeded', () => reduceInventoryTo(20_000, 'BTC')],
])('moves nothing after %s', async (code, invalidatePreview) => {
  const request = await prepareTransfer(user, await createInvoice());
  await invalidatePreview();

  await expect(user.api.createTransfer(request)).rejects.toMatchObject({ code });
  expect(await getBalances(user)).toEqual({ usdCents: 10_000, btcSats: 0 });
});

it('rejects a transfer without its quote', async () => {
  const request = { ...(await prepareTransfer(user, await createInvoice())), quoteId: undefined };

  await expect(user.api.createTransfer(request)).rejects.toMatchObject({ code: 'invalid_request' });
});

it('rejects a fee limit that its quote does not cover', async () => {
  const request = { ...(await prepareTransfer(user, await createInvoice())), maxFeeAmount: 6 };

  await expect(user.api.createTransfer(request)).rejects.toMatchObject({ code: 'quote_not_found' });
});

it('converts nothing if the balance cannot cover the fee limit', async () => {
  const response = payAtQuote(user, await createInvoice({ amountMsat: 200_000_000 }));

  await expect(response).rejects.toMatchObject({ code: 'insufficient_balance' });
  expect(await getBalances(user)).toEqual({ usdCents: 10_000, btcSats: 0 });
});

it('returns exactly the debited dollars when there is no route', async () => {
  await setRate(67_114.09);

  await payAtQuote(user, await createInvoice({ outcome: 'fail' }));

  expect(await getBalances(user)).toEqual({ usdCents: 10_000, btcSats: 0 });
});

it.each([
  ['succeed', 999_000],
  ['fail', 1_000_000],
])('after the outcome %s leaves %i cents of both daily limits', async (outcome, remainingCents) => {
  const { walletId } = await payAtQuote(user, await createInvoice({ outcome }));

  const query = [testContext.database, walletId, testContext.clock.getNow()];
  expect(await getConversionLimit(...query)).toMatchObject({ remainingCents });
  expect(await getSendLimit(...query)).toMatchObject({ remainingCents });
});

describe('a held payment', () => {
  let transaction;
  beforeEach(async () => {
    transaction = await payAtQuote(user, await createInvoice({ outcome: 'hold' }));
  });

  async function resolveAfter(duration, outcome) {
    await advanceTime(duration);
    await fakeLnd.resolveHeldPayment(transaction.externalRef, outcome);
    await runWorkerAfter({ seconds: 1 });
  }

  it('returns dollars if it fails within 5 minutes during a longer worker outage', async () => {
    await advanceTime({ seconds: 1 });
    await fakeLnd.resolveHeldPayment(transaction.externalRef, 'reject');

    await runWorkerAfter({ minutes: 6 });

    expect(await getBalances(user)).toEqual({ usdCents: 10_000, btcSats: 0 });
  });

  it('returns its sats if it fails late at a node that deletes failed HTLCs', async () => {
    await advanceTime({ minutes: 6 });
    await fakeLnd.resolveHeldPayment(transaction.externalRef, 'reject');
    await fakeLnd.deleteFailedAttempts();

    await runWorkerAfter({ seconds: 1 });

    expect(await getBalances(user)).toEqual({ usdCents: 8995, btcSats: 20_100 });
  });

  it('returns dollars if it fails at 5 minutes, whatever the price', async () => {
    await setRate(46_000);

    await resolveAfter({ minutes: 5 }, 'reject');

    expect(await getBalances(user)).toEqual({ usdCents: 10_000, btcSats: 0 });
  });

  it('returns its sats if it fails later, even with an empty treasury', async () => {
    await reduceInventoryTo(0, 'BTC');

    await resolveAfter({ minutes: 5, seconds: 1 }, 'reject');

    expect(await getBalances(user)).toEqual({ usdCents: 8995, btcSats: 20_100 });
  });

  it('explains why it returned sats', async () => {
    await resolveAfter({ hours: 1 }, 'reject');

    expect(await user.api.getTransaction(transaction.id)).toMatchObject({
      status: 'failed',
      returnedSats: 20_100,
      unconvertedReason: 'returned_as_bitcoin',
    });
  });

  it('returns its unused fee in sats if it succeeds late', async () => {
    await resolveAfter({ hours: 1 }, 'succeed');

    expect(await getBalances(user)).toEqual({ usdCents: 8995, btcSats: 100 });
  });
});

it('does not offset a sale of bitcoin with a held payment in the hourly net limit', async () => {
  // A new hour has no net conversions.
  await advanceTime({ hours: 1 });
  await setRate(50_000);
  testContext.config.hourlyNetConversionLimitCents = 2000;
  const seller = await createTestUser({ btcSats: 60_000 });
  await convertAmount(seller, 'btcToUsd', 40_000);
  await payAtQuote(user, await createInvoice({ outcome: 'hold' }));

  const response = convertAmount(seller, 'btcToUsd', 20_000);

  await expect(response).rejects.toMatchObject({ code: 'conversion_capacity_exceeded' });
});

it('returns dollars at any time for a payment that never reached the node', async () => {
  fakeLnd.injectFault('SendPaymentV2', 'dropRequest');
  await payAtQuote(user, await createInvoice());

  await runWorkerAfter({ minutes: 30 });

  expect(await getBalances(user)).toEqual({ usdCents: 10_000, btcSats: 0 });
});

it.each([
  { rail: 'lightning', receiveAs: 'BTC', expectedBalances: { usdCents: 0, btcSats: 7450 } },
  { rail: 'lightning', receiveAs: 'USD', expectedBalances: { usdCents: 500, btcSats: 0 } },
  { rail: 'onchain', receiveAs: 'BTC', expectedBalances: { usdCents: 0, btcSats: 7450 } },
  { rail: 'onchain', receiveAs: 'USD', expectedBalances: { usdCents: 500, btcSats: 0 } },
])(
  'pays 500 cents to another user’s $rail invoice that receives $receiveAs',
  async ({ rail, receiveAs, expectedBalances }) => {
    await setRate(67_114.09);
    const { recipient, invoice } = await createRecipient({ rail, receiveAs });

    await payAtQuote(user, invoice.paymentRequest, { amount: 500 });

    expect(await getBalances(recipient)).toEqual(expectedBalances);
  },
);
