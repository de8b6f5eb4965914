import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { createTemporaryDatabase, dropDatabase } from '@wallet/dev/database/manage-databases.ts';
import { expect, it, onTestFinished } from 'vitest';
import { buildProductionVariables } from '../test/production-variables.ts';

async function startProductionServer() {
  const databaseUrl = await createTemporaryDatabase();
  const env = {
    ...process.env,
    ...buildProductionVariables({ DATABASE_URL: databaseUrl, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info' }),
  };
  const subprocess = spawn(process.execPath, [`${import.meta.dirname}/main.ts`], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(subprocess, 'exit');
  onTestFinished(async () => {
    subprocess.kill();
    await exit;
    await dropDatabase(databaseUrl);
  });
  for await (const line of createInterface(subprocess.stdout)) {
    const [, url] = /Server listening at ([^"]+)/.exec(line) ?? [];
    if (url) {
      return { subprocess, exit, url };
    }
  }
}

it('serves the API from an empty database', async () => {
  const { url } = await startProductionServer();

  const response = await fetch(`${url}/rates/history`);

  expect(await response.json()).toEqual({ items: [], nextCursor: null, isStale: true });
});

it('exits with code 0 on SIGTERM', async () => {
  const { subprocess, exit, url } = await startProductionServer();
  await fetch(`${url}/health`);

  subprocess.kill('SIGTERM');

  expect(await exit).toEqual([0, null]);
});
