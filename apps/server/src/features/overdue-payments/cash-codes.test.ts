import { fundWallet } from '@wallet/dev/sample-data/funds.ts';
import { describe, expect, it } from 'vitest';
import { getUsdCents, prepareCashCode, requestCashCode } from '../../../test/dollar-transfers.ts';
import { activateOperator, createTestOperator, inviteOperator } from '../../../test/operators.ts';
import {
  approveResolution,
  correctReport,
  createIndebtedUser,
  createSupportApi,
  prepareOverdueCashCode,
  prepareRefusedReport,
  prepareRejectedCorrection,
  proposeResolution,
  REASON,
  resolvePayment,
} from '../../../test/overdue-payments.ts';
import { reconcileSource } from '../../../test/reconciliation.ts';
import { countConcurrentOutcomes } from '../../../test/requests.ts';
import { advanceTime, testContext } from '../../../test/test-server.ts';

const RELEASE = { action: 'release', ...REASON };

async function findOverduePayment(id) {
  const { items } = await (await createSupportApi()).listOverduePayments({ limit: 100 });
  return items.find((payment) => payment.id === id);
}

describe('queue', () => {
  it('lists a claim after 10 minutes without a report', async () => {
    const { id, atm, user } = await prepareOverdueCashCode();

    expect(await findOverduePayment(id)).toMatchObject({ rail: 'atm', userId: user.userId, claim: { atmId: atm.id } });
  });

  it('counts the 10 minutes from the claim', async () => {
    const { cashCode, claimCode } = await prepareCashCode();
    await advanceTime({ minutes: 20 });
    await claimCode();

    await advanceTime({ minutes: 9 });

    expect(await findOverduePayment(cashCode.id)).toBeUndefined();
  });

  it('rejects a proposal for an unclaimed code', async () => {
    const { cashCode } = await prepareCashCode();
    await advanceTime({ minutes: 20 });

    await expect(proposeResolution(cashCode.id, 'release')).rejects.toMatchObject({ code: 'payment_not_overdue' });
  });

  it('shows the amount of a report that was too large', async () => {
    const { id, sendReport } = await prepareOverdueCashCode();

    await Promise.allSettled([sendReport(12_000)]);

    expect((await findOverduePayment(id)).claim.refusedCents).toBe(12_000);
  });

  it('continues at a cursor whose payment has ended', async () => {
    const first = await prepareOverdueCashCode();
    const second = await prepareOverdueCashCode();
    await first.sendReport(0);

    const page = await (await createSupportApi()).listOverduePayments({ cursor: first.id });

    expect(page).toMatchObject({ items: [{ id: second.id }], nextCursor: null });
  });
});

describe('resolution', () => {
  it.each([
    { type: 'withdraw', action: 'release', usdCents: undefined, balanceCents: 30_000 },
    { type: 'withdraw', action: 'settle', usdCents: 6000, balanceCents: 24_000 },
    { type: 'deposit', action: 'release', usdCents: undefined, balanceCents: 30_000 },
    { type: 'deposit', action: 'settle', usdCents: 12_000, balanceCents: 42_000 },
  ])('$action of a $type code leaves $balanceCents cents', async ({ type, action, usdCents, balanceCents }) => {
    const { id, user } = await prepareOverdueCashCode({ type });

    await resolvePayment(id, action, { usdCents });

    expect(await getUsdCents(user)).toBe(balanceCents);
  });

  it('moves nothing before the approval', async () => {
    const { id, user } = await prepareOverdueCashCode();

    await proposeResolution(id, 'release');

    expect(await getUsdCents(user)).toBe(20_000);
  });

  it.each([
    { action: 'settle', evidence: {}, code: 'invalid_settlement_amount' },
    { action: 'settle', evidence: { usdCents: 10_001 }, code: 'invalid_settlement_amount' },
    { action: 'release', evidence: { usdCents: 4000 }, code: 'invalid_request' },
    { action: 'release', evidence: { reason: ' \n' }, code: 'invalid_reason' },
  ])('does not $action with $evidence', async ({ action, evidence, code }) => {
    const { id } = await prepareOverdueCashCode();

    await expect(proposeResolution(id, action, evidence)).rejects.toMatchObject({ code });
  });

  it('accepts one of concurrent proposals', async () => {
    const { id } = await prepareOverdueCashCode();
    const api = await createSupportApi();

    const outcomes = await countConcurrentOutcomes(3, () => api.proposeResolution(id, RELEASE));

    expect(outcomes).toEqual({ ok: 1, resolution_already_proposed: 2 });
  });

  it('credits a deposit once under concurrent approvals and reports', async () => {
    const { id, user, sendReport } = await prepareOverdueCashCode({ type: 'deposit' });
    const proposal = await proposeResolution(id, 'settle', { usdCents: 10_000 });
    const api = await createSupportApi();

    await countConcurrentOutcomes(8, (index) => (index < 6 ? api.approveResolution(proposal.id) : sendReport(10_000)));

    expect(await getUsdCents(user)).toBe(40_000);
  });

  it('cannot be approved after the machine has reported', async () => {
    const { id, sendReport } = await prepareOverdueCashCode();
    const proposal = await proposeResolution(id, 'release');

    await sendReport(10_000);

    await expect(approveResolution(proposal)).rejects.toMatchObject({ code: 'payment_not_overdue' });
  });

  it('cannot be approved after a rejection', async () => {
    const proposal = await proposeResolution((await prepareOverdueCashCode()).id, 'release');

    await (await createSupportApi()).rejectResolution(proposal.id, REASON);

    await expect(approveResolution(proposal)).rejects.toMatchObject({ code: 'case_already_decided' });
  });

  it('cannot be approved while the machine sends no heartbeat', async () => {
    const proposal = await proposeResolution((await prepareOverdueCashCode()).id, 'release');

    await advanceTime({ minutes: 10 });

    await expect(approveResolution(proposal)).rejects.toMatchObject({ status: 503, code: 'rail_unreachable' });
  });

  it('needs no heartbeat from a machine whose credential is revoked', async () => {
    const { id, atm } = await prepareOverdueCashCode();
    await advanceTime({ days: 1 });

    await (await createTestOperator('administrator')).api.revokeAtmCredential(atm.id);

    expect(await resolvePayment(id, 'release')).toMatchObject({ status: 'approved' });
  });
});

