import { captureQueryStates, EMPTY_PAGE } from '../support/capture-query-states.ts';
import { test } from '../support/fixtures.ts';

const ID = '00000000-0000-4000-8000-000000000000';
const EMPTY_INVENTORY = { usdCents: 0, btcSats: 0 };
const EMPTY_TREASURY = {
  rate: null,
  history: [],
  refusedInput: null,
  inventory: EMPTY_INVENTORY,
  overdraft: EMPTY_INVENTORY,
  hourlyNetCents: 0,
  hourlyNetLimitCents: 100_000_000,
};

/** For each role: the screenshot name, the page's path, the API path and the response without data. */
const PAGES = {
  supportOperator: [
    ['identity-queue', '/reviews/identity', '/kyc-cases', EMPTY_PAGE],
    ['identity-case', `/reviews/identity/${ID}`, `/kyc-cases/${ID}`],
    ['recovery-queue', '/reviews/recovery', '/recovery-cases', EMPTY_PAGE],
    ['recovery-case', `/reviews/recovery/${ID}`, `/recovery-cases/${ID}`],
    ['business-queue', '/reviews/business', '/business-cases', EMPTY_PAGE],
    ['business-case', `/reviews/business/${ID}`, `/business-cases/${ID}`],
    ['user', `/users/${ID}`, `/users/${ID}`],
    ['deletions', '/deletions', '/deletion-cases', EMPTY_PAGE],
    ['overdue-payments', '/overdue-payments', '/overdue-payments', EMPTY_PAGE],
    ['overdue-payment', `/overdue-payments/${ID}`, `/overdue-payments/${ID}`],
    ['atm-reports', '/atm-reports', '/refused-atm-reports', EMPTY_PAGE],
  ],
  treasuryOperator: [
    ['treasury', '/treasury', '/treasury', EMPTY_TREASURY],
    ['reconciliation', '/reconciliation', '/reconciliations', EMPTY_PAGE],
    ['reconciliation-run', `/reconciliation/${ID}`, `/reconciliations/${ID}`],
    ['services', '/pauses', '/pauses', EMPTY_PAGE],
  ],
  administrator: [
    ['operators', '/operators', '/operators'],
    ['atms', '/atms', '/atms', EMPTY_PAGE],
    ['audit-log', '/audit-log', '/audit-events', EMPTY_PAGE],
  ],
};

for (const [role, pages] of Object.entries(PAGES)) {
  test(`loading, error and empty states of ${role}`, async ({ app }) => {
    await app.openPageWithRole(role);
    for (const [name, pagePath, apiPath, emptyResponse] of pages) {
      await captureQueryStates(app, { name, apiPath, emptyResponse, openPage: () => app.openPage(pagePath) });
    }
  });
}

test('a record that does not exist', async ({ app }) => {
  await app.openPageWithRole('supportOperator', `/users/${ID}`);
  await app.waitForText(app.t('common:recordNotFound.title'));
  await app.captureScreen('record-not-found');
});

test('a page that throws', async ({ app, page }) => {
  await page.route('**/api/treasury', async (route) => route.fulfill({ response: await route.fetch(), json: {} }));
  await app.openPageWithRole('treasuryOperator');
  await app.waitForText(app.t('navigation:crash.title'));
  await app.captureScreen('crash');
});
