import { describe, expect, it } from 'vitest';
import { dumpRow } from '../../../test/dump-row.ts';
import {
  createTestConsoleClient,
  createTestOperator,
  getTotpCode,
  listAuditEvents,
  signInOperator,
} from '../../../test/operators.ts';
import { countConcurrentOutcomes } from '../../../test/requests.ts';
import { advanceTime } from '../../../test/test-server.ts';

const WRONG_CREDENTIALS = { status: 403, code: 'wrong_credentials' };

function sendWrongCodes(operator, attemptCount) {
  const totpCode = getTotpCode(operator) === '000000' ? '000001' : '000000';
  return countConcurrentOutcomes(attemptCount, () => signInOperator(operator, { totpCode }));
}

describe('sign-in', () => {
  it('returns a token for the password and the current code', async () => {
    const operator = await createTestOperator('treasuryOperator');

    const { token } = await signInOperator(operator);

    const session = await createTestConsoleClient(token).getSession();
    expect(session.operator).toMatchObject({ id: operator.id, role: 'treasuryOperator' });
  });

  it('accepts an email in upper case', async () => {
    const operator = await createTestOperator('supportOperator');

    const session = await signInOperator(operator, { email: ` ${operator.email.toUpperCase()} ` });

    expect(session.operator.id).toBe(operator.id);
  });

  it('accepts a code in two groups', async () => {
    const operator = await createTestOperator('supportOperator');

    const session = await signInOperator(operator, { totpCode: getTotpCode(operator).replace(/^\d{3}/, '$& ') });

    expect(session.operator.id).toBe(operator.id);
  });

  it.each([{ password: 'another password' }, { email: 'nobody@wallet.example' }])('rejects %j', async (overrides) => {
    const operator = await createTestOperator('supportOperator');

    await expect(signInOperator(operator, overrides)).rejects.toMatchObject(WRONG_CREDENTIALS);
  });

  it('accepts the code of the previous time step', async () => {
    const operator = await createTestOperator('supportOperator');
    const totpCode = getTotpCode(operator);
    await advanceTime({ seconds: 30 });

    expect(await signInOperator(operator, { totpCode })).toHaveProperty('token');
  });

  it('rejects a code that is two time steps old', async () => {
    const operator = await createTestOperator('supportOperator');
    const totpCode = getTotpCode(operator);
    await advanceTime({ seconds: 60 });

    await expect(signInOperator(operator, { totpCode })).rejects.toMatchObject(WRONG_CREDENTIALS);
  });

  it('accepts one code once, also from concurrent requests', async () => {
    const operator = await createTestOperator('supportOperator');

    const outcomes = await countConcurrentOutcomes(4, () => signInOperator(operator));

    expect(outcomes).toEqual({ ok: 1, wrong_credentials: 3 });
  });

  it('audits a failure with its cause', async () => {
    const operator = await createTestOperator('supportOperator');

    await sendWrongCodes(operator, 1);

    expect(await listAuditEvents({ targetId: operator.id })).toMatchObject([
      { action: 'session.signInFailure', ipAddress: '127.0.0.1', details: { cause: 'wrongCode' } },
    ]);
  });

  it('stores neither the password nor the TOTP secret in readable form', async () => {
    const { id, password, totpSecret } = await createTestOperator('supportOperator');

    expect(await dumpRow('operators', id)).not.toMatch(new RegExp(`${password}|${totpSecret}`));
  });
});

