import { generateNationalId } from '@wallet/dev/sample-data/identity.ts';
import { assignTerminal, createOwner, createSale, generatePhone, TAX_ID } from '../support/business-data.ts';
import { submitCharge } from '../support/charge-steps.ts';
import { test } from '../support/fixtures.ts';
import { createSupportApi } from '../support/operator-steps.ts';
import { failRequests, openBusinessTab, SAMPLE_PHOTO } from '../support/steps.ts';

async function decideVerification(backend, owner, decision) {
  const supportApi = await createSupportApi(backend);
  const { id } = (await supportApi.listBusinessCases()).items.find(({ userId }) => userId === owner.userId);
  await supportApi.decideBusinessCase(id, decision);
}

test('creation', async ({ app, backend }) => {
  const { t } = app;
  await openBusinessTab(app, await backend.createUser());
  await app.waitForText(t('business.introductionTitle'));
  await app.captureScreen('business-introduction');
  await app.pressControl(t('business.create'));
  await app.fillField(t('business.legalName'), 'La Ceiba, S.A. de C.V.');
  await app.captureScreen('business-create');
  await app.pressControl(t('business.create'));
  await app.waitForError();
  await app.captureScreen('business-create-invalid');

  await app.fillField(t('business.taxId'), TAX_ID);
  await app.pressControl(t('business.create'));
  await app.waitForText(t('terminals.addHint'));
  await app.captureScreen('business-dashboard-empty');
  await app.pressControl(t('business.settings'));
  await app.waitForText(t('verification.none.banner'));
  await app.captureScreen('business-settings');
});

test('verification', async ({ app, backend }) => {
  const { t } = app;
  const owner = await createOwner(backend);
  await openBusinessTab(app, owner);
  await app.pressControl(t('business.settings'));
  await app.pressControl(t('verification.none.banner'));
  await app.waitForText(t('verification.limitTitle'));
  await app.captureScreen('business-verification');
  await app.pressControl(t('verification.none.action'));
  await app.captureScreen('business-verification-photo');
  await app.chooseImage(t('identity.upload'), SAMPLE_PHOTO);
  await app.pressControl(t('identity.submit'));
  await app.waitForText(t('verification.pending.description'));
  await app.captureScreen('business-verification-pending');

  await decideVerification(backend, owner, { status: 'rejected', reason: 'detailsMismatch' });
  await app.waitForText(t('verification.rejected.action'));
  await app.captureScreen('business-verification-rejected');
});

test('verified business', async ({ app, backend }) => {
  const { t } = app;
  const owner = await createOwner(backend);
  const [{ id }] = (await owner.api.listBusinesses()).items;
  // Only one business per tax ID can be verified.
  await owner.api.updateBusiness(id, { taxId: generateNationalId() });
  await owner.api.requestBusinessVerification(id, { documentPhoto: SAMPLE_PHOTO.toString('base64') });
  await decideVerification(backend, owner, { status: 'approved' });
  await openBusinessTab(app, owner);
  await app.pressControl(t('business.settings'));
  await app.pressControl(t('verification.approved.banner'));
  await app.waitForText(t('verification.approved.description'));
  await app.captureScreen('business-verification-approved');
});

test('KYC not approved', async ({ app, backend }) => {
  await openBusinessTab(app, await backend.createUser({ kycStatus: 'rejected' }));
  await app.waitForText(app.t('business.needsKyc'));
  await app.captureScreen('business-needs-kyc');
});

test('dashboard', async ({ app, demoOwner }) => {
  const { t } = app;
  await openBusinessTab(app, demoOwner);
  await app.waitForText('Mostrador');
  await app.captureScreen('business-dashboard');
  await app.pressControl(t('business.more'));
  await app.captureScreen('business-menu');
  await app.pressControl(t('business.history'));
  await app.waitForText('Pedido 35');
  await app.captureScreen('business-history');
  await app.pressControl(t('common.back'));
  await app.page.context().setOffline(true);
  await app.captureScreen('business-dashboard-offline');
  await app.page.context().setOffline(false);

  await app.pressControl(t('business.more'));
  await app.pressControl(t('business.transfer'));
  await app.pressKeys('200');
  await app.captureScreen('business-transfer');
  await app.pressControl(t('common.review'));
  await app.waitForText(t('send.confirm'));
  await app.captureScreen('business-transfer-review');
});

