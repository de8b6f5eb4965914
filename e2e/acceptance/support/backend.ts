import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createApiServices } from '@wallet/mobile/src/api/api-services.ts';
import { launchApp, storeSession } from '@wallet/mobile/test/app-driver.tsx';
import { createFakeDevice } from '@wallet/mobile/test/fake-device.ts';
import { createBackendDriver } from '../../support/create-backend-driver.ts';

/** The driver of this Jest worker's own server, whose rate is fixed at 50,000 USD/BTC. */
export const backend = {};

/** Returns the addresses of a new server, which stops when this process exits. */
async function startBackend() {
  const subprocess = fork(require.resolve('./backend-main.ts'), {
    execArgv: [],
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
  });
  // With inherited streams, Jest would wait for the server's shutdown and report an open handle.
  subprocess.stderr.pipe(process.stderr);
  const [urls] = await once(subprocess, 'message');
  subprocess.unref();
  subprocess.channel.unref();
  subprocess.stderr.unref();
  return urls;
}

beforeAll(async () => {
  globalThis.workerState.backendUrls ??= await startBackend();
  Object.assign(backend, createBackendDriver(globalThis.workerState.backendUrls));
  await backend.callSimulator('PUT', '/rate', { usdPerBtc: 50_000 });
});

/** Starts the real app against the real server, signed in as `user` if one is given. */
export async function openApp(user) {
  const device = createFakeDevice();
  if (user) {
    await storeSession(device, user);
  }
  const restartApp = await launchApp(device, createApiServices(backend.apiUrl), user?.pin);
  return { device, restartApp };
}
