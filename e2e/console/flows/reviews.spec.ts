import { expect } from '@playwright/test';
import { drawSelfie, drawTaxCard } from '@wallet/dev/sample-data/draw-photos.ts';
import { test } from '../support/flow-fixtures.ts';
import { createOperator } from '../support/operators.ts';
import { createApplicant, createApprovedUser } from '../support/users.ts';

test('an approval takes a new user from pending to approved', async ({ app, page, backend }) => {
  const applicant = await createApplicant(backend, 'Daniela Serrano');
  expect(await applicant.api.getUser()).toMatchObject({ kycStatus: 'pending' });
  await app.openPageWithRole('supportOperator');

  await app.pressLink('Daniela Serrano');
  await expect(page.getByRole('img', { name: 'ID card' })).toHaveJSProperty('naturalWidth', 1200);
  await app.pressButton('Approve');
  await app.submitDialog();

  expect(await applicant.api.getUser()).toMatchObject({ kycStatus: 'approved' });
});

test('a decision opens the next case', async ({ app, page, backend }) => {
  const { caseId } = await createApplicant(backend, 'Mauricio Funes Lara');
  await createApplicant(backend, 'Patricia Zelaya');
  await app.openPageWithRole('supportOperator', `/reviews/identity/${caseId}`);

  await app.pressButton('Reject');
  await page.getByLabel('The selfie doesn’t match the ID card').check();
  await app.submitDialog();

  await expect(page.getByRole('heading', { name: 'Patricia Zelaya' })).toBeVisible();
});

test('a case names the account that has the same national ID', async ({ app, page, backend }) => {
  const { nationalId } = await createApprovedUser(backend, 'Roberto Amaya');
  const { caseId } = await createApplicant(backend, 'Alberto Maya', nationalId);

  await app.openPageWithRole('supportOperator', `/reviews/identity/${caseId}`);

  await expect(page.getByRole('status').filter({ hasText: 'has this national ID' })).toContainText('Roberto Amaya');
});

test('a case that another operator decided first says so', async ({ app, page, backend }) => {
  const { caseId } = await createApplicant(backend, 'Claudia Pineda');
  const otherOperator = await createOperator(backend, 'supportOperator');
  await app.openPageWithRole('supportOperator', `/reviews/identity/${caseId}`);
  await app.pressButton('Approve');

  await otherOperator.api.decideKycCase(caseId, { status: 'rejected', reason: 'unreadablePhoto' });
  await app.submitDialog();

  await expect(page.getByText('Already decided by another operator')).toBeVisible();
});

test('a review records one view of each photo', async ({ app, page, backend }) => {
  const { caseId, userId } = await createApplicant(backend, 'Wilfredo Chávez');
  const administrator = await createOperator(backend, 'administrator');
  await app.openPageWithRole('supportOperator', `/reviews/identity/${caseId}`);
  await expect(page.getByRole('img')).toHaveCount(2);

  await page.evaluate(() => ['visibilitychange', 'offline', 'online'].map((type) => dispatchEvent(new Event(type))));
  await app.pressButton('Approve');
  await app.submitDialog();

  const { items } = await administrator.api.listAuditEvents({ action: 'photo.view', targetId: userId });
  expect(items).toHaveLength(2);
});

test('an approval takes a recovery from pending to approved', async ({ app, backend }) => {
  const { phone } = await backend.createUser({ fullName: 'Teresa Alfaro' });
  const session = await backend.signIn(phone);
  await session.api.submitRecovery({ type: 'forgotPin', selfie: await drawSelfie('Teresa Alfaro') });
  await app.openPageWithRole('supportOperator', '/reviews/recovery');

  await app.pressLink('Teresa Alfaro');
  await app.pressButton('Approve');
  await app.submitDialog();

  expect(await session.api.getRecovery()).toMatchObject({ recovery: { status: 'approved' } });
});

test('an approval verifies a business', async ({ app, backend }) => {
  const owner = await backend.createUser();
  const business = { legalName: 'Vivero Las Brisas', taxId: owner.nationalId };
  const { id } = await owner.api.createBusiness(business);
  await owner.api.requestBusinessVerification(id, { documentPhoto: await drawTaxCard(business) });
  await app.openPageWithRole('supportOperator', '/reviews/business');

  await app.pressLink('Vivero Las Brisas');
  await app.pressButton('Approve');
  await app.submitDialog();

  expect(await owner.api.getBusiness(id)).toMatchObject({ isVerified: true });
});
