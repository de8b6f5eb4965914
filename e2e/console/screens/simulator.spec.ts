import { createExternalInvoice } from '../../support/bitcoin-steps.ts';
import { createOwner } from '../../support/business-data.ts';
import { buildPaymentRequest } from '../../support/create-backend-driver.ts';
import { test } from '../support/fixtures.ts';
import { createApplicant } from '../support/users.ts';

test('simulator page', async ({ app, page, backend }) => {
  await createApplicant(backend, 'Fátima Linares');
  const owner = await createOwner(backend);
  await owner.api.createCharge({ walletId: owner.walletId, rail: 'lightning', usdCents: 725 });
  const payer = await backend.createUser({ btcSats: 50_000 });
  const destination = await createExternalInvoice(backend, { outcome: 'hold' });
  await payer.api.createTransfer(buildPaymentRequest(payer, { destination, currency: 'BTC', maxFeeAmount: 1000 }));
  await page.goto(backend.simulatorUrl);

  await app.pressButton('Create invoice');
  await page.getByRole('img', { name: 'QR code' }).waitFor();
  await app.captureScreen('simulator');
  await app.pressButton('Refuse');
  await app.getButton('Refuse').waitFor({ state: 'detached' });
});
