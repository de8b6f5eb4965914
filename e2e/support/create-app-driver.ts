import { expect } from '@playwright/test';
import { RESOURCES } from '@wallet/mobile/src/i18n/resources.ts';
import { createInstance } from 'i18next';
import { createScreenCapturer } from './capture-screen.ts';

/** Drives the preview in `page` as a user would. `t` gives the app's text in `language`. */
export async function createAppDriver(page, { previewUrl, apiUrl, language }) {
  const t = await createInstance().init({ lng: language, resources: RESOURCES, interpolation: { escapeValue: false } });
  const dialogs = { isAccepting: true };
  page.on('dialog', (dialog) => (dialogs.isAccepting ? dialog.accept() : dialog.dismiss()));

  function findControl(name, role = 'button') {
    // The last match is in the topmost screen or modal.
    return page.getByRole(role, { name, exact: true }).last();
  }

  async function pressControl(name, role) {
    // A click waits for two frames, and a background tab draws one each second.
    await page.bringToFront();
    await findControl(name, role).click();
  }

  async function pressKeys(keys) {
    for (const key of keys) {
      await pressControl(key === '.' ? t('common.decimalPoint') : key);
    }
  }

  return {
    t,
    page,
    findControl,
    pressKeys,
    captureScreen: await createScreenCapturer(page, language),
    pressControl,
    fillField: (name, text) => findControl(name, 'textbox').fill(text),
    /** Opens the `DateField` with `label`, and selects `date`, which has the form `YYYY-MM-DD`. */
    async pickDate(label, date) {
      await pressControl(new RegExp(`^${RegExp.escape(label)}, `));
      await page.getByLabel('Date picker').fill(date);
      await page.keyboard.press('Enter');
    },
    waitForText: (text) => expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible(),
    waitForError: () => expect(page.getByRole('alert').last()).toBeVisible(),
    /** Sets the response to confirmations, permission prompts and Face ID. */
    setAcceptingDialogs: (isAccepting) => Object.assign(dialogs, { isAccepting }),
    /** Routes the API requests whose path matches the glob `pathPattern` through `handleRoute`. */
    interceptRequests: (pathPattern, handleRoute) => page.route(apiUrl + pathPattern, handleRoute),
    /** Opens the app, signed in and unlocked as the sample `user` if one is given. */
    async openApp(user, { isLocked = false } = {}) {
      if (user) {
        const session = { token: user.token, userId: user.userId, role: user.role ?? 'user', nextStep: 'home' };
        await page.addInitScript(
          (value) => (sessionStorage.session ??= value),
          JSON.stringify({ state: { session }, version: 0 }),
        );
      }
      await page.goto(`${previewUrl}/?api=${apiUrl}`);
      if (user && user.role !== 'cashier' && !isLocked) {
        await pressKeys(user.pin);
        await expect(page.getByTestId('app-lock')).toBeHidden();
      }
    },
    async enterPin(pin) {
      await expect(page.getByLabel(t('pin.progress', { digitCount: 0, total: 6 }))).toBeVisible();
      await pressKeys(pin);
    },
    /** Presses the control `name` and selects the PNG in `buffer` in its file dialog. */
    async chooseImage(name, buffer) {
      const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressControl(name)]);
      await fileChooser.setFiles({ name: 'image.png', mimeType: 'image/png', buffer });
    },
  };
}
