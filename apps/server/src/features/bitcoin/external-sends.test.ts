import { beforeEach, expect, it } from 'vitest';
import { createRecipient, fakeLnd, sendBitcoin } from '../../../test/bitcoin.ts';
import { countConcurrentOutcomes } from '../../../test/requests.ts';
import { advanceTime, createTestUser } from '../../../test/test-server.ts';

/** $10,000 at 50,000 USD/BTC. */
const DAILY_LIMIT_SATS = 20_000_000;

let user;
beforeEach(async () => {
  user = await createTestUser({ btcSats: 10 * DAILY_LIMIT_SATS });
});

async function payOutsideInvoice(amountSats, { outcome, maxFeeAmount } = {}) {
  return sendBitcoin(user, await fakeLnd.createInvoice({ amountMsat: amountSats * 1000, outcome }), { maxFeeAmount });
}

it('counts both rails towards one daily limit', async () => {
  await payOutsideInvoice(12_000_000);

  const response = sendBitcoin(user, fakeLnd.createAddress(), { amount: 8_002_000, maxFeeAmount: 5000 });

  await expect(response).rejects.toMatchObject({ code: 'send_limit_exceeded', details: { remainingCents: 400_000 } });
});

it('keeps concurrent payments within the daily limit', async () => {
  const outcomes = await countConcurrentOutcomes(6, () => payOutsideInvoice(DAILY_LIMIT_SATS / 2));

  expect(outcomes).toEqual({ ok: 2, send_limit_exceeded: 4 });
});

it('does not count the unused part of a fee limit', async () => {
  await payOutsideInvoice(DAILY_LIMIT_SATS / 2, { maxFeeAmount: 100_000 });

  expect(await payOutsideInvoice(DAILY_LIMIT_SATS / 2)).toMatchObject({ status: 'completed' });
});

it('counts the fee limit', async () => {
  const response = payOutsideInvoice(DAILY_LIMIT_SATS, { maxFeeAmount: 1 });

  await expect(response).rejects.toMatchObject({ code: 'send_limit_exceeded' });
});

it('does not count a failed payment', async () => {
  await payOutsideInvoice(DAILY_LIMIT_SATS, { outcome: 'fail' });

  expect(await payOutsideInvoice(DAILY_LIMIT_SATS)).toMatchObject({ status: 'completed' });
});

it('resets the limit on the next day, at the last known price', async () => {
  await payOutsideInvoice(DAILY_LIMIT_SATS);

  await advanceTime({ days: 1 });

  expect(await payOutsideInvoice(DAILY_LIMIT_SATS)).toMatchObject({ status: 'completed' });
});

it('does not count a payment that settles in the ledger', async () => {
  const { invoice } = await createRecipient({ rail: 'lightning', amountSats: 2 * DAILY_LIMIT_SATS });

  expect(await sendBitcoin(user, invoice.paymentRequest)).toMatchObject({ status: 'completed' });
});
