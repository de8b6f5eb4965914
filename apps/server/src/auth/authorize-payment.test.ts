import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildTransferRequest, countConcurrentOutcomes, WRONG_PIN } from '../../test/requests.ts';
import { createTestUser, testContext } from '../../test/test-server.ts';
import { freezeWallet } from '../ledger/wallet-freezes.ts';

let user, request, transaction;

function lockAccount() {
  const authorization = { pin: WRONG_PIN };
  return countConcurrentOutcomes(5, () => user.api.createTransfer({ ...request, id: randomUUID(), authorization }));
}

function freezeUserWallet() {
  const { database, clock } = testContext;
  return freezeWallet(database, { walletId: user.walletId, operationId: randomUUID(), createdAt: clock.getNow() });
}

describe.each([
  ['account_locked', lockAccount],
  ['wallet_frozen', freezeUserWallet],
])('under the restriction %s', (code, applyRestriction) => {
  beforeEach(async () => {
    user = await createTestUser({ usdCents: 1000 });
    request = buildTransferRequest(await createTestUser());
    transaction = await user.api.createTransfer(request);
    await applyRestriction();
  });

  it('rejects a new payment', async () => {
    await expect(user.api.createTransfer({ ...request, id: randomUUID() })).rejects.toMatchObject({ code });
  });

  it('returns the transaction of a repeated request', async () => {
    expect(await user.api.createTransfer(request)).toEqual(transaction);
  });

  it('rejects a used id with other parameters', async () => {
    await expect(user.api.createTransfer({ ...request, amount: 1 })).rejects.toMatchObject({ status: 409 });
  });
});
