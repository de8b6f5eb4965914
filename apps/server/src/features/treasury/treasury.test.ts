import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { advanceTime, publicApi, treasuryApi } from '../../../test/test-server.ts';

function buildTradeRequest(overrides) {
  return { id: randomUUID(), side: 'buy', usdCents: 2_550_000, btcSats: 50_000_000, ...overrides };
}

it('publishes a standing price to the cent', async () => {
  await treasuryApi.setStandingPrice({ usdPerBtc: 51_114.09 });

  expect(await publicApi.getLatestRate()).toMatchObject({ usdPerBtc: 51_114.09, isStale: false });
});

it('applies a step of exactly 10%', async () => {
  expect(await treasuryApi.setStandingPrice({ usdPerBtc: 55_000 })).toMatchObject({
    usdPerBtc: 55_000,
    isStale: false,
  });
});

it('marks the previous price stale after a step above 10%', async () => {
  await expect(treasuryApi.setStandingPrice({ usdPerBtc: 55_000.01 })).rejects.toMatchObject({ status: 422 });

  expect(await publicApi.getLatestRate()).toMatchObject({ usdPerBtc: 50_000, isStale: true });
});

it('recovers from a refused step when a plausible price arrives', async () => {
  await expect(treasuryApi.setStandingPrice({ usdPerBtc: 1 })).rejects.toMatchObject({ status: 422 });

  expect(await treasuryApi.setStandingPrice({ usdPerBtc: 50_100 })).toMatchObject({ isStale: false });
});

it('marks the rate stale after 5 minutes with no input', async () => {
  await advanceTime({ minutes: 5 });

  expect(await publicApi.getLatestRate()).toMatchObject({ usdPerBtc: 50_000, isStale: true });
});

it('derives the rate from a trade that is newer than the standing price', async () => {
  await treasuryApi.recordTrade(buildTradeRequest());

  expect(await publicApi.getLatestRate()).toMatchObject({ usdPerBtc: 51_000 });
});

it('does not apply the implausible price of a trade', async () => {
  expect(await treasuryApi.recordTrade(buildTradeRequest({ usdCents: 50 }))).toMatchObject({
    usdPerBtc: 1,
    isRateApplied: false,
  });
});

it('books a repeated trade once', async () => {
  const { usdCents, btcSats } = await treasuryApi.getInventory();
  const request = buildTradeRequest();

  await Promise.all([treasuryApi.recordTrade(request), treasuryApi.recordTrade(request)]);

  expect(await treasuryApi.getInventory()).toEqual({ usdCents: usdCents - 2_550_000, btcSats: btcSats + 50_000_000 });
});

it('does not withdraw more than the inventory', async () => {
  const { usdCents } = await treasuryApi.getInventory();

  const response = treasuryApi.recordFunding({
    id: randomUUID(),
    type: 'withdraw',
    currency: 'USD',
    amount: usdCents + 1,
  });

  await expect(response).rejects.toMatchObject({ code: 'insufficient_balance' });
});

it('charts the applied prices of the last 24 hours, oldest first', async () => {
  for (const usdPerBtc of [50_100, 50_200, 1, 50_300]) {
    await advanceTime({ hours: 9 });
    await Promise.allSettled([treasuryApi.setStandingPrice({ usdPerBtc })]);
  }

  expect((await publicApi.getRateHistory()).items).toMatchObject([{ usdPerBtc: 50_200 }, { usdPerBtc: 50_300 }]);
});
