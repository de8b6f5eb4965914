import { expect } from '@playwright/test';
import { claimCashCode, createOperator, createStuckCashCode } from '../support/console-data.ts';
import { test } from '../support/fixtures.ts';

test('two operators settle a stuck cash code for what the ATM dispensed', async ({ app, page, backend }) => {
  const { user } = await createStuckCashCode(backend, { atmName: 'Terminal de Oriente' });
  await app.openPageWithRole('supportOperator', '/overdue-payments');
  await app.pressLink('Terminal de Oriente');
  await app.pressButton('Propose settlement');
  await app.fillField('Amount that the ATM dispensed', '60');
  await app.fillField('Reason', 'The journal shows three bills');
  await app.submitDialog();
  await expect(page.getByText('another operator must approve it')).toBeVisible();
  expect(await user.api.getWallet()).toMatchObject({ usdCents: 15_000 });

  await app.openPageAs(await createOperator(backend, 'supportOperator', 'Hugo Barrera'), '/overdue-payments');
  await app.pressLink('Terminal de Oriente');
  await app.pressButton('Approve');
  await app.submitDialog();

  await expect(page.getByText('Approved by Hugo Barrera')).toBeVisible();
  expect(await user.api.getWallet()).toMatchObject({ usdCents: 19_000 });
});

test('a reconciliation shows a difference that was planted at the bank', async ({ app, page, backend }) => {
  await backend.callSimulator('POST', '/bank/statement-entries', { usdCents: -2500, description: 'Unexpected fee' });
  await app.openPageWithRole('treasuryOperator', '/reconciliation');

  await app.pressButton('Run now');

  await expect(page.getByRole('region', { name: 'Bank' })).toContainText('Differs');
  await expect(app.getRow('Unexpected fee')).toContainText('−$25.00');
});

test('a funding entry that is retried after a lost response is booked once', async ({ app, page }) => {
  await app.openPageWithRole('treasuryOperator');
  await app.pressButton('Record funding');
  await app.fillField('Amount', '1.234,50');
  await app.fillField('Reason', 'Wire 9082');
  await page.route('**/treasury/fundings', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await app.pressButton('Record entry');
  await app.waitForText('The server didn’t answer');

  await app.submitDialog();

  await expect(app.getRow('Wire 9082')).toHaveText([/\+\$1,234\.50/]);
});

test('a funding entry that is edited after a lost response is reported as recorded', async ({ app, page }) => {
  await app.openPageWithRole('treasuryOperator');
  await app.pressButton('Record funding');
  await app.fillField('Amount', '700');
  await app.fillField('Reason', 'Wire 311');
  await page.route('**/treasury/fundings', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await app.pressButton('Record entry');
  await app.waitForText('may have been recorded');

  await app.fillField('Amount', '750');
  await app.pressButton('Record entry');

  await expect(app.dialog.getByRole('alert')).toContainText('Your first attempt was recorded');
});

test('the correction of a withdrawal that dispensed less says that the user gains', async ({ app, page, backend }) => {
  const { reportCash } = await claimCashCode(backend, { atmName: 'Izalco' });
  await reportCash(10_000);
  await expect(reportCash(6000)).rejects.toThrow();

  await app.openPageWithRole('supportOperator', '/atm-reports');

  await expect(page.getByRole('region', { name: 'Izalco' })).toContainText('gives the user $40.00');
});

test('users see the message of a paused service until it is resumed', async ({ app, backend }) => {
  const user = await backend.createUser();
  await app.openPageWithRole('treasuryOperator', '/pauses');
  await app.pressButton('Pause', app.getRow('Tax payments'));
  await app.fillField('Message in Spanish', 'Volvemos a las 4');
  await app.submitDialog();
  expect(await user.api.getWallet()).toMatchObject({
    pauses: [{ feature: 'tax', reason: { es: 'Volvemos a las 4' } }],
  });

  await app.pressButton('Resume');
  await app.submitDialog();

  expect(await user.api.getWallet()).toMatchObject({ pauses: [] });
});

test.describe('without the price feed', () => {
  test.beforeEach(({ backend }) => backend.callSimulator('PUT', '/rate/mode', { type: 'stopped' }));
  test.afterEach(({ backend }) => backend.callSimulator('PUT', '/rate/mode', { type: 'market' }));

  test('a large price step applies after its confirmation', async ({ app, page }) => {
    await app.openPageWithRole('treasuryOperator');
    const ratePanel = page.getByRole('region', { name: 'Exchange rate' });
    await app.pressButton('Set standing price');
    await app.fillField('Price of 1 BTC', '150,000');
    await app.submitDialog();
    await expect(ratePanel).toContainText('Stale');

    await app.pressButton('Confirm price');
    await app.submitDialog();

    await expect(ratePanel.getByRole('group', { name: 'Price of 1 BTC' })).toContainText('$150,000.00');
  });
});
