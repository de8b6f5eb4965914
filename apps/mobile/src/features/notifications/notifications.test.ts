import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { stubRoute } from '../../../test/api-stub.ts';
import { findBalance, pressControl, unlockApp } from '../../../test/app-driver.tsx';
import { buildTransaction, PIN } from '../../../test/records.ts';
import { startApp } from '../../../test/start-app.ts';

async function acceptOffer() {
  const registrationRoute = stubRoute('PUT', '/push-token', () => ({}));
  await startApp();
  await pressControl('Notify me');
  await waitFor(() => expect(registrationRoute).toHaveBeenCalled());
  return registrationRoute;
}

it('shows no system prompt before the user accepts the offer', async () => {
  const { services } = await startApp();

  await screen.findByText('Notify me');

  expect(services.notifications.getResponse).not.toHaveBeenCalled();
});

it('registers the push token when the offer is accepted', async () => {
  const registrationRoute = await acceptOffer();

  expect(registrationRoute.mock.lastCall[0].body).toEqual({ pushToken: 'ExponentPushToken[test]', language: 'en' });
});

it('registers a changed language', async () => {
  const registrationRoute = await acceptOffer();
  await pressControl('Profile');
  await pressControl(/^Language/);

  await pressControl('Español');

  await waitFor(() => expect(registrationRoute.mock.lastCall[0].body.language).toBe('es'));
});

it('removes the push token when notifications are turned off', async () => {
  const removalRoute = stubRoute('DELETE', '/push-token', () => ({}));
  await acceptOffer();
  await pressControl('Profile');
  await pressControl('Notifications');

  await fireEvent(await screen.findByLabelText('On this phone'), 'valueChange', false);

  await waitFor(() => expect(removalRoute).toHaveBeenCalled());
});

it('makes no offer in a build without push support', async () => {
  await startApp({ hasPushSupport: false });

  await screen.findByText('@ana');
  await findBalance('USD', '$120.00');

  expect(screen.queryByText('Notify me')).toBeNull();
});

it.each([
  [{ type: 'transaction', transactionId: 'transaction-id' }, 'Sent to Carlos R.'],
  [{ type: 'kycDecision' }, 'You’re verified'],
  [{ type: 'newSignIn' }, 'No other device is signed in to your wallet.'],
])('opens the item of %j after the unlock', async (data, expectedText) => {
  stubRoute('GET', '/transactions/:id', ({ params }) => buildTransaction(params));
  const { device, services } = await startApp({ isLocked: true });
  services.notifications.emitTap(data);

  await unlockApp(device, PIN);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('shows a new invite when its notification is tapped', async () => {
  const { services } = await startApp();
  await pressControl('Profile');
  const terminal = { id: 'terminal-id', name: 'Counter', businessName: 'La Ceiba', status: 'invited' };
  stubRoute('GET', '/cashier/status', () => ({ access: 'unselected', currentTerminal: null, terminals: [terminal] }));

  services.notifications.emitTap({ type: 'terminalInvite', terminalId: terminal.id });

  expect(await screen.findByText('Accept')).toBeOnTheScreen();
});
