import { screen, waitFor } from '@testing-library/react-native';
import { dropConnection, stubRoute, withholdResponse } from '../test/api-stub.ts';
import { findButton, launchApp, storeSession } from '../test/app-driver.tsx';
import { createFakeDevice } from '../test/fake-device.ts';
import { createFakeRateSource } from '../test/fake-rate-source.ts';
import { buildPage, buildTransaction } from '../test/records.ts';
import { startApp } from '../test/start-app.ts';

describe('with a cache', () => {
  const HOME_PATHS = ['/me', '/wallet', '/transactions', '/cashcodes', '/cashier/status'];

  /** Restarts the app a minute later, with a server that responds only to the unlock. Returns the mocks of Home's requests. */
  async function restartWithoutResponses() {
    stubRoute('GET', '/transactions', () => buildPage([buildTransaction()]));
    const rateSource = createFakeRateSource();
    const { device, services, restartApp } = await startApp({ rateSource });
    await waitFor(() =>
      expect(device.dumpStorage()).toMatch(/(?=.*usdCents)(?=.*Carlos R)(?=.*Ana Mejía)(?=.*unselected)/s),
    );
    const cache = JSON.parse(services.storage.values.get('queryCache'));
    cache.clientState.queries.forEach(({ state }) => (state.dataUpdatedAt -= 60_000));
    services.storage.values.set('queryCache', JSON.stringify(cache));
    services.storage.setItem.mockResolvedValue();

    Object.assign(rateSource, { getLatestRate: jest.fn(withholdResponse), getRateHistory: jest.fn(withholdResponse) });
    const routes = HOME_PATHS.map((homePath) => stubRoute('GET', homePath, withholdResponse));
    await restartApp();
    return [...routes, ...Object.values(rateSource)];
  }

  it('renders Home before any of its responses', async () => {
    await restartWithoutResponses();

    expect(screen.getByTestId('headline-balance')).toHaveTextContent('Total balance$145.00');
    expect(screen.getByText('Carlos R.')).toBeOnTheScreen();
    expect(screen.getByText('@ana')).toBeOnTheScreen();
  });

  it('sends each of Home’s requests once, without waiting for another', async () => {
    const requestMocks = await restartWithoutResponses();

    await waitFor(() => expect(requestMocks.map(({ mock }) => mock.calls.length)).toEqual([1, 1, 1, 1, 1, 1, 1]));
  });
});

describe('the API address', () => {
  async function startWithApiUrl(apiUrl, session) {
    const device = createFakeDevice();
    if (session) {
      await storeSession(device, session);
    }
    await launchApp(device, { apiUrl, rateSource: createFakeRateSource() });
  }

  it('stops the app if it is missing', async () => {
    await startWithApiUrl('');

    expect(await screen.findByText('This version can’t connect securely')).toBeOnTheScreen();
  });

  it('receives no request if it is plain HTTP outside the local network', async () => {
    const statusRoute = stubRoute('GET', 'http://wallet.example/cashier/status', dropConnection);

    await startWithApiUrl('http://wallet.example', { token: 'session-token', role: 'cashier' });

    await screen.findByText('This version can’t connect securely');
    expect(statusRoute).not.toHaveBeenCalled();
  });

  it('starts the app if it is HTTPS', async () => {
    await startWithApiUrl('https://wallet.example');

    expect(await findButton('Continue with phone number')).toBeOnTheScreen();
  });
});
