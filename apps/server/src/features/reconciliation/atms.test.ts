import { randomUUID } from 'node:crypto';
import { afterEach, expect, it } from 'vitest';
import { createTestAtm, prepareCashCode } from '../../../test/dollar-transfers.ts';
import {
  buildCorrection,
  correctAllDifferences,
  createTreasuryApi,
  reconcileSource,
} from '../../../test/reconciliation.ts';
import { testContext } from '../../../test/test-server.ts';

afterEach(async () => {
  await testContext.database.updateTable('refusedAtmReports').set({ closedAt: testContext.clock.getNow() }).execute();
  await correctAllDifferences();
});

function sendRefusedReport(atm, claimId, usdCents) {
  return expect(atm.api.reportClaim(claimId, { usdCents })).rejects.toThrow();
}

it('matches a partial withdrawal and a deposit', async () => {
  const { ledgerBalance } = await reconcileSource('atm');

  await (await prepareCashCode()).redeemCode(6000);
  await (await prepareCashCode({ type: 'deposit' })).redeemCode(10_000);

  expect(await reconcileSource('atm')).toMatchObject({ status: 'matched', sourceBalance: ledgerBalance + 4000 });
});

it('matches while a claimed code has no report', async () => {
  await (await prepareCashCode()).claimCode();

  expect(await reconcileSource('atm')).toMatchObject({ status: 'matched' });
});

it('shows a second report with another amount, with its machine and transaction', async () => {
  const { atm, cashCode, redeemCode } = await prepareCashCode();
  const claim = await redeemCode(6000);

  await sendRefusedReport(atm, claim.id, 10_000);

  expect((await reconcileSource('atm')).differences).toMatchObject([
    { kind: 'refusedReport', amount: -4000, atmId: atm.id, atmName: 'Kiosco (demo)', transactionId: cashCode.id },
  ]);
});

it('rejects a correction of a report that belongs to a user’s cash code', async () => {
  const { atm, redeemCode } = await prepareCashCode({ type: 'deposit' });
  await sendRefusedReport(atm, (await redeemCode(0)).id, 10_000);
  const [difference] = (await reconcileSource('atm')).differences;

  const response = (await createTreasuryApi()).bookCorrection(buildCorrection('atm', difference));

  await expect(response).rejects.toMatchObject({ code: 'difference_needs_support' });
});

it('shows a report that has no posting', async () => {
  const { atm, cashCode, redeemCode } = await prepareCashCode();
  await redeemCode(0);

  await testContext.database
    .updateTable('cashCodes')
    .set({ reportedCents: 2000 })
    .where('id', '=', cashCode.id)
    .execute();

  expect((await reconcileSource('atm')).differences).toMatchObject([
    { kind: 'transfer', amount: -2000, atmId: atm.id },
  ]);
});

it('clears a report of an unknown claim with the amount that a cash count found', async () => {
  await sendRefusedReport(await createTestAtm(), randomUUID(), 4000);
  const [difference] = (await reconcileSource('atm')).differences;

  const reconciliation = await (
    await createTreasuryApi()
  ).bookCorrection(buildCorrection('atm', difference, { amount: -2000 }));

  expect(reconciliation.status).toBe('matched');
});
