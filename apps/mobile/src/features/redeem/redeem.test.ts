import { screen } from '@testing-library/react-native';
import { dropConnection, stubRoute } from '../../../test/api-stub.ts';
import { findButton, pasteText, pressControl, pressKeys } from '../../../test/app-driver.tsx';
import { buildBitcoinTransaction, buildInvoice } from '../../../test/bitcoin-records.ts';
import { LNURL, stubWithdrawService } from '../../../test/lnurl-stubs.ts';
import { startApp } from '../../../test/start-app.ts';

async function openWithdrawRequest(overrides) {
  const invoice = buildInvoice({ rail: 'lightning' });
  const createRoute = stubRoute('POST', '/invoices', () => invoice);
  stubRoute('GET', '/invoices/:id', () => invoice);
  const callback = stubWithdrawService(overrides);
  await pasteText(await startApp(), LNURL);
  return { invoice, createRoute, callback };
}

it('requests the amount that the user chose', async () => {
  const { createRoute } = await openWithdrawRequest();

  await pressControl('Change amount');
  await pressKeys('500');
  await pressControl('Continue');
  await pressControl('Receive this money');

  await screen.findByText('On its way to you');
  expect(createRoute.mock.lastCall[0].body).toEqual({ rail: 'lightning', amountSats: 500, note: 'Gift' });
});

it('submits the same invoice on a retry', async () => {
  const { createRoute, callback } = await openWithdrawRequest();
  callback.mockImplementationOnce(dropConnection);
  await pressControl('Receive this money');

  await pressControl('Try again');

  await screen.findByText('On its way to you');
  expect(createRoute).toHaveBeenCalledTimes(1);
});

it('shows a payment that arrives after the service’s response was lost', async () => {
  const { invoice, callback } = await openWithdrawRequest();
  callback.mockImplementation(dropConnection);
  await pressControl('Receive this money');
  await findButton('Try again');

  Object.assign(invoice, { status: 'paid', transaction: buildBitcoinTransaction({ type: 'receive' }) });

  expect(await screen.findByText('+21,000 sats')).toBeOnTheScreen();
});

it('reports a code with no balance', async () => {
  await openWithdrawRequest({ minWithdrawable: 0, maxWithdrawable: 0 });

  expect(await screen.findByText('Nothing to redeem')).toBeOnTheScreen();
});
