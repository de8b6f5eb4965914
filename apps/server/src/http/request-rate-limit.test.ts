import { beforeEach, expect, it } from 'vitest';
import { signInWithPin } from '../../test/accounts.ts';
import { countConcurrentOutcomes, signInWithCode } from '../../test/requests.ts';
import { advanceTime, createTestUser, publicApi, testApiUrl, testContext } from '../../test/test-server.ts';

beforeEach(async () => {
  Object.assign(testContext.config, { requestsPerMinutePerCaller: 3, requestsPerMinutePerIp: 4 });
  await advanceTime({ minutes: 1 });
});

async function createLimitedUser() {
  const user = await createTestUser();
  await countConcurrentOutcomes(3, () => user.api.getWallet());
  return user;
}

it('rejects a caller’s request above the limit with the time to wait', async () => {
  const user = await createLimitedUser();

  await expect(user.api.getWallet()).rejects.toMatchObject({ status: 429, details: { retryAfterSeconds: 60 } });
});

it('counts a user’s unlocked sessions together', async () => {
  const { api } = await signInWithPin(await createLimitedUser());

  await expect(api.getWallet()).rejects.toMatchObject({ code: 'rate_limited' });
});

it('serves the owner while a session without the PIN is above the limit', async () => {
  const user = await createTestUser();
  const { api } = await signInWithCode(user.phone);

  await countConcurrentOutcomes(5, () => api.getSessionStatus());

  expect(await user.api.getWallet()).toMatchObject({ usdCents: 0 });
});

it('serves another user at the same address', async () => {
  await createLimitedUser();

  expect(await (await createTestUser()).api.getWallet()).toMatchObject({ usdCents: 0 });
});

it('serves the caller again in the next minute', async () => {
  const user = await createLimitedUser();

  await advanceTime({ minutes: 1 });

  expect(await user.api.getWallet()).toMatchObject({ usdCents: 0 });
});

it('limits public routes by address', async () => {
  expect(await countConcurrentOutcomes(6, () => publicApi.getSupportInfo())).toEqual({ ok: 4, rate_limited: 2 });
});

it('does not limit health checks', async () => {
  await countConcurrentOutcomes(4, () => publicApi.getSupportInfo());

  expect((await fetch(`${testApiUrl}/health/ready`)).status).toBe(200);
});
