import { screen } from '@testing-library/react-native';
import {
  confirmTransfer,
  enterPin,
  findBalance,
  pasteText,
  pressControl,
  pressKeys,
  scanCode,
} from '@wallet/mobile/test/app-driver.tsx';
import { backend, openApp } from './support/backend.ts';

const EXTERNAL_ADDRESS = 'bcrt1qmqxfh7gs79z88rhesdeyhszt667n797943rquq';

async function copyCode(device) {
  await pressControl('Copy');
  return device.services.clipboard.readText();
}

/** Pays a 1,000-sat invoice of an external wallet from a balance of 5,000 sats. */
async function payExternalInvoice(options) {
  const user = await backend.createUser({ usdCents: 1000, btcSats: 5000 });
  const { invoice } = await backend.callSimulator('POST', '/lightning/invoices', { amountMsat: 1_000_000, ...options });
  const { device } = await openApp(user);
  await scanCode({ device }, invoice);
  await pressControl('Confirm and send');
  await enterPin(user.pin);
  return user;
}

it('check 6: a paid 1,000-sat invoice raises the balance by 1,000 sats', async () => {
  const { device } = await openApp(await backend.createUser({ btcSats: 500 }));
  await pressControl('Receive');
  await pressControl('Lightning');
  await pressControl('Add an amount');
  await pressKeys('1000');
  await pressControl('Create invoice');
  await screen.findByLabelText('1,000 sats, change amount or note');

  await backend.callSimulator('POST', '/lightning/payments', { invoice: await copyCode(device) });

  expect(await screen.findByText('Paid to your Bitcoin balance')).toBeOnTheScreen();
  await pressControl('Done');
  expect(await findBalance('BTC', '1,500 sats')).toBeOnTheScreen();
});

it('credits an on-chain deposit at its second confirmation', async () => {
  const { device } = await openApp(await backend.createUser());
  await pressControl('Receive');
  await pressControl('On-chain');
  await screen.findByLabelText('QR code of your bitcoin address');
  await backend.callSimulator('POST', '/chain/payments', { address: await copyCode(device), amountSats: 50_000 });
  await backend.callSimulator('POST', '/chain/blocks', { blockCount: 1 });
  await screen.findByText('1 of 2 confirmations');

  await backend.callSimulator('POST', '/chain/blocks', { blockCount: 1 });

  await screen.findByText('Paid to your Bitcoin balance');
  await pressControl('Done');
  expect(await findBalance('BTC', '50,000 sats')).toBeOnTheScreen();
});

it('charges only the routing fee that a Lightning payment used', async () => {
  await payExternalInvoice({ feeSats: 2 });

  await screen.findByLabelText(/^Proof of payment/);
  await pressControl('Done');
  expect(await findBalance('BTC', '3,998 sats')).toBeOnTheScreen();
});

it('restores the balance after a failed Lightning payment', async () => {
  const user = await payExternalInvoice({ outcome: 'fail' });

  await screen.findByLabelText('Status: Failed · money returned');
  expect(await user.api.getWallet()).toMatchObject({ btcSats: 5000 });
});

it('empties the bitcoin balance with an on-chain Send all', async () => {
  const user = await backend.createUser({ btcSats: 80_000 });
  const { device } = await openApp(user);
  await pasteText(device, EXTERNAL_ADDRESS);

  await pressControl('Send all');
  await pressControl('Review');
  await pressControl('Confirm and send');
  await enterPin(user.pin);

  await pressControl('Done');
  expect(await findBalance('BTC', '0 sats')).toBeOnTheScreen();
});

it('does not switch an expired unified code to on-chain by itself', async () => {
  const { invoice } = await backend.callSimulator('POST', '/lightning/invoices', {
    amountMsat: 1_000_000,
    expirySeconds: 60,
  });
  await backend.callSimulator('POST', '/clock', { advanceSeconds: 120 });
  const { device } = await openApp(await backend.createUser({ btcSats: 5000 }));

  await pasteText(device, `bitcoin:${EXTERNAL_ADDRESS}?amount=0.00001&lightning=${invoice}`);

  expect(await screen.findByText(/invoice has expired/)).toBeOnTheScreen();
  expect(screen.getByLabelText('On-chain')).not.toBeChecked();
});

it('allows other payments while a Lightning payment is in flight for an hour', async () => {
  const user = await payExternalInvoice({ outcome: 'hold' });
  await pressControl('Done');
  await backend.callSimulator('POST', '/clock', { advanceSeconds: 3600 });

  await confirmTransfer('@carlos', '4');
  await enterPin(user.pin);

  await pressControl('Done');
  expect(await findBalance('USD', '$6.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Lightning payment, Pending, −1,000 sats')).toBeOnTheScreen();
});
