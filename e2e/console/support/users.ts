import { drawIdCard, drawSelfie } from '@wallet/dev/sample-data/draw-photos.ts';
import { generateNationalId } from '@wallet/dev/sample-data/identity.ts';
import { SAMPLE_PIN } from '@wallet/dev/sample-data/sample-pin.ts';
import { generatePhone } from '../../support/business-data.ts';

/** Signs a user up through the API, as the phone does, and leaves the identity pending. */
export async function createApplicant(backend, fullName, nationalId = generateNationalId()) {
  const user = await backend.signIn(generatePhone(), undefined, 'Galaxy A15');
  const identity = { fullName, nationalId, dob: '1991-04-23' };
  await user.api.submitKyc({ ...identity, idPhoto: await drawIdCard(identity), selfie: await drawSelfie(fullName) });
  await user.api.setPin({ pin: SAMPLE_PIN });
  const { items } = await backend.callSimulator('GET', '/kyc');
  return { ...user, ...identity, pin: SAMPLE_PIN, caseId: items.find(({ phone }) => phone === user.phone).id };
}

/** Unlike `backend.createUser`, draws an ID card and a selfie for the user. */
export async function createApprovedUser(backend, fullName, nationalId) {
  const user = await createApplicant(backend, fullName, nationalId);
  await backend.callSimulator('POST', `/kyc/${user.caseId}/decision`, { status: 'approved' });
  return user;
}

/** Returns a user whose address received 50,000 sats after the erasure. */
export async function createErasedUserWithDeposit(backend) {
  const user = await backend.createUser({ fullName: 'Lidia Portillo' });
  const { address } = await user.api.createInvoice({ rail: 'onchain' });
  await user.api.requestDeletion({ authorization: { pin: user.pin } });
  await backend.callSimulator('POST', `/deletions/${user.userId}/erasure`);
  await backend.callSimulator('POST', '/chain/payments', { address, amountSats: 50_000 });
  await backend.callSimulator('POST', '/chain/blocks', { blockCount: 2 });
  return user;
}
