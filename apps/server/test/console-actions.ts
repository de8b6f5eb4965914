import { randomUUID } from 'node:crypto';
import { fundWallet } from '@wallet/dev/sample-data/funds.ts';
import { buildKycRequest } from '@wallet/dev/sample-data/identity.ts';
import { reconcileInvoice } from '../src/features/lightning/index.ts';
import { PHOTO, requestDeletion, requestPinReset } from './accounts.ts';
import { createOwner } from './businesses.ts';
import { createTestAtm } from './dollar-transfers.ts';
import { activateOperator, createTestOperator, inviteOperator, signInOperator } from './operators.ts';
import {
  createSupportApi,
  prepareOverdueCashCode,
  prepareRefusedReport,
  prepareRejectedCorrection,
  proposeResolution,
  REASON,
} from './overdue-payments.ts';
import { PAUSE_REASON, pauseFeature } from './pauses.ts';
import { addStatementEntry, buildCorrection, createTreasuryApi, reconcileSource } from './reconciliation.ts';
import { createTestUser, testContext } from './test-server.ts';

const APPROVAL = { status: 'approved' };

/** Returns a function that runs `createTarget` and resolves to the one that sends the request. */
function defineAction(createTarget, sendRequest) {
  return async () => {
    const target = await createTarget?.();
    return (api, operator) => sendRequest(api, target, operator);
  };
}

function buildSite() {
  return { name: randomUUID(), address: 'Centro', lat: 13.7, lng: -89.2, hours: '06:00-20:00' };
}

function createOtherOperator() {
  return createTestOperator('supportOperator');
}

async function createInvitation() {
  return inviteOperator(await createTestOperator('administrator'));
}

async function getKycCaseId({ userId }) {
  return (await (await createSupportApi()).getUser(userId)).kycCaseId;
}

async function createKycCase() {
  return { id: await getKycCaseId(await createTestUser({ kycStatus: 'pending' })) };
}

async function createRecoveryCase() {
  return (await requestPinReset(await createTestUser())).recovery;
}

async function createBusinessCase() {
  const { api, business, userId } = await createOwner();
  await api.requestBusinessVerification(business.id, { documentPhoto: PHOTO });
  return (await (await createSupportApi()).listBusinessCases()).items.find((item) => item.userId === userId);
}

async function createFrozenWallet() {
  const { userId, walletId } = await createTestUser();
  const api = await createSupportApi();
  await api.freezeWallet(walletId, REASON);
  return (await api.getUser(userId)).wallets[0];
}

async function createDeletionCase() {
  const user = await createTestUser();
  await requestDeletion(user);
  return user;
}

/** Erases a user, credits 5,000 sats to the erased wallet and approves a new account with the same national ID. */
export async function prepareLateBalance() {
  const { userId, walletId, nationalId } = await createDeletionCase();
  const api = await createSupportApi();
  await api.eraseUser(userId);
  await fundWallet(testContext, walletId, { btcSats: 5000 });
  const newUser = await createTestUser({ kycStatus: 'rejected' });
  await newUser.api.submitKyc(buildKycRequest({ nationalId }));
  await api.decideKycCase(await getKycCaseId(newUser), APPROVAL);
  return { userId, newUser };
}

/** Creates an invoice for 1,000 sats that the node cancels after it has kept 600. */
export async function preparePartialInvoice() {
  const recipient = await createTestUser();
  const invoice = await recipient.api.createInvoice({ rail: 'lightning', amountSats: 1000 });
  const paymentHash = await testContext.fakes.lnd.payInvoice({ invoice: invoice.paymentRequest, lostMsat: 400_000 });
  await reconcileInvoice(testContext, paymentHash);
  return { recipient, invoice };
}

async function createProposal() {
  return proposeResolution((await prepareOverdueCashCode()).id, 'release');
}

async function createLargeStep() {
  return (await createTreasuryApi()).setStandingPrice({ usdPerBtc: 40_000 });
}

async function createBankDifference() {
  await addStatementEntry(-2500);
  return (await reconcileSource('bank')).differences.find(({ amount }) => amount === -2500);
}

