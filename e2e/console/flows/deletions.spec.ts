import { expect } from '@playwright/test';
import { createApprovedUser } from '../support/console-data.ts';
import { test } from '../support/fixtures.ts';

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
  const user = await backend.createUser({ fullName: 'Lidia Portillo' });
  const { address } = await user.api.createInvoice({ rail: 'onchain' });
  await user.api.requestDeletion({ authorization: { pin: user.pin } });
  await backend.callSimulator('POST', `/deletions/${user.userId}/erasure`);
  await backend.callSimulator('POST', '/chain/payments', { address, amountSats: 50_000 });
  await backend.callSimulator('POST', '/chain/blocks', { blockCount: 2 });
  const newUser = await createApprovedUser(backend, 'Lidia Portillo', user.nationalId);
  await app.openPageWithRole('supportOperator', '/deletions');
  await page.getByText('Erased, with money').click();

  await app.pressButton('Return money');
  await app.submitDialog();

  expect(await newUser.api.getWallet()).toMatchObject({ btcSats: 50_000 });
});
