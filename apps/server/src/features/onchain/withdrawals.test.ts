import { beforeEach, describe, expect, it, vi } from 'vitest';
import {
  createRecipient,
  fakeLnd,
  getSats,
  mineAndScan,
  previewBitcoin,
  sendBitcoin,
  sumPostings,
} from '../../../test/bitcoin.ts';
import { countConcurrentOutcomes } from '../../../test/requests.ts';
import { createTestUser, testContext } from '../../../test/test-server.ts';
import { runWorkerAfter } from '../../../test/worker.ts';
import { WITHDRAWAL_PROCESSOR } from './process-withdrawal.ts';

let user, address;
beforeEach(async () => {
  user = await createTestUser({ btcSats: 100_000 });
  address = fakeLnd.createAddress();
});

function sendWithdrawal(overrides) {
  return sendBitcoin(user, address, { amount: 20_000, feeAmount: 846, ...overrides });
}

describe('preview', () => {
  it('offers three speeds', async () => {
    expect(await previewBitcoin(user, address, { amount: 20_000 })).toMatchObject({
      feeAmount: 846,
      feeOptions: [
        { speed: 'fast', feeAmount: 1692 },
        { speed: 'standard', feeAmount: 846 },
        { speed: 'slow', feeAmount: 282 },
      ],
    });
  });

  it('never prices a slower speed above a faster one', async () => {
    vi.spyOn(fakeLnd.gateway, 'estimateChainFee').mockImplementation(async ({ targetBlockCount }) =>
      targetBlockCount === 144 ? { feeSats: 3875, satsPerKw: 6250 } : { feeSats: 310, satsPerKw: 500 },
    );

    expect(await previewBitcoin(user, address, { amount: 20_000, speed: 'slow' })).toMatchObject({ feeAmount: 310 });
  });

  it('offers Send all if the balance covers only the slow speed', async () => {
    const { feeOptions } = await previewBitcoin(await createTestUser({ btcSats: 800 }), address, { sendAll: true });

    expect(feeOptions.map((option) => option.amount)).toEqual([0, 0, 518]);
  });

  it('takes the amount from a payment URI', async () => {
    expect(await previewBitcoin(user, `bitcoin:${address}?amount=0.0001`)).toMatchObject({ amount: 10_000 });
  });

  it('names the dust limit of the address type', async () => {
    await expect(previewBitcoin(user, address, { amount: 293 })).rejects.toThrow('294 sats');
  });

  it('gives Send all the amount that empties the wallet', async () => {
    const { amount, feeAmount } = await previewBitcoin(user, address, { sendAll: true, speed: 'fast' });

    await sendWithdrawal({ amount, feeAmount, speed: 'fast' });

    expect([await getSats(user), fakeLnd.getReceivedSats(address)]).toEqual([0, 98_308]);
  });
});

describe('fee', () => {
  it('is what Review showed although the network fee has fallen', async () => {
    fakeLnd.conditions.baseSatsPerKw = 253;

    expect(await sendWithdrawal()).toMatchObject({ feeAmount: 846 });
  });

  it('is the current fee if the request states only a maximum', async () => {
    expect(await sendWithdrawal({ feeAmount: undefined, maxFeeAmount: 5000 })).toMatchObject({ feeAmount: 846 });
  });

  it.each([845, undefined])('is rejected if the user approved %s', async (feeAmount) => {
    await expect(sendWithdrawal({ feeAmount })).rejects.toMatchObject({ code: 'fee_changed' });
  });

  it('fails the withdrawal if the signed transaction costs more than five times the approved fee', async () => {
    vi.spyOn(fakeLnd.gateway, 'estimateChainFee').mockResolvedValueOnce({ feeSats: 846, satsPerKw: 7750 });

    expect(await sendWithdrawal()).toMatchObject({ status: 'failed', failureReason: 'fee_changed' });
    expect(fakeLnd.getReceivedSats(address)).toBe(0);
  });

  it.each([
    [8, 0],
    [9, -3384],
  ])(
    'after %i blocks with no confirmation posts %i sats to the fees of the treasury',
    async (blockCount, expectedSats) => {
      const { id } = await sendWithdrawal();
      await fakeLnd.mineBlocks(blockCount, { isEmpty: true });

      await runWorkerAfter({ minutes: 1 });
      await runWorkerAfter({ minutes: 1 });
      await mineAndScan(2);
      await mineAndScan(1);

      expect([await sumPostings('fees:BTC', id), await getSats(user)]).toEqual([expectedSats, 79_154]);
    },
  );
});

