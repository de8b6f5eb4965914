import { screen, waitFor } from '@testing-library/react-native';
import { stubRoute } from '../../../test/api-stub.ts';
import { fillField, findButton, pressControl, pressKeys } from '../../../test/app-driver.tsx';
import { BUSINESS, openBusinessTab } from '../../../test/business-stubs.ts';
import { buildPage, buildTransaction, buildUser, RECIPIENT } from '../../../test/records.ts';

async function fillBusinessForm(taxId) {
  stubRoute('GET', '/businesses', () => buildPage([]));
  const app = await openBusinessTab();
  await pressControl('Create business');
  await fillField('Legal name', ' La Ceiba ');
  await fillField('Tax ID (NIT or DUI)', taxId);
  return app;
}

async function reviewOwnerTransfer(direction) {
  await openBusinessTab();
  await pressControl('More');
  await pressControl('Move between my wallets');
  await pressControl(direction);
  await pressKeys('4');
  await pressControl('Review');
  await findButton('Confirm and send');
}

it('disables Create business until KYC is approved', async () => {
  stubRoute('GET', '/me', () => buildUser({ kycStatus: 'pending' }));
  stubRoute('GET', '/businesses', () => buildPage([]));

  await openBusinessTab();

  await screen.findByText('You can create a business once your ID is approved.');
  expect(await findButton('Create business')).toBeDisabled();
});

it('opens the identity status from the reason why Create business is disabled', async () => {
  stubRoute('GET', '/me', () => buildUser({ kycStatus: 'pending' }));
  stubRoute('GET', '/businesses', () => buildPage([]));
  await openBusinessTab();

  await pressControl('You can create a business once your ID is approved.');

  expect(await screen.findByRole('heading', { name: 'We’re checking your ID' })).toBeOnTheScreen();
});

it('creates a business from the normalized fields', async () => {
  const createBusiness = stubRoute('POST', '/businesses', () => {
    stubRoute('GET', '/businesses', () => buildPage([BUSINESS]));
    return BUSINESS;
  });
  await fillBusinessForm('06140101000019');

  await pressControl('Create business');

  await findButton('Pay taxes');
  expect(createBusiness.mock.lastCall[0].body).toEqual({
    legalName: 'La Ceiba',
    tradeName: null,
    taxId: '0614-010100-001-9',
    settlementCurrency: 'USD',
  });
});

it('rejects a tax ID with a wrong check digit', async () => {
  await fillBusinessForm('0614-010100-001-8');

  await pressControl('Create business');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^That tax ID isn’t valid/);
});

it('keeps the typed fields when the user declines to discard them', async () => {
  const { services } = await fillBusinessForm('0614');
  services.alerts.requestConfirmation.mockResolvedValue(false);

  await pressControl('Close');

  expect(screen.getByLabelText('Tax ID (NIT or DUI)')).toHaveDisplayValue('0614');
});

it.each([
  ['To my wallet', { walletId: 'business-wallet-id', destination: '@ana' }],
  ['To the business', { destination: '@laceiba' }],
])('reviews an owner transfer: %s', async (direction, expectedFields) => {
  const previewTransfer = stubRoute('POST', '/transfers/preview', () => ({
    rail: 'internal',
    amount: 400,
    feeAmount: 0,
    recipient: RECIPIENT,
  }));

  await reviewOwnerTransfer(direction);

  expect(previewTransfer.mock.lastCall[0].body).toEqual({ ...expectedFields, currency: 'USD', amount: 400 });
});

it('omits the first-payment warning between the owner’s wallets', async () => {
  const recipient = { username: 'ana', displayName: 'Ana M.', isFirstPayment: true };
  stubRoute('POST', '/transfers/preview', () => ({ rail: 'internal', amount: 400, feeAmount: 0, recipient }));

  await reviewOwnerTransfer('To my wallet');

  expect(screen.queryByText(/first payment/)).toBeNull();
});

it('filters the history of the business wallet', async () => {
  const listTransactions = stubRoute('GET', '/transactions', () => buildPage([buildTransaction()]));
  await openBusinessTab();
  await pressControl('More');
  await pressControl('Business history');

  await pressControl('Currency');
  await pressControl('Bitcoin');

  await waitFor(() =>
    expect(listTransactions.mock.lastCall[0].query).toEqual({ walletId: 'business-wallet-id', currency: 'BTC' }),
  );
});
