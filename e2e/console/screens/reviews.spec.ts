import { drawIdCard, drawSelfie, drawTaxCard } from '@wallet/dev/sample-data/draw-photos.ts';
import { generatePhone, TAX_ID } from '../../support/business-data.ts';
import { captureQueryStates } from '../support/capture-query-states.ts';
import { test } from '../support/fixtures.ts';
import { createApplicant, createApprovedUser } from '../support/users.ts';

test('identity reviews', async ({ app, page, backend }) => {
  const { t } = app;
  const holder = await createApprovedUser(backend, 'Roberto Antonio Amaya');
  const applicant = await createApplicant(backend, 'Daniela Serrano Ayala');
  await createApplicant(backend, 'Roberto A. Amaya', holder.nationalId);
  await createApplicant(backend, 'María de los Ángeles Hernández');
  await createApplicant(backend, 'Wilfredo Chávez');
  await app.openPageWithRole('supportOperator');
  await app.waitForText(applicant.fullName);
  await app.captureScreen('identity-queue');

  await captureQueryStates(app, {
    name: 'identity-case-photo',
    apiPath: `/kyc-cases/${applicant.caseId}/photos/selfie`,
    async openPage() {
      await app.pressLink(t('reviews:startReviewing'));
      await page.getByRole('img', { name: t('reviews:photos.idPhoto') }).waitFor();
    },
  });
  await app.pressButton(t('common:retry'));
  await page.getByRole('img', { name: t('reviews:photos.selfie') }).waitFor();
  await app.captureScreen('identity-case');
  await app.pressButton(t('reviews:decisions.approved.submit'));
  await app.captureScreen('identity-case-approval');
  await backend.callSimulator('POST', `/kyc/${applicant.caseId}/decision`, { status: 'approved' });
  await app.submitDialog();
  await app.captureScreen('identity-case-already-decided');

  await app.pressLink(t('reviews:nextCase'));
  await app.waitForText(holder.fullName);
  await app.pressButton(t('reviews:photos.zoomIn'), page.getByRole('region', { name: t('reviews:photos.idPhoto') }));
  await app.pressButton(t('reviews:photos.rotate'), page.getByRole('region', { name: t('reviews:photos.selfie') }));
  await app.captureScreen('identity-case-duplicate-zoomed');
  await app.pressButton(t('reviews:decisions.rejected.submit'));
  await page.getByLabel(t('reviews:rejectionReasons.duplicateId')).check();
  await app.captureScreen('identity-case-rejection');
});

test('recovery and business reviews', async ({ app, page, backend }) => {
  const { t } = app;
  const user = await createApprovedUser(backend, 'Patricia Zelaya');
  const business = { legalName: 'Zelaya Hermanos, S.A. de C.V.', tradeName: 'Ferretería El Pino', taxId: TAX_ID };
  const { id } = await user.api.createBusiness(business);
  await user.api.requestBusinessVerification(id, { documentPhoto: await drawTaxCard(business) });
  const photos = { idPhoto: await drawIdCard(user), selfie: await drawSelfie(user.fullName, '#E6D8C3') };
  const newPhoneSession = await backend.signIn(generatePhone());
  await newPhoneSession.api.submitRecovery({ type: 'lostPhone', nationalId: user.nationalId, ...photos });
  const unmatchedSession = await backend.signIn(generatePhone());
  await unmatchedSession.api.submitRecovery({ type: 'lostPhone', nationalId: '01234567-8', ...photos });
  await app.openPageWithRole('supportOperator');

  for (const queueName of ['recovery', 'business']) {
    await app.pressLink(t(`navigation:pages.${queueName}Cases`));
    await app.waitForText(t(`reviews:${queueName}.description`));
    await app.captureScreen(`${queueName}-queue`);
    await app.pressLink(t('reviews:startReviewing'));
    await page.getByRole('img').first().waitFor();
    await app.captureScreen(`${queueName}-case`);
  }
});
