import { screen, waitFor } from '@testing-library/react-native';
import {
  buildErrorResponse,
  dropConnection,
  SERVER_TIME,
  stubRoute,
  withholdResponse,
} from '../../../test/api-stub.ts';
import { findBalance, findButton, pressControl } from '../../../test/app-driver.tsx';
import { createFakeRateSource } from '../../../test/fake-rate-source.ts';
import { pollUntil, triggerPolls } from '../../../test/polls.ts';
import { buildPage, buildTransaction, buildUser } from '../../../test/records.ts';
import { startApp } from '../../../test/start-app.ts';

async function startWithStaleRate() {
  const rateSource = createFakeRateSource();
  rateSource.getLatestRate.mockResolvedValue({ usdPerBtc: 50_000, fetchedAt: SERVER_TIME, isStale: true });
  await startApp({ rateSource });
  await screen.findByText('Stale');
}

async function startWithCache() {
  const app = await startApp();
  await waitFor(() => expect(app.device.dumpStorage()).toContain('"usdCents":12000'));
  return app;
}

describe('Home', () => {
  it('totals both balances at the current rate', async () => {
    await startApp();

    await waitFor(() => expect(screen.getByTestId('headline-balance')).toHaveTextContent('Total balance$145.00'));
  });

  it('makes the dollar balance the headline with a stale rate', async () => {
    await startWithStaleRate();

    await waitFor(() => expect(screen.getByTestId('headline-balance')).toHaveTextContent('Dollar balance$120.00'));
  });

  it('shows no headline amount until the rate has loaded', async () => {
    const rateSource = createFakeRateSource();
    rateSource.getLatestRate.mockImplementation(withholdResponse);
    await startApp({ rateSource });

    await findBalance('USD', '$120.00');

    expect(screen.getByTestId('headline-balance')).toHaveTextContent('Total balance');
  });

  it('disables Convert with a stale rate', async () => {
    await startWithStaleRate();

    expect(await findButton('Convert')).toBeDisabled();
  });

  it('disables Send while KYC is pending', async () => {
    stubRoute('GET', '/me', () => buildUser({ kycStatus: 'pending' }));
    await startApp();

    await screen.findByText(/^We’re checking your ID/);

    expect(await findButton('Send')).toBeDisabled();
  });

  it('shows no balance if the wallet has never loaded', async () => {
    stubRoute('GET', '/wallet', () => buildErrorResponse('internal_error'));

    await startApp();

    expect(await findBalance('USD', '—')).toBeOnTheScreen();
  });

  it('stays offline while it requests a wallet that has never loaded again', async () => {
    const walletRoute = stubRoute('GET', '/wallet', () => buildErrorResponse('internal_error'));
    await startApp();
    await screen.findByText('Offline');
    walletRoute.mockClear().mockImplementation(withholdResponse);

    await pollUntil(() => expect(walletRoute).toHaveBeenCalled());

    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  it('disables Send while the account is locked', async () => {
    stubRoute('GET', '/me', () => buildUser({ lockedUntil: '2024-06-10T15:56:00Z' }));
    await startApp();

    await screen.findByText(/Payments are locked until 9:56/);

    expect(await findButton('Send')).toBeDisabled();
  });

  it('lists the last 5 transactions', async () => {
    stubRoute('GET', '/transactions', () => buildPage(Array.from({ length: 7 }, () => buildTransaction())));
    await startApp();

    expect(await screen.findAllByText('Carlos R.')).toHaveLength(5);
  });

  it('keeps balances hidden across a restart', async () => {
    const { restartApp } = await startApp();
    await pressControl('Hide balances');

    await restartApp();

    expect(await findBalance('USD', '••••')).toBeOnTheScreen();
  });
});

describe('the cache', () => {
  it('shows the balances after an offline restart a month later', async () => {
    const { device, restartApp } = await startWithCache();
    device.setOnline(false);
    device.advanceClock(30 * 86_400);

    await restartApp();

    expect(await findBalance('USD', '$120.00')).toBeOnTheScreen();
  });

  it('is marked offline when only the server is unreachable', async () => {
    const { restartApp } = await startWithCache();
    stubRoute('GET', '/wallet', dropConnection);

    await restartApp();
    triggerPolls();

    expect(await screen.findByText(/^Offline, last updated/)).toBeOnTheScreen();
  });

  it('is erased by signing out', async () => {
    stubRoute('DELETE', '/auth/session', () => ({}));
    const { device } = await startWithCache();
    await pressControl('Profile');

    await pressControl('Sign out');

    await waitFor(() => expect(device.dumpStorage()).not.toMatch(/usdCents|Ana/));
  });
});

it('returns to Welcome when the server rejects the session', async () => {
  stubRoute('GET', '/wallet', () => buildErrorResponse('invalid_session'));

  await startApp();

  expect(await findButton('Continue with phone number')).toBeOnTheScreen();
});
