import { prepareCashCode } from './dollar-transfers.ts';
import { createTestOperator } from './operators.ts';
import { buildTransferRequest } from './requests.ts';
import { advanceTime, createTestUser } from './test-server.ts';

export const REASON = { reason: 'Checked with the provider' };

/** Returns the client of a new support operator. */
export async function createSupportApi() {
  return (await createTestOperator('supportOperator')).api;
}

/** `prepareCashCode`, with the code claimed 10 minutes ago by a machine that is still in service. */
export async function prepareOverdueCashCode(overrides) {
  const { user, atm, cashCode, claimCode } = await prepareCashCode(overrides);
  const claim = await claimCode();
  await advanceTime({ minutes: 10 });
  await atm.api.sendAtmHeartbeat({ cashAvailable: true });
  return { user, atm, id: cashCode.id, sendReport: (usdCents) => atm.api.reportClaim(claim.id, { usdCents }) };
}

export async function proposeResolution(transactionId, action, evidence) {
  return (await createSupportApi()).proposeResolution(transactionId, { action, ...REASON, ...evidence });
}

export async function approveResolution({ id }) {
  return (await createSupportApi()).approveResolution(id);
}

export async function resolvePayment(transactionId, action, evidence) {
  return approveResolution(await proposeResolution(transactionId, action, evidence));
}

/** Closes a cash code at `bookedCents`, then has its machine report `reportedCents`. */
export async function prepareRefusedReport({ type = 'withdraw', bookedCents = 0, reportedCents = 6000 } = {}) {
  const { user, id, sendReport } = await prepareOverdueCashCode({ type });
  await (bookedCents ? resolvePayment(id, 'settle', { usdCents: bookedCents }) : resolvePayment(id, 'release'));
  await Promise.allSettled([sendReport(reportedCents)]);
  const { items } = await (await createSupportApi()).listRefusedAtmReports();
  return { user, report: items.find(({ transactionId }) => transactionId === id) };
}

export async function correctReport(report) {
  return approveResolution(await (await createSupportApi()).proposeAtmCorrection(report.id, REASON));
}

/** Creates a user with a frozen, empty wallet who owes $50: an ATM reported $60 when the balance was $10. */
export async function createIndebtedUser() {
  const { user, report } = await prepareRefusedReport({ reportedCents: 6000 });
  await user.api.createTransfer(buildTransferRequest(await createTestUser(), { amount: 29_000 }));
  await correctReport(report);
  return user;
}

/** `prepareRefusedReport`, with a correction that one operator proposed and another rejected. */
export async function prepareRejectedCorrection() {
  const { report } = await prepareRefusedReport();
  const { id } = await (await createSupportApi()).proposeAtmCorrection(report.id, REASON);
  const rejecterApi = await createSupportApi();
  await rejecterApi.rejectResolution(id, REASON);
  return { report, rejecterApi };
}
