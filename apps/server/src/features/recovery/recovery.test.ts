import { generateNationalId } from '@wallet/dev/sample-data/identity.ts';
import { addHours } from 'date-fns/addHours';
import { describe, expect, it } from 'vitest';
import { NEW_PIN, PHOTO, requestLostPhone, requestPinReset, signInWithPin } from '../../../test/accounts.ts';
import { createOwner } from '../../../test/businesses.ts';
import { createTestAtm, getUsdCents, prepareCashCode, requestCashCode } from '../../../test/dollar-transfers.ts';
import { buildTransferRequest, countConcurrentOutcomes, signInWithCode, WRONG_PIN } from '../../../test/requests.ts';
import { advanceTime, createTestUser, testContext } from '../../../test/test-server.ts';
import { runWorkerAfter } from '../../../test/worker.ts';
import { decideRecovery, getRecoveryPhoto, listRecoveryCases } from './index.ts';

const APPROVAL = { status: 'approved' };
const REJECTION = { status: 'rejected', reason: 'selfieMismatch' };

async function finishRecovery(session) {
  await decideRecovery(testContext, session.recovery.id, APPROVAL);
  await session.api.completeRecovery({ pin: NEW_PIN });
  return { ...session, pin: NEW_PIN };
}

async function sendPayment({ api, pin }, overrides) {
  return api.createTransfer(buildTransferRequest(await createTestUser(), { authorization: { pin }, ...overrides }));
}

async function exhaustPinAttempts({ api }) {
  for (let lockoutCount = 0; lockoutCount < 3; lockoutCount += 1) {
    await countConcurrentOutcomes(5, () => api.unlockSession({ pin: WRONG_PIN }));
    await advanceTime({ minutes: 15 });
  }
}

describe.each([
  { type: 'forgotPin', requestRecovery: requestPinReset },
  { type: 'lostPhone', requestRecovery: requestLostPhone },
])('$type', ({ type, requestRecovery }) => {
  it('opens the account after an approval', async () => {
    const session = await finishRecovery(await requestRecovery(await createTestUser({ usdCents: 700 })));

    expect(await getUsdCents(session)).toBe(700);
  });

  it('ends when the owner revokes the requesting device', async () => {
    const user = await createTestUser();
    const session = await requestRecovery(user);
    const { items } = await user.api.listDevices();

    await user.api.revokeDeviceSession(items.find((device) => !device.isCurrent).id, {
      authorization: { pin: user.pin },
    });

    await expect(session.api.completeRecovery({ pin: NEW_PIN })).rejects.toMatchObject({ status: 401 });
  });

  describe('72 hours after the approval', () => {
    async function prepareExpiredApproval() {
      const user = await createTestUser();
      const session = await requestRecovery(user);
      await decideRecovery(testContext, session.recovery.id, APPROVAL);
      await advanceTime({ hours: 72 });
      return { ...session, nationalId: user.nationalId };
    }

    it('rejects the new PIN', async () => {
      const { api } = await prepareExpiredApproval();

      await expect(api.completeRecovery({ pin: NEW_PIN })).rejects.toMatchObject({ code: 'recovery_not_approved' });
    });

    it('accepts a new request', async () => {
      const { api, nationalId } = await prepareExpiredApproval();

      const recovery = await api.submitRecovery({ type, nationalId, idPhoto: PHOTO, selfie: PHOTO });

      expect(recovery).toMatchObject({ status: 'pending' });
    });

    it('deletes the photos', async () => {
      const { recovery } = await prepareExpiredApproval();

      await runWorkerAfter({ seconds: 1 });

      await expect(getRecoveryPhoto(testContext, recovery.id, 'selfie')).rejects.toMatchObject({ code: 'not_found' });
    });
  });

  it('lists the case for review', async () => {
    const user = await createTestUser();

    const { recovery, phone } = await requestRecovery(user);

    expect((await listRecoveryCases(testContext)).items).toContainEqual(
      expect.objectContaining({
        id: recovery.id,
        type,
        phone,
        userId: user.userId,
        kycCaseId: expect.any(String),
      }),
    );
  });

  it('rejects a new PIN before the decision', async () => {
    const { api } = await requestRecovery(await createTestUser());

    await expect(api.completeRecovery({ pin: NEW_PIN })).rejects.toMatchObject({ code: 'recovery_not_approved' });
  });

  it('rejects a new PIN from another session of the same number', async () => {
    const { recovery, phone } = await requestRecovery(await createTestUser());
    await decideRecovery(testContext, recovery.id, APPROVAL);

    const { api } = await signInWithCode(phone);

    await expect(api.completeRecovery({ pin: NEW_PIN })).rejects.toMatchObject({ code: 'recovery_not_approved' });
  });

  it('revokes the other sessions', async () => {
    const user = await createTestUser();

    await finishRecovery(await requestRecovery(user));

    await expect(user.api.getWallet()).rejects.toMatchObject({ status: 401 });
  });

  it('blocks a payment within 24 hours', async () => {
    const session = await finishRecovery(await requestRecovery(await createTestUser({ usdCents: 700 })));

    await advanceTime({ hours: 23, minutes: 59 });

    await expect(sendPayment(session)).rejects.toMatchObject({
      code: 'payments_blocked',
      details: { retryAfterSeconds: 60 },
    });
  });

  it('clears both lockout counters', async () => {
    const user = await createTestUser({ usdCents: 700 });
    await exhaustPinAttempts(await signInWithCode(user.phone));
    await exhaustPinAttempts(user);

    const session = await finishRecovery(await requestRecovery(user));

    expect(await getUsdCents(await signInWithPin(session))).toBe(700);
  });
});

