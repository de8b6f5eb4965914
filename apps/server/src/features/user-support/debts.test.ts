import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { createRecipient, fakeLnd, mineAndScan, sendBitcoin } from '../../../test/bitcoin.ts';
import { createIndebtedUser, createSupportApi, REASON } from '../../../test/overdue-payments.ts';
import { buildTransferRequest } from '../../../test/requests.ts';
import { downloadColumns } from '../../../test/statements.ts';
import { createTestUser, testContext } from '../../../test/test-server.ts';
import { waitUntil } from '../../../test/wait-until.ts';
import { runWorkerAfter } from '../../../test/worker.ts';
import { lockWallets } from '../../ledger/post-entries.ts';
import { scanChain } from '../onchain/index.ts';
import { collectDebts } from './collect-debts.ts';

async function getSupportView({ userId }) {
  return (await (await createSupportApi()).getUser(userId)).wallets[0];
}

async function removeFreeze(user) {
  const { freezes } = await getSupportView(user);
  await (await createSupportApi()).removeFreeze(user.walletId, freezes[0].id, REASON);
}

async function payUser(user, usdCents) {
  const sender = await createTestUser({ usdCents });
  await sender.api.createTransfer(buildTransferRequest(user, { amount: usdCents }));
}

async function payUserSats(user, btcSats) {
  await sendBitcoin(await createTestUser({ btcSats }), user.username, { amount: btcSats });
}

/** Creates a user who owes 5000 cents, is no longer frozen, and has received `receivedCents` since. */
async function createUnfrozenDebtor(receivedCents) {
  const user = await createIndebtedUser();
  await removeFreeze(user);
  await payUser(user, receivedCents);
  return user;
}

