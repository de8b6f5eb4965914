import { expect } from '@playwright/test';
import { test } from '../support/flow-fixtures.ts';
import { createOperator, readTotpCode } from '../support/operators.ts';

/** Returns an active support operator whose only sponsor is a new administrator. */
async function createUnconfirmedOperator(backend, { email, fullName }) {
  const { api } = await createOperator(backend, 'administrator');
  const { activationToken } = await api.inviteOperator({ email, fullName, role: 'supportOperator' });
  const { totpSecret } = await api.startActivation({ activationToken });
  const totpCode = await readTotpCode(backend, totpSecret);
  const password = 'volcano coffee morning';
  const { operator } = await api.completeActivation({ activationToken, password, totpSecret, totpCode });
  return operator;
}

test('an invited operator activates the account through the displayed link', async ({ app, page, backend }) => {
  await app.openPageWithRole('administrator');
  await app.pressButton('Invite operator');
  await app.fillField('Email', 'irma@wallet.example');
  await app.fillField('Full name', 'Irma Recinos');
  await app.pressButton('Create invitation');

  await page.goto(await app.dialog.getByRole('code').innerText());
  const totpSecret = (await page.getByRole('code').innerText()).replaceAll(' ', '');
  await app.fillField('New password', 'volcano coffee morning');
  await app.fillField('Repeat the new password', 'volcano coffee morning');
  await app.fillField('Authenticator code', await readTotpCode(backend, totpSecret));
  await app.pressButton('Activate account');

  await expect(page.getByRole('navigation').getByRole('button')).toContainText('Irma Recinos');
});

test("a second administrator's confirmation removes an operator's sponsor", async ({ app, page, backend }) => {
  const operator = await createUnconfirmedOperator(backend, { email: 'dora@wallet.example', fullName: 'Dora Cañas' });
  const administrator = await app.openPageWithRole('administrator');
  await page.getByRole('searchbox').fill('Dora Cañas');

  await app.chooseRowAction('Dora Cañas', 'Confirm account');
  await app.submitDialog();

  const { items } = await administrator.api.listOperators();
  expect(items.find(({ id }) => id === operator.id)).toMatchObject({ sponsorName: null });
});

test.describe('after the reset of an operator', () => {
  let operator;
  let activationUrl;

  test.beforeEach(async ({ app, page, backend }) => {
    operator = await createOperator(backend, 'supportOperator', 'Efraín Lemus');
    await app.openPageWithRole('administrator');
    await page.getByRole('searchbox').fill(operator.email);
    await app.chooseRowAction('Efraín Lemus', 'Reset access');
    await app.pressButton('Reset access');
    activationUrl = await app.dialog.getByRole('code').innerText();
  });

  test('the earlier session is invalid', async () => {
    await expect(operator.api.getSession()).rejects.toMatchObject({ code: 'invalid_session' });
  });

  test("the displayed link starts that account's activation", async () => {
    const activationToken = new URL(activationUrl).hash.slice(1);

    expect(await operator.api.startActivation({ activationToken })).toMatchObject({ email: operator.email });
  });
});
