import { fundWallet } from '@wallet/dev/sample-data/funds.ts';
import { beforeEach, expect, it } from 'vitest';
import { requestDeletion } from '../../../test/accounts.ts';
import { prepareLateBalance } from '../../../test/console-actions.ts';
import { createTestOperator } from '../../../test/operators.ts';
import { countConcurrentOutcomes } from '../../../test/requests.ts';
import { createTestUser, testContext } from '../../../test/test-server.ts';

let api, user;
beforeEach(async () => {
  ({ api } = await createTestOperator('supportOperator'));
  user = await createTestUser();
  await requestDeletion(user);
});

async function findCase(status) {
  return (await api.listDeletionCases({ status })).items.find(({ id }) => id === user.userId);
}

it('lists a request as due in 20 business days', async () => {
  expect(await findCase()).toMatchObject({
    requestedAt: '2027-01-05T15:00:00.000Z',
    dueAt: '2027-02-02T15:00:00.000Z',
  });
});

it.each(['eraseUser', 'cancelDeletion'])('%s takes the request off the queue', async (method) => {
  await api[method](user.userId, { reason: 'The user called' });

  expect([await findCase('open'), await findCase('erased')]).toEqual([undefined, undefined]);
});

it('continues the list at a cursor whose request was withdrawn', async () => {
  await requestDeletion(await createTestUser());
  const { items, nextCursor } = await api.listDeletionCases({ limit: 1 });
  const [, ...laterCases] = (await api.listDeletionCases()).items;

  await api.cancelDeletion(items[0].id, { reason: 'The user called' });

  expect((await api.listDeletionCases({ cursor: nextCursor })).items).toEqual(laterCases);
});

it('keeps a late balance until its owner has a new account', async () => {
  await api.eraseUser(user.userId);
  await fundWallet(testContext, user.walletId, { btcSats: 5000 });

  await expect(api.returnErasedBalance(user.userId)).rejects.toMatchObject({ code: 'erased_user_has_no_account' });
});

it('returns a late balance once', async () => {
  const { userId, newUser } = await prepareLateBalance();

  await countConcurrentOutcomes(3, () => api.returnErasedBalance(userId));

  expect(await newUser.api.getWallet()).toMatchObject({ btcSats: 5000 });
});

it('keeps a late balance while its wallet is frozen', async () => {
  const { userId } = await prepareLateBalance();

  await api.freezeWallet((await api.getUser(userId)).wallets[0].id, { reason: 'Suspicious deposit' });

  await expect(api.returnErasedBalance(userId)).rejects.toMatchObject({ code: 'wallet_frozen' });
});
