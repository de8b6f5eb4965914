import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { createInterface } from 'node:readline';
import { createTemporaryDatabase, dropDatabase } from '@wallet/dev/database/manage-databases.ts';
import { expect, inject, it, onTestFinished } from 'vitest';
import { buildChildEnvironment } from '../test/child-environment.ts';
import { buildProductionVariables } from '../test/production-variables.ts';
import { waitUntil } from '../test/wait-until.ts';

const DEFAULT_VARIABLES = {
  HOST: '127.0.0.1',
  PORT: '0',
  MONITORING_PORT: '0',
  SHUTDOWN_DELAY_SECONDS: '0',
  LOG_LEVEL: 'info',
};

/** By default the database is a copy of the migrated template. */
async function startProductionServer(variables, { isDatabaseEmpty = false } = {}) {
  const databaseUrl = await createTemporaryDatabase(isDatabaseEmpty ? undefined : inject('templateUrl'));
  const subprocess = spawn(process.execPath, [`${import.meta.dirname}/main.ts`], {
    env: buildChildEnvironment(
      buildProductionVariables({ ...DEFAULT_VARIABLES, DATABASE_URL: databaseUrl, ...variables }),
    ),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(subprocess, 'exit');
  onTestFinished(async () => {
    subprocess.kill('SIGKILL');
    await exit;
    await dropDatabase(databaseUrl);
  });
  let url;
  for await (const line of createInterface(subprocess.stdout)) {
    url ??= /Server listening at ([^"]+)/.exec(line)?.[1];
    const monitoringUrl = /Monitoring listening at ([^"]+)/.exec(line)?.[1];
    if (monitoringUrl) {
      // A response shows that startup, which ends with the signal handlers, is complete.
      await fetch(`${monitoringUrl}/health/live`);
      return { subprocess, exit, url, monitoringUrl };
    }
  }
}

it('exits with code 0 on SIGTERM', async () => {
  const { subprocess, exit } = await startProductionServer();

  subprocess.kill('SIGTERM');

  expect(await exit).toEqual([0, null]);
});

it('serves the API from an empty database', async () => {
  const { url } = await startProductionServer({}, { isDatabaseEmpty: true });

  const response = await fetch(`${url}/rates/history`);

  expect(await response.json()).toEqual({ items: [], nextCursor: null, isStale: true });
});

it('opens no API port in the role worker', async () => {
  expect(await startProductionServer({ PROCESS_ROLE: 'worker' })).toMatchObject({ url: undefined });
});

it('still serves requests after SIGTERM has made the readiness check fail', async () => {
  const { subprocess, url } = await startProductionServer({ PROCESS_ROLE: 'api', SHUTDOWN_DELAY_SECONDS: '600' });

  subprocess.kill('SIGTERM');
  await waitUntil(async () => expect((await fetch(`${url}/health/ready`)).status).toBe(503));

  expect((await fetch(`${url}/support`)).status).toBe(200);
});

it('exits with code 1 if a request exceeds the shutdown timeout', async () => {
  const { subprocess, exit, url } = await startProductionServer({ SHUTDOWN_TIMEOUT_SECONDS: '0.1' });
  const headers = { 'content-type': 'application/json', 'content-length': 20, expect: '100-continue' };
  const incompleteRequest = request(`${url}/auth/code`, { method: 'POST', headers }).on('error', () => undefined);
  await once(incompleteRequest, 'continue');

  subprocess.kill('SIGTERM');

  expect(await exit).toEqual([1, null]);
});
