import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { requestLostPhone } from '../../../test/accounts.ts';
import { createOwner } from '../../../test/businesses.ts';
import { createTestOperator } from '../../../test/operators.ts';
import { buildTransferRequest, countConcurrentOutcomes } from '../../../test/requests.ts';
import { createTestUser, testContext } from '../../../test/test-server.ts';
import { freezeWallet } from '../../ledger/wallet-freezes.ts';

const REASON = { reason: 'Phone reported stolen' };

let api;
beforeEach(async () => {
  ({ api } = await createTestOperator('supportOperator', { fullName: 'Marta Rivas' }));
});

async function sendDollars(sender, overrides) {
  return sender.api.createTransfer(buildTransferRequest(await createTestUser(), { amount: 100, ...overrides }));
}

describe('search', () => {
  let user;
  beforeAll(async () => {
    user = await createTestUser({ phone: '+50370123456', username: 'ana_paz', usdCents: 1000 });
  });

  async function findMatches(query) {
    return (await api.searchUsers({ query })).items;
  }

  it.each([
    ['7012-3456', 'phone'],
    ['+503 7012 3456', 'phone'],
    ['\u202a(503) 7012‑3456\u202c', 'phone'],
    [' @Ana_Paz ', 'username'],
    [`ana_paz@${testContext.config.lightningAddressUrl.host}`, 'username'],
  ])('finds %j by %s', async (query, matchedBy) => {
    expect(await findMatches(query)).toMatchObject([{ id: user.userId, matchedBy }]);
  });

  it.each(['-', '', ' '])('finds a national ID with the separator %j', async (separator) => {
    const matches = await findMatches(user.nationalId.replace('-', separator));

    expect(matches).toMatchObject([{ id: user.userId, matchedBy: 'nationalId' }]);
  });

  it('finds a pending user by national ID', async () => {
    const { nationalId, userId } = await createTestUser({ kycStatus: 'pending' });

    expect(await findMatches(nationalId)).toMatchObject([{ id: userId, kycStatus: 'pending' }]);
  });

  it('finds a transaction id in upper case that is broken over two lines', async () => {
    const { id } = await sendDollars(user);

    const matches = await findMatches(id.toUpperCase().replace('-', '-\n'));

    expect(matches).toMatchObject([{ id: user.userId, matchedBy: 'transactionId', transaction: { id } }]);
  });

  it('finds the owner by the username of the business', async () => {
    const { userId, business } = await createOwner();

    expect(await findMatches(business.username)).toMatchObject([{ id: userId }]);
  });

  it('returns no match for an unused number', async () => {
    expect(await findMatches('7999 9999')).toEqual([]);
  });

  it.each(['', '7012', 'Ana Paz', '12345678-5', '%', '\0'])('explains that %j is no identifier', async (query) => {
    await expect(findMatches(query)).rejects.toMatchObject({ code: 'invalid_user_search' });
  });
});

it('shows both wallets of a business owner', async () => {
  const { userId, nationalId } = await createOwner({ usdCents: 700 });

  expect(await api.getUser(userId)).toMatchObject({
    nationalId,
    business: { legalName: 'Rosa Flores', isVerified: false },
    wallets: [
      { ownerType: 'user', usdCents: 0 },
      { ownerType: 'business', usdCents: 700 },
    ],
  });
});

it('pages a wallet’s history, newest first', async () => {
  const user = await createTestUser({ usdCents: 1000 });
  await sendDollars(user, { amount: 1 });
  await sendDollars(user, { amount: 2 });

  const firstPage = await api.listWalletTransactions(user.walletId, { limit: 1 });
  const secondPage = await api.listWalletTransactions(user.walletId, { limit: 1, cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...secondPage.items]).toMatchObject([{ amount: 2 }, { amount: 1 }]);
});

describe('freeze', () => {
  let user;
  beforeEach(async () => {
    user = await createTestUser({ usdCents: 1000 });
  });

  async function listFreezes() {
    return (await api.getUser(user.userId)).wallets[0].freezes;
  }

  it('blocks payments', async () => {
    await api.freezeWallet(user.walletId, REASON);

    await expect(sendDollars(user)).rejects.toMatchObject({ status: 403, code: 'wallet_frozen' });
  });

  it('is visible to the user, who still receives', async () => {
    await api.freezeWallet(user.walletId, REASON);

    await (await createTestUser({ usdCents: 50 })).api.createTransfer(buildTransferRequest(user, { amount: 50 }));

    expect(await user.api.getWallet()).toMatchObject({ isFrozen: true, usdCents: 1050 });
  });

  it('of a business wallet leaves the personal wallet alone', async () => {
    const owner = await createOwner();

    await api.freezeWallet(owner.business.walletId, REASON);

    expect([await owner.getBusinessWallet(), await owner.api.getWallet()]).toMatchObject([
      { isFrozen: true },
      { isFrozen: false },
    ]);
  });

  it('is stored once, with its operator and reason', async () => {
    const outcomes = await countConcurrentOutcomes(3, () => api.freezeWallet(user.walletId, REASON));

    expect(outcomes).toEqual({ ok: 1, wallet_already_frozen: 2 });
    expect(await listFreezes()).toMatchObject([{ ...REASON, source: 'operator', operatorName: 'Marta Rivas' }]);
  });

  it('from a reversal can be removed', async () => {
    const { id: operationId } = await sendDollars(user);
    await freezeWallet(testContext.database, {
      walletId: user.walletId,
      operationId,
      createdAt: testContext.clock.getNow(),
    });

    await api.removeFreeze(user.walletId, operationId, REASON);

    expect(await sendDollars(user)).toMatchObject({ status: 'completed' });
  });

  it('cannot be removed twice', async () => {
    await api.freezeWallet(user.walletId, REASON);
    const [{ id }] = await listFreezes();

    const outcomes = await countConcurrentOutcomes(2, () => api.removeFreeze(user.walletId, id, REASON));

    expect(outcomes).toEqual({ ok: 1, not_found: 1 });
  });
});

describe('session revocation', () => {
  it('signs the user out', async () => {
    const user = await createTestUser();

    await api.revokeUserSessions(user.userId, REASON);

    await expect(user.api.getWallet()).rejects.toMatchObject({ status: 401 });
  });

  it('ends a recovery of the account from another number', async () => {
    const user = await createTestUser();
    const requester = await requestLostPhone(user);

    await api.revokeUserSessions(user.userId, REASON);

    await expect(requester.api.getRecovery()).rejects.toMatchObject({ status: 401 });
  });
});
