import { buildKycRequest } from '@wallet/dev/sample-data/identity.ts';
import { describe, expect, it } from 'vitest';
import { NEW_PIN, PHOTO, requestPinReset, signInWithPin } from '../../../test/accounts.ts';
import { getUsdCents } from '../../../test/dollar-transfers.ts';
import { signInWithCode } from '../../../test/requests.ts';
import { createTestUser, testContext } from '../../../test/test-server.ts';
import { decideRecovery } from './index.ts';

function createRejectedUser() {
  return createTestUser({ kycStatus: 'rejected' });
}

function listSubmissions({ userId }) {
  return testContext.database.selectFrom('kycSubmissions').select('status').where('userId', '=', userId).execute();
}

it('returns a rejected user to the identity step', async () => {
  const { api } = await createRejectedUser();

  expect(await api.cancelSignUp()).toMatchObject({ nextStep: 'identity' });
});

it('accepts a repeat', async () => {
  const { api } = await createRejectedUser();
  await api.cancelSignUp();

  expect(await api.cancelSignUp()).toMatchObject({ nextStep: 'identity' });
});

it.each(['pending', 'approved'])('rejects a user with kycStatus=%s', async (kycStatus) => {
  const { api } = await createTestUser({ kycStatus });

  await expect(api.cancelSignUp()).rejects.toMatchObject({ code: 'sign_up_not_rejected' });
});

it('rejects a session that has not passed the PIN', async () => {
  const { api } = await signInWithCode((await createRejectedUser()).phone);

  await expect(api.cancelSignUp()).rejects.toMatchObject({ status: 403 });
});

it('revokes the other sessions', async () => {
  const user = await createRejectedUser();
  const otherSession = await signInWithPin(user);

  await user.api.cancelSignUp();

  await expect(otherSession.api.getUser()).rejects.toMatchObject({ status: 401 });
});

it('ends the PIN reset that the session had requested', async () => {
  const user = await createRejectedUser();
  const { api } = await requestPinReset(user);
  await api.unlockSession({ pin: user.pin });

  await api.cancelSignUp();

  expect(await api.getRecovery()).toEqual({ recovery: null });
});

it('keeps the rejected submission', async () => {
  const user = await createRejectedUser();

  await user.api.cancelSignUp();

  expect(await listSubmissions(user)).toEqual([{ status: 'rejected' }]);
});

it('permits another sign-up', async () => {
  const { api } = await createRejectedUser();
  await api.cancelSignUp();

  await api.submitKyc(buildKycRequest());
  await api.setPin({ pin: NEW_PIN });

  expect(await api.getUser()).toMatchObject({ kycStatus: 'pending' });
});

describe('a recovery after the cancellation', () => {
  /** Moves an account with 700 cents to the number of a rejected user, and returns that user. */
  async function recoverAccount() {
    const { nationalId } = await createTestUser({ usdCents: 700 });
    const user = await createRejectedUser();
    await user.api.cancelSignUp();
    const { id } = await user.api.submitRecovery({ type: 'lostPhone', nationalId, idPhoto: PHOTO, selfie: PHOTO });
    await decideRecovery(testContext, id, { status: 'approved' });
    await user.api.completeRecovery({ pin: NEW_PIN });
    return user;
  }

  it('moves the account to the number', async () => {
    const { phone } = await recoverAccount();

    expect(await getUsdCents(await signInWithPin({ phone, pin: NEW_PIN }))).toBe(700);
  });

  it('deletes the rejected submission', async () => {
    expect(await listSubmissions(await recoverAccount())).toEqual([]);
  });
});
