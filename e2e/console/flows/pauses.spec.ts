import { expect } from '@playwright/test';
import { test } from '../support/flow-fixtures.ts';
import { resumeAllFeatures } from '../support/operators.ts';

test('users see the message of a paused service until it is resumed', async ({ app, backend }) => {
  const user = await backend.createUser();
  await app.openPageWithRole('treasuryOperator', '/pauses');
  await app.pressButton('Pause', app.getRow('Tax payments'));
  await app.fillField('Message in Spanish', 'Volvemos a las 4');
  await app.submitDialog();
  expect(await user.api.getWallet()).toMatchObject({
    pauses: [{ feature: 'tax', reason: { es: 'Volvemos a las 4' } }],
  });

  await app.pressButton('Resume');
  await app.submitDialog();

  expect(await user.api.getWallet()).toMatchObject({ pauses: [] });
});

test.describe('after a restore', () => {
  test.beforeEach(({ backend }) => backend.callSimulator('POST', '/restores'));
  test.afterEach(({ backend }) => resumeAllFeatures(backend));

  test('an acknowledged difference resumes only the chosen rail', async ({ app, backend }) => {
    await backend.callSimulator('POST', '/bank/statement-entries', { usdCents: -18_000 });
    const operator = await app.openPageWithRole('treasuryOperator', '/pauses');
    await operator.api.runReconciliation();
    await app.pressButton('Resume', app.getRow('Bank transfers'));
    await app.pressButton('Resume', app.dialog);

    await app.fillField('Reason', 'The bank confirmed that the debit is a fee');
    // A scheduled run can replace the displayed one, which the dialog then asks to acknowledge instead.
    await expect(app.submitDialog).toPass();

    const { items } = await operator.api.listPauses();
    expect(items.map(({ feature }) => feature).toSorted()).toEqual(['atm', 'lightning', 'onchain', 'tax']);
  });
});
