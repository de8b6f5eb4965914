import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { reduceInventoryTo } from '../../../test/either-balance.ts';
import { listAuditEvents } from '../../../test/operators.ts';
import {
  addStatementEntry,
  buildCorrection,
  createTreasuryApi,
  reconcileSource,
} from '../../../test/reconciliation.ts';
import { countConcurrentOutcomes } from '../../../test/requests.ts';
import { testContext, treasuryApi } from '../../../test/test-server.ts';

const api = await createTreasuryApi();

async function prepareCorrection(source, amount) {
  await (source === 'bank' ? addStatementEntry(amount) : testContext.fakes.lnd.changeChannelBalance(amount));
  const { differences } = await reconcileSource(source);
  return buildCorrection(
    source,
    differences.find((difference) => difference.amount === amount),
  );
}

it.each([
  ['bank', -2500],
  ['bank', 40],
  ['node', -300],
  ['node', 12],
])('clears a difference at the %s of %i', async (source, amount) => {
  const correction = await prepareCorrection(source, amount);

  expect(await api.bookCorrection(correction)).toMatchObject({ status: 'matched' });
});

it('charges a repeated request to the treasury once', async () => {
  const correction = await prepareCorrection('bank', -2500);
  const { usdCents } = await treasuryApi.getInventory();

  await api.bookCorrection(correction);
  await api.bookCorrection(correction);

  expect(await treasuryApi.getInventory()).toMatchObject({ usdCents: usdCents - 2500 });
});

it.each(['bank', 'node'])('books one of several concurrent corrections at the %s', async (source) => {
  const correction = await prepareCorrection(source, -300);

  const outcomes = await countConcurrentOutcomes(5, () => api.bookCorrection({ ...correction, id: randomUUID() }));

  expect(outcomes).toEqual({ ok: 1, difference_changed: 4 });
});

it.each([2500, -2499, 0])('rejects amount=%i for a difference of -2500', async (amount) => {
  const correction = await prepareCorrection('bank', -2500);

  await expect(api.bookCorrection({ ...correction, amount })).rejects.toMatchObject({
    code: 'correction_amount_mismatch',
  });
});

it('rejects a correction with no difference', async () => {
  await api.runReconciliation();

  await expect(api.bookCorrection(buildCorrection('node', { id: 'balance', amount: 1000 }))).rejects.toMatchObject({
    code: 'difference_changed',
  });
});

it('rejects a correction of a difference that a funding has since cleared', async () => {
  const correction = await prepareCorrection('node', 1000);

  await treasuryApi.recordFunding({ id: randomUUID(), type: 'deposit', currency: 'BTC', amount: 1000 });

  await expect(api.bookCorrection(correction)).rejects.toMatchObject({ code: 'difference_changed' });
});

it('audits a correction', async () => {
  const correction = await prepareCorrection('bank', -2500);

  await api.bookCorrection(correction);

  expect(await listAuditEvents({ targetId: correction.id })).toMatchObject([
    { action: 'reconciliation.correct', details: { source: 'bank', amount: -2500, reason: 'Explained' } },
  ]);
});

it('pages through corrections, newest first', async () => {
  await api.bookCorrection(await prepareCorrection('node', 7));
  await api.bookCorrection(await prepareCorrection('bank', 8));

  const { nextCursor } = await api.listCorrections({ limit: 1 });

  expect((await api.listCorrections({ limit: 1, cursor: nextCursor })).items).toMatchObject([
    { amount: 7, currency: 'BTC' },
  ]);
});

it('keeps the differences of an earlier reconciliation', async () => {
  await api.bookCorrection(await prepareCorrection('bank', -2500));

  const { nextCursor } = await api.listReconciliations({ limit: 1 });
  const [{ id }] = (await api.listReconciliations({ cursor: nextCursor })).items;

  expect(await api.getReconciliation(id)).toMatchObject({
    status: 'different',
    sources: [{}, { differences: [{ amount: -2500 }] }, {}],
  });
});

it('books a loss beyond the inventory as an overdraft', async () => {
  const correction = await prepareCorrection('bank', -2500);
  await reduceInventoryTo(1000);

  await api.bookCorrection(correction);

  expect(await api.getTreasuryOverview()).toMatchObject({ inventory: { usdCents: 0 }, overdraft: { usdCents: 1500 } });
});
