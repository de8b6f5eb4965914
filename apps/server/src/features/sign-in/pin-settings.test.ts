import { describe, expect, it } from 'vitest';
import { NEW_PIN, signInWithPin } from '../../../test/accounts.ts';
import { countConcurrentOutcomes, WRONG_PIN } from '../../../test/requests.ts';
import { createTestUser } from '../../../test/test-server.ts';

describe('changing the PIN', () => {
  it('makes the new PIN valid for a sign-in', async () => {
    const user = await createTestUser();

    await user.api.changePin({ currentPin: user.pin, newPin: NEW_PIN });

    const { api } = await signInWithPin({ ...user, pin: NEW_PIN });
    expect(await api.getSessionStatus()).toMatchObject({ nextStep: 'home' });
  });

  it('makes the old PIN wrong in the same session', async () => {
    const user = await createTestUser();

    await user.api.changePin({ currentPin: user.pin, newPin: NEW_PIN });

    await expect(user.api.unlockApp({ authorization: { pin: user.pin } })).rejects.toMatchObject({ code: 'wrong_pin' });
  });

  it('revokes the other sessions', async () => {
    const user = await createTestUser();
    const otherSession = await signInWithPin(user);

    await user.api.changePin({ currentPin: user.pin, newPin: NEW_PIN });

    await expect(otherSession.api.getWallet()).rejects.toMatchObject({ status: 401 });
  });

  it.each([
    { overrides: { currentPin: WRONG_PIN, newPin: NEW_PIN }, code: 'wrong_pin' },
    { overrides: { newPin: '123456' }, code: 'weak_pin' },
    { overrides: {}, code: 'same_pin' },
  ])('fails with $code', async ({ overrides, code }) => {
    const { api, pin } = await createTestUser();

    await expect(api.changePin({ currentPin: pin, newPin: pin, ...overrides })).rejects.toMatchObject({ code });
  });
});

describe('the app lock', () => {
  it('accepts the biometric token', async () => {
    const { api, pin } = await createTestUser();
    const authorization = await api.enableBiometrics({ pin });

    expect(await api.unlockApp({ authorization })).toEqual({});
  });

  it('counts wrong PINs towards the lockout', async () => {
    const { api } = await createTestUser();

    const outcomes = await countConcurrentOutcomes(7, () => api.unlockApp({ authorization: { pin: WRONG_PIN } }));

    expect(outcomes).toEqual({ wrong_pin: 4, account_locked: 3 });
  });
});
