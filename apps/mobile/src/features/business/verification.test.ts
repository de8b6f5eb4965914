import { screen } from '@testing-library/react-native';
import { stubRoute } from '../../../test/api-stub.ts';
import { pressControl, pressControls } from '../../../test/app-driver.tsx';
import { BUSINESS, openBusinessTab } from '../../../test/business-stubs.ts';
import { triggerPolls } from '../../../test/polls.ts';

const VERIFICATION_PATH = `/businesses/${BUSINESS.id}/verification`;

async function openSettings(verification) {
  stubRoute('GET', `/businesses/${BUSINESS.id}`, () => ({ ...BUSINESS, taxId: '0614-010100-001-9' }));
  stubRoute('GET', VERIFICATION_PATH, () => ({ rejectionReason: null, ...verification }));
  await openBusinessTab();
  await pressControl('Business settings');
}

it('sends the photo of the tax ID card for review', async () => {
  const verification = { status: 'none' };
  const requestRoute = stubRoute('POST', VERIFICATION_PATH, () => Object.assign(verification, { status: 'pending' }));
  await openSettings(verification);

  await pressControls(/^Verify your business/, 'Verify my business', 'Upload instead', 'Send for review');

  await screen.findByText('We’re checking your tax ID');
  expect(requestRoute.mock.calls).toMatchObject([[{ body: { documentPhoto: btoa('library photo') } }]]);
});

it('shows the reason for a rejection', async () => {
  await openSettings({ status: 'rejected', rejectionReason: 'duplicateTaxId' });

  await pressControl(/^We couldn’t verify your business/);

  expect(await screen.findByText('Another verified business already uses this tax ID.')).toBeOnTheScreen();
});

it('returns to the settings to correct details that did not match', async () => {
  await openSettings({ status: 'rejected', rejectionReason: 'detailsMismatch' });
  await pressControl(/^We couldn’t verify your business/);

  await pressControl('Correct the details');

  expect(await screen.findByLabelText('Legal name')).toHaveDisplayValue('La Ceiba, S.A. de C.V.');
});

it('shows an approval that arrives while the screen is open', async () => {
  const verification = { status: 'pending' };
  await openSettings(verification);
  await screen.findByText('We’re checking your tax ID.');
  verification.status = 'approved';

  triggerPolls();

  expect(await screen.findByText(/^Your business is verified/)).toBeOnTheScreen();
});
