import { getErrorMessage } from '@wallet/api';
import { test } from '../support/fixtures.ts';
import { createOperator } from '../support/operators.ts';

const VALID_FILE = `Nombre;Dirección;Latitud;Longitud;Horario
Ahuachapán Centro;Calle Gerardo Barrios, frente al parque;13,9214;-89,845;06:00-20:00
Chalatenango;Avenida Libertad 14;14,0412;-88,9361;07:00-18:00
Usulután Terminal;Carretera del Litoral, km 112;13,3451;-88,4377;00:00-24:00
`;

test('operators', async ({ app, page }) => {
  const { t } = app;
  await app.openPageWithRole('administrator');
  await app.pressButton(t('common:rowActions', { name: 'Mario Escobar' }));
  await app.waitForText(t('operators:reset.submit'));
  await app.captureScreen('operators');
  await page.getByRole('menuitem', { name: t('operators:deactivation.submit') }).click();
  await app.captureScreen('operators-deactivation');
  await app.submitDialog();
  await app.chooseRowAction('Óscar Menjívar', t('operators:roleChange.submit'));
  await app.dialog.getByLabel(t('common:roles.treasuryOperator')).check();
  await app.captureScreen('operators-role-change');
  await app.submitDialog();

  await app.pressButton(t('operators:invitation.title'));
  await app.fillField(t('common:email'), 'irma@wallet.example');
  await app.fillField(t('common:fullName'), 'Irma Recinos');
  await app.captureScreen('operators-invitation');
  await app.pressButton(t('operators:invitation.submit'));
  await app.waitForText(t('common:shownOnce'));
  await app.captureScreen('operators-invitation-link');
  await app.pressButton(t('common:done'));
  await page.getByRole('searchbox').fill('Zacarías');
  await app.captureScreen('operators-empty');
});

test('ATMs', async ({ app }) => {
  const { t } = app;
  await app.openPageWithRole('administrator', '/atms');
  await app.pressButton(t('atms:creation.title'));
  await app.fillField(t('atms:fields.name'), 'Apaneca');
  await app.fillField(t('atms:fields.address'), 'Avenida 15 de Abril, Ahuachapán');
  await app.fillField(t('atms:fields.lat'), '13,8594');
  await app.pressButton(t('atms:creation.submit'));
  await app.captureScreen('atms-creation-invalid');
  await app.fillField(t('atms:fields.lng'), '-89.8039');
  await app.submitDialog();
  await app.captureScreen('atms');
  await app.chooseRowAction('Apaneca', t('atms:issue.submit'));
  await app.pressButton(t('atms:issue.submit'));
  await app.waitForText(t('common:shownOnce'));
  await app.captureScreen('atms-credential');
  await app.pressButton(t('common:done'));
  await app.chooseRowAction('Apaneca', t('atms:edit.title'));
  await app.captureScreen('atms-edit');
  await app.submitDialog();
  await app.chooseRowAction('Apaneca', t('atms:revocation.submit'));
  await app.captureScreen('atms-revocation');
  await app.submitDialog();
});

test('ATM import', async ({ app }) => {
  const { t } = app;
  await app.openPageWithRole('administrator', '/atms/import');
  await app.waitForText(t('atmImport:dropFile'));
  await app.captureScreen('atm-import');
  for (const [name, content, expectedText] of [
    ['error', 'Nombre;Horario\nApopa;06:00-20:00', t('atmImport:unreadableFile')],
    ['empty', VALID_FILE.split('\n')[0], getErrorMessage('csv_empty', app.language)],
    [
      'invalid-rows',
      `${VALID_FILE}Berlín;;norte;-88,53;06:00-20:00\nJuayúa;Plaza;13,84;-89,74;de día`,
      t('atmImport:invalidRowsAdvice'),
    ],
    ['preview', VALID_FILE, t('atmImport:ready')],
  ]) {
    await app.chooseCsvFile(content);
    await app.waitForText(expectedText);
    await app.captureScreen(`atm-import-${name}`);
  }
});

test('audit log', async ({ app, page, backend }) => {
  const { t } = app;
  const user = await backend.createUser();
  const { api } = await createOperator(backend, 'supportOperator');
  await api.getUser(user.userId);
  await api.freezeWallet(user.walletId, { reason: 'Reportó el robo de su teléfono. Caso 4821.' });
  await app.openPageWithRole('administrator', '/audit-log');
  await app.waitForText(t('audit:actions.wallet.freeze'));
  await app.captureScreen('audit-log');
  await page
    .getByRole('button', { name: t('audit:actions.wallet.freeze') })
    .first()
    .click();
  await app.captureScreen('audit-log-event');
  await app.pressButton(t('audit:filterByTarget'));
  await app.waitForText(t('audit:filters.clearAll'));
  await app.captureScreen('audit-log-filtered');
});
