import { expect, it } from 'vitest';
import { buildTransferRequest, signInWithCode } from '../../test/requests.ts';
import { advanceTime, createTestClient, createTestUser, treasuryApi } from '../../test/test-server.ts';

it.each([undefined, 'unknown-token'])('responds 401 to the token %s', async (token) => {
  await expect(createTestClient(token).getWallet()).rejects.toMatchObject({ status: 401 });
});

it('responds 401 after sign-out', async () => {
  const user = await createTestUser();

  await user.api.revokeSession();

  await expect(user.api.getWallet()).rejects.toMatchObject({ status: 401 });
});

it('responds 401 to a 30-day-old session', async () => {
  const user = await createTestUser();

  await advanceTime({ days: 30 });

  await expect(user.api.getWallet()).rejects.toMatchObject({ status: 401 });
});

it.each(['getWallet', 'getUser', 'listTransactions', 'listRecentRecipients'])(
  'denies %s to a known user before the PIN',
  async (method) => {
    const { api } = await signInWithCode((await createTestUser()).phone);

    await expect(api[method]()).rejects.toMatchObject({ status: 403, code: 'pin_required' });
  },
);

it('shows the wallet after the PIN', async () => {
  const user = await createTestUser({ usdCents: 700 });
  const { api } = await signInWithCode(user.phone);

  await api.unlockSession({ pin: user.pin });

  expect(await api.getWallet()).toMatchObject({ usdCents: 700 });
});

it.each(['pending', 'rejected'])('denies a transfer while KYC is %s', async (kycStatus) => {
  const user = await createTestUser({ kycStatus, usdCents: 1000 });

  const response = user.api.createTransfer(buildTransferRequest(await createTestUser()));

  await expect(response).rejects.toMatchObject({ status: 403, code: 'kyc_not_approved' });
});

it('denies the treasury API to a user', async () => {
  const user = await createTestUser();

  await expect(user.api.setStandingPrice({ usdPerBtc: 50_001 })).rejects.toMatchObject({ status: 403 });
});

it('denies user routes to the treasury', async () => {
  await expect(treasuryApi.getWallet()).rejects.toMatchObject({ status: 403 });
});
