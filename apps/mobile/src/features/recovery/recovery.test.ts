import { screen } from '@testing-library/react-native';
import { buildErrorResponse, dropConnection, stubRoute } from '../../../test/api-stub.ts';
import { enterPin, findButton, pressControl } from '../../../test/app-driver.tsx';
import { buildUser } from '../../../test/records.ts';
import { startApp } from '../../../test/start-app.ts';

function startRecovery(recovery, session) {
  stubRoute('GET', '/auth/session', () => ({ role: session?.role ?? 'user', nextStep: 'unlock' }));
  stubRoute('GET', '/recovery', () => ({ recovery }));
  return startApp({ session: { nextStep: 'unlock', recoveryType: 'forgotPin', ...session } });
}

it('returns to the lock when the PIN reset is closed', async () => {
  await startApp({ isLocked: true });
  await pressControl('Forgot your PIN?');

  await pressControl('Close');

  expect(await screen.findByText('To open your wallet')).toBeOnTheScreen();
});

it('shows the reason for a rejection', async () => {
  await startRecovery({ status: 'rejected', rejectionReason: 'selfieMismatch' });

  expect(await screen.findByText('Your selfie didn’t match the photo on your ID card.')).toBeOnTheScreen();
});

it('shows the review when the request was already submitted', async () => {
  stubRoute('POST', '/recovery', () => buildErrorResponse('recovery_already_submitted'));
  await startRecovery(null);
  await pressControl('Continue');
  await pressControl('Take photo');
  stubRoute('GET', '/recovery', () => ({ recovery: { status: 'pending' } }));

  await pressControl('Send for review');

  expect(await screen.findByText('We’re checking that it’s you')).toBeOnTheScreen();
});

it('asks for the new PIN when it was saved but the response was lost', async () => {
  stubRoute('POST', '/recovery/pin', dropConnection);
  await startRecovery({ status: 'approved' });
  await pressControl('Create a new PIN');
  await enterPin('802461');
  stubRoute('GET', '/auth/session', () => ({ role: 'user', nextStep: 'home' }));

  await enterPin('802461');

  expect(await screen.findByText('To open your wallet')).toBeOnTheScreen();
});

it('ends cashier mode first', async () => {
  const exitRoute = stubRoute('DELETE', '/auth/session/terminal', () => ({ role: 'user', nextStep: 'unlock' }));

  await startRecovery(null, { role: 'cashier' });

  await screen.findByText('Reset your PIN');
  expect(exitRoute).toHaveBeenCalled();
});

it('rejects a new number that already has a wallet', async () => {
  await startRecovery(null, { recoveryType: 'lostPhone' });

  expect(await screen.findByText('This number already has a wallet')).toBeOnTheScreen();
});

it.each(['Send', 'Convert', 'Withdraw'])('disables %s until the end of the payment block', async (buttonName) => {
  stubRoute('GET', '/me', () => buildUser({ paymentsBlockedUntil: '2024-06-11T15:00:00Z' }));

  await startApp();

  await screen.findByText(/payments are paused until Jun 11, 2024, 9:00 AM$/);
  expect(await findButton(buttonName)).toBeDisabled();
});