describe('the payment block', () => {
  it('has its end time in the user record', async () => {
    const { api } = await finishRecovery(await requestPinReset(await createTestUser()));

    expect((await api.getUser()).paymentsBlockedUntil).toBe(addHours(testContext.clock.getNow(), 24).toISOString());
  });

  it('ends after 24 hours', async () => {
    const session = await finishRecovery(await requestPinReset(await createTestUser({ usdCents: 700 })));

    await advanceTime({ hours: 24 });

    expect(await sendPayment(session)).toMatchObject({ status: 'completed' });
  });

  it('covers the business wallet', async () => {
    const owner = await createOwner({ usdCents: 700 });

    const session = await finishRecovery(await requestPinReset(owner));

    await expect(sendPayment(session, { walletId: owner.business.walletId })).rejects.toMatchObject({
      code: 'payments_blocked',
    });
  });

  it('permits a deposit', async () => {
    const session = await finishRecovery(await requestPinReset(await createTestUser()));

    const cashCode = await requestCashCode(session, await createTestAtm(), {
      type: 'deposit',
      authorization: { pin: NEW_PIN },
    });

    expect(cashCode).toMatchObject({ status: 'active' });
  });

  it('expires an earlier withdrawal code', async () => {
    const { user, claimCode } = await prepareCashCode();

    await finishRecovery(await requestPinReset(user));

    await expect(claimCode()).rejects.toMatchObject({ code: 'wrong_cash_code' });
  });
});

it('detaches the lost number from the account', async () => {
  const user = await createTestUser();

  await finishRecovery(await requestLostPhone(user));

  expect(await signInWithCode(user.phone)).toMatchObject({ nextStep: 'identity' });
});

it('does not move an account to a number that has one', async () => {
  const { phone } = await createTestUser();

  await expect(requestLostPhone(await createTestUser(), phone)).rejects.toMatchObject({ code: 'phone_in_use' });
});

it('does not reveal that a national ID is unknown', async () => {
  const { recovery } = await requestLostPhone({ nationalId: generateNationalId() });

  expect(recovery).toMatchObject({ status: 'pending' });
});

it('does not approve an unknown national ID', async () => {
  const { recovery } = await requestLostPhone({ nationalId: generateNationalId() });

  await expect(decideRecovery(testContext, recovery.id, APPROVAL)).rejects.toMatchObject({
    code: 'recovery_account_not_found',
  });
});

it('shows the reason for a rejection', async () => {
  const { api, recovery } = await requestPinReset(await createTestUser());

  await decideRecovery(testContext, recovery.id, REJECTION);

  expect(await api.getRecovery()).toMatchObject({
    recovery: { status: 'rejected', rejectionReason: 'selfieMismatch' },
  });
});

it('accepts a new request after a rejection', async () => {
  const { api, recovery } = await requestPinReset(await createTestUser());
  await decideRecovery(testContext, recovery.id, REJECTION);

  expect(await api.submitRecovery({ type: 'forgotPin', selfie: PHOTO })).toMatchObject({ status: 'pending' });
});

it('accepts one of two concurrent decisions', async () => {
  const { recovery } = await requestPinReset(await createTestUser());

  const outcomes = await countConcurrentOutcomes(2, () => decideRecovery(testContext, recovery.id, APPROVAL));

  expect(outcomes).toEqual({ ok: 1, recovery_already_decided: 1 });
});

it('deletes the photo of a request whose session has ended', async () => {
  const { api, recovery } = await requestPinReset(await createTestUser());

  await api.revokeSession();
  await runWorkerAfter({ minutes: 1 });

  await expect(getRecoveryPhoto(testContext, recovery.id, 'selfie')).rejects.toMatchObject({ code: 'not_found' });
});