/** One successful request for each console route that changes something. */
export const CONSOLE_ACTIONS = {
  'POST /session': defineAction(createOtherOperator, (_api, operator) => signInOperator(operator)),
  'DELETE /session': defineAction(null, (api) => api.signOut()),
  'PUT /password': defineAction(null, (api, _target, { password }) =>
    api.changePassword({ currentPassword: password, newPassword: 'another password' }),
  ),
  'POST /activation/complete': defineAction(createInvitation, (_api, invitation) => activateOperator(invitation)),
  'POST /operators': defineAction(null, (api) => inviteOperator({ api })),
  'PUT /operators/:id/role': defineAction(createOtherOperator, (api, { id }) =>
    api.changeOperatorRole(id, { role: 'treasuryOperator' }),
  ),
  'POST /operators/:id/deactivate': defineAction(createOtherOperator, (api, { id }) => api.deactivateOperator(id)),
  'POST /operators/:id/reset': defineAction(createOtherOperator, (api, { id }) => api.resetOperator(id)),
  'POST /operators/:id/confirm': defineAction(createOtherOperator, (api, { id }) => api.confirmOperator(id)),

  'POST /atms': defineAction(null, (api) => api.createAtm(buildSite())),
  'PUT /atms/:id': defineAction(createTestAtm, (api, { id }) => api.updateAtm(id, buildSite())),
  'POST /atms/:id/credential': defineAction(createTestAtm, (api, { id }) => api.issueAtmCredential(id)),
  'DELETE /atms/:id/credential': defineAction(createTestAtm, (api, { id }) => api.revokeAtmCredential(id)),
  'POST /atm-imports': defineAction(null, (api) =>
    api.importAtms({ fileBase64: btoa('name,address,lat,lng,hours\nMuelle,Centro,13,-89,24h') }),
  ),

  'POST /kyc-cases/:id/decision': defineAction(createKycCase, (api, { id }) => api.decideKycCase(id, APPROVAL)),
  'POST /recovery-cases/:id/decision': defineAction(createRecoveryCase, (api, { id }) =>
    api.decideRecoveryCase(id, APPROVAL),
  ),
  'POST /business-cases/:id/decision': defineAction(createBusinessCase, (api, { id }) =>
    api.decideBusinessCase(id, APPROVAL),
  ),
  'POST /users/search': defineAction(null, (api) => api.searchUsers({ query: '7012 3456' })),
  'POST /users/:id/sessions/revoke': defineAction(createTestUser, (api, { userId }) =>
    api.revokeUserSessions(userId, REASON),
  ),
  'POST /wallets/:id/freezes': defineAction(createTestUser, (api, { walletId }) => api.freezeWallet(walletId, REASON)),
  'POST /wallets/:id/freezes/:freezeId/remove': defineAction(createFrozenWallet, (api, { id, freezes }) =>
    api.removeFreeze(id, freezes[0].id, REASON),
  ),
  'POST /deletion-cases/:id/erase': defineAction(createDeletionCase, (api, { userId }) => api.eraseUser(userId)),
  'POST /deletion-cases/:id/cancel': defineAction(createDeletionCase, (api, { userId }) =>
    api.cancelDeletion(userId, REASON),
  ),
  'POST /deletion-cases/:id/return-balance': defineAction(prepareLateBalance, (api, { userId }) =>
    api.returnErasedBalance(userId),
  ),

  'POST /overdue-payments/:id/resolutions': defineAction(prepareOverdueCashCode, (api, { id }) =>
    api.proposeResolution(id, { ...REASON, action: 'release' }),
  ),
  'POST /resolutions/:id/approve': defineAction(createProposal, (api, { id }) => api.approveResolution(id)),
  'POST /resolutions/:id/reject': defineAction(createProposal, (api, { id }) => api.rejectResolution(id, REASON)),
  'POST /refused-atm-reports/:id/resolutions': defineAction(prepareRefusedReport, (api, { report }) =>
    api.proposeAtmCorrection(report.id, REASON),
  ),
  'POST /refused-atm-reports/:id/close': defineAction(prepareRejectedCorrection, (api, { report }) =>
    api.closeRefusedAtmReport(report.id, REASON),
  ),

  'PUT /treasury/price': defineAction(null, (api) => api.setStandingPrice({ usdPerBtc: 50_100 })),
  'POST /treasury/rate-inputs/:id/confirmation': defineAction(createLargeStep, (api, { id }) =>
    api.confirmRateInput(id),
  ),
  'POST /treasury/fundings': defineAction(null, (api) =>
    api.recordFundingEntry({ ...REASON, id: randomUUID(), type: 'deposit', currency: 'USD', amount: 100 }),
  ),
  'POST /partial-invoices/:id/credit': defineAction(preparePartialInvoice, (api, { invoice }) =>
    api.creditPartialInvoice(invoice.id),
  ),
  'POST /reconciliations': defineAction(null, (api) => api.runReconciliation()),
  'POST /corrections': defineAction(createBankDifference, (api, difference) =>
    api.bookCorrection(buildCorrection('bank', difference)),
  ),
  'PUT /pauses/:feature': defineAction(null, (api) => api.pauseFeature('bank', { reason: PAUSE_REASON })),
  'POST /pauses/:feature/resume': defineAction(
    () => pauseFeature('bank'),
    (api) => api.resumeFeature('bank'),
  ),
};
