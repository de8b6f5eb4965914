import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createBankCustomer, startBankOutage } from '../../../test/dollar-transfers.ts';
import { addStatementEntry, correctAllDifferences, reconcileSource } from '../../../test/reconciliation.ts';
import { createTestUser, testContext, treasuryApi } from '../../../test/test-server.ts';
import { runWorkerAfter } from '../../../test/worker.ts';
import { runPaymentAttempt } from '../../jobs/pending-payments.ts';
import { getSystemAccount } from '../../ledger/accounts.ts';
import { recordDeposit } from '../../ledger/record-deposit.ts';
import { BANK_TRANSFER_PROCESSOR } from '../banks/index.ts';
import { runReconciliation } from './index.ts';

const { database, clock, fakes } = testContext;

function recordFunding(amount) {
  onTestFinished(correctAllDifferences);
  return treasuryApi.recordFunding({ id: randomUUID(), type: 'deposit', currency: 'USD', amount });
}

/** Credits $7 for which the bank has no entry. */
function recordUnbackedDeposit(dbTransaction, { walletId }) {
  onTestFinished(correctAllDifferences);
  const deposit = { id: randomUUID(), walletId, type: 'bankIn', rail: 'bank', currency: 'USD', amount: 700 };
  return recordDeposit(dbTransaction, getSystemAccount('bank', 'USD'), { ...deposit, createdAt: clock.getNow() });
}

describe('matches', () => {
  it('completed transfers in both directions', async () => {
    const customer = await createBankCustomer();
    await customer.requestTransfer('deposit', 5000);
    await customer.requestTransfer('withdraw', 2000);

    await runWorkerAfter({ seconds: 1 });

    const balance = fakes.bank.state.statement.getBalanceCents();
    expect(await reconcileSource('bank')).toMatchObject({
      status: 'matched',
      ledgerBalance: balance,
      sourceBalance: balance,
    });
  });

  it('a transfer that the bank has completed and the ledger has pending', async () => {
    const customer = await createBankCustomer({ outcome: 'dropResponse' });
    await customer.requestTransfer('withdraw', 2000);
    onTestFinished(() => runWorkerAfter({ minutes: 1 }));

    await runWorkerAfter({ seconds: 1 });

    expect(await reconcileSource('bank')).toMatchObject({ status: 'matched', inFlightAmount: -2000 });
  });

  it('a transfer that completes after the statement was read', async () => {
    const { listStatementEntries } = fakes.bank.gateway;
    vi.spyOn(fakes.bank.gateway, 'listStatementEntries').mockImplementationOnce(async (afterId) => {
      const page = await listStatementEntries(afterId);
      await createTestUser({ usdCents: 900 });
      return page;
    });

    expect(await reconcileSource('bank')).toMatchObject({ status: 'matched', inFlightAmount: -900 });
  });

  it.each([[[90_000]], [[40_000, 50_000]]])('a funding of $900 with the statement entries %j', async (amounts) => {
    await recordFunding(90_000);

    await Promise.all(amounts.map((usdCents) => addStatementEntry(usdCents)));

    expect(await reconcileSource('bank')).toMatchObject({ status: 'matched' });
  });

  it('a statement of several pages', async () => {
    await recordFunding(120);

    await Promise.all(
      Array.from({ length: 120 }, () => fakes.bank.state.statement.addEntry({ usdCents: 1, description: 'Wire' })),
    );

    expect(await reconcileSource('bank')).toMatchObject({ status: 'matched' });
  });

  it('in concurrent reconciliations while transfers complete', async () => {
    const customer = await createBankCustomer();
    async function transferAndReconcile(_, index) {
      const { id } = await customer.requestTransfer(index % 2 ? 'deposit' : 'withdraw', 100 + index);
      await runPaymentAttempt(testContext, [BANK_TRANSFER_PROCESSOR], id);
      return (await runReconciliation(testContext)).status;
    }

    const statuses = await Promise.all(Array.from({ length: 30 }, transferAndReconcile));

    expect(new Set(statuses)).toEqual(new Set(['matched']));
  });
});

describe('shows', () => {
  it('a fee, beside a funding that matches', async () => {
    await recordFunding(90_000);
    await addStatementEntry(90_000, { description: 'Wire' });

    await addStatementEntry(-2500);

    expect(await reconcileSource('bank')).toMatchObject({
      status: 'different',
      differenceAmount: -2500,
      differences: [{ kind: 'statementEntry', amount: -2500, description: 'Monthly fee' }],
    });
  });

  it('a funding that never reached the bank', async () => {
    await recordFunding(90_000);

    expect((await reconcileSource('bank')).differences).toMatchObject([{ kind: 'ledgerEntry', amount: -90_000 }]);
  });

  it('a withdrawal that the bank paid twice', async () => {
    const { id } = await (await createBankCustomer()).requestTransfer('withdraw', 2000);
    await runWorkerAfter({ seconds: 1 });

    await addStatementEntry(-2000, { transferId: id });

    expect((await reconcileSource('bank')).differences).toMatchObject([
      { kind: 'transfer', transactionId: id, ledgerAmount: -2000, sourceAmount: -4000 },
    ]);
  });

  it('a pending withdrawal that the bank paid with another amount', async () => {
    const { id } = await (await createBankCustomer({ outcome: 'delay' })).requestTransfer('withdraw', 2000);

    await addStatementEntry(-20_000, { transferId: id });
    onTestFinished(() =>
      fakes.bank.state.statement.addEntry({ transferId: id, usdCents: 20_000, description: 'Return' }),
    );

    expect((await reconcileSource('bank')).differences).toMatchObject([{ transactionId: id, amount: -20_000 }]);
  });

  it('unknown transfers that offset each other', async () => {
    await addStatementEntry(500, { transferId: randomUUID() });
    await addStatementEntry(-500, { transferId: randomUUID() });

    expect(await reconcileSource('bank')).toMatchObject({
      status: 'different',
      differenceAmount: 0,
      differenceCount: 2,
    });
  });

  it('a debit and a credit of the same amount that the ledger lacks', async () => {
    await addStatementEntry(500);
    await addStatementEntry(-500);

    expect(await reconcileSource('bank')).toMatchObject({ differenceCount: 2 });
  });

  it('a balance that the statement entries do not explain', async () => {
    const { listStatementEntries } = fakes.bank.gateway;
    vi.spyOn(fakes.bank.gateway, 'listStatementEntries').mockImplementationOnce(async (afterId) => {
      const page = await listStatementEntries(afterId);
      return { ...page, balanceCents: page.balanceCents - 1 };
    });

    expect((await reconcileSource('bank')).differences).toMatchObject([{ kind: 'balance', amount: -1 }]);
  });

  it('a posting that commits after a later one was reconciled', async () => {
    const user = await createTestUser();
    const dbTransaction = await database.startTransaction().execute();
    const { id } = await recordUnbackedDeposit(dbTransaction, user);
    await createTestUser({ usdCents: 100 });
    await reconcileSource('bank');

    await dbTransaction.commit().execute();

    expect((await reconcileSource('bank')).differences).toMatchObject([{ transactionId: id, amount: -700 }]);
  });

  it('an outage as unreachable', async () => {
    startBankOutage();

    expect(await runReconciliation(testContext)).toMatchObject({
      status: 'unreachable',
      sources: [{ status: 'matched' }, { source: 'bank', status: 'unreachable' }, { status: 'matched' }],
    });
  });
});

it('keeps no matched movement to read again', async () => {
  await createTestUser({ usdCents: 100 });

  await reconcileSource('bank');

  expect(await database.selectFrom('unmatchedMovements').selectAll().execute()).toEqual([]);
});