describe('broadcast', () => {
  beforeEach(async () => {
    // Completes the withdrawals of earlier tests, whose retries would consume an injected fault.
    await runWorkerAfter({ minutes: 2 });
    await mineAndScan(2);
  });

  it.each([
    [1, { status: 'pending', confirmationCount: 1 }],
    [2, { status: 'completed', confirmationCount: 2 }],
    [300, { status: 'completed', confirmationCount: 6 }],
  ])('after %i blocks is %o', async (blockCount, expected) => {
    const { id } = await sendWithdrawal();

    await mineAndScan(blockCount);

    expect(await user.api.getTransaction(id)).toMatchObject({
      ...expected,
      txid: expect.stringMatching(/^[\da-f]{64}$/),
    });
  });

  it.each([
    ['FundPsbt', 'dropResponse'],
    ['FinalizePsbt', 'dropResponse'],
    ['PublishTransaction', 'dropRequest'],
    ['PublishTransaction', 'dropResponse'],
    ['PublishTransaction', 'reject'],
  ])('pays once after %s has the fault %s', async (methodName, fault) => {
    fakeLnd.injectFault(methodName, fault);
    await sendWithdrawal();

    await runWorkerAfter({ minutes: 1 });
    await mineAndScan(2);

    expect([await getSats(user), fakeLnd.getReceivedSats(address)]).toEqual([79_154, 20_000]);
  });

  it('pays once when several workers sign together', async () => {
    fakeLnd.injectFault('FundPsbt', 'dropRequest');
    const { id } = await sendWithdrawal();

    await countConcurrentOutcomes(4, () => WITHDRAWAL_PROCESSOR.processPayment(testContext, { transactionId: id }));

    expect(fakeLnd.getReceivedSats(address)).toBe(20_000);
  });

  it('limits a wallet to three unconfirmed withdrawals', async () => {
    const outcomes = await countConcurrentOutcomes(5, () => sendWithdrawal({ amount: 1000 }));

    expect(outcomes).toEqual({ ok: 3, too_many_pending_withdrawals: 2 });
  });

  it('leaves no input leased when signing fails', async () => {
    const { assetsSats: previousSats } = await fakeLnd.gateway.getAssets();
    fakeLnd.injectFault('FinalizePsbt', 'reject');

    await sendWithdrawal();

    expect((await fakeLnd.gateway.getAssets()).assetsSats).toBe(previousSats);
  });

  it('posts the fee of a bump whose response was lost', async () => {
    const { id } = await sendWithdrawal();
    await fakeLnd.mineBlocks(9, { isEmpty: true });
    fakeLnd.injectFault('BumpFee', 'dropResponse');
    await runWorkerAfter({ minutes: 2 });

    await mineAndScan(2);

    expect(await sumPostings('fees:BTC', id)).toBe(-3384);
  });

  it('never refunds a signed withdrawal because of its age', async () => {
    const { id } = await sendWithdrawal();
    fakeLnd.injectFault('PublishTransaction', 'reject');

    await runWorkerAfter({ days: 20 });

    expect(await user.api.getTransaction(id)).toMatchObject({ status: 'pending' });
  });

  it.each([
    [1, 79_154],
    [2, 100_000],
  ])('with a conflicting transaction %i blocks deep leaves %i sats', async (blockCount, expectedSats) => {
    await fakeLnd.replaceTransaction((await sendWithdrawal()).txid, []);

    await mineAndScan(blockCount);

    expect(await getSats(user)).toBe(expectedSats);
  });

  it('is refunded after two hours if it would spend the anchor reserve', async () => {
    fakeLnd.conditions.anchorReserveSats = 100_000_000_000;
    await sendWithdrawal();

    await runWorkerAfter({ hours: 2 });

    expect([await getSats(user), fakeLnd.getReceivedSats(address)]).toEqual([100_000, 0]);
  });
});

describe('a deposit address of this ledger', () => {
  it('is paid at once, with no fee and no dust limit', async () => {
    const { recipient, invoice } = await createRecipient({ rail: 'onchain' });

    await sendBitcoin(user, invoice.address.toUpperCase(), { amount: 1, maxFeeAmount: 5000 });

    expect([await getSats(user), await getSats(recipient)]).toEqual([99_999, 1]);
  });

  it('lets two wallets pay each other concurrently', async () => {
    const users = [user, await createTestUser({ btcSats: 100_000 })];
    const invoices = await Promise.all(users.map(({ api }) => api.createInvoice({ rail: 'onchain' })));

    const outcomes = await countConcurrentOutcomes(20, (index) =>
      sendBitcoin(users[index % 2], invoices[(index + 1) % 2].address, { amount: 100 }),
    );

    expect(outcomes).toEqual({ ok: 20 });
  });

  it('is rejected for its own wallet', async () => {
    const invoice = await user.api.createInvoice({ rail: 'onchain' });

    await expect(sendBitcoin(user, invoice.address, { amount: 1000 })).rejects.toMatchObject({ code: 'self_transfer' });
  });
});
