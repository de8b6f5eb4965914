import { buildPaymentRequest } from '../support/create-backend-driver.ts';
import { test } from '../support/fixtures.ts';

test('in-app', async ({ app, backend }) => {
  const { t } = app;
  const user = await backend.createUser();
  const payer = await backend.createUser({ fullName: 'Marta López', usdCents: 1800 });
  await app.openApp(user);
  await app.pressControl(t('receive.title'));
  await app.waitForText(t('receive.waiting'));
  await app.captureScreen('receive');

  await app.page.context().setOffline(true);
  await app.captureScreen('receive-offline');
  await payer.api.createTransfer(
    buildPaymentRequest(payer, { destination: user.phone, currency: 'USD', amount: 1800, note: 'Cine' }),
  );
  await app.page.context().setOffline(false);
  await app.waitForText(t('receive.received', { amount: '$18.00' }));
  await app.captureScreen('receive-paid');
});
