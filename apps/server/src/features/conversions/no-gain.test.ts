import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { fakeLnd } from '../../../test/bitcoin.ts';
import { getBalances, payAtQuote } from '../../../test/either-balance.ts';
import { convertAmount } from '../../../test/requests.ts';
import { advanceTime, createTestUser, setRate } from '../../../test/test-server.ts';
import { runWorkerAfter } from '../../../test/worker.ts';

const INITIAL_BALANCES = { usdCents: 1_000_000, btcSats: 1_000_000 };
const TIMEOUT_MS = 300_000;

async function payOwnInvoice(rail, { payer, payee, currency, receiveAs, amount }) {
  const { paymentRequest } = await payee.api.createInvoice({ rail, receiveAs });
  await payAtQuote(payer, paymentRequest, { currency, amount });
}

async function payOutsideInvoice(outcome, { payer, currency, amount }) {
  return payAtQuote(payer, await fakeLnd.createInvoice({ amountMsat: amount * 1000 - 1, outcome }), { currency });
}

const OPERATIONS = {
  payOpenInvoice: (step) => payOwnInvoice('lightning', step),
  payAddress: (step) => payOwnInvoice('onchain', step),
  async payFixedInvoice({ payer, payee, currency, receiveAs, amount }) {
    const { paymentRequest } = await payee.api.createInvoice({ rail: 'lightning', amountSats: amount, receiveAs });
    await payAtQuote(payer, paymentRequest, { currency });
  },
  async payLightningAddress({ payer, payee, currency, receiveAs, amount }) {
    const { lightningAddress } = await payee.api.updateWallet({ receiveAs });
    await payAtQuote(payer, lightningAddress, { currency, amount });
  },
  failAtOnce: (step) => payOutsideInvoice('fail', step),
  async failLate(step) {
    const { externalRef } = await payOutsideInvoice('hold', step);
    await advanceTime({ minutes: 6 });
    await fakeLnd.resolveHeldPayment(externalRef, 'reject');
    await runWorkerAfter({ seconds: 1 });
  },
  // 100 sats are worth at least one cent at every generated rate.
  convertBalance: ({ payer, currency, amount }) =>
    convertAmount(payer, currency === 'USD' ? 'usdToBtc' : 'btcToUsd', amount + 100),
};

const stepArbitrary = fc.record({
  operationName: fc.constantFrom(...Object.keys(OPERATIONS)),
  payerIndex: fc.constantFrom(0, 1),
  currency: fc.constantFrom('USD', 'BTC'),
  receiveAs: fc.constantFrom('USD', 'BTC'),
  amount: fc.oneof(fc.integer({ min: 3, max: 40 }), fc.integer({ min: 3, max: 20_000 })),
});
/** From $10,000 to $3,000,000, so a sat can be worth less or more than a cent. */
const centsPerBtcArbitrary = fc.oneof(
  fc.integer({ min: 1_000_000, max: 20_000_000 }),
  fc.integer({ min: 1_000_000, max: 300_000_000 }),
);

/** Returns the exact value of all balances of `users`, in hundred-millionths of a cent. */
async function getTotalValue(users, centsPerBtc) {
  const balances = await Promise.all(users.map(getBalances));
  return balances.reduce(
    (sum, { usdCents, btcSats }) => sum + BigInt(usdCents) * 100_000_000n + BigInt(btcSats) * BigInt(centsPerBtc),
    0n,
  );
}

it('never increases the combined value of two users at one rate', { timeout: TIMEOUT_MS }, async () => {
  const property = fc.asyncProperty(
    centsPerBtcArbitrary,
    fc.array(stepArbitrary, { minLength: 6, maxLength: 12 }),
    async (centsPerBtc, steps) => {
      const users = [await createTestUser(INITIAL_BALANCES), await createTestUser(INITIAL_BALANCES)];
      for (const { operationName, payerIndex, ...step } of steps) {
        await setRate(centsPerBtc / 100);
        const previousValue = await getTotalValue(users, centsPerBtc);

        await OPERATIONS[operationName]({ ...step, payer: users[payerIndex], payee: users[1 - payerIndex] });

        expect(await getTotalValue(users, centsPerBtc)).toBeLessThanOrEqual(previousValue);
      }
    },
  );

  await fc.assert(property, { seed: 20_270_109, numRuns: 15, endOnFailure: true });
});
