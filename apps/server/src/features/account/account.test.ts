import { generatePhone } from '@wallet/dev/sample-data/identity.ts';
import { describe, expect, it } from 'vitest';
import { enablePushes, signInWithPin } from '../../../test/accounts.ts';
import { createCashier, createOwner } from '../../../test/businesses.ts';
import { convertAmount, signInWithCode, WRONG_PIN } from '../../../test/requests.ts';
import { createTestUser, publicApi, testContext } from '../../../test/test-server.ts';

async function changePhone(user, phone = generatePhone(), overrides = {}) {
  await user.api.requestPhoneChangeCode({ phone });
  const [code] = /\d{6}/.exec(testContext.fakes.sms.listMessages(phone)[0].text);
  return user.api.changePhone({ phone, code, authorization: { pin: user.pin }, ...overrides });
}

it('returns the personal details', async () => {
  const { api, nationalId } = await createTestUser();

  expect(await api.getPersonalDetails()).toEqual({ fullName: 'Elena Cruz', nationalId, dob: '1991-04-23' });
});

it('returns the daily limits with today’s usage', async () => {
  const user = await createTestUser({ usdCents: 5000 });

  await convertAmount(user, 'usdToBtc', 2500);

  expect(await user.api.getDailyLimits()).toEqual({
    conversion: { limitCents: 1_000_000, remainingCents: 997_500 },
    bitcoinSend: { limitCents: 1_000_000, remainingCents: 1_000_000 },
    resetsAt: '2027-01-06T06:00:00.000Z',
  });
});

it('returns the support contact without a session', async () => {
  testContext.config.supportContact = { phone: '+50322001111', email: 'help@example.com' };

  expect(await publicApi.getSupportInfo()).toMatchObject({ phone: '+50322001111', email: 'help@example.com' });
});

describe('changing the phone number', () => {
  it('signs the new number in to the account', async () => {
    const user = await createTestUser();

    const { phone } = await changePhone(user);

    expect(await signInWithCode(phone)).toMatchObject({ userId: user.userId, nextStep: 'unlock' });
  });

  it('notifies the former number by SMS', async () => {
    const user = await createTestUser();

    await changePhone(user);

    expect(testContext.fakes.sms.listMessages(user.phone)).toMatchObject([
      { text: 'Your Bitcoin Dollar Wallet account moved to another number. If this was not you, call +12025550100.' },
    ]);
  });

  it('notifies the user’s other device', async () => {
    const user = await createTestUser();
    const { receivePushes } = await enablePushes(await signInWithPin(user));

    await changePhone(user);

    expect(await receivePushes()).toMatchObject([{ title: 'Phone number changed', data: { type: 'phoneChange' } }]);
  });

  it('frees the former number', async () => {
    const user = await createTestUser();

    await changePhone(user);

    expect(await signInWithCode(user.phone)).toMatchObject({ nextStep: 'identity' });
  });

  it('takes a number whose sign-up is unfinished', async () => {
    const { phone } = await signInWithCode();

    expect(await changePhone(await createTestUser(), phone)).toMatchObject({ phone });
  });

  it('revokes the former number’s code-only sessions', async () => {
    const user = await createTestUser();
    const { api } = await signInWithCode(user.phone);

    await changePhone(user);

    await expect(api.getSessionStatus()).rejects.toMatchObject({ status: 401 });
  });

  it('moves the user’s terminal to the new number', async () => {
    const user = await createTestUser();
    await createCashier(await createOwner(), user.phone);

    const { phone } = await changePhone(user);

    expect(await signInWithCode(phone)).toMatchObject({ role: 'cashier' });
  });

  it('rejects another account’s number', async () => {
    const { phone } = await createTestUser();

    await expect(changePhone(await createTestUser(), phone)).rejects.toMatchObject({ code: 'phone_in_use' });
  });

  it('rejects the current number', async () => {
    const user = await createTestUser();

    await expect(changePhone(user, user.phone)).rejects.toMatchObject({ code: 'same_phone' });
  });

  it.each([
    { overrides: { code: '0' }, code: 'wrong_code' },
    { overrides: { authorization: { pin: WRONG_PIN } }, code: 'wrong_pin' },
  ])('fails with $code', async ({ overrides, code }) => {
    await expect(changePhone(await createTestUser(), generatePhone(), overrides)).rejects.toMatchObject({ code });
  });
});
