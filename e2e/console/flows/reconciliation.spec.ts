import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { createApiClient } from '@wallet/api';
import { execaNode } from 'execa';
import { createOperator } from '../support/console-data.ts';
import { test } from '../support/fixtures.ts';

const PAUSE_COMMAND_URL = new URL('../../../apps/server/src/commands/pause-after-restore.ts', import.meta.url);

test('the report of an unknown claim is booked for the counted amount', async ({ app, page, backend }) => {
  const atm = await backend.callSimulator('POST', '/atms', { name: 'Metapán' });
  const atmApi = createApiClient({ baseUrl: backend.apiUrl, token: atm.credential });
  await expect(atmApi.reportClaim(randomUUID(), { usdCents: 8000 })).rejects.toMatchObject({ code: 'not_found' });
  const operator = await app.openPageWithRole('treasuryOperator', '/reconciliation');
  await app.pressButton('Run now');

  await app.pressButton('Review', app.getRow('Metapán'));
  await page.getByLabel('Cash entered it').check();
  await app.fillField('Amount to book', '60');
  await app.fillField('Reason', 'The count found three extra bills');
  await app.submitDialog();

  const { items } = await operator.api.listCorrections();
  expect(items[0]).toMatchObject({ source: 'atm', amount: 6000, reason: 'The count found three extra bills' });
});

test('the simulator page plants a difference at the bank', async ({ app, page, backend }) => {
  const operator = await createOperator(backend, 'treasuryOperator');
  await page.goto(backend.simulatorUrl);

  await app.fillField('Entry in USD', '12.50');
  await app.fillField('Statement text', 'Checkbook fee');
  await app.pressButton('Plant a difference');
  await app.waitForText('The next reconciliation in the console shows it');

  const { sources } = await operator.api.runReconciliation();
  expect(sources.find(({ source }) => source === 'bank').differences).toContainEqual(
    expect.objectContaining({ description: 'Checkbook fee', amount: -1250 }),
  );
});

test.describe('after a restore', () => {
  test.beforeEach(async ({ backend }) => {
    await execaNode(PAUSE_COMMAND_URL, { env: { DATABASE_URL: backend.databaseUrl }, nodeOptions: [], ipc: false });
  });

  test.afterEach(async ({ backend }) => {
    const { api } = await createOperator(backend, 'treasuryOperator');
    const { id: reconciliationId } = await api.runReconciliation();
    for (const { feature } of (await api.listPauses()).items) {
      await api.resumeFeature(feature, { acknowledgement: { reconciliationId, reason: 'Later tests need the rails' } });
    }
  });

  test('an acknowledged difference resumes only the chosen rail', async ({ app, backend }) => {
    await backend.callSimulator('POST', '/bank/statement-entries', { usdCents: -18_000 });
    const operator = await app.openPageWithRole('treasuryOperator', '/pauses');
    await operator.api.runReconciliation();
    await app.pressButton('Resume', app.getRow('Bank transfers'));
    await app.pressButton('Resume', app.dialog);

    await app.fillField('Reason', 'The bank confirmed that the debit is a fee');
    await app.submitDialog();

    const { items } = await operator.api.listPauses();
    expect(items.map(({ feature }) => feature).toSorted()).toEqual(['atm', 'lightning', 'onchain', 'tax']);
  });
});
