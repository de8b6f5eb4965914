import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createBankCustomer, getUsdCents, startBankOutage } from '../../../test/dollar-transfers.ts';
import { countConcurrentOutcomes, WRONG_PIN } from '../../../test/requests.ts';
import { testContext } from '../../../test/test-server.ts';
import { runWorkerAfter } from '../../../test/worker.ts';

const { bank } = testContext.fakes;

function runNextAttempt() {
  return runWorkerAfter({ minutes: 1 });
}

async function getState(user, transactionId) {
  const { status } = await user.api.getTransaction(transactionId);
  return { status, walletCents: await getUsdCents(user), bankCents: user.account.balanceCents };
}

/** Requests $200 with $300 in the wallet and $500 at the bank, and runs the first attempt. */
async function submitTransfer(type, accountOptions) {
  const user = await createBankCustomer(accountOptions);
  const { id } = await user.requestTransfer(type, 20_000);
  await runNextAttempt();
  return { user, id };
}

describe('a withdrawal', () => {
  it('is reserved before the bank receives it', async () => {
    const user = await createBankCustomer();

    const { id } = await user.requestTransfer('withdraw', 20_000);

    expect(await getState(user, id)).toEqual({ status: 'pending', walletCents: 10_000, bankCents: 50_000 });
  });

  it('completes when the bank pays it', async () => {
    const { user, id } = await submitTransfer('withdraw');

    expect(await getState(user, id)).toEqual({ status: 'completed', walletCents: 10_000, bankCents: 70_000 });
  });

  it('has a receipt that identifies the bank transfer', async () => {
    const { user, id } = await submitTransfer('withdraw', { accountNumber: '003100724821' });

    expect(await user.api.getTransaction(id)).toMatchObject({
      type: 'bankOut',
      rail: 'bank',
      counterparty: 'Banco del Volcán ••4821',
      externalRef: expect.stringMatching(/^TR\d{10}$/),
    });
  });

  it('is returned when the bank rejects it', async () => {
    const { user, id } = await submitTransfer('withdraw', { outcome: 'reject' });

    expect(await getState(user, id)).toEqual({ status: 'failed', walletCents: 30_000, bankCents: 50_000 });
  });

  it.each([
    ['accountClosed', 'bank_account_closed'],
    ['limitExceeded', 'bank_limit_exceeded'],
    ['other', 'bank_rejected'],
  ])('explains the rejection %s as %s', async (reason, failureReason) => {
    const { user, id } = await submitTransfer('withdraw', { outcome: 'reject', reason });

    expect(await user.api.getTransaction(id)).toMatchObject({ failureReason });
  });

  it('is paid once when its request is repeated concurrently', async () => {
    const user = await createBankCustomer();
    const id = randomUUID();

    const outcomes = await countConcurrentOutcomes(8, () => user.requestTransfer('withdraw', 2000, { id }));
    await Promise.all([runNextAttempt(), runNextAttempt()]);

    expect(outcomes).toEqual({ ok: 8 });
    expect(await getState(user, id)).toEqual({ status: 'completed', walletCents: 28_000, bankCents: 52_000 });
  });

  it('cannot overdraw the wallet together with concurrent ones', async () => {
    const user = await createBankCustomer();

    const outcomes = await countConcurrentOutcomes(8, () => user.requestTransfer('withdraw', 10_000));

    expect(outcomes).toEqual({ ok: 3, insufficient_balance: 5 });
  });

  it('completes after its account is removed', async () => {
    const user = await createBankCustomer();
    const { id } = await user.requestTransfer('withdraw', 20_000);

    await user.api.removeBankAccount(user.bankAccountId);
    await runNextAttempt();

    expect(await getState(user, id)).toMatchObject({ status: 'completed' });
  });
});

describe('a deposit', () => {
  it('is not credited while the bank delays it', async () => {
    const { user, id } = await submitTransfer('deposit', { outcome: 'delay' });

    await runWorkerAfter({ days: 3 });

    expect(await getState(user, id)).toEqual({ status: 'pending', walletCents: 30_000, bankCents: 50_000 });
  });

  it('is credited on confirmation', async () => {
    const { user, id } = await submitTransfer('deposit', { outcome: 'delay' });

    await bank.setAccountBehavior(user.account.accountNumber, { outcome: 'complete' });
    await runNextAttempt();

    expect(await getState(user, id)).toEqual({ status: 'completed', walletCents: 50_000, bankCents: 30_000 });
  });

  it('fails when the bank account cannot cover it', async () => {
    const { user, id } = await submitTransfer('deposit', { balanceCents: 19_999 });

    expect(await user.api.getTransaction(id)).toMatchObject({ failureReason: 'bank_insufficient_funds' });
    expect(await getUsdCents(user)).toBe(30_000);
  });
});

describe('an unknown outcome', () => {
  it('goes from pending to completed when the bank paid but its response was lost', async () => {
    const { user, id } = await submitTransfer('withdraw', { outcome: 'dropResponse' });
    expect(await getState(user, id)).toEqual({ status: 'pending', walletCents: 10_000, bankCents: 70_000 });

    await runNextAttempt();

    expect(await getState(user, id)).toEqual({ status: 'completed', walletCents: 10_000, bankCents: 70_000 });
  });

  it('is resubmitted when the bank never received the request', async () => {
    const { user, id } = await submitTransfer('withdraw', { outcome: 'dropRequest' });

    await bank.setAccountBehavior(user.account.accountNumber, { outcome: 'complete' });
    await runNextAttempt();

    expect(await getState(user, id)).toEqual({ status: 'completed', walletCents: 10_000, bankCents: 70_000 });
  });

  it('stays reserved through a long outage', async () => {
    const { user, id } = await submitTransfer('withdraw', { outcome: 'dropResponse' });
    startBankOutage();

    await runWorkerAfter({ days: 7 });

    expect(await getState(user, id)).toMatchObject({ status: 'pending', walletCents: 10_000 });
  });

  it.each([{ usdCents: 2_000_000 }, { accountNumber: '99999999' }, { type: 'withdraw' }])(
    'stays pending when the bank confirms it with %j',
    async (changes) => {
      const { user, id } = await submitTransfer('deposit', { outcome: 'dropResponse' });
      Object.assign(
        bank.state.transfers.find((transfer) => transfer.id === id),
        changes,
      );

      await runNextAttempt();

      expect(await getState(user, id)).toMatchObject({ status: 'pending', walletCents: 30_000 });
    },
  );
});

describe('a request', () => {
  it.each(['deposit', 'withdraw'])('to %s needs the PIN', async (type) => {
    const user = await createBankCustomer();

    const response = user.requestTransfer(type, 100, { authorization: { pin: WRONG_PIN } });

    await expect(response).rejects.toMatchObject({ status: 403, code: 'wrong_pin' });
  });

  it('cannot use another user’s account', async () => {
    const { bankAccountId } = await createBankCustomer();
    const user = await createBankCustomer();

    await expect(user.requestTransfer('deposit', 100, { bankAccountId })).rejects.toMatchObject({ status: 404 });
  });

  it('cannot use a removed account', async () => {
    const user = await createBankCustomer();
    await user.api.removeBankAccount(user.bankAccountId);

    await expect(user.requestTransfer('withdraw', 100)).rejects.toMatchObject({ status: 404 });
  });
});
