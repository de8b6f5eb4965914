import { expect, it, vi } from 'vitest';
import { fakeLnd, sendBitcoin } from '../../../test/bitcoin.ts';
import { createTestUser, publicApi, testContext } from '../../../test/test-server.ts';
import { reconcileNodeAssets } from './index.ts';

it.each([
  ['an invoice', (user) => user.api.createInvoice({ rail: 'lightning' })],
  ['a Lightning payment', async (user) => sendBitcoin(user, await fakeLnd.createInvoice({ amountMsat: 1000 }))],
  ['an on-chain payment', (user) => sendBitcoin(user, fakeLnd.createAddress(), { amount: 1000 })],
])('refuses %s during an outage', async (_name, sendRequest) => {
  const user = await createTestUser({ btcSats: 10_000 });

  await fakeLnd.setOnline(false);

  await expect(sendRequest(user)).rejects.toMatchObject({ status: 503, code: 'bitcoin_unavailable' });
});

it('sends sats to a username during an outage', async () => {
  const [user, recipient] = [await createTestUser({ btcSats: 10_000 }), await createTestUser()];

  await fakeLnd.setOnline(false);

  expect(await sendBitcoin(user, recipient.username, { amount: 1 })).toMatchObject({ status: 'completed' });
});

it.each([
  [{}, true],
  [{ network: 'mainnet' }, false],
  [{ version: '0.20.1-beta' }, false],
  [{ isSynced: false }, false],
])('reports a node that comes back with %o as isAvailable=%s', async (conditions, isAvailable) => {
  await fakeLnd.setOnline(false);
  await publicApi.getBitcoinStatus();

  Object.assign(fakeLnd.conditions, conditions);
  await fakeLnd.setOnline(true);

  expect(await publicApi.getBitcoinStatus()).toEqual({ network: 'regtest', ownDomain: '127.0.0.1:4000', isAvailable });
});

it.each([
  [1, 1],
  [1e12, 0],
])('with node assets of %i sats raises %i alerts', async (assetsSats, alertCount) => {
  const logError = vi.spyOn(testContext.logger, 'error');
  vi.spyOn(fakeLnd.gateway, 'getAssetsSats').mockResolvedValue(assetsSats);

  await reconcileNodeAssets(testContext);

  expect(logError).toHaveBeenCalledTimes(alertCount);
});
