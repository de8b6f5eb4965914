import { expect, it } from 'vitest';
import { signInWithPin } from '../../../test/accounts.ts';
import { receiveSignInCode, WRONG_PIN } from '../../../test/requests.ts';
import { createTestUser, publicApi } from '../../../test/test-server.ts';

it('lists the current device before the others', async () => {
  const { api, phone } = await createTestUser();

  await publicApi.verifySignInCode({ phone, code: await receiveSignInCode(phone), deviceName: ' Pixel\u00008 ' });

  expect((await api.listDevices()).items).toMatchObject([
    { isCurrent: true, name: null, lastUnlockedAt: '2027-01-05T15:00:00.000Z' },
    { isCurrent: false, name: 'Pixel 8', lastUnlockedAt: null },
  ]);
});

it('ends the session of a revoked device', async () => {
  const user = await createTestUser();
  const otherSession = await signInWithPin(user);
  const [, device] = (await user.api.listDevices()).items;

  await user.api.revokeDeviceSession(device.id, { authorization: { pin: user.pin } });

  await expect(otherSession.api.getWallet()).rejects.toMatchObject({ status: 401 });
});

it('keeps a device signed in if the PIN is wrong', async () => {
  const user = await createTestUser();
  await signInWithPin(user);
  const [, device] = (await user.api.listDevices()).items;

  const response = user.api.revokeDeviceSession(device.id, { authorization: { pin: WRONG_PIN } });

  await expect(response).rejects.toMatchObject({ code: 'wrong_pin' });
  expect((await user.api.listDevices()).items).toHaveLength(2);
});

it('responds 404 for another user’s device', async () => {
  const [user, otherUser] = [await createTestUser(), await createTestUser()];
  const [device] = (await otherUser.api.listDevices()).items;

  const response = user.api.revokeDeviceSession(device.id, { authorization: { pin: user.pin } });

  await expect(response).rejects.toMatchObject({ status: 404 });
});
