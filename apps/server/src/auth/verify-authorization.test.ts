import { describe, expect, it } from 'vitest';
import { buildTransferRequest, countConcurrentOutcomes, signInWithCode, WRONG_PIN } from '../../test/requests.ts';
import { advanceTime, createTestUser } from '../../test/test-server.ts';

const recipient = await createTestUser();

function sendPayment({ api }, authorization) {
  return api.createTransfer(buildTransferRequest(recipient, authorization && { authorization }));
}

function enterWrongPins({ api }, attemptCount) {
  return countConcurrentOutcomes(attemptCount, () => api.unlockSession({ pin: WRONG_PIN }));
}

async function signInOnAnotherDevice(user) {
  const session = await signInWithCode(user.phone);
  await session.api.unlockSession({ pin: user.pin });
  return session;
}

describe('a wrong PIN', () => {
  it('reports the remaining attempts', async () => {
    const user = await createTestUser({ usdCents: 1000 });

    await expect(sendPayment(user, { pin: WRONG_PIN })).rejects.toMatchObject({
      status: 403,
      message: 'Wrong PIN. 4 tries left.',
    });
  });

  it('is evaluated for only 5 of 200 concurrent payments', async () => {
    const user = await createTestUser({ usdCents: 1000 });

    const counts = await countConcurrentOutcomes(200, () => sendPayment(user, { pin: WRONG_PIN }));

    expect(counts).toEqual({ wrong_pin: 4, account_locked: 196 });
  });

  it('stops counting after a correct PIN', async () => {
    const user = await createTestUser({ usdCents: 1000 });
    await enterWrongPins(user, 4);
    await sendPayment(user);

    expect(await enterWrongPins(user, 4)).toEqual({ wrong_pin: 4 });
  });
});

describe('a lockout', () => {
  it('rejects the correct PIN until 15 minutes have passed', async () => {
    const user = await createTestUser({ usdCents: 1000 });
    await enterWrongPins(user, 5);

    await advanceTime({ minutes: 14, seconds: 59 });

    await expect(sendPayment(user)).rejects.toMatchObject({ status: 423, details: { retryAfterSeconds: 1 } });
  });

  it('ends after 15 minutes', async () => {
    const user = await createTestUser({ usdCents: 1000 });
    await enterWrongPins(user, 5);

    await advanceTime({ minutes: 15 });

    expect(await sendPayment(user)).toMatchObject({ status: 'completed' });
  });

  it('applies to the user’s other devices', async () => {
    const user = await createTestUser({ usdCents: 1000 });

    await enterWrongPins(await signInOnAnotherDevice(user), 5);

    await expect(sendPayment(user)).rejects.toMatchObject({ status: 423 });
  });

  it('applies to biometrics', async () => {
    const user = await createTestUser({ usdCents: 1000 });
    const authorization = await user.api.enableBiometrics({ pin: user.pin });

    await enterWrongPins(user, 5);

    await expect(sendPayment(user, authorization)).rejects.toMatchObject({ status: 423 });
  });

  it('does not block incoming money', async () => {
    const [user, sender] = [await createTestUser(), await createTestUser({ usdCents: 100 })];
    await enterWrongPins(user, 5);

    await sender.api.createTransfer(buildTransferRequest(user));

    expect(await user.api.getWallet()).toMatchObject({ usdCents: 100 });
  });

  it('requires a PIN reset the third consecutive time', async () => {
    const user = await createTestUser({ usdCents: 1000 });
    for (let lockoutCount = 0; lockoutCount < 3; lockoutCount += 1) {
      await enterWrongPins(user, 5);
      await advanceTime({ minutes: 15 });
    }

    await expect(sendPayment(user)).rejects.toMatchObject({ status: 423, code: 'pin_reset_required' });
  });
});

describe('wrong PINs from a session that never passed the PIN', () => {
  it('do not lock the owner’s phone', async () => {
    const user = await createTestUser({ usdCents: 1000 });

    await enterWrongPins(await signInWithCode(user.phone), 5);

    expect(await sendPayment(user)).toMatchObject({ status: 'completed' });
  });

  it('lock every such session', async () => {
    const user = await createTestUser();

    await enterWrongPins(await signInWithCode(user.phone), 5);

    await expect(signInOnAnotherDevice(user)).rejects.toMatchObject({ status: 423 });
  });

  it('keep counting while the owner makes payments', async () => {
    const user = await createTestUser({ usdCents: 1000 });
    const session = await signInWithCode(user.phone);
    await enterWrongPins(session, 4);
    await sendPayment(user);

    expect(await enterWrongPins(session, 1)).toEqual({ account_locked: 1 });
  });
});

describe('a biometric token', () => {
  it('authorizes a payment', async () => {
    const user = await createTestUser({ usdCents: 1000 });
    const authorization = await user.api.enableBiometrics({ pin: user.pin });

    expect(await sendPayment(user, authorization)).toMatchObject({ status: 'completed' });
  });

  it('is not issued for a wrong PIN', async () => {
    const user = await createTestUser();

    await expect(user.api.enableBiometrics({ pin: WRONG_PIN })).rejects.toMatchObject({ code: 'wrong_pin' });
  });

  it('is invalid in another session', async () => {
    const user = await createTestUser({ usdCents: 1000 });
    const authorization = await user.api.enableBiometrics({ pin: user.pin });

    await expect(sendPayment(await signInOnAnotherDevice(user), authorization)).rejects.toMatchObject({ status: 403 });
  });

  it('is invalid after biometrics are turned off', async () => {
    const user = await createTestUser({ usdCents: 1000 });
    const authorization = await user.api.enableBiometrics({ pin: user.pin });

    await user.api.disableBiometrics();

    await expect(sendPayment(user, authorization)).rejects.toMatchObject({ code: 'invalid_biometric_token' });
  });
});
