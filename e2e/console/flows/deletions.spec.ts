import { expect } from '@playwright/test';
import { test } from '../support/flow-fixtures.ts';
import { createApprovedUser, createErasedUserWithDeposit } from '../support/users.ts';

test('an erasure removes a deletion request from the queue', async ({ app, backend }) => {
  const user = await backend.createUser({ fullName: 'Noemí Barahona' });
  await user.api.requestDeletion({ authorization: { pin: user.pin } });
  const operator = await app.openPageWithRole('supportOperator', '/deletions');

  await app.pressButton('Erase data', app.getRow('Noemí Barahona'));
  await app.submitDialog();

  await expect(app.getRow('Noemí Barahona')).toHaveCount(0);
  expect(await operator.api.getUser(user.userId)).toMatchObject({ phone: null });
});

test('the owner of a reopened account signs in again', async ({ app, backend }) => {
  const user = await backend.createUser({ fullName: 'Ovidio Menéndez' });
  await user.api.requestDeletion({ authorization: { pin: user.pin } });
  await app.openPageWithRole('supportOperator', '/deletions');

  await app.chooseRowAction('Ovidio Menéndez', 'Reopen account');
  await app.fillField('Reason', 'He called to withdraw the request');
  await app.submitDialog();

  const session = await backend.signIn(user.phone, user.pin);
  expect(await session.api.getUser()).toMatchObject({ username: user.username, kycStatus: 'approved' });
});

test("an erased account's late balance returns to the owner's new account", async ({ app, page, backend }) => {
  const { nationalId } = await createErasedUserWithDeposit(backend);
  const newUser = await createApprovedUser(backend, 'Lidia Portillo', nationalId);
  await app.openPageWithRole('supportOperator', '/deletions');
  await page.getByText('Erased, with money · 1').click();

  await app.pressButton('Return money');
  await app.submitDialog();

  expect(await newUser.api.getWallet()).toMatchObject({ btcSats: 50_000 });
});
