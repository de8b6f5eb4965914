import { expect } from '@playwright/test';
import { test } from '../support/flow-fixtures.ts';

const SPANISH_HEADER = '\uFEFFNombre;Dirección;Latitud;Longitud;Horario\r\n';

test('a file saved by Excel in Spanish imports after its preview', async ({ app }) => {
  await app.openPageWithRole('administrator', '/atms/import');

  await app.chooseCsvFile(`${SPANISH_HEADER}Ahuachapán Centro;Calle Gerardo Barrios;13,9214;-89,845;06:00-20:00\r\n`);
  await expect(app.getRow('Ahuachapán Centro')).toContainText('13.9214, -89.845');
  await app.pressButton('Import 1 ATM');

  await expect(app.getRow('Ahuachapán Centro')).toContainText('No credential');
});

test('a preview with an invalid row offers no import', async ({ app, page }) => {
  await app.openPageWithRole('administrator', '/atms/import');

  await app.chooseCsvFile(
    `${SPANISH_HEADER}Apopa;Centro;13,8;-89,18;06:00-20:00\r\nBerlín;Parque;norte;-88,53;06:00-20:00`,
  );

  await expect(app.getRow('Berlín')).toContainText('Latitud:');
  await expect(page.getByRole('button', { name: 'Import' })).toHaveCount(0);
});

for (const locale of ['en-US', 'es-SV']) {
  test.describe(locale, () => {
    test.use({ locale });

    test('the template is a valid file', async ({ app, page }) => {
      await app.openPageWithRole('administrator', '/atms/import');
      const download = page.waitForEvent('download');
      await app.pressLink(app.t('atmImport:downloadTemplate'));

      await page.locator('[type=file]').setInputFiles(await (await download).path());

      await expect(page.getByText(app.t('atmImport:ready'))).toBeVisible();
    });
  });
}

test('a double click issues one credential', async ({ app, page, backend }) => {
  const atm = await backend.callSimulator('POST', '/atms', { name: 'Aeropuerto' });
  const administrator = await app.openPageWithRole('administrator', '/atms');
  await app.chooseRowAction('Aeropuerto', 'Replace credential');

  await app.getButton('Replace credential').dblclick();

  await expect(page.getByText('It won’t be shown again')).toBeVisible();
  const { items } = await administrator.api.listAuditEvents({ action: 'atm.issueCredential', targetId: atm.id });
  expect(items).toHaveLength(1);
});
