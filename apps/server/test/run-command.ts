import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { buildChildEnvironment } from './child-environment.ts';
import { testContext } from './test-server.ts';

/** Runs a file of `src/commands` in a child process on the test database, and returns its standard output. */
export async function runCommand(fileName, ...commandArguments) {
  const filePath = path.join(import.meta.dirname, '../src/commands', fileName);
  const variables = { DATABASE_URL: testContext.databaseUrl, HASH_KEY: testContext.config.hashKey.toString('hex') };
  const { stdout } = await promisify(execFile)(process.execPath, [filePath, ...commandArguments], {
    env: buildChildEnvironment(variables),
  });
  return stdout.trim();
}
