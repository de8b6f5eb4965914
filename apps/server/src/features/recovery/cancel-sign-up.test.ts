import { buildKycRequest } from '@wallet/dev/sample-data/identity.ts';
import { describe, expect, it } from 'vitest';
import { enablePushes, NEW_PIN, PHOTO, requestPinReset, signInWithPin } from '../../../test/accounts.ts';
import { getUsdCents } from '../../../test/dollar-transfers.ts';
import { buildTransferRequest, signInWithCode, WRONG_PIN } from '../../../test/requests.ts';
import { createTestUser, testContext } from '../../../test/test-server.ts';
import { requireSession } from '../../auth/sessions.ts';
import { submitKyc } from '../kyc/index.ts';
import { decideRecovery } from './index.ts';

function createRejectedUser() {
  return createTestUser({ kycStatus: 'rejected' });
}

function cancelSignUp({ api, pin }) {
  return api.cancelSignUp({ authorization: { pin } });
}

function listSubmissions({ userId }) {
  return testContext.database.selectFrom('kycSubmissions').select('status').where('userId', '=', userId).execute();
}

it('returns a rejected user to the identity step', async () => {
  const user = await createRejectedUser();

  expect(await cancelSignUp(user)).toMatchObject({ nextStep: 'identity' });
});

it('accepts a repeat', async () => {
  const user = await createRejectedUser();
  await cancelSignUp(user);

  expect(await cancelSignUp(user)).toMatchObject({ nextStep: 'identity' });
});

it.each(['pending', 'approved'])('rejects a user with kycStatus=%s', async (kycStatus) => {
  const user = await createTestUser({ kycStatus });

  await expect(cancelSignUp(user)).rejects.toMatchObject({ code: 'sign_up_not_rejected' });
});

it('rejects a session that has not passed the PIN', async () => {
  const user = await createRejectedUser();
  const { api } = await signInWithCode(user.phone);

  await expect(cancelSignUp({ ...user, api })).rejects.toMatchObject({ status: 403 });
});

it('rejects a wrong PIN', async () => {
  const user = await createRejectedUser();

  await expect(cancelSignUp({ ...user, pin: WRONG_PIN })).rejects.toMatchObject({ code: 'wrong_pin' });
});

it('keeps a resubmission that began before it out of review', async () => {
  const user = await createRejectedUser();
  const earlierSession = await requireSession(testContext, user.token);
  await cancelSignUp(user);

  await submitKyc(testContext, earlierSession, buildKycRequest());

  expect(await user.api.getUser()).toMatchObject({ kycStatus: 'none' });
});

it('revokes the other sessions', async () => {
  const user = await createRejectedUser();
  const otherSession = await signInWithPin(user);

  await cancelSignUp(user);

  await expect(otherSession.api.getUser()).rejects.toMatchObject({ status: 401 });
});

it('ends the PIN reset that the session had requested', async () => {
  const user = await createRejectedUser();
  const { api } = await requestPinReset(user);
  await api.unlockSession({ pin: user.pin });

  await cancelSignUp({ ...user, api });

  expect(await api.getRecovery()).toEqual({ recovery: null });
});

it('keeps the rejected submission', async () => {
  const user = await createRejectedUser();

  await cancelSignUp(user);

  expect(await listSubmissions(user)).toEqual([{ status: 'rejected' }]);
});

it('permits another sign-up', async () => {
  const user = await createRejectedUser();
  await cancelSignUp(user);

  await user.api.submitKyc(buildKycRequest());
  await user.api.setPin({ pin: NEW_PIN });

  expect(await user.api.getUser()).toMatchObject({ kycStatus: 'pending' });
});

describe('a recovery after the cancellation', () => {
  /** Moves an account with 700 cents to the number of a rejected user, and returns that user. */
  async function recoverAccount() {
    const { nationalId } = await createTestUser({ usdCents: 700 });
    const user = await createRejectedUser();
    await enablePushes(user);
    await cancelSignUp(user);
    const { id } = await user.api.submitRecovery({ type: 'lostPhone', nationalId, idPhoto: PHOTO, selfie: PHOTO });
    await decideRecovery(testContext, id, { status: 'approved' });
    await user.api.completeRecovery({ pin: NEW_PIN });
    return user;
  }

  it('moves the account to the number', async () => {
    const { phone } = await recoverAccount();

    expect(await getUsdCents(await signInWithPin({ phone, pin: NEW_PIN }))).toBe(700);
  });

  it('sends the account’s notifications to the phone', async () => {
    const { api } = await recoverAccount();
    const { receivePushes } = await enablePushes({ api });
    const sender = await createTestUser({ usdCents: 100, fullName: 'Ana Mejía' });

    await sender.api.createTransfer(buildTransferRequest(await api.getUser(), { amount: 100 }));

    expect(await receivePushes()).toMatchObject([{ body: 'You received $1.00 from Ana M.' }]);
  });

  it('deletes the rejected submission', async () => {
    expect(await listSubmissions(await recoverAccount())).toEqual([]);
  });
});
