import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { activateOperator, createTestOperator } from '../../test/operators.ts';
import { testContext } from '../../test/test-server.ts';

async function runCommand(...values) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [`${import.meta.dirname}/create-administrator.ts`, ...values],
    { env: { ...process.env, DATABASE_URL: testContext.databaseUrl } },
  );
  // The command reads the system clock, which can be behind the test server's.
  await testContext.database
    .updateTable('operators')
    .set({ activationExpiresAt: new Date('2100-01-01') })
    .execute();
  return { activationToken: stdout.trim().split('#').at(-1) };
}

it('invites an administrator who has no sponsor', async () => {
  const invitation = await runCommand('first@wallet.example', 'Gabriela', 'Ayala');

  const administrator = await activateOperator(invitation);

  expect(administrator).toMatchObject({ fullName: 'Gabriela Ayala', role: 'administrator', sponsorName: null });
});

it('resets an existing administrator', async () => {
  const { id, email, fullName } = await createTestOperator('administrator');

  expect(await activateOperator(await runCommand(email, fullName))).toMatchObject({ id });
});

it('refuses the email of an operator with another role', async () => {
  const { email, fullName } = await createTestOperator('supportOperator');

  await expect(runCommand(email, fullName)).rejects.toThrow('the email is in use');
});
