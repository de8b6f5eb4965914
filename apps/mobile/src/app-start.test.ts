import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { render, screen, waitFor } from '@testing-library/react-native';
import { createElement } from 'react';
import { dropConnection, STUB_API_URL, stubRoute, withholdResponse } from '../test/api-stub.ts';
import { findButton, storeSession } from '../test/app-driver.tsx';
import { createFakeDevice } from '../test/fake-device.ts';
import { createFakeRateSource } from '../test/fake-rate-source.ts';
import { buildPage, buildTransaction } from '../test/records.ts';
import { startApp } from '../test/start-app.ts';
import { App } from './App.tsx';

describe('with a cache', () => {
  const HOME_PATHS = ['/me', '/wallet', '/transactions', '/cashcodes', '/cashier/status'];

  /** Restarts the app a minute later, with a server that answers only the unlock. Returns the mocks of Home's requests. */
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

describe('a release build', () => {
  async function startReleaseBuild(apiUrl, session) {
    const device = createFakeDevice();
    if (session) {
      await storeSession(device, session);
    }
    const rateSource = createFakeRateSource();
    await render(createElement(App, { services: { ...device.services, apiUrl, rateSource } }));
  }

  it.each([STUB_API_URL, 'wallet.example', ''])('refuses to start with the API address "%s"', async (apiUrl) => {
    await startReleaseBuild(apiUrl);

    expect(await screen.findByText('This version can’t connect securely')).toBeOnTheScreen();
  });

  it('sends no request to a plain HTTP address', async () => {
    const statusRoute = stubRoute('GET', '/cashier/status', dropConnection);

    await startReleaseBuild(STUB_API_URL, { token: 'session-token', role: 'cashier' });

    await screen.findByText('This version can’t connect securely');
    expect(statusRoute).not.toHaveBeenCalled();
  });

  it('starts with an HTTPS address', async () => {
    await startReleaseBuild('https://wallet.example');

    expect(await findButton('Continue with phone number')).toBeOnTheScreen();
  });
});

describe('the Expo configuration', () => {
  function runNode(nodeArguments, environment) {
    return spawnSync(process.execPath, nodeArguments, {
      cwd: path.join(__dirname, '..'),
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
      encoding: 'utf8',
    });
  }

  it('fails an export with a plain HTTP address', () => {
    const { stderr } = runNode([require.resolve('expo/bin/cli'), 'export', '--output-dir', 'dist/refused'], {
      EXPO_PUBLIC_API_URL: 'http://wallet.example',
    });

    expect(stderr).toContain('EXPO_PUBLIC_API_URL=http://wallet.example must start with https://');
  });

  it.each([
    { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: 'https://wallet.example' },
    { NODE_ENV: 'production' },
    { NODE_ENV: 'development', EXPO_PUBLIC_API_URL: 'http://192.168.1.20:4000' },
  ])('accepts %j', (environment) => {
    expect(runNode(['--eval', 'require("./app.config.js")()'], environment).status).toBe(0);
  });
});
