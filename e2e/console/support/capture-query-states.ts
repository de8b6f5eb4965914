import { SERVER_TIME_HEADER } from '@wallet/api';
import { CONSOLE_API_PATH } from '@wallet/api/console';

export const EMPTY_PAGE = { items: [], nextCursor: null };

/**
 * Captures the page that `openPage` opens while its request to `apiPath` is pending, after that request has failed,
 * and after a retry has returned `emptyResponse`, if there is one. The lists below `apiPath` are then empty too.
 */
export async function captureQueryStates(app, { name, apiPath, openPage, emptyResponse }) {
  const { page, t } = app;
  const isMatch = (url) => url.pathname === CONSOLE_API_PATH + apiPath;
  const failure = Promise.withResolvers();
  await page.route(isMatch, (route) => failure.promise.then(() => route.abort()));
  await openPage();
  await app.captureScreen(`${name}-loading`, { isLoading: true });

  failure.resolve();
  await app.waitForText(t('common:loadFailed'));
  await app.captureScreen(`${name}-error`);

  if (emptyResponse) {
    const headers = { [SERVER_TIME_HEADER]: new Date().toISOString() };
    await page.route(isMatch, (route) => route.fulfill({ json: emptyResponse, headers }));
    await page.route(`**${CONSOLE_API_PATH}${apiPath}/*`, (route) => route.fulfill({ json: EMPTY_PAGE, headers }));
    await app.pressButton(t('common:retry'));
    await page.getByText(t('common:loadFailed')).waitFor({ state: 'detached' });
    await app.captureScreen(`${name}-empty`);
  }
  await page.unrouteAll();
}
