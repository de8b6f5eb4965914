import { buildKycRequest } from '@wallet/dev/sample-data/identity.ts';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { enablePushes, NEW_PIN, requestDeletion, signInWithPin } from '../../../test/accounts.ts';
import { createRecipient, fakeLnd, mineAndScan, sendBitcoin } from '../../../test/bitcoin.ts';
import { createCashier, createOwner, payFromOutside, requestCharge } from '../../../test/businesses.ts';
import { createBankCustomer, prepareCashCode } from '../../../test/dollar-transfers.ts';
import { buildTransferRequest, signInWithCode, WRONG_PIN } from '../../../test/requests.ts';
import { createTestUser, testContext } from '../../../test/test-server.ts';
import { runWorkerAfter } from '../../../test/worker.ts';
import { verifyLedger } from '../../ledger/verify-ledger.ts';
import { decideKyc, listKycCases } from '../kyc/index.ts';
import { queryHistory } from '../transactions/index.ts';
import { cancelDeletion, eraseUser, listDeletionCases, returnErasedBalance } from './index.ts';

async function approveIdentity(phone) {
  const { id } = (await listKycCases(testContext)).items.find((kycCase) => kycCase.phone === phone);
  await decideKyc(testContext, id, { status: 'approved' });
}

/** Returns the client of a new, approved user. */
async function signUp(nationalId, phone) {
  const session = await signInWithCode(phone);
  await session.api.submitKyc(buildKycRequest({ nationalId }));
  await session.api.setPin({ pin: NEW_PIN });
  await approveIdentity(session.phone);
  return session.api;
}

async function deleteUser(user) {
  await requestDeletion(user);
  await eraseUser(testContext, user.userId);
  return user;
}

/** Creates a user who has received $300 and withdrawn it to a bank. */
async function createFormerCustomer() {
  const user = await createBankCustomer();
  await user.requestTransfer('withdraw', 30_000);
  await runWorkerAfter({ seconds: 1 });
  return user;
}

async function payUser(recipient) {
  const sender = await createTestUser({ usdCents: 100 });
  return sender.api.createTransfer(buildTransferRequest(recipient));
}

async function depositOnchain({ address }) {
  await fakeLnd.payAddresses([{ address, amountSats: 50_000 }]);
  await mineAndScan(2);
}

function listSubmissions({ userId }) {
  return testContext.database.selectFrom('kycSubmissions').selectAll().where('userId', '=', userId).execute();
}

async function dumpDatabase() {
  const { rows } = await sql`select schema_to_xml('public', false, false, '')::text as dump`.execute(
    testContext.database,
  );
  return rows[0].dump;
}

describe('a deletion request', () => {
  it('is due in 20 business days', async () => {
    expect((await requestDeletion(await createTestUser())).dueAt).toMatch(/^2027-02-02/);
  });

  it.each([
    { subject: 'one cent', createUser: () => createTestUser({ usdCents: 1 }), code: 'deletion_has_balance' },
    { subject: 'one sat', createUser: () => createTestUser({ btcSats: 1 }), code: 'deletion_has_balance' },
    { subject: 'a business balance', createUser: () => createOwner({ usdCents: 1 }), code: 'deletion_has_balance' },
    {
      subject: 'a pending withdrawal',
      createUser: async () => (await prepareCashCode({ usdCents: 30_000 })).user,
      code: 'deletion_has_pending_items',
    },
  ])('is rejected with $subject', async ({ createUser, code }) => {
    await expect(requestDeletion(await createUser())).rejects.toMatchObject({ code });
  });

  it('changes nothing when it is rejected', async () => {
    const user = await createTestUser({ usdCents: 1 });
    const invoice = await user.api.createInvoice({ rail: 'lightning', amountSats: 1000 });

    await Promise.allSettled([requestDeletion(user)]);

    expect(await user.api.getInvoice(invoice.id)).toMatchObject({ status: 'open' });
  });

  it('reports a balance before the PIN is entered', async () => {
    const { api } = await createTestUser({ usdCents: 1 });

    expect(await api.getDeletionEligibility()).toEqual({ blocker: 'deletion_has_balance' });
  });

  it('needs the PIN', async () => {
    await expect(requestDeletion({ ...(await createTestUser()), pin: WRONG_PIN })).rejects.toMatchObject({
      code: 'wrong_pin',
    });
  });

  it('ends every session', async () => {
    const user = await createTestUser();
    const otherSession = await signInWithPin(user);

    await requestDeletion(user);

    await expect(user.api.getWallet()).rejects.toMatchObject({ status: 401 });
    await expect(otherSession.api.getWallet()).rejects.toMatchObject({ status: 401 });
  });

  it('prevents a sign-in until the erasure', async () => {
    const user = await createTestUser();

    await requestDeletion(user);

    await expect(signInWithCode(user.phone)).rejects.toMatchObject({ code: 'deletion_in_progress' });
  });

  it('keeps payments stopped after a later KYC approval', async () => {
    const user = await createTestUser({ kycStatus: 'pending' });
    await requestDeletion(user);

    await approveIdentity(user.phone);

    await expect(payUser(user)).rejects.toMatchObject({ code: 'recipient_not_found' });
  });

  it('stops payments to the username', async () => {
    const user = await createTestUser();

    await requestDeletion(user);

    await expect(payUser(user)).rejects.toMatchObject({ code: 'recipient_not_found' });
  });

  it('stops in-app payments to an earlier address', async () => {
    const { recipient, invoice } = await createRecipient({ rail: 'onchain' });
    const sender = await createTestUser({ btcSats: 5000 });

    await requestDeletion(recipient);

    await expect(sendBitcoin(sender, invoice.address, { amount: 5000 })).rejects.toMatchObject({
      code: 'recipient_not_found',
    });
  });

  it('cancels an open Lightning invoice at the node', async () => {
    const { recipient, invoice } = await createRecipient({ rail: 'lightning', amountSats: 1000 });

    await requestDeletion(recipient);

    await expect(payFromOutside({ bolt11: invoice.paymentRequest })).rejects.toThrow(/cancel/i);
  });

  it('stops the business’s cashiers', async () => {
    const owner = await createOwner();
    const cashier = await createCashier(owner);

    await requestDeletion(owner);

    await expect(requestCharge(cashier)).rejects.toMatchObject({ code: 'terminal_removed' });
  });

  it('keeps a cashier from opening the business’s terminal again', async () => {
    const owner = await createOwner();
    const { api, terminalId } = await createCashier(owner);

    await requestDeletion(owner);

    await expect(api.openTerminal({ terminalId })).rejects.toMatchObject({ code: 'terminal_removed' });
  });

  it('lets the user receive again once it is canceled', async () => {
    const user = await createTestUser();
    await requestDeletion(user);

    await cancelDeletion(testContext, user.userId);

    expect(await payUser(user)).toMatchObject({ status: 'completed' });
  });
});

