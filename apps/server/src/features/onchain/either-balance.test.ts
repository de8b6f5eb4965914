import { beforeEach, describe, expect, it } from 'vitest';
import { fakeLnd, mineAndScan } from '../../../test/bitcoin.ts';
import { createDollarRecipient, getBalances, payAtQuote, prepareTransfer } from '../../../test/either-balance.ts';
import { buildPaymentRequest, buildTransferRequest } from '../../../test/requests.ts';
import { advanceTime, createTestUser, setRate, testContext, treasuryApi } from '../../../test/test-server.ts';
import { runWorkerAfter } from '../../../test/worker.ts';
import { scanChain } from './scan-chain.ts';

describe('a withdrawal from dollars', () => {
  let user, address;
  beforeEach(async () => {
    user = await createTestUser({ usdCents: 10_000 });
    address = fakeLnd.createAddress();
  });

  it('pays the sats that the dollars buy', async () => {
    await payAtQuote(user, address, { amount: 1000 });
    await mineAndScan(2);

    expect(fakeLnd.getReceivedSats(address)).toBe(20_000);
  });

  it('debits exactly the previewed amount and fee', async () => {
    const request = await prepareTransfer(user, `bitcoin:${address}?amount=0.00020001`);

    await user.api.createTransfer(request);
    await mineAndScan(2);

    expect(request).toMatchObject({ amount: 1001, maxFeeAmount: 43 });
    expect(await getBalances(user)).toEqual({ usdCents: 8956, btcSats: 0 });
  });

  it.each(['fast', 'standard', 'slow'])('accepts the %s fee at the quote of the default preview', async (speed) => {
    const request = { destination: address, currency: 'USD', amount: 1000 };
    const { quoteId, feeOptions } = await user.api.previewTransfer(request);
    const { feeAmount } = feeOptions.find((option) => option.speed === speed);

    const { id } = await user.api.createTransfer(buildPaymentRequest({ ...request, quoteId, speed, feeAmount }));
    await mineAndScan(2);

    expect(await user.api.getTransaction(id)).toMatchObject({ status: 'completed', amount: 1000, feeAmount });
  });

  it('empties the balance with Send all', async () => {
    await payAtQuote(user, address, { sendAll: true, speed: 'fast' });
    await mineAndScan(2);

    expect(await getBalances(user)).toEqual({ usdCents: 0, btcSats: 0 });
  });

  it('returns dollars if it could never be signed', async () => {
    fakeLnd.conditions.anchorReserveSats = 100_000_000_000;
    await payAtQuote(user, address, { amount: 1000 });

    await runWorkerAfter({ hours: 2 });

    expect(await getBalances(user)).toEqual({ usdCents: 10_000, btcSats: 0 });
  });

  it('returns sats if it fails long after its broadcast', async () => {
    const { txid } = await payAtQuote(user, address, { amount: 1000 });
    await fakeLnd.replaceTransaction(txid, []);

    await advanceTime({ minutes: 20 });
    await mineAndScan(2);

    expect(await getBalances(user)).toEqual({ usdCents: 8957, btcSats: 20_860 });
  });
});

describe('a deposit that is received as dollars', () => {
  let user;
  beforeEach(async () => {
    user = await createDollarRecipient();
    const { address } = await user.api.createInvoice({ rail: 'onchain' });
    await fakeLnd.payAddresses([{ address, amountSats: 100_000 }]);
    await scanChain(testContext);
    return () => mineAndScan(2);
  });

  async function orphanDeposit() {
    await fakeLnd.reorganizeBlocks(2);
    await scanChain(testContext);
  }

  it('converts at the rate of its last confirmation', async () => {
    await setRate(52_000);

    await mineAndScan(2);

    expect(await getBalances(user)).toEqual({ usdCents: 5200, btcSats: 0 });
  });

  it('is reversed at its own rate', async () => {
    const inventory = await treasuryApi.getInventory();
    await mineAndScan(2);
    await setRate(54_000);

    await orphanDeposit();

    expect(await getBalances(user)).toEqual({ usdCents: 0, btcSats: 0 });
    expect(await treasuryApi.getInventory()).toEqual(inventory);
  });

  it('credits the same dollars, less what was spent, if it confirms again', async () => {
    await mineAndScan(2);
    await user.api.createTransfer(buildTransferRequest(await createTestUser(), { amount: 2000 }));
    await orphanDeposit();
    await setRate(54_000);

    await mineAndScan(2);

    expect(await getBalances(user)).toEqual({ usdCents: 3000, btcSats: 0 });
  });
});
