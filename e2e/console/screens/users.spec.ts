import { captureQueryStates, EMPTY_PAGE } from '../support/capture-query-states.ts';
import { test } from '../support/fixtures.ts';
import { createErasedUserWithDeposit } from '../support/users.ts';

async function searchUsers({ page }, text) {
  await page.getByRole('searchbox').fill(text);
  await page.keyboard.press('Enter');
}

test('user search and account', async ({ app, page }) => {
  const { t } = app;
  await app.openPageWithRole('supportOperator', '/users');
  await app.waitForText(t('users:search.prompt.title'));
  await app.captureScreen('user-search');
  const openPage = () => searchUsers(app, '7999 9999');
  await captureQueryStates(app, { name: 'user-search', apiPath: '/users/search', openPage, emptyResponse: EMPTY_PAGE });
  await searchUsers(app, '7000-0001');
  await app.waitForText('Ana Mejía');
  await app.captureScreen('user-search-result');

  await app.pressLink('Ana Mejía');
  await app.waitForText(t('users:history.title'));
  await app.captureScreen('user');
  await page.getByRole('table').getByRole('button').first().click();
  await app.captureScreen('user-transaction');
  const transactionId = await app.dialog.locator('[title]').last().getAttribute('title');
  await app.pressButton(t('common:close'));
  await app.pressLink(t('navigation:pages.users'));
  await searchUsers(app, transactionId);
  await app.waitForText(t('transactions:rail'));
  await app.captureScreen('user-search-transaction');
});

test('freezing', async ({ app, page, backend }) => {
  const { t } = app;
  const user = await backend.createUser({ fullName: 'María de los Ángeles Hernández de Villalobos' });
  await user.api.createBusiness({ legalName: 'Comercial Villalobos, S.A. de C.V.', taxId: '0614-010100-100-0' });
  await app.openPageWithRole('supportOperator', `/users/${user.userId}`);
  await app.pressButton(t('users:freeze.submit'));
  await app.fillField(t('common:reason'), 'Reportó el robo de su teléfono. Caso 4821.');
  await app.captureScreen('user-freeze');
  await app.submitDialog();
  await app.captureScreen('user-frozen-without-history');
  for (const actionName of ['unfreeze', 'revocation']) {
    await app.pressButton(t(`users:${actionName}.submit`));
    await app.fillField(t('common:reason'), 'Recuperó su número en la agencia.');
    await app.captureScreen(`user-${actionName}`);
    await app.submitDialog();
  }
  await page.setViewportSize({ width: 720, height: 900 });
  await app.captureScreen('user-narrow-window');
});

test('deletions', async ({ app, page, backend }) => {
  for (const [fullName, dayCount] of [
    ['Julio César Ramos', 24],
    ['Norma Argueta', 8],
    ['Edwin Molina', 1],
  ]) {
    const { api, pin } = await backend.createUser({ fullName });
    await api.requestDeletion({ authorization: { pin } });
    await backend.callSimulator('POST', '/clock', { advanceSeconds: dayCount * 24 * 60 * 60 });
  }
  await app.openPageWithRole('supportOperator', '/deletions');
  await app.waitForText('Norma Argueta');
  await app.captureScreen('deletions');
  await app.pressButton(app.t('deletions:erasure.submit'), app.getRow('Julio César Ramos'));
  await app.captureScreen('deletions-erasure');
  await app.pressButton(app.t('common:cancel'));

  await createErasedUserWithDeposit(backend);
  await page.getByText(app.t('deletions:erased.tab')).click();
  await app.waitForText(app.t('deletions:balanceReturn.submit'));
  await app.captureScreen('deletions-erased-with-money');
  await app.pressButton(app.t('deletions:balanceReturn.submit'));
  await app.captureScreen('deletions-balance-return');
});
