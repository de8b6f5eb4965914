import { readFileSync } from 'node:fs';
import path from 'node:path';
import { screen } from '@testing-library/react-native';
import { enterPin, fillField, findBalance, pressControl } from '@wallet/mobile/test/app-driver.tsx';
import { generatePhone } from '../support/business-data.ts';
import { backend, openApp } from './support/backend.ts';

const NEW_PIN = '802461';

/** The server decodes each photo, so the camera must return a real image. */
async function openAppWithCamera(user) {
  const { device } = await openApp(user);
  const photo = readFileSync(path.join(__dirname, '../../apps/mobile/assets/icon.png'), 'base64');
  device.services.photos.takePhoto.mockResolvedValue(photo);
}

async function openSetting(user, name) {
  await openApp(user);
  await pressControl('Profile');
  await pressControl(name);
}

async function confirmPhone(phone) {
  await pressControl('Send code');
  await screen.findByText('Enter your code');
  await fillField('6-digit code', await backend.readSignInCode(phone));
}

async function completeRecovery() {
  await pressControl('Take photo');
  await pressControl('Send for review');
  await pressControl('Create a new PIN');
  await enterPin(NEW_PIN);
  await enterPin(NEW_PIN);
}

it('check 12: a deletion request with a balance warns to withdraw first', async () => {
  await openSetting(await backend.createUser({ usdCents: 1234 }), 'Request data deletion');

  expect(await screen.findByText('Withdraw your money first')).toBeOnTheScreen();
  expect(screen.queryByText('Delete my data')).toBeNull();
});

it('ends the session with a deletion request for an empty wallet', async () => {
  const user = await backend.createUser();
  await openSetting(user, 'Request data deletion');

  await pressControl('Delete my data');
  await enterPin(user.pin);

  await screen.findByText('We received your request');
  await expect(user.api.getUser()).rejects.toMatchObject({ status: 401 });
});

it('blocks payments after a forgotten PIN is reset', async () => {
  const user = await backend.createUser({ usdCents: 1234 });
  await openAppWithCamera({ ...user, pin: null });
  await pressControl('Forgot your PIN?');
  await confirmPhone(user.phone);
  await screen.findByText('Done');
  await pressControl('Continue');

  await completeRecovery();

  expect(await screen.findByText(/payments are paused until/)).toBeOnTheScreen();
});

it('moves a wallet from a lost number to a new one', async () => {
  const user = await backend.createUser({ usdCents: 1234 });
  const phone = generatePhone();
  await openAppWithCamera();
  await pressControl('Continue with phone number');
  await pressControl('Lost your number?');
  await pressControl('Continue');
  await fillField('Phone number', phone);
  await confirmPhone(phone);
  await screen.findByText('Done');
  await pressControl('Continue');
  await fillField('ID number (DUI)', user.nationalId);
  await pressControl('Continue');
  await pressControl('Take photo');
  await pressControl('Continue');

  await completeRecovery();

  expect(await findBalance('USD', '$12.34')).toBeOnTheScreen();
});

it('changes the PIN', async () => {
  const user = await backend.createUser();
  await openSetting(user, 'Change PIN');
  await enterPin(user.pin);
  await screen.findByText('Create a new PIN');

  await enterPin(NEW_PIN);
  await enterPin(NEW_PIN);

  await screen.findByText('Your PIN was changed');
  await expect(user.api.unlockApp({ authorization: { pin: user.pin } })).rejects.toMatchObject({ code: 'wrong_pin' });
});

it('changes the phone number', async () => {
  const user = await backend.createUser();
  const phone = generatePhone();
  await openSetting(user, 'Personal details');
  await pressControl(/^Phone, /);
  await fillField('Phone number', phone);
  await confirmPhone(phone);

  await enterPin(user.pin);

  await screen.findByText('From your ID card');
  expect(await user.api.getUser()).toMatchObject({ phone });
});

it('revokes another device', async () => {
  const user = await backend.createUser();
  const otherSession = await backend.signIn(user.phone, user.pin);
  await openSetting(user, 'Devices, 2');

  await pressControl('Sign out device');
  await enterPin(user.pin);

  await screen.findByText('No other device is signed in to your wallet.');
  await expect(otherSession.api.getUser()).rejects.toMatchObject({ status: 401 });
});
