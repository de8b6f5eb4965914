import { expect, it } from 'vitest';
import { enablePushes, requestLostPhone, signInWithPin } from '../../../test/accounts.ts';
import { createOwner, inviteEmployee, makeSale } from '../../../test/businesses.ts';
import { createBankCustomer, getUsdCents } from '../../../test/dollar-transfers.ts';
import { startOutage } from '../../../test/outages.ts';
import { buildTransferRequest } from '../../../test/requests.ts';
import { advanceTime, createTestUser, testContext } from '../../../test/test-server.ts';
import { runWorkerAfter } from '../../../test/worker.ts';
import { decideKyc, listKycCases } from '../kyc/index.ts';

const fakePush = testContext.fakes.push;

async function payUser(recipient) {
  const sender = await createTestUser({ usdCents: 400, fullName: 'José Rivas' });
  return sender.api.createTransfer(buildTransferRequest(recipient, { amount: 400, note: 'Rent' }));
}

async function createSubscriber(language) {
  const user = await createTestUser();
  return { ...user, ...(await enablePushes(user, language)) };
}

it.each([
  { language: 'en', body: 'You received $4.00 from José R.' },
  { language: 'es', body: 'Recibiste $4.00 de José R.' },
])('announces received money in the language $language', async ({ language, body }) => {
  const user = await createSubscriber(language);

  await payUser(user);

  expect(await user.receivePushes()).toMatchObject([{ body }]);
});

it('names the recipient’s transaction for the tap', async () => {
  const user = await createSubscriber();

  await payUser(user);

  const [{ id, walletId }] = (await user.api.listTransactions()).items;
  expect(await user.receivePushes()).toMatchObject([{ data: { type: 'transaction', transactionId: id, walletId } }]);
});

it('announces a sale to the owner', async () => {
  const owner = await createOwner();
  const { receivePushes } = await enablePushes(owner);

  await makeSale(owner, 725);

  expect(await receivePushes()).toMatchObject([
    { body: 'You received $7.25', data: { walletId: owner.business.walletId } },
  ]);
});

it('does not announce an instant payment to its payer', async () => {
  const customer = await createTestUser({ usdCents: 725 });
  const { receivePushes } = await enablePushes(customer);

  await makeSale(await createOwner(), 725, customer);

  expect(await receivePushes()).toEqual([]);
});

it.each([
  { type: 'withdraw', outcome: 'complete', title: 'Transfer completed' },
  { type: 'withdraw', outcome: 'reject', title: 'Transfer not completed' },
  { type: 'deposit', outcome: 'complete', title: 'Money received' },
  { type: 'deposit', outcome: 'reject', title: 'Deposit not completed' },
])('announces a pending $type with the outcome $outcome', async ({ type, outcome, title }) => {
  const user = await createBankCustomer({ outcome });
  const { receivePushes } = await enablePushes(user);
  await user.requestTransfer(type, 2000);

  await runWorkerAfter({ seconds: 1 });

  expect(await receivePushes()).toMatchObject([{ title }]);
});

it.each([
  { decision: { status: 'approved' }, title: 'You’re verified' },
  { decision: { status: 'rejected', reason: 'unreadablePhoto' }, title: 'We couldn’t verify your identity' },
])('announces the KYC decision $decision.status', async ({ decision, title }) => {
  const { receivePushes } = await enablePushes(await createTestUser({ kycStatus: 'pending' }));
  const [kycCase] = (await listKycCases(testContext)).items;

  await decideKyc(testContext, kycCase.id, decision);

  expect(await receivePushes()).toMatchObject([{ title, data: { type: 'kycDecision' } }]);
});

it('announces a terminal invite', async () => {
  const user = await createSubscriber();

  const terminal = await inviteEmployee(await createOwner(), user.phone);

  expect(await user.receivePushes()).toMatchObject([{ data: { type: 'terminalInvite', terminalId: terminal.id } }]);
});

it('announces a new sign-in to the other devices', async () => {
  const user = await createSubscriber();

  await signInWithPin(user);

  expect(await user.receivePushes()).toMatchObject([{ data: { type: 'newSignIn' } }]);
});

it('announces a recovery request to the account’s devices', async () => {
  const user = await createSubscriber();

  await requestLostPhone(user);

  expect(await user.receivePushes()).toMatchObject([{ data: { type: 'recoveryRequest' } }]);
});

it.each(['revokeSession', 'removePushToken'])('drops an unsent notification after %s', async (method) => {
  const user = await createSubscriber();
  await payUser(user);

  await user.api[method]();

  expect(await user.receivePushes()).toEqual([]);
});

it('stops notifying a user whose phone another user has registered', async () => {
  const formerUser = await createSubscriber();
  await enablePushes(await createTestUser(), 'en', formerUser.pushToken);

  await payUser(formerUser);

  expect(await formerUser.receivePushes()).toEqual([]);
});

it('sends a notification once from concurrent workers', async () => {
  const user = await createSubscriber();
  await payUser(user);

  await Promise.all([user.receivePushes(), user.receivePushes(), user.receivePushes()]);
  await runWorkerAfter({ minutes: 20 });

  expect(await user.receivePushes()).toHaveLength(1);
});

it('credits a payment during an outage of the push service', async () => {
  const user = await createSubscriber();
  startOutage(fakePush);

  await payUser(user);
  await runWorkerAfter({ seconds: 1 });

  expect(await getUsdCents(user)).toBe(400);
});

it('retries a notification after an outage', async () => {
  const user = await createSubscriber();
  const endOutage = startOutage(fakePush);
  await payUser(user);
  await runWorkerAfter({ seconds: 1 });

  endOutage();
  await advanceTime({ seconds: 15 });

  expect(await user.receivePushes()).toHaveLength(1);
});

it.each(['ticket', 'receipt'])('deletes a token that a %s reports as unregistered', async (response) => {
  const user = await createSubscriber();
  fakePush.unregisteredTokens.set(user.pushToken, response);
  await payUser(user);

  await user.receivePushes();
  await runWorkerAfter({ minutes: 15 });

  const tokens = testContext.database.selectFrom('pushTokens').select('token').where('userId', '=', user.userId);
  expect(await tokens.execute()).toEqual([]);
});