test('loading', async ({ app, demoOwner }) => {
  await app.interceptRequests('/{terminals,sales/summary,wallet*}', () => {});
  await openBusinessTab(app, demoOwner);
  await app.waitForText(app.t('terminals.title'));
  await app.captureScreen('business-dashboard-loading');
});

test('business that has not loaded', async ({ app, demoOwner }) => {
  await app.interceptRequests('/businesses', () => {});
  await openBusinessTab(app, demoOwner);
  await app.captureScreen('business-loading');
});

test('dashboard that fails to load', async ({ app, demoOwner }) => {
  await failRequests(app, '/{terminals,sales/summary}', 'internal_error');
  await openBusinessTab(app, demoOwner);
  await app.waitForText(app.t('common.retry'));
  await app.captureScreen('business-dashboard-failed');
  await app.page.unrouteAll({ behavior: 'wait' });
});

test('owner’s charge', async ({ app, backend }) => {
  const { t } = app;
  await openBusinessTab(app, await createOwner(backend));
  await app.pressControl(t('charge.title'));
  await app.captureScreen('business-charge');
  await app.pressKeys('18.5');
  const chargeId = await submitCharge(app, '$18.50');
  await backend.callSimulator('POST', `/charges/${chargeId}/payments`, {});
  await app.waitForText(t('sales.inDollars'));
  await app.captureScreen('business-charge-paid');
});

test('long names and amounts', async ({ app, backend }) => {
  const tradeName = 'Restaurante y Pupusería Doña Maximiliana';
  const owner = await createOwner(backend, { tradeName, usdCents: 987_654_321, btcSats: 1_234_567_890 });
  await assignTerminal(owner, generatePhone(), 'Caja del segundo nivel, junto al jardín');
  await createSale(backend, owner, { rail: 'internal', usdCents: 12_345_678 });
  await openBusinessTab(app, owner);
  await app.waitForText('$123,456.78');
  await app.captureScreen('business-dashboard-long-values');
  await app.pressControl(/^Caja del segundo nivel/);
  await app.captureScreen('terminal-actions-long-values');
  await app.pressControl(app.t('terminals.rename'));
  await app.captureScreen('terminal-rename');
  await app.pressControl(app.t('common.back'));
  await app.pressControl(app.t('charge.title'));
  await app.pressKeys('1234567.89');
  await app.captureScreen('business-charge-long-values');
});

test('terminals', async ({ app, backend }) => {
  const { t } = app;
  await openBusinessTab(app, await createOwner(backend));
  await app.pressControl(t('terminals.manage'));
  await app.waitForText(t('terminals.emptyTitle'));
  await app.captureScreen('terminals-empty');
  await app.pressControl(t('terminals.add'));
  await app.fillField(t('terminals.name'), 'Mostrador');
  await app.captureScreen('terminal-name');
  await app.pressControl(t('common.continue'));
  await app.waitForText(t('terminals.assignTitle'));
  await app.pressControl(t('common.back'));
  await app.pressControl(/^Mostrador/);
  await app.captureScreen('terminal-actions-unassigned');
  await app.pressControl(t('terminals.assign'));
  await app.fillField(t('terminals.employeeName'), 'Sofía');
  await app.fillField(t('terminals.employeePhone'), '7000');
  await app.pressControl(t('terminals.sendInvite'));
  await app.waitForError();
  await app.captureScreen('terminal-assign-invalid');
  await app.fillField(t('terminals.employeePhone'), generatePhone());
  await app.captureScreen('terminal-assign');
  await app.pressControl(t('terminals.sendInvite'));
  await app.waitForText(t('terminals.statuses.invited'));
  await app.captureScreen('terminals');

  await app.pressControl(/^Mostrador/);
  await app.captureScreen('terminal-actions');
  await app.pressControl(t('terminals.suspend'));
  await app.waitForText(t('terminals.reactivate'));
  await app.captureScreen('terminal-actions-suspended');
  await app.pressControl(t('terminals.reassign'));
  await app.captureScreen('terminal-reassign');
});