describe('lockout', () => {
  it('starts at the fifth wrong code', async () => {
    const operator = await createTestOperator('supportOperator');

    await sendWrongCodes(operator, 5);

    await expect(signInOperator(operator)).rejects.toMatchObject({ status: 423, details: { retryAfterSeconds: 900 } });
  });

  it('ends after 15 minutes', async () => {
    const operator = await createTestOperator('supportOperator');
    await sendWrongCodes(operator, 5);

    await advanceTime({ minutes: 15 });

    expect(await signInOperator(operator)).toHaveProperty('token');
  });

  it('consumes a correct code that is sent during it', async () => {
    const operator = await createTestOperator('supportOperator');
    await sendWrongCodes(operator, 5);
    await advanceTime({ minutes: 14, seconds: 30 });
    const totpCode = getTotpCode(operator);
    await Promise.allSettled([signInOperator(operator, { totpCode })]);

    await advanceTime({ seconds: 30 });

    await expect(signInOperator(operator, { totpCode })).rejects.toMatchObject(WRONG_CREDENTIALS);
  });

  it('lasts twice as long the second time', async () => {
    const operator = await createTestOperator('supportOperator');
    await sendWrongCodes(operator, 5);
    await advanceTime({ minutes: 15 });

    await sendWrongCodes(operator, 5);

    await expect(signInOperator(operator)).rejects.toMatchObject({ details: { retryAfterSeconds: 1800 } });
  });

  it('is not revealed to a caller without the code', async () => {
    const operator = await createTestOperator('supportOperator');

    expect(await sendWrongCodes(operator, 8)).toEqual({ wrong_credentials: 8 });
  });

  it('cannot be started without the password', async () => {
    const operator = await createTestOperator('supportOperator');

    await countConcurrentOutcomes(6, () => signInOperator(operator, { password: 'guess' }));

    expect(await signInOperator(operator)).toHaveProperty('token');
  });

  it('limits one address to 10 attempts at an account', async () => {
    const operator = await createTestOperator('supportOperator');

    const outcomes = await countConcurrentOutcomes(12, () => signInOperator(operator, { password: 'guess' }));

    expect(outcomes).toEqual({ wrong_credentials: 10, rate_limited: 2 });
  });
});

describe('session', () => {
  it('ends at sign-out', async () => {
    const { api } = await createTestOperator('supportOperator');

    await api.signOut();

    await expect(api.getSession()).rejects.toMatchObject({ status: 401 });
  });

  it('ends after 15 minutes with only reads', async () => {
    const { api } = await createTestOperator('supportOperator');
    await advanceTime({ minutes: 14 });
    await api.getSession();

    await advanceTime({ minutes: 1 });

    await expect(api.getSession()).rejects.toMatchObject({ status: 401 });
  });

  it('can be renewed for 8 hours at most', async () => {
    const { api } = await createTestOperator('supportOperator');
    for (let minuteCount = 12; minuteCount < 8 * 60; minuteCount += 12) {
      await advanceTime({ minutes: 12 });
      await api.renewSession();
    }

    await advanceTime({ minutes: 12 });

    await expect(api.renewSession()).rejects.toMatchObject({ status: 401 });
  });
});

describe('password change', () => {
  const newPassword = 'una contraseña nueva';

  it('makes the new password work in any Unicode normalization form', async () => {
    const operator = await createTestOperator('supportOperator');

    await operator.api.changePassword({ currentPassword: operator.password, newPassword });

    expect(await signInOperator(operator, { password: newPassword.normalize('NFD') })).toHaveProperty('token');
  });

  it('revokes the other sessions', async () => {
    const operator = await createTestOperator('supportOperator');
    const { token } = await signInOperator(operator);

    await operator.api.changePassword({ currentPassword: operator.password, newPassword });

    await expect(createTestConsoleClient(token).getSession()).rejects.toMatchObject({ status: 401 });
  });

  it.each([
    { overrides: { currentPassword: 'guess' }, code: 'wrong_password' },
    { overrides: { newPassword: 'elevenchars' }, code: 'invalid_password' },
  ])('fails with $code', async ({ overrides, code }) => {
    const { api, password } = await createTestOperator('supportOperator');

    const response = api.changePassword({ currentPassword: password, newPassword, ...overrides });

    await expect(response).rejects.toMatchObject({ code });
  });
});
