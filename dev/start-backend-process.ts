import { on } from 'node:events';
import path from 'node:path';
import { execaNode } from 'execa';
import { COMPILE_CACHE_VARIABLES } from './compile-cache.ts';
import { createTemporaryDatabase, dropDatabase } from './database/manage-databases.ts';
import type { Backend } from './start-backend.ts';

/** Runs `npm run dev:server` in a child process, on free ports and a temporary database that `stop` drops. */
export async function startBackendProcess(): Promise<Backend> {
  const databaseUrl = await createTemporaryDatabase();
  const subprocess = execaNode(path.join(import.meta.dirname, 'main-server.ts'), {
    env: { ...COMPILE_CACHE_VARIABLES, DATABASE_URL: databaseUrl, PORT: '0', SIMULATOR_PORT: '0' },
    nodeOptions: [],
    stderr: 'inherit',
    ipc: false,
    reject: false,
  });

  async function stopProcess(): Promise<void> {
    subprocess.kill();
    await subprocess;
    await dropDatabase(databaseUrl);
  }

  let output = '';
  for await (const [chunk] of on(subprocess.stdout, 'data', { close: ['end'] })) {
    output += String(chunk);
    const [, apiUrl, simulatorUrl] = /API: +(\S+)\nSimulator: +(\S+)\n/.exec(output) ?? [];
    if (apiUrl && simulatorUrl) {
      return { apiUrl, simulatorUrl, databaseUrl, stop: stopProcess };
    }
  }
  await stopProcess();
  throw new Error(`the backend exited before it was ready; output=${output}`);
}
