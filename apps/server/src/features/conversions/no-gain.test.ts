import { CURRENCIES } from '@wallet/domain';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { fakeLnd } from '../../../test/bitcoin.ts';
import { payAtQuote } from '../../../test/either-balance.ts';
import { convertAmount } from '../../../test/requests.ts';
import { advanceTime, createTestUser, setRate, testContext } from '../../../test/test-server.ts';
import { runWorkerAfter } from '../../../test/worker.ts';
import { getWalletBalances } from '../../ledger/accounts.ts';

const payer = await createTestUser({ usdCents: 1_000_000, btcSats: 1_000_000 });
const payee = await createTestUser();

const amountArbitrary = fc.oneof(fc.integer({ min: 3, max: 40 }), fc.integer({ min: 3, max: 20_000 }));
/** From $10,000 to $3,000,000, so a sat can be worth less or more than a cent. */
const centsPerBtcArbitrary = fc.oneof(
  fc.integer({ min: 1_000_000, max: 20_000_000 }),
  fc.integer({ min: 1_000_000, max: 300_000_000 }),
);
/** Each test gets other values. */
let seed = 0;

/** Returns the exact value of both users' balances, in hundred-millionths of a cent. */
async function getTotalValue(centsPerBtc) {
  const wallets = await Promise.all(
    [payer, payee].map(({ walletId }) => getWalletBalances(testContext.database, walletId)),
  );
  return wallets.reduce(
    (sum, { usdCents, btcSats }) => sum + BigInt(usdCents) * 100_000_000n + BigInt(btcSats) * BigInt(centsPerBtc),
    0n,
  );
}

/** Expects `runOperation` not to increase the total value, for random amounts and rates. */
async function expectNoGain(runOperation) {
  const property = fc.asyncProperty(centsPerBtcArbitrary, amountArbitrary, async (centsPerBtc, amount) => {
    await setRate(centsPerBtc / 100);
    const previousValue = await getTotalValue(centsPerBtc);

    await runOperation(amount);

    expect(await getTotalValue(centsPerBtc)).toBeLessThanOrEqual(previousValue);
  });
  seed += 1;
  await fc.assert(property, { seed, numRuns: 3, unbiased: true, endOnFailure: true });
}

describe.each(CURRENCIES)('paying from %s gains no value', (currency) => {
  async function payOutsideInvoice(amountSats, outcome) {
    return payAtQuote(payer, await fakeLnd.createInvoice({ amountMsat: amountSats * 1000 - 1, outcome }), { currency });
  }

  describe.each(CURRENCIES)('for a payee who receives %s', (receiveAs) => {
    it.each(['lightning', 'onchain'])('at an invoice with no amount on the rail %s', (rail) =>
      expectNoGain(async (amount) => {
        const { paymentRequest } = await payee.api.createInvoice({ rail, receiveAs });
        await payAtQuote(payer, paymentRequest, { currency, amount });
      }),
    );

    it('at an invoice with an amount', () =>
      expectNoGain(async (amountSats) => {
        const { paymentRequest } = await payee.api.createInvoice({ rail: 'lightning', amountSats, receiveAs });
        await payAtQuote(payer, paymentRequest, { currency });
      }));

    it('at a Lightning address', async () => {
      const { lightningAddress } = await payee.api.updateWallet({ receiveAs });

      await expectNoGain((amount) => payAtQuote(payer, lightningAddress, { currency, amount }));
    });
  });

  it('in a payment that fails at once', () => expectNoGain((amountSats) => payOutsideInvoice(amountSats, 'fail')));

  it('in a payment that fails after the refund window', () =>
    expectNoGain(async (amountSats) => {
      const { externalRef } = await payOutsideInvoice(amountSats, 'hold');
      await advanceTime({ minutes: 6 });
      await fakeLnd.resolveHeldPayment(externalRef, 'reject');
      await runWorkerAfter({ seconds: 1 });
    }));

  // 100 sats are worth at least one cent at every generated rate.
  it('in a conversion', () =>
    expectNoGain((amount) => convertAmount(payer, currency === 'USD' ? 'usdToBtc' : 'btcToUsd', amount + 100)));
});
