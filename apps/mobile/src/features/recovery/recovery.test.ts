import { screen, waitFor } from '@testing-library/react-native';
import { buildErrorResponse, dropConnection, stubRoute } from '../../../test/api-stub.ts';
import { enterPin, findButton, pressControl, pressControls } from '../../../test/app-driver.tsx';
import { buildUser, PIN } from '../../../test/records.ts';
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

describe('after a sign-up with a duplicate ID', () => {
  const CANCELED_SESSION = { userId: 'user-id', role: 'user', nextStep: 'identity' };

  async function openRecovery() {
    stubRoute('GET', '/me', () => buildUser({ kycStatus: 'rejected', kycRejectionReason: 'duplicateId' }));
    stubRoute('GET', '/me/details', () => ({ fullName: 'Ana Mejía', nationalId: '12345678-4', dob: '1991-04-03' }));
    stubRoute('GET', '/auth/session', () => CANCELED_SESSION);
    stubRoute('GET', '/recovery', () => ({ recovery: null }));
    const app = await startApp();
    await pressControls('Profile', 'Personal details', 'Identity, Not verified', 'Recover my wallet');
    await screen.findByText('This cancels your new sign-up and its PIN.');
    return app;
  }

  async function cancelSignUp() {
    await pressControl('Continue');
    await enterPin(PIN);
  }

  it.each([
    { response: 'received', handleRequest: () => CANCELED_SESSION },
    { response: 'lost', handleRequest: dropConnection },
  ])('asks for the national ID when the response to the cancellation is $response', async ({ handleRequest }) => {
    stubRoute('POST', '/recovery/cancel-sign-up', handleRequest);
    await openRecovery();

    await cancelSignUp();

    expect(await screen.findByText('What’s your ID number?')).toBeOnTheScreen();
  });

  it('erases the cached wallet of the canceled sign-up', async () => {
    stubRoute('POST', '/recovery/cancel-sign-up', () => CANCELED_SESSION);
    const { device } = await openRecovery();
    await waitFor(() => expect(device.dumpStorage()).toContain('btcSats'));

    await cancelSignUp();

    await waitFor(() => expect(device.dumpStorage()).not.toContain('btcSats'));
  });

  it('leaves the lock screen if the server has canceled the sign-up', async () => {
    stubRoute('POST', '/auth/app-unlock', () => buildErrorResponse('forbidden'));
    stubRoute('GET', '/auth/session', () => CANCELED_SESSION);
    await startApp({ isLocked: true });

    await enterPin(PIN);

    expect(await screen.findByLabelText('Full name')).toBeOnTheScreen();
  });

  it('returns to Home when it is closed', async () => {
    await openRecovery();

    await pressControl('Close');

    expect(await screen.findByText('Recent activity')).toBeOnTheScreen();
  });
});

it.each(['Send', 'Convert', 'Withdraw'])('disables %s until the end of the payment block', async (buttonName) => {
  stubRoute('GET', '/me', () => buildUser({ paymentsBlockedUntil: '2024-06-11T15:00:00Z' }));

  await startApp();

  await screen.findByText(/payments are paused until Jun 11, 2024, 9:00 AM$/);
  expect(await findButton(buttonName)).toBeDisabled();
});
