import { createOwner } from '../support/business-data.ts';
import { buildPaymentRequest } from '../support/create-backend-driver.ts';
import { test } from '../support/fixtures.ts';
import { createSupportApi } from '../support/operator-steps.ts';
import { openBusinessTab } from '../support/steps.ts';

/** Deposits into each currency of `owedAmounts`, spends that amount, and reverses the deposits. */
async function createDebts(backend, user, owedAmounts) {
  const { walletId, api } = user;
  for (const receiveAs of Object.keys(owedAmounts)) {
    const { address } = await api.createInvoice({ walletId, rail: 'onchain', receiveAs });
    await backend.callSimulator('POST', '/chain/payments', { address, amountSats: 200_000 });
  }
  await backend.callSimulator('POST', '/chain/blocks', { blockCount: 2 });
  const { username: destination } = await backend.createUser();
  for (const [currency, amount] of Object.entries(owedAmounts)) {
    await api.createTransfer(buildPaymentRequest(user, { walletId, destination, currency, amount }));
  }
  await backend.callSimulator('POST', '/chain/reorganizations', { blockCount: 2 });
}

async function removeFreezes(backend, { userId, walletId }) {
  const supportApi = await createSupportApi(backend);
  const { wallets } = await supportApi.getUser(userId);
  for (const { id } of wallets.flatMap(({ freezes }) => freezes)) {
    await supportApi.removeFreeze(walletId, id, { reason: 'The owner will repay' });
  }
}

test('frozen wallet that owes a reversed deposit', async ({ app, backend }) => {
  const user = await backend.createUser({ usdCents: 12_450 });
  await createDebts(backend, user, { BTC: 30_000 });
  await app.openApp(user);
  await app.waitForText(app.t('home.debt.BTC', { sats: '30,000 sats' }));
  await app.captureScreen('debt-home');
});

test('business that owes both currencies', async ({ app, backend }) => {
  const owner = await createOwner(backend);
  await createDebts(backend, owner, { USD: 5000, BTC: 30_000 });
  await removeFreezes(backend, owner);
  await openBusinessTab(app, owner);
  await app.waitForText(app.t('home.debt.both', { dollars: '$50.00', sats: '30,000 sats' }));
  await app.captureScreen('debt-business-dashboard');
});
