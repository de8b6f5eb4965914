import { screen, waitFor } from '@testing-library/react-native';
import {
  confirmTransfer,
  enterPin,
  enterTransfer,
  fillField,
  findBalance,
  findButton,
  pressControl,
  pressKeys,
  requestQuote,
} from '@wallet/mobile/test/app-driver.tsx';
import { buildPaymentRequest } from '../support/create-backend-driver.ts';
import { backend, openApp } from './support/backend.ts';

it('check 1: a new approved account is empty', async () => {
  const user = await backend.createUser();
  await openApp();

  await pressControl('Continue with phone number');
  await fillField('Phone number', user.phone);
  await pressControl('Send code');
  await screen.findByText('Enter your code');
  await fillField('6-digit code', await backend.readSignInCode(user.phone));
  await enterPin(user.pin);

  expect(await findBalance('USD', '$0.00')).toBeOnTheScreen();
  expect(await findBalance('BTC', '0 sats')).toBeOnTheScreen();
  expect(await screen.findByText('No activity yet')).toBeOnTheScreen();
});

it('check 2: a payment to a contact is free', async () => {
  const sender = await backend.createUser({ usdCents: 1000, fullName: 'Ana Mejía' });
  const recipient = await backend.createUser({ fullName: 'Beatriz Alas' });
  const { device } = await openApp(sender);
  device.services.contacts.listEntries.mockResolvedValue([{ name: 'Bea', phoneNumbers: [recipient.phone] }]);

  await pressControl('Send');
  await pressControl('Show my contacts');
  await pressControl(/^Bea, /);
  await pressKeys('4');
  await pressControl('Review');
  await pressControl('Confirm and send');
  await enterPin(sender.pin);

  await screen.findByText('Sent to Beatriz A.');
  expect(screen.getByLabelText('Fee: $0.00')).toBeOnTheScreen();
  await pressControl('Done');
  expect(await findBalance('USD', '$6.00')).toBeOnTheScreen();
  expect(await screen.findByLabelText(/^Beatriz A\..*−\$4\.00$/)).toBeOnTheScreen();

  await screen.unmount();
  await openApp(recipient);
  expect(await findBalance('USD', '$4.00')).toBeOnTheScreen();
  expect(await screen.findByLabelText(/^Ana M\..*\+\$4\.00$/)).toBeOnTheScreen();
});

it('check 3: an amount above the balance disables Review', async () => {
  await openApp(await backend.createUser({ usdCents: 200 }));

  await enterTransfer('@carlos', '5');

  expect(screen.getByText('Insufficient balance')).toBeOnTheScreen();
  expect(await findButton('Review')).toBeDisabled();
});

it('check 4: $100 converts to 200,000 sats at 50,000', async () => {
  const user = await backend.createUser({ usdCents: 10_000 });
  await openApp(user);

  await requestQuote('100');
  await pressControl('Confirm');
  await enterPin(user.pin);
  await pressControl('Done');

  expect(await findBalance('BTC', '200,000 sats')).toBeOnTheScreen();
  const [transaction] = (await user.api.listTransactions()).items;
  expect(transaction).toMatchObject({ type: 'convert', feeAmount: 0, rateUsdPerBtc: 50_000 });
});

describe('check 5: a 31-second-old quote', () => {
  it('is rejected when it is confirmed', async () => {
    const user = await backend.createUser({ usdCents: 10_000 });
    await openApp(user);
    await requestQuote('100');
    await pressControl('Confirm');

    await backend.callSimulator('POST', '/clock', { advanceSeconds: 31 });
    await enterPin(user.pin);

    expect(await findButton('Refresh quote')).toBeOnTheScreen();
    expect(await user.api.getWallet()).toMatchObject({ usdCents: 10_000, btcSats: 0 });
  });

  it('can be refreshed once its countdown ends', async () => {
    const { device } = await openApp(await backend.createUser({ usdCents: 10_000 }));
    await requestQuote('100');
    await backend.callSimulator('POST', '/clock', { advanceSeconds: 31 });
    device.advanceClock(31);

    await pressControl('Refresh quote');

    expect(await screen.findByText('Rate locked')).toBeOnTheScreen();
  });
});

it('check 8: airplane mode disables Send and shows cached balances', async () => {
  const { device, restartApp } = await openApp(await backend.createUser({ usdCents: 1234 }));
  await waitFor(() => expect(device.dumpStorage()).toContain('"usdCents":1234'));

  device.setOnline(false);
  await restartApp();
  await pressControl('Send');

  expect(await screen.findByText(/^Offline, last updated/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Dollars · $12.34')).toBeOnTheScreen();
  expect(await findButton('Continue')).toBeDisabled();
});

it('check 11: five wrong PINs lock the account for 15 minutes', async () => {
  const user = await backend.createUser({ usdCents: 1000 });
  await openApp(user);
  await confirmTransfer('@carlos', '4');

  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
    await enterPin('135790');
  }

  expect(await screen.findByText(/your account is locked for 15 min/)).toBeOnTheScreen();
  await expect(user.api.unlockSession({ pin: user.pin })).rejects.toMatchObject({ status: 423 });
});

it('finds José in names and notes with a search for jose', async () => {
  const user = await backend.createUser({ usdCents: 1000 });
  const recipient = await backend.createUser({ fullName: 'José Alas' });
  for (const [destination, note] of [
    [recipient.phone, ''],
    ['@carlos', 'Para José'],
    ['@carlos', 'Pupusas'],
  ]) {
    await user.api.createTransfer(buildPaymentRequest(user, { destination, currency: 'USD', amount: 100, note }));
  }
  await openApp(user);
  await pressControl('History');

  await fillField('Name or note', 'jose');

  await waitFor(() => expect(screen.getAllByText('−$1.00').length).toBe(2));
  expect(screen.getAllByLabelText(/José/)).toHaveLength(2);
});
