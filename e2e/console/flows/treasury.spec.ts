import { expect } from '@playwright/test';
import { test } from '../support/flow-fixtures.ts';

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
