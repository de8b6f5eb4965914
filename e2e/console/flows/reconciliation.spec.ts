import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { createApiClient } from '@wallet/api';
import { test } from '../support/flow-fixtures.ts';
import { createPartialInvoice } from '../support/payments.ts';

test('a reconciliation shows a bank statement entry that the ledger lacks', async ({ app, page, backend }) => {
  await backend.callSimulator('POST', '/bank/statement-entries', { usdCents: -2500, description: 'Unexpected fee' });
  await app.openPageWithRole('treasuryOperator', '/reconciliation');

  await app.pressButton('Run now');

  await expect(page.getByRole('region', { name: 'Bank' })).toContainText('Differs');
  await expect(app.getRow('Unexpected fee')).toContainText('−$25.00');
});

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

test('a partly paid invoice credits its wallet with what the node kept', async ({ app, backend }) => {
  const user = await createPartialInvoice(backend);
  await app.openPageWithRole('treasuryOperator', '/reconciliation');

  await app.pressButton('Credit to the wallet', app.getRow(user.username));
  await app.submitDialog();

  await expect(app.getRow(user.username)).toHaveCount(0);
  expect(await user.api.getWallet()).toMatchObject({ btcSats: 20_000 });
});
