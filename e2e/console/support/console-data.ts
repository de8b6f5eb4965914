import { randomUUID } from 'node:crypto';
import { createApiClient } from '@wallet/api';
import { createConsoleClient } from '@wallet/api/console';
import { drawIdCard, drawSelfie } from '@wallet/dev/sample-data/draw-photos.ts';
import { generateTotpCode } from '@wallet/dev/sample-data/generate-totp-code.ts';
import { generateNationalId } from '@wallet/dev/sample-data/identity.ts';
import { SAMPLE_PIN } from '@wallet/dev/sample-data/sample-pin.ts';
import { generatePhone } from '../../support/business-data.ts';
import { buildPaymentRequest } from '../../support/create-backend-driver.ts';

const OPERATOR_NAMES = {
  supportOperator: 'Karla Bonilla',
  treasuryOperator: 'Nelson Orellana',
  administrator: 'Silvia Quintanilla',
};
const OVERDUE_DELAY_SECONDS = 11 * 60;

export async function createOperator(backend, role, fullName = OPERATOR_NAMES[role]) {
  const operator = await backend.callSimulator('POST', '/operators', { role, fullName });
  return { ...operator, api: createConsoleClient({ baseUrl: backend.apiUrl, token: operator.token }) };
}

/** Uses the backend's clock, which tests advance. */
export async function readTotpCode(backend, totpSecret) {
  const { now } = await backend.callSimulator('GET', '/clock');
  return generateTotpCode(totpSecret, new Date(now));
}

/** Signs a user up through the API, as the phone does, and leaves the identity pending. */
export async function createApplicant(backend, fullName, nationalId = generateNationalId()) {
  const user = await backend.signIn(generatePhone(), undefined, 'Galaxy A15');
  const identity = { fullName, nationalId, dob: '1991-04-23' };
  await user.api.submitKyc({ ...identity, idPhoto: await drawIdCard(identity), selfie: await drawSelfie(fullName) });
  await user.api.setPin({ pin: SAMPLE_PIN });
  const { items } = await backend.callSimulator('GET', '/kyc');
  return { ...user, ...identity, pin: SAMPLE_PIN, caseId: items.find(({ phone }) => phone === user.phone).id };
}

/** Unlike `backend.createUser`, gives the user photos that are worth displaying. */
export async function createApprovedUser(backend, fullName, nationalId) {
  const user = await createApplicant(backend, fullName, nationalId);
  await backend.callSimulator('POST', `/kyc/${user.caseId}/decision`, { status: 'approved' });
  return user;
}

/** Has a new ATM claim a $100 withdrawal code of a user who had $250. `reportCash` sends the machine's report. */
export async function claimCashCode(backend, { fullName = 'Elena Cruz', atmName = 'Mercado Central' } = {}) {
  const user = await backend.createUser({ fullName, usdCents: 25_000 });
  const atm = await backend.callSimulator('POST', '/atms', { name: atmName });
  const atmApi = createApiClient({ baseUrl: backend.apiUrl, token: atm.credential });
  const { id, code } = await user.api.createCashCode(
    buildPaymentRequest(user, { atmId: atm.id, type: 'withdraw', usdCents: 10_000 }),
  );
  const claim = await atmApi.claimCashCode({ id: randomUUID(), phone: user.phone, code });
  return { id, user, reportCash: (usdCents) => atmApi.reportClaim(claim.id, { usdCents }) };
}

/** Claims a cash code, sends no report, and advances the clock until the payment is overdue. */
export async function createStuckCashCode(backend, options) {
  const cashCode = await claimCashCode(backend, options);
  await backend.callSimulator('POST', '/clock', { advanceSeconds: OVERDUE_DELAY_SECONDS });
  return cashCode;
}
