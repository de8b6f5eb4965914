import { expect, it } from 'vitest';
import { signInWithPin } from '../../../test/accounts.ts';
import { receiveSignInCode } from '../../../test/requests.ts';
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

  await user.api.revokeDevice((await user.api.listDevices()).items[1].id);

  await expect(otherSession.api.getWallet()).rejects.toMatchObject({ status: 401 });
});

it('responds 404 for another user’s device', async () => {
  const [user, otherUser] = [await createTestUser(), await createTestUser()];
  const [device] = (await otherUser.api.listDevices()).items;

  await expect(user.api.revokeDevice(device.id)).rejects.toMatchObject({ status: 404 });
});
