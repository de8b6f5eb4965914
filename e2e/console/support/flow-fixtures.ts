import { test as consoleTest } from './fixtures.ts';

/**
 * A new browser context and the console's startup cost more CPU time than a whole flow, so a worker's flows share one
 * page for each locale. The console discards its state and its cache when the session is removed.
 */
export const test = consoleTest.extend({
  pagesByLocale: [({}, use) => use(new Map()), { scope: 'worker' }],

  page: async ({ browser, pagesByLocale, locale }, use) => {
    if (!pagesByLocale.has(locale)) {
      pagesByLocale.set(locale, await browser.newPage());
    }
    await use(pagesByLocale.get(locale));
  },

  app: async ({ app, page }, use) => {
    await use(app);
    await app.removeSession();
    await page.unrouteAll();
  },
});