describe('second operator', () => {
  async function proposeWithSharedSponsor() {
    const { id } = await prepareOverdueCashCode();
    const administrator = await createTestOperator('administrator');
    const proposer = await activateOperator(await inviteOperator(administrator));
    const approver = await activateOperator(await inviteOperator(administrator));
    return { approver, proposal: await proposer.api.proposeResolution(id, RELEASE) };
  }

  it('cannot be the proposer', async () => {
    const { id } = await prepareOverdueCashCode();
    const api = await createSupportApi();
    const proposal = await api.proposeResolution(id, RELEASE);

    await expect(api.approveResolution(proposal.id)).rejects.toMatchObject({ code: 'second_operator_required' });
  });

  it('cannot be an account with the same sponsor as the proposer', async () => {
    const { approver, proposal } = await proposeWithSharedSponsor();

    await expect(approver.api.approveResolution(proposal.id)).rejects.toMatchObject({
      code: 'operators_share_sponsor',
    });
  });

  it('can be that account once a second administrator has confirmed it', async () => {
    const { approver, proposal } = await proposeWithSharedSponsor();

    await (await createTestOperator('administrator')).api.confirmOperator(approver.id);

    expect(await approver.api.approveResolution(proposal.id)).toMatchObject({ status: 'approved' });
  });
});

describe('report after a resolution', () => {
  it('is queued with both amounts if it differs', async () => {
    const { report } = await prepareRefusedReport({ bookedCents: 0, reportedCents: 6000 });

    expect(report).toMatchObject({ usdCents: 6000, bookedCents: 0, errorCode: 'atm_report_conflict' });
  });

  it.each([
    { type: 'withdraw', bookedCents: 0, reportedCents: 6000, balanceCents: 24_000 },
    { type: 'withdraw', bookedCents: 10_000, reportedCents: 0, balanceCents: 30_000 },
    { type: 'deposit', bookedCents: 0, reportedCents: 6000, balanceCents: 36_000 },
    { type: 'deposit', bookedCents: 10_000, reportedCents: 6000, balanceCents: 36_000 },
  ])('corrects a $type code from $bookedCents to $reportedCents cents', async ({ balanceCents, ...amounts }) => {
    const { user, report } = await prepareRefusedReport(amounts);

    await correctReport(report);

    expect(await getUsdCents(user)).toBe(balanceCents);
  });

  it('leaves a frozen wallet with a debt if the balance cannot cover the correction', async () => {
    const { userId } = await createIndebtedUser();

    const { wallets } = await (await createSupportApi()).getUser(userId);

    expect(wallets).toMatchObject([{ usdCents: 0, owedCents: 5000, freezes: [{ source: 'reversal' }] }]);
  });

  it('leaves no difference in the reconciliation once it is corrected', async () => {
    const { report } = await prepareRefusedReport({ bookedCents: 10_000, reportedCents: 4000 });

    await correctReport(report);

    const { differences } = await reconcileSource('atm');
    expect(differences.filter(({ atmId }) => atmId === report.atmId)).toEqual([]);
  });

  it('can be corrected only once', async () => {
    const { report } = await prepareRefusedReport();
    await correctReport(report);

    await expect(correctReport(report)).rejects.toMatchObject({ code: 'case_already_decided' });
  });

  it('counts a corrected withdrawal against the daily limit', async () => {
    const { user, report } = await prepareRefusedReport({ reportedCents: 6000 });

    await correctReport(report);

    expect(await user.api.getWithdrawalLimit()).toMatchObject({ remainingCents: 94_000 });
  });

  it('leaves no remaining limit if the correction exceeds it', async () => {
    const { user, report } = await prepareRefusedReport({ type: 'withdraw', reportedCents: 6000 });
    await fundWallet(testContext, user.walletId, { usdCents: 100_000 });
    await requestCashCode(user, { id: report.atmId }, { usdCents: 100_000 });

    await correctReport(report);

    expect(await user.api.getWithdrawalLimit()).toMatchObject({ remainingCents: 0 });
  });

  it('cannot be closed by the operator who rejected its correction', async () => {
    const { report, rejecterApi } = await prepareRejectedCorrection();

    await expect(rejecterApi.closeRefusedAtmReport(report.id, REASON)).rejects.toMatchObject({
      code: 'atm_report_needs_review',
    });
  });

  it('leaves the queue when a second operator closes it', async () => {
    const { report } = await prepareRejectedCorrection();
    const api = await createSupportApi();

    await api.closeRefusedAtmReport(report.id, REASON);

    expect((await api.listRefusedAtmReports()).items).not.toContainEqual(report);
  });
});
