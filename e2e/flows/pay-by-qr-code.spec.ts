import { expect } from '@playwright/test';
import { test } from '../support/fixtures.ts';
import { openReceiveTab } from '../support/steps.ts';

test('Receive shows the payment of a phone that scanned its QR code', async ({ app, createApp, backend }) => {
  const payer = await backend.createUser({ usdCents: 1000 });
  const recipientApp = await createApp();
  await recipientApp.openApp(await backend.createUser());
  await recipientApp.pressControl('Receive');
  const qrCodeImage = await recipientApp.findControl(/^QR code/, 'img').screenshot();

  await app.openApp(payer);
  await app.pressControl('Scan');
  await app.pressControl('Turn on camera');
  await app.chooseImage('Choose an image of a QR code', qrCodeImage);
  await app.pressKeys('4.5');
  await app.pressControl('Review');
  await app.pressControl('Confirm and send');
  await app.enterPin(payer.pin);

  await expect(recipientApp.page.getByText('You received $4.50')).toBeVisible();
});

test('a photo of a Lightning QR code can be paid', async ({ app, createApp, backend }) => {
  const payer = await backend.createUser({ btcSats: 1000 });
  const recipientApp = await createApp();
  await recipientApp.openApp(await backend.createUser());
  await openReceiveTab(recipientApp, 'lightning');
  const qrCodeImage = await recipientApp.findControl('QR code of your Lightning invoice', 'img').screenshot();

  await app.openApp(payer);
  await app.pressControl('Scan');
  await app.chooseImage('Photo', qrCodeImage);
  await app.pressKeys('750');
  await app.pressControl('Review');
  await app.pressControl('Confirm and send');
  await app.enterPin(payer.pin);

  await recipientApp.waitForText('+750 sats');
});
