import path from 'node:path';
import { expect } from '@playwright/test';
import { RESOURCES } from '@wallet/admin/src/i18n/resources.ts';
import { createInstance } from 'i18next';
import { SCREENSHOT_DIRECTORY } from '../../support/capture-screen.ts';
import { createOperator, readTotpCode } from './operators.ts';

const SCREENSHOT_VARIANTS = { en: 'console-light-en', es: 'console-dark-es' };

const SESSION_KEY = 'console.session';

/** Runs in the browser. Stores `session` with the event that a sign-in or sign-out in another tab causes. */
function storeSession({ key, session }) {
  const newValue = JSON.stringify(session);
  localStorage.setItem(key, newValue);
  dispatchEvent(new StorageEvent('storage', { key, newValue, storageArea: localStorage }));
}

/** Runs in the browser. Makes the router show `url` without a page load. */
function navigateInPage(url) {
  history.pushState(null, '', url);
  dispatchEvent(new PopStateEvent('popstate'));
}

export function createConsoleDriver(page, backend, language) {
  const i18n = createInstance();
  void i18n.init({ lng: language, resources: RESOURCES, initAsync: false, interpolation: { escapeValue: false } });
  const t = i18n.t;
  const consoleUrl = `${backend.apiUrl}/console`;
  const dialog = page.getByRole('dialog');
  /** An open dialog is the last match, so it takes precedence over the page behind it. */
  const activeArea = page.locator('body').or(dialog).last();

  const driver = {
    page,
    language,
    t,
    dialog,
    openPage: (pagePath) => page.goto(consoleUrl + pagePath),

    /** Removes the browser's session, and waits until the console has unmounted the operator's pages. */
    async removeSession() {
      if (page.url().startsWith(consoleUrl)) {
        await page.evaluate(storeSession, { key: SESSION_KEY, session: null });
        await page.locator('nav').waitFor({ state: 'detached' });
      }
    },

    /** Opens `pagePath` with the existing session of `operator`. It loads the console only if the page lacks it. */
    async openPageAs({ token, id, email, fullName, role }, pagePath = '/') {
      const entry = { key: SESSION_KEY, session: { token, operator: { id, email, fullName, role } } };
      if (page.url().startsWith(consoleUrl)) {
        await driver.removeSession();
        await page.evaluate(navigateInPage, consoleUrl + pagePath);
        await page.evaluate(storeSession, entry);
      } else {
        const script = await page.addInitScript(storeSession, entry);
        await driver.openPage(pagePath);
        await script.dispose();
      }
    },

    /** Opens `pagePath` as a new operator with `role`, and returns the operator. */
    async openPageWithRole(role, pagePath) {
      const operator = await createOperator(backend, role);
      await driver.openPageAs(operator, pagePath);
      return operator;
    },

    async signIn({ email, password, totpSecret }) {
      await driver.fillField(t('common:email'), email);
      await driver.fillField(t('signIn:password'), password);
      await driver.fillField(t('signIn:totpCode'), await readTotpCode(backend, totpSecret));
      await driver.pressButton(t('signIn:title'));
    },

    getRow: (text) => page.getByRole('row').filter({ hasText: text }),
    getButton: (name, parent = activeArea) => parent.getByRole('button', { name, exact: true }),
    pressButton: (name, parent) => driver.getButton(name, parent).click(),
    pressLink: (name) => page.getByRole('link', { name }).first().click(),
    fillField: (label, value) => activeArea.getByLabel(label, { exact: true }).fill(value),
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),

    async chooseRowAction(rowName, actionLabel) {
      await driver.pressButton(t('common:rowActions', { name: rowName }));
      await page.getByRole('menuitem', { name: actionLabel }).click();
    },

    /** Submits the open dialog and waits until it has closed. */
    async submitDialog() {
      await dialog.locator('[type=submit]').click();
      await expect(dialog).toBeHidden();
    },

    chooseCsvFile: (content) =>
      page
        .locator('[type=file]')
        .setInputFiles({ name: 'cajeros.csv', mimeType: 'text/csv', buffer: Buffer.from(content) }),

    /** Saves the whole page, or the window if a dialog covers it. Unless `isLoading`, waits for all data first. */
    async captureScreen(name, { isLoading = false } = {}) {
      await page
        .getByRole('progressbar')
        .first()
        .waitFor({ state: isLoading ? 'visible' : 'detached' });
      await page.mouse.move(0, 0);
      // Unlike `fullPage`, a taller window also extends the fixed sidebar.
      const viewport = page.viewportSize();
      if (!(await dialog.isVisible())) {
        await page.setViewportSize({
          ...viewport,
          height: await page.evaluate(() => document.documentElement.scrollHeight),
        });
      }
      await page.screenshot({
        path: path.join(SCREENSHOT_DIRECTORY, SCREENSHOT_VARIANTS[language], `console-${name}.png`),
        animations: 'disabled',
      });
      await page.setViewportSize(viewport);
    },
  };
  return driver;
}
