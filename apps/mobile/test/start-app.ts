import { SERVER_TIME, STUB_API_URL, stubRoute, withholdResponse } from './api-stub.ts';
import { launchApp, storeSession } from './app-driver.tsx';
import { stubDollarTransferRoutes } from './dollar-transfer-stubs.ts';
import { createFakeDevice } from './fake-device.ts';
import { createFakeRateSource } from './fake-rate-source.ts';
import { buildPage, buildUser, buildWallet, PIN } from './records.ts';
import { stubTransferRoutes } from './transfer-stubs.ts';

// Each test starts with these routes, and can replace any of them with `stubRoute`.
beforeEach(() => {
  stubRoute('GET', '/me', () => buildUser());
  stubRoute('GET', '/me/details', withholdResponse);
  stubRoute('GET', '/wallet', () => buildWallet());
  stubRoute('GET', '/transactions', () => buildPage([]));
  stubRoute('GET', '/transactions/:id', withholdResponse);
  stubRoute('POST', '/transactions/:id/resolve', () => ({ transaction: null }));
  stubRoute('POST', '/auth/app-unlock', () => ({}));
  stubRoute('DELETE', '/auth/biometrics', () => ({}));
  stubRoute('GET', '/devices', () => buildPage([]));
  stubRoute('GET', '/support', () => ({
    phone: '+12025550100',
    email: 'support@example.com',
    recordRetentionYears: 15,
  }));
  stubTransferRoutes();
  stubDollarTransferRoutes();
  stubRoute('GET', '/businesses', () => buildPage([]));
  stubRoute('GET', '/cashier/status', () => ({ access: 'unselected', currentTerminal: null, terminals: [] }));
});

/**
 * Starts the app against the stubbed API, signed in unless `session` is null and unlocked unless `isLocked` is true.
 * The phone's clock stands still.
 */
export async function startApp({
  session = {},
  isLocked = false,
  rateSource = createFakeRateSource(),
  ...deviceOptions
} = {}) {
  const device = createFakeDevice({ getTimeMs: () => Date.parse(SERVER_TIME), ...deviceOptions });
  if (session) {
    await storeSession(device, { token: 'session-token', userId: 'user-id', ...session });
  }
  if (session?.biometricType) {
    await device.services.biometrics.saveToken('biometric-token');
  }
  const restartApp = await launchApp(device, { apiUrl: STUB_API_URL, rateSource }, isLocked ? null : PIN);
  return { device, services: device.services, restartApp };
}
