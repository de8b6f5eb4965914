import { PAUSABLE_FEATURES } from '@wallet/domain';
import { createExternalInvoice, openDestination, EXTERNAL_ADDRESS } from '../support/bitcoin-steps.ts';
import { createCashier, createOwner } from '../support/business-data.ts';
import { test } from '../support/fixtures.ts';
import { createSupportApi } from '../support/operator-steps.ts';
import { openBusinessTab, submitDestination } from '../support/steps.ts';

const REASON = {
  en: 'We’re doing scheduled maintenance and expect to be back by 3:00 PM.',
  es: 'Estamos haciendo un mantenimiento programado y esperamos volver a las 3:00 p. m.',
};
const BALANCES = { usdCents: 124_850, btcSats: 244_480 };

async function pauseFeatures(backend, ...features) {
  for (const feature of features) {
    await backend.callSimulator('PUT', `/pauses/${feature}`, { reason: REASON });
  }
}

async function freezeWallet(backend, walletId) {
  await (await createSupportApi(backend)).freezeWallet(walletId, { reason: 'The owner reported a stolen phone' });
}

test.afterEach(async ({ backend }) => {
  for (const feature of PAUSABLE_FEATURES) {
    await backend.callSimulator('DELETE', `/pauses/${feature}`);
  }
});

test('frozen personal wallet', async ({ app, backend }) => {
  const user = await backend.createUser(BALANCES);
  await freezeWallet(backend, (await user.api.getWallet()).id);
  await app.openApp(user);
  await app.waitForText(app.t('freeze.personal.banner'));
  await app.captureScreen('frozen-home');
  await app.pressControl(app.t('send.title'));
  await app.captureScreen('frozen-send');
});

test('frozen business wallet', async ({ app, backend }) => {
  const owner = await createOwner(backend, BALANCES);
  await freezeWallet(backend, owner.walletId);
  await openBusinessTab(app, owner);
  await app.waitForText(app.t('freeze.business.banner'));
  await app.captureScreen('frozen-business-dashboard');
  await app.pressControl(app.t('freeze.business.banner'));
  await app.captureScreen('frozen-business');
});

test('paused dollar services', async ({ app, backend }) => {
  const { t } = app;
  const owner = await createOwner(backend);
  await pauseFeatures(backend, 'atm', 'conversion', 'tax');
  await app.openApp(owner);
  await app.waitForText(t('pauses.several'));
  await app.captureScreen('paused-home');
  await app.pressControl(t('pauses.several'));
  await app.captureScreen('paused-service-status');
  await app.pressControl(t('common.back'));

  await app.pressControl(t('convert.title'));
  await app.captureScreen('paused-convert');
  await app.pressControl(t('common.close'));
  await app.pressControl(t('dollarTransfers.withdraw.title'));
  await app.waitForText(t('dollarTransfers.dailyLimit'));
  await app.captureScreen('paused-withdraw');
  await app.pressControl(t('common.close'));
  await app.pressControl(t('business.title'), 'tab');
  await app.pressControl(t('taxes.shortTitle'));
  await app.captureScreen('paused-taxes');
  await app.pressControl(t('common.close'));
  await app.pressControl(t('home.title'), 'tab');
  await app.pressControl(t('atms.title'));
  await app.pressControl(/^Aeropuerto.*,/);
  await app.captureScreen('paused-atm');
});

test('paused Lightning and conversions', async ({ app, backend }) => {
  const { t } = app;
  const user = await backend.createUser({ usdCents: 124_850 });
  await pauseFeatures(backend, 'lightning', 'conversion');
  await app.openApp(user);
  await app.pressControl(t('receive.title'));
  await app.waitForText(t('receive.waiting'));
  await app.captureScreen('paused-receive-in-app');
  await app.pressControl(t('wallet.rails.lightning'), 'radio');
  await app.captureScreen('paused-receive-lightning');
  await app.pressControl(t('common.close'));

  await openDestination(app, await createExternalInvoice(backend));
  await app.waitForText(t('pauses.alternatives'));
  await app.captureScreen('paused-send-review');
  await app.pressControl(t('common.back'));
  await app.captureScreen('paused-send-recipient');
  await submitDestination(app, EXTERNAL_ADDRESS);
  await app.waitForText(t('send.payWithBitcoin'));
  await app.captureScreen('paused-send-from-dollars');
});

test('paused Lightning for a cashier', async ({ app, backend }) => {
  const { t } = app;
  const cashier = await createCashier(backend, await createOwner(backend));
  await pauseFeatures(backend, 'lightning');
  await app.openApp(cashier);
  await app.waitForText('Mostrador');
  await app.captureScreen('paused-charge-dollars');
  await app.pressControl(t('pauses.pausedOption', { name: 'Lightning' }), 'radio');
  await app.captureScreen('paused-charge');
});

test('build without a secure API address', async ({ app, previewUrl }) => {
  await app.page.goto(`${previewUrl}/?api=`);
  await app.waitForText(app.t('common.insecureApi.title'));
  await app.captureScreen('insecure-api');
});
