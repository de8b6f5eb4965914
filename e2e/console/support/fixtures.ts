import { expect } from '@playwright/test';
import { selectLanguage } from '@wallet/domain';
import { test as baseTest } from '../../support/fixtures.ts';
import { createConsoleDriver } from './create-console-driver.ts';

export const test = baseTest.extend({
  /** Drives the console. An uncaught error or a violation of the content security policy fails the test. */
  app: async ({ page, backend, locale }, use) => {
    await backend.callSimulator('PUT', '/kyc', { isAutomatic: false });
    await backend.callSimulator('PUT', '/recoveries', { isAutomatic: false });
    await use(createConsoleDriver(page, backend, selectLanguage([locale])));

    const messages = await page.consoleMessages({ filter: 'all' });
    expect(
      messages.map((message) => message.text()).filter((text) => text.includes('Content Security Policy')),
    ).toEqual([]);
    expect(await page.pageErrors({ filter: 'all' })).toEqual([]);
  },
});
