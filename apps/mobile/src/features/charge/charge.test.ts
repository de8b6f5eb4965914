import { screen, waitFor } from '@testing-library/react-native';
import { buildErrorResponse, dropConnection, stubRoute } from '../../../test/api-stub.ts';
import { doubleTapControl, fillField, findButton, pressControl, pressKeys } from '../../../test/app-driver.tsx';
import { buildCharge, CHARGE_LINK, openBusinessTab, startCashierApp } from '../../../test/business-stubs.ts';
import { triggerPolls } from '../../../test/polls.ts';

async function showCharge() {
  await pressKeys('7.25');
  await pressControl('Charge $7.25');
  await screen.findByText('Waiting for payment');
}

async function startCharge() {
  const app = await startCashierApp();
  await showCharge();
  return app;
}

function setChargeStatus(status) {
  stubRoute('GET', '/invoices/:id', () => buildCharge({ status }));
}

it('creates a charge with the typed amount, rail and note', async () => {
  const createCharge = stubRoute('POST', '/invoices', () => buildCharge());
  await startCashierApp();
  await pressControl('Lightning');
  await pressKeys('5');
  await pressControl(/^Add a note/);
  await fillField(/^Add a note/, 'Table 4');

  await pressControl('Charge $5.00');

  await screen.findByText('Waiting for payment');
  expect(createCharge.mock.lastCall[0].body).toEqual({ rail: 'lightning', usdCents: 500, note: 'Table 4' });
});

it('charges to the business wallet when the owner has no terminal', async () => {
  const createCharge = stubRoute('POST', '/invoices', () => buildCharge());
  await openBusinessTab();
  await pressControl('Charge');

  await showCharge();

  expect(createCharge.mock.lastCall[0].body).toMatchObject({ walletId: 'business-wallet-id' });
});

it('returns the owner from a paid charge to the dashboard', async () => {
  await openBusinessTab();
  await pressControl('Charge');
  await showCharge();
  setChargeStatus('paid');
  await screen.findByText('Paid');

  await pressControl('Close');

  expect(await findButton('Pay taxes')).toBeOnTheScreen();
});

it('creates one charge for a double tap', async () => {
  const createCharge = stubRoute('POST', '/invoices', () => buildCharge());
  await startCashierApp();
  await pressKeys('5');

  await doubleTapControl('Charge $5.00');

  await screen.findByText('Waiting for payment');
  expect(createCharge).toHaveBeenCalledTimes(1);
});

it('copies the payment request', async () => {
  const { services } = await startCharge();

  await pressControl('Copy');

  expect(await services.clipboard.readText()).toBe(CHARGE_LINK);
});

it('holds the wake lock while the charge is open', async () => {
  const { services } = await startCharge();

  expect(services.wakeLock.acquireLock).toHaveBeenCalledTimes(1);
  expect(services.wakeLock.releaseLock).not.toHaveBeenCalled();
});

it('releases the wake lock when the charge is paid', async () => {
  const { services } = await startCharge();

  setChargeStatus('paid');

  await screen.findByText(/^In dollars/);
  expect(services.wakeLock.releaseLock).toHaveBeenCalledTimes(1);
});

it('plays haptic feedback for a payment', async () => {
  const { services } = await startCharge();

  setChargeStatus('paid');

  await screen.findByText(/^In dollars/);
  expect(services.haptics.playFeedback).toHaveBeenLastCalledWith('success');
});

it('shares the receipt of a paid charge', async () => {
  const { services } = await startCharge();
  setChargeStatus('paid');

  await pressControl('View receipt');
  await pressControl('Share receipt');

  expect(services.documents.sharePdf.mock.lastCall[0].html).toMatch(/\$7\.25.*La Ceiba.*Status.*Paid/s);
});

it('starts a new charge at zero', async () => {
  await startCharge();
  setChargeStatus('paid');

  await pressControl('New charge');

  expect(await findButton('Charge')).toBeDisabled();
});

it('keeps the amount after a cancellation', async () => {
  stubRoute('POST', '/invoices/:id/cancel', () => buildCharge({ status: 'expired' }));
  await startCharge();

  await pressControl('Cancel charge');

  expect(await findButton('Charge $7.25')).toBeEnabled();
});

it('shows a payment that precedes the cancellation', async () => {
  stubRoute('POST', '/invoices/:id/cancel', () => buildCharge({ status: 'paid' }));
  await startCharge();

  await pressControl('Cancel charge');

  expect(await screen.findByText('Paid')).toBeOnTheScreen();
});

it('warns that a charge stays payable when the cancellation fails', async () => {
  stubRoute('POST', '/invoices/:id/cancel', dropConnection);
  await startCharge();

  await pressControl('Cancel charge');

  expect(await screen.findByRole('alert')).toHaveTextContent(/can still be paid/);
});

it('explains a cancellation that a payment in progress prevents', async () => {
  stubRoute('POST', '/invoices/:id/cancel', () => buildCharge());
  await startCharge();

  await pressControl('Cancel charge');

  expect(await screen.findByText(/^A payment is in progress/)).toBeOnTheScreen();
});

it('resumes an open charge after a restart', async () => {
  const { device, restartApp } = await startCharge();
  await waitFor(() => expect(device.dumpStorage()).toContain(CHARGE_LINK));

  await restartApp();

  expect(await screen.findByLabelText('QR code of this charge')).toBeOnTheScreen();
});

it('resumes an open charge on a phone whose clock is an hour ahead', async () => {
  const { device, restartApp } = await startCharge();
  await waitFor(() => expect(device.dumpStorage()).toContain(CHARGE_LINK));
  device.advanceClock(3600);

  await restartApp();

  expect(await screen.findByText('Expires in 5:00')).toBeOnTheScreen();
});

it('hides the QR code when the countdown ends', async () => {
  const { device } = await startCharge();
  device.setOnline(false);
  await screen.findByText('It can still be paid');

  device.advanceClock(301);

  await screen.findByText('Reconnect to see whether it was paid in time.');
  expect(screen.queryByLabelText('QR code of this charge')).toBeNull();
});

it('shows a payment that settles after the expiry', async () => {
  await startCharge();
  setChargeStatus('expired');
  await screen.findByText('This charge expired');

  setChargeStatus('paid');
  triggerPolls();

  expect(await screen.findByText('Paid')).toBeOnTheScreen();
});

it('renews an expired charge with the same amount', async () => {
  await startCharge();
  setChargeStatus('expired');
  const createCharge = stubRoute('POST', '/invoices', () => buildCharge());

  await pressControl('Charge $7.25 again');

  await waitFor(() => expect(createCharge.mock.lastCall?.[0].body).toMatchObject({ usdCents: 725 }));
});

it('plays haptic feedback for a rejected charge', async () => {
  stubRoute('POST', '/invoices', () => buildErrorResponse('lightning_charge_limit_exceeded'));
  const { services } = await startCashierApp();
  await pressKeys('5');

  await pressControl('Charge $5.00');

  await waitFor(() => expect(services.haptics.playFeedback).toHaveBeenLastCalledWith('failure'));
});

it('shows why the server rejected a charge', async () => {
  stubRoute('POST', '/invoices', () => buildErrorResponse('lightning_charge_limit_exceeded'));
  await startCashierApp();
  await pressKeys('5');

  await pressControl('Charge $5.00');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Charge in dollars/);
});

it('disables Charge while offline', async () => {
  const { device } = await startCashierApp();
  await pressKeys('5');

  device.setOnline(false);

  await screen.findByText('You’re offline. Reconnect to charge.');
  expect(await findButton('Charge $5.00')).toBeDisabled();
});
