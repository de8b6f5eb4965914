import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { createTestAtm } from '../../test/dollar-transfers.ts';
import { createTestClient, createTestUser, testContext } from '../../test/test-server.ts';

async function runCommand(...values) {
  const { stdout } = await promisify(execFile)(process.execPath, [`${import.meta.dirname}/manage-atms.ts`, ...values], {
    env: { ...process.env, DATABASE_URL: testContext.databaseUrl },
  });
  return stdout.trim();
}

async function findListedAtm(atmId) {
  const { items } = await (await createTestUser()).api.listAtms();
  return items.find(({ id }) => id === atmId);
}

it('puts a new machine into service', async () => {
  const atmId = await runCommand('create', 'Plaza', 'San Salvador', '13.7', '-89.2', '06:00-20:00');

  await createTestClient(await runCommand('issue', atmId)).sendAtmHeartbeat({ cashAvailable: true });

  expect(await findListedAtm(atmId)).toMatchObject({ name: 'Plaza', lat: 13.7, lng: -89.2, cashAvailable: true });
});

it('takes a revoked machine out of the network', async () => {
  const atm = await createTestAtm();

  await runCommand('revoke', atm.id);

  await expect(atm.api.sendAtmHeartbeat({ cashAvailable: true })).rejects.toMatchObject({ status: 401 });
  expect(await findListedAtm(atm.id)).toBeUndefined();
});