async function countBlockedConnections() {
  const { rows } = await sql`
    select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(testContext.database);
  return rows.length;
}

/** Runs `workerCount` collections that all list the debt, then wait for the lock until `whileBlocked` has finished. */
async function runBlockedWorkers(user, { workerCount, whileBlocked }) {
  const collections = await testContext.database.transaction().execute(async (blocker) => {
    await lockWallets(blocker, [user]);
    const pendingCollections = Array.from({ length: workerCount }, () => collectDebts(testContext));
    await waitUntil(async () => expect(await countBlockedConnections()).toBe(workerCount));
    await whileBlocked?.();
    return pendingCollections;
  });
  await Promise.all(collections);
}

it.each([
  { receivedCents: 8000, usdCents: 3000, owedCents: 0 },
  { receivedCents: 2000, usdCents: 0, owedCents: 3000 },
])('collects a debt of 5000 cents from $receivedCents at the unfreeze', async ({ receivedCents, ...expected }) => {
  const user = await createIndebtedUser();
  await payUser(user, receivedCents);

  await removeFreeze(user);

  expect(await getSupportView(user)).toMatchObject(expected);
});

it.each([
  { receivedCents: 8000, usdCents: 3000, owedCents: 0 },
  { receivedCents: 2000, usdCents: 0, owedCents: 3000 },
])('collects a debt of 5000 cents from $receivedCents after the unfreeze', async ({ receivedCents, ...expected }) => {
  const user = await createUnfrozenDebtor(receivedCents);

  await runWorkerAfter({ minutes: 1 });

  expect(await getSupportView(user)).toMatchObject(expected);
});

describe('a payment before the next worker run', () => {
  async function sendCents(user, amount) {
    return user.api.createTransfer(buildTransferRequest(await createTestUser(), { amount }));
  }

  it('cannot spend the money that is owed', async () => {
    const user = await createUnfrozenDebtor(8000);

    await expect(sendCents(user, 3001)).rejects.toMatchObject({ code: 'insufficient_balance' });
  });

  it('can spend what remains after the debt', async () => {
    const user = await createUnfrozenDebtor(8000);

    await sendCents(user, 3000);

    expect(await getSupportView(user)).toMatchObject({ usdCents: 0, owedCents: 0 });
  });
});

it('collects nothing while the wallet is frozen', async () => {
  const user = await createIndebtedUser();
  await payUser(user, 8000);

  await runWorkerAfter({ minutes: 1 });

  expect(await getSupportView(user)).toMatchObject({ usdCents: 8000, owedCents: 5000 });
});

it('collects nothing from a wallet that is frozen while the worker waits for its lock', async () => {
  const user = await createUnfrozenDebtor(8000);
  const supportApi = await createSupportApi();

  await runBlockedWorkers(user, { workerCount: 1, whileBlocked: () => supportApi.freezeWallet(user.walletId, REASON) });

  expect(await getSupportView(user)).toMatchObject({ usdCents: 8000, owedCents: 5000 });
});

it('collects a debt once under concurrent workers', async () => {
  const user = await createUnfrozenDebtor(20_000);

  await runBlockedWorkers(user, { workerCount: 3 });

  expect(await getSupportView(user)).toMatchObject({ usdCents: 15_000, owedCents: 0 });
});

it('adds the collected amount to the row of the correction in a statement', async () => {
  const user = await createUnfrozenDebtor(2000);

  await runWorkerAfter({ minutes: 1 });

  const rows = await downloadColumns(user, ['Amount', 'Change (USD)', 'Balance (USD)']);
  expect(rows.slice(-3)).toEqual([
    ['60.00', '-30.00', '-20.00'],
    ['20.00', '20.00', '0.00'],
    ['', '', '0.00'],
  ]);
});

describe('GET /wallet', () => {
  it('has the part of a debt that remains after a collection', async () => {
    const user = await createUnfrozenDebtor(2000);

    await runWorkerAfter({ minutes: 1 });

    expect((await user.api.getWallet()).debt).toEqual({ usdCents: 3000, btcSats: 0 });
  });

  it('has no debt after a full collection', async () => {
    const user = await createUnfrozenDebtor(5000);

    await runWorkerAfter({ minutes: 1 });

    expect(await user.api.getWallet()).not.toHaveProperty('debt');
  });

  it('omits the debt of another wallet', async () => {
    await createIndebtedUser();

    expect(await (await createTestUser()).api.getWallet()).not.toHaveProperty('debt');
  });
});

describe('a debt of 30,000 sats', () => {
  /** Creates an unfrozen user who spent 30,000 sats of a 50,000 sat deposit that then lost its confirmations. */
  async function createBitcoinDebtor() {
    const { recipient, invoice } = await createRecipient({ rail: 'onchain' });
    await fakeLnd.payAddresses([{ address: invoice.address, amountSats: 50_000 }]);
    await mineAndScan(2);
    await sendBitcoin(recipient, (await createTestUser()).username, { amount: 30_000 });
    await fakeLnd.reorganizeBlocks(2);
    await scanChain(testContext);
    await removeFreeze(recipient);
    return recipient;
  }

  it('is in the response of GET /wallet', async () => {
    const user = await createBitcoinDebtor();

    expect((await user.api.getWallet()).debt).toEqual({ usdCents: 0, btcSats: 30_000 });
  });

  it.each([
    { receivedSats: 45_000, btcSats: 15_000, owedSats: 0 },
    { receivedSats: 10_000, btcSats: 0, owedSats: 20_000 },
  ])('is collected from $receivedSats sats', async ({ receivedSats, ...expected }) => {
    const user = await createBitcoinDebtor();
    await payUserSats(user, receivedSats);

    await runWorkerAfter({ minutes: 1 });

    expect(await getSupportView(user)).toMatchObject(expected);
  });

  it('is not collected from dollars', async () => {
    const user = await createBitcoinDebtor();
    await payUser(user, 8000);

    await runWorkerAfter({ minutes: 1 });

    expect(await getSupportView(user)).toMatchObject({ usdCents: 8000, owedSats: 30_000 });
  });

  it('costs only its remainder when the deposit confirms again after a partial collection', async () => {
    const user = await createBitcoinDebtor();
    await payUserSats(user, 12_000);
    await runWorkerAfter({ minutes: 1 });
    expect(await getSupportView(user)).toMatchObject({ btcSats: 0, owedSats: 18_000 });

    await mineAndScan(2);

    expect(await getSupportView(user)).toMatchObject({ btcSats: 32_000, owedSats: 0 });
  });
});