describe('a later on-chain deposit', () => {
  it('prevents the erasure', async () => {
    const { recipient, invoice } = await createRecipient({ rail: 'onchain' });
    await requestDeletion(recipient);

    await depositOnchain(invoice);

    await expect(eraseUser(testContext, recipient.userId)).rejects.toMatchObject({ code: 'deletion_has_balance' });
  });

  it('is returned to the new account of the same national ID', async () => {
    const { recipient, invoice } = await createRecipient({ rail: 'onchain' });
    await deleteUser(recipient);
    await depositOnchain(invoice);
    const api = await signUp(recipient.nationalId);

    await returnErasedBalance(testContext, recipient.userId);

    expect(await api.getWallet()).toMatchObject({ btcSats: 50_000 });
  });

  it('sends an erased account to review', async () => {
    const { recipient, invoice } = await createRecipient({ rail: 'onchain' });
    await deleteUser(recipient);

    await depositOnchain(invoice);

    const { items } = await listDeletionCases(testContext, { status: 'erased' });
    expect(items).toMatchObject([{ id: recipient.userId, hasBalance: true, usdCents: 0, btcSats: 50_000 }]);
  });
});

describe('an erasure', () => {
  it('needs a request', async () => {
    await expect(eraseUser(testContext, (await createTestUser()).userId)).rejects.toMatchObject({ code: 'not_found' });
  });

  it('leaves a ledger that verifies', async () => {
    await deleteUser(await createFormerCustomer());

    expect(await verifyLedger(testContext.database)).toEqual([]);
  });

  it('keeps the financial records', async () => {
    const { walletId } = await deleteUser(await createFormerCustomer());

    expect(await queryHistory(testContext.database, walletId, {}, 10)).toMatchObject([
      { amount: 30_000 },
      { amount: 30_000 },
    ]);
  });

  it('keeps the identity record without its photos', async () => {
    const user = await deleteUser(await createTestUser());

    expect(await listSubmissions(user)).toMatchObject([
      { fullName: 'Elena Cruz', encryptedIdPhoto: null, encryptedSelfie: null },
    ]);
  });

  it('leaves no phone number or push token in any table', async () => {
    const user = await createTestUser();
    const { pushToken } = await enablePushes(user);
    await createCashier(await createOwner(), user.phone);

    await deleteUser(user);
    await runWorkerAfter({ days: 1 });

    const dump = await dumpDatabase();
    expect([user.phone, pushToken].filter((value) => dump.includes(value))).toEqual([]);
  });

  it('lets the same phone and national ID register again', async () => {
    const { phone, nationalId } = await deleteUser(await createFormerCustomer());

    const api = await signUp(nationalId, phone);

    expect(await api.getUser()).toMatchObject({ phone, kycStatus: 'approved' });
  });

  it.each([
    { days: 360, fullName: 'Ximena Portillo', isKept: true },
    { days: 370, fullName: 'Yesenia Quintanilla', isKept: false },
  ])('applies a retention of one year after $days days', async ({ days, fullName, isKept }) => {
    testContext.config.recordRetentionYears = 1;
    const user = await createTestUser({ fullName });
    await user.api.createBusiness({ legalName: fullName, taxId: user.nationalId });
    await deleteUser(user);

    await runWorkerAfter({ days });

    expect((await dumpDatabase()).includes(fullName)).toBe(isKept);
  });
});
