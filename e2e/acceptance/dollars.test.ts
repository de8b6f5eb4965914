import { screen } from '@testing-library/react-native';
import { enterPin, findButton, pressControl, pressKeys } from '@wallet/mobile/test/app-driver.tsx';
import { backend, openApp } from './support/backend.ts';

async function enterCashWithdrawal(user, amountKeys) {
  await openApp(user);
  await pressControl('Withdraw');
  await pressControl(/^At an ATM/);
  await pressControl(/^Aeropuerto/);
  await pressControl('Withdraw here');
  await pressKeys(amountKeys);
}

it('check 7: a $30 ATM withdrawal is rejected', async () => {
  await enterCashWithdrawal(await backend.createUser({ usdCents: 10_000 }), '30');

  expect(screen.getByText('The amount must be a multiple of $20.')).toBeOnTheScreen();
  expect(await findButton('Review')).toBeDisabled();
});

it('converts exactly the sats that a withdrawal needs', async () => {
  const user = await backend.createUser({ btcSats: 100_000 });
  await enterCashWithdrawal(user, '40');

  await pressControl('Convert and continue');
  await pressControl('Confirm');
  await enterPin(user.pin);
  await pressControl('Get cash code');
  await enterPin(user.pin);

  expect(await screen.findByText('Ready to use')).toBeOnTheScreen();
  expect(await user.api.getWallet()).toMatchObject({ usdCents: 0, btcSats: 20_000 });
});
