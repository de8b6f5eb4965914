import { expect, it } from 'vitest';
import { fakeLnd, sendBitcoin } from '../../../test/bitcoin.ts';
import { createTestUser, publicApi } from '../../../test/test-server.ts';
import { waitUntil } from '../../../test/wait-until.ts';

const STATUS_FIELDS = { network: 'regtest', ownDomain: '127.0.0.1:4000' };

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

async function restartNode(conditions) {
  await fakeLnd.setOnline(false);
  await publicApi.getBitcoinStatus();
  Object.assign(fakeLnd.conditions, conditions);
  await fakeLnd.setOnline(true);
}

it('reports a restarted node as available', async () => {
  await restartNode();

  // The route reports a node as unavailable while the reconnection is slow.
  await waitUntil(async () => {
    expect(await publicApi.getBitcoinStatus()).toEqual({ ...STATUS_FIELDS, isAvailable: true });
  });
});

it.each([
  { network: 'mainnet' },
  { version: '0.20.1-beta' },
  { isSynced: false },
  { publicKey: `02${'ab'.repeat(32)}` },
])('reports a node that restarts with %o as unavailable', async (conditions) => {
  await restartNode(conditions);

  expect(await publicApi.getBitcoinStatus()).toEqual({ ...STATUS_FIELDS, isAvailable: false });
});
