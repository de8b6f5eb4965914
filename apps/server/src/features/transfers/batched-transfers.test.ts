import { describe, expect, it } from 'vitest';
import { buildPaymentRequest } from '../../../test/requests.ts';
import { createTestUser, testContext } from '../../../test/test-server.ts';
import { lockWallets } from '../../ledger/post-entries.ts';
import { sendInternalPayment } from './send-internal-payment.ts';

// These tests call the use case directly, because only calls in one event loop iteration are certain to share a batch.
function sendDollars(sender, recipient, overrides) {
  const { username } = recipient;
  const request = buildPaymentRequest({ destination: username, currency: 'USD', amount: 100, ...overrides });
  const operation = { name: 'transfer', callerId: sender.userId, walletId: sender.walletId, request };
  return sendInternalPayment(testContext, operation, { type: 'username', username });
}

async function getOutcomes(payments) {
  const results = await Promise.allSettled(payments);
  return results.map(({ value, reason }) => value?.status ?? reason.code);
}

function createUsers(...balancesCents) {
  return Promise.all(balancesCents.map((usdCents) => createTestUser({ usdCents })));
}

function runWhileLocked(wallet, runTask) {
  return testContext.database.transaction().execute(async (dbTransaction) => {
    await lockWallets(dbTransaction, [wallet]);
    return runTask();
  });
}

describe('transfers in one batch', () => {
  it('returns to each sender its own transaction', async () => {
    const [first, second, recipient] = await createUsers(1000, 1000, 0);

    const transactions = await Promise.all([
      sendDollars(first, recipient, { amount: 300 }),
      sendDollars(second, recipient, { amount: 700 }),
    ]);

    expect(transactions).toMatchObject([
      { walletId: first.walletId, amount: 300 },
      { walletId: second.walletId, amount: 700 },
    ]);
  });

  it('executes a duplicated request once', async () => {
    const [sender, recipient] = await createUsers(1000, 0);
    const { id } = buildPaymentRequest();

    await Promise.all([sendDollars(sender, recipient, { id }), sendDollars(sender, recipient, { id })]);

    expect(await recipient.api.getWallet()).toMatchObject({ usdCents: 100 });
  });

  it('rejects one of two senders who use the same id', async () => {
    const [first, second, recipient] = await createUsers(1000, 1000, 0);
    const { id } = buildPaymentRequest();

    const outcomes = await getOutcomes([sendDollars(first, recipient, { id }), sendDollars(second, recipient, { id })]);

    expect(outcomes.sort()).toEqual(['completed', 'idempotency_conflict']);
  });

  it('rejects only the payment that exceeds what the others leave', async () => {
    const [sender, otherSender, recipient] = await createUsers(150, 100, 0);

    const outcomes = await getOutcomes([sender, sender, otherSender].map((user) => sendDollars(user, recipient)));

    expect(outcomes.sort()).toEqual(['completed', 'completed', 'insufficient_balance']);
  });

  it('completes a payment while more payments than the pool has connections wait for a held lock', async () => {
    const [blockedSender, lockedRecipient, sender, recipient] = await createUsers(10_000, 0, 100, 0);
    let blockedPayments;

    const transaction = await runWhileLocked(lockedRecipient, () => {
      blockedPayments = Array.from({ length: 30 }, () => sendDollars(blockedSender, lockedRecipient));
      return sendDollars(sender, recipient);
    });
    await Promise.all(blockedPayments);

    expect(transaction.status).toBe('completed');
  });
});
