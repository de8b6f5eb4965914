import { screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw/http';
import { buildErrorResponse, dropConnection, stubRoute } from '../../../test/api-stub.ts';
import { confirmTransfer, enterPin, storeSession } from '../../../test/app-driver.tsx';
import { pollUntil } from '../../../test/polls.ts';
import { buildTransaction, buildWallet, PIN } from '../../../test/records.ts';
import { startApp } from '../../../test/start-app.ts';

async function sendWithLostResponse(buildResponse = dropConnection) {
  const transferRoute = stubRoute('POST', '/transfers', buildResponse);
  stubRoute('POST', '/transactions/:id/resolve', dropConnection);
  stubRoute('GET', '/transactions/:id', ({ params }) => buildTransaction(params));
  const app = await startApp();
  await confirmTransfer('@carlos', '4');
  await enterPin(PIN);
  await screen.findByText('Done');
  return { ...app, transferRoute };
}

it.each([
  { name: 'a dropped connection', buildResponse: dropConnection },
  { name: 'a server fault', buildResponse: () => buildErrorResponse('internal_error') },
  {
    name: 'a proxy’s error',
    buildResponse: () => HttpResponse.json({ code: 'timeout', message: 'Timeout' }, { status: 408 }),
  },
])('shows the payment as pending after $name', async ({ buildResponse }) => {
  await sendWithLostResponse(buildResponse);

  expect(screen.getByLabelText('Status: Pending')).toBeOnTheScreen();
});

it('keeps the payment pending across a restart', async () => {
  const { restartApp } = await sendWithLostResponse();

  await restartApp();

  expect(await screen.findByLabelText('Carlos R., Pending, −$4.00')).toBeOnTheScreen();
});

it('resolves the id after a restart instead of sending the payment again', async () => {
  const { restartApp, transferRoute } = await sendWithLostResponse();
  const resolveRoute = stubRoute('POST', '/transactions/:id/resolve', () => ({ transaction: null }));

  await restartApp();

  await screen.findByLabelText('Carlos R., Not sent, $4.00');
  expect(transferRoute.mock.calls).toMatchObject([[{ body: { id: resolveRoute.mock.lastCall[0].params.id } }]]);
});

it('shows the payment as completed when the server has it', async () => {
  const { device } = await sendWithLostResponse();
  device.setOnline(false);
  stubRoute('POST', '/transactions/:id/resolve', ({ params }) => ({ transaction: buildTransaction(params) }));

  device.setOnline(true);

  expect(await screen.findByLabelText('Status: Completed')).toBeOnTheScreen();
});

it('stores no PIN with the pending payment', async () => {
  const { device } = await sendWithLostResponse();

  await waitFor(() => expect(device.dumpStorage()).toContain('Carlos R.'));
  expect(device.dumpStorage()).not.toContain(PIN);
});

it('sends nothing if the id cannot be stored', async () => {
  const transferRoute = stubRoute('POST', '/transfers', dropConnection);
  const { services } = await startApp();
  await confirmTransfer('@carlos', '4');
  services.storage.setItem.mockRejectedValue(new Error('disk full'));

  await enterPin(PIN);

  expect(await screen.findByText(/^Not sent/)).toBeOnTheScreen();
  expect(transferRoute).not.toHaveBeenCalled();
});

it('shows a rejected payment as completed if a repeat of its request was executed', async () => {
  stubRoute('POST', '/transfers', () => buildErrorResponse('insufficient_balance'));
  stubRoute('POST', '/transactions/:id/resolve', ({ params }) => ({ transaction: buildTransaction(params) }));
  stubRoute('GET', '/transactions/:id', ({ params }) => buildTransaction(params));
  await startApp();
  await confirmTransfer('@carlos', '4');

  await enterPin(PIN);

  expect(await screen.findByLabelText('Status: Completed')).toBeOnTheScreen();
});

it('shows a rejected payment as pending until its id is voided', async () => {
  await sendWithLostResponse(() => buildErrorResponse('insufficient_balance'));

  expect(screen.getByLabelText('Status: Pending')).toBeOnTheScreen();
});

describe('after the server rejects the session', () => {
  async function loseSession() {
    const app = await sendWithLostResponse();
    const walletRoute = stubRoute('GET', '/wallet', () => buildErrorResponse('invalid_session'));
    await pollUntil(() => expect(screen.queryByText('Continue with phone number')).toBeOnTheScreen());
    walletRoute.mockImplementation(() => buildWallet());
    return app;
  }

  it('resolves the payment when its user signs in again', async () => {
    const { device, restartApp } = await loseSession();
    stubRoute('POST', '/transactions/:id/resolve', () => ({ transaction: null }));

    await storeSession(device, { token: 'second-token', userId: 'user-id' });
    await restartApp();

    expect(await screen.findByLabelText('Carlos R., Not sent, $4.00')).toBeOnTheScreen();
  });

  it('erases the payment when another user signs in', async () => {
    const { device, restartApp } = await loseSession();

    await storeSession(device, { token: 'second-token', userId: 'other-user-id' });
    await restartApp();

    await screen.findByText('No activity yet');
    expect(device.dumpStorage()).not.toContain('Carlos R.');
  });
});
