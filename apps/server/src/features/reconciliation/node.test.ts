import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createRecipient, fakeLnd, mineAndScan, sendBitcoin } from '../../../test/bitcoin.ts';
import { correctAllDifferences, reconcileSource } from '../../../test/reconciliation.ts';
import { createTestUser, testContext } from '../../../test/test-server.ts';
import { runWorkerAfter } from '../../../test/worker.ts';
import { scanChain } from '../onchain/index.ts';
import { runReconciliation } from './index.ts';

async function payOutsideInvoice(invoiceOptions) {
  const user = await createTestUser({ btcSats: 10_000 });
  return sendBitcoin(user, await fakeLnd.createInvoice(invoiceOptions), { maxFeeAmount: 10 });
}

async function holdPayment() {
  const { externalRef } = await payOutsideInvoice({ amountMsat: 5_000_000, outcome: 'hold' });
  onTestFinished(async () => {
    await fakeLnd.resolveHeldPayment(externalRef, 'reject');
    await runWorkerAfter({ minutes: 1 });
  });
}

async function settleInvoiceAtNode(amountMsat) {
  const { invoice } = await createRecipient({ rail: 'lightning' });
  await fakeLnd.payInvoice({ invoice: invoice.bolt11, amountMsat });
}

async function confirmTransactions() {
  await runWorkerAfter({ minutes: 1 });
  await mineAndScan(2);
}

async function broadcastDeposit() {
  const { invoice } = await createRecipient({ rail: 'onchain' });
  const outputs = [{ address: invoice.address, amountSats: 70_000 }];
  onTestFinished(confirmTransactions);
  return { outputs, txid: await fakeLnd.payAddresses(outputs) };
}

async function startWithdrawal() {
  const user = await createTestUser({ btcSats: 100_000 });
  onTestFinished(confirmTransactions);
  return sendBitcoin(user, fakeLnd.createAddress(), { amount: 60_000, maxFeeAmount: 5000 });
}

function changeNodeBalance(amountSats) {
  onTestFinished(() => fakeLnd.changeChannelBalance(-amountSats));
  return fakeLnd.changeChannelBalance(amountSats);
}

describe('matches', () => {
  it('to the sat after payments with fractions of a sat', async () => {
    await payOutsideInvoice({ amountMsat: 1_000_001, feeMsat: 1001 });
    await settleInvoiceAtNode(1999);

    await runWorkerAfter({ seconds: 1 });

    expect(await reconcileSource('node')).toMatchObject({ status: 'matched', inFlightAmount: 0 });
  });

  it('with a Lightning payment in flight', async () => {
    await holdPayment();

    expect(await reconcileSource('node')).toMatchObject({ status: 'matched', inFlightAmount: -5000 });
  });

  it('with a Lightning receipt that the worker has not seen', async () => {
    await settleInvoiceAtNode(3_000_000);

    expect(await reconcileSource('node')).toMatchObject({ status: 'matched' });
  });

  it('if a receipt arrives before each reading of the balance', async () => {
    const { getAssets } = fakeLnd.gateway;
    vi.spyOn(fakeLnd.gateway, 'getAssets').mockImplementation(async () => {
      await settleInvoiceAtNode(3_000_000);
      return getAssets();
    });

    expect(await reconcileSource('node')).toMatchObject({ status: 'matched' });
  });

  it('with a deposit that the worker has not seen', async () => {
    await broadcastDeposit();

    expect(await reconcileSource('node')).toMatchObject({ status: 'matched', inFlightAmount: 70_000 });
  });

  it('with a replaced deposit that the node still counts', async () => {
    const { txid, outputs } = await broadcastDeposit();
    await scanChain(testContext);

    await fakeLnd.replaceTransaction(txid, outputs);
    await scanChain(testContext);

    expect(await reconcileSource('node')).toMatchObject({ status: 'matched', inFlightAmount: 140_000 });
  });

  it('with a deposit that a reorganization reversed', async () => {
    await broadcastDeposit();
    await mineAndScan(2);

    await fakeLnd.reorganizeBlocks(2);
    await scanChain(testContext);

    expect(await reconcileSource('node')).toMatchObject({ status: 'matched', inFlightAmount: 70_000 });
  });

  it('with a withdrawal whose inputs are leased but not spent', async () => {
    vi.spyOn(fakeLnd.gateway, 'publishTransaction').mockRejectedValueOnce(new Error('timeout'));

    await startWithdrawal();

    expect(await reconcileSource('node')).toMatchObject({ status: 'matched', inFlightAmount: -1_000_000_000 });
  });

  it.each([0, 1, 2])('with a bumped withdrawal that has %i confirmations', async (blockCount) => {
    await startWithdrawal();
    await mineAndScan(10, { isEmpty: true });
    await runWorkerAfter({ minutes: 1 });

    await fakeLnd.mineBlocks(blockCount, { isEmpty: blockCount === 0 });

    expect(await reconcileSource('node')).toMatchObject({ status: 'matched' });
  });

  it('in concurrent reconciliations while payments of every kind run', async () => {
    const operations = [
      () => payOutsideInvoice({ amountMsat: 1_000_500, feeMsat: 300 }),
      () => settleInvoiceAtNode(2_000_700),
      broadcastDeposit,
      startWithdrawal,
    ];

    const statuses = await Promise.all(
      [...operations, ...operations, ...operations].map(async (runOperation) => {
        await runOperation();
        return (await runReconciliation(testContext)).status;
      }),
    );

    expect(new Set(statuses)).toEqual(new Set(['matched']));
  });
});

describe('shows', () => {
  it.each([-1, 1])('a difference of %i sat', async (amount) => {
    await changeNodeBalance(amount);

    expect(await reconcileSource('node')).toMatchObject({
      status: 'different',
      differences: [{ kind: 'balance', amount }],
    });
  });

  it.each([-1, 1])('a difference of %i sat beside unconfirmed on-chain payments', async (amount) => {
    await broadcastDeposit();
    await startWithdrawal();
    await scanChain(testContext);

    await changeNodeBalance(amount);

    expect(await reconcileSource('node')).toMatchObject({ differenceAmount: amount });
  });

  it('the part of a shortfall that exceeds the fee limit of a payment in flight', async () => {
    await holdPayment();

    await changeNodeBalance(-11);

    expect(await reconcileSource('node')).toMatchObject({ differenceAmount: -1 });
  });

  it('the txid of a payment to an address of no user', async () => {
    const txid = await fakeLnd.payAddresses([{ address: await fakeLnd.gateway.createAddress(), amountSats: 9000 }]);
    onTestFinished(correctAllDifferences);

    await mineAndScan(2);

    expect((await reconcileSource('node')).differences).toMatchObject([
      { amount: 9000, description: expect.stringContaining(txid) },
    ]);
  });

  it('an outage as unreachable', async () => {
    await fakeLnd.setOnline(false);

    expect(await reconcileSource('node')).toMatchObject({ status: 'unreachable' });
  });
});
