import { expect, it } from 'vitest';
import { fakeLnd, sendBitcoin } from '../../../test/bitcoin.ts';
import { createTestUser, publicApi } from '../../../test/test-server.ts';
import { waitUntil } from '../../../test/wait-until.ts';

const STATUS_FIELDS = { network: 'regtest', ownDomain: '127.0.0.1:4000' };
const OTHER_PUBLIC_KEY = `02${'ab'.repeat(32)}`;

it.each([
  ['an invoice', (user) => user.api.createInvoice({ rail: 'lightning' })],
  ['a Lightning payment', async (user) => sendBitcoin(user, await fakeLnd.createInvoice({ amountMsat: 1000 }))],
  ['an on-chain payment', (user) => sendBitcoin(user, fakeLnd.createAddress(), { amount: 1000 })],
])('rejects %s during an outage', async (_name, sendRequest) => {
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
  // The first connection pins the node's public key.
  await fakeLnd.gateway.requireSyncedNode();
  await fakeLnd.setOnline(false);
  await expect(fakeLnd.gateway.requireSyncedNode()).rejects.toThrow();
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
  { conditions: { network: 'mainnet' }, reason: 'the node has network=mainnet, expected regtest' },
  { conditions: { version: '0.20.1-beta' }, reason: 'the node has version=0.20.1-beta, expected 0.21 or later' },
  { conditions: { isSynced: false }, reason: 'the node is not synchronized' },
  { conditions: { publicKey: OTHER_PUBLIC_KEY }, reason: `the node has publicKey=${OTHER_PUBLIC_KEY}, expected` },
])('reports a node that restarts with $conditions as unavailable', async ({ conditions, reason }) => {
  await restartNode(conditions);

  // A slow reconnection has the same status, so only the rejection shows the cause.
  await expect(fakeLnd.gateway.requireSyncedNode()).rejects.toMatchObject({
    code: 'bitcoin_unavailable',
    message: expect.stringContaining(reason),
  });
  expect(await publicApi.getBitcoinStatus()).toEqual({ ...STATUS_FIELDS, isAvailable: false });
});
