import { screen } from '@testing-library/react-native';
import { enterPin, fillField, findButton, pressControl, pressKeys, scanCode } from '@wallet/mobile/test/app-driver.tsx';
import {
  assignTerminal,
  createCashier,
  createOwner,
  createSale,
  generatePhone,
  issueTaxForm,
} from '../support/business-data.ts';
import { buildPaymentRequest } from '../support/create-backend-driver.ts';
import { backend, openApp } from './support/backend.ts';

async function lookUpTaxForm(owner) {
  const { formNumber, period } = await issueTaxForm(backend);
  await openApp(owner);
  await pressControl('Business');
  await pressControl('Pay taxes');
  await fillField('Form number', formNumber);
  await fillField('Period', period);
  await pressControl('Get amount due');
}

async function showLightningCharge(cashier) {
  const { device } = await openApp(cashier);
  await pressControl('Lightning');
  await pressKeys('7.25');
  await pressControl('Charge $7.25');
  await pressControl('Copy');
  return device.services.clipboard.readText();
}

async function openRefund(owner) {
  const app = await openApp(owner);
  await pressControl('Business');
  await pressControl('Today’s sales, $7.25, 1 sale');
  await pressControl(/\+\$7\.25$/);
  await pressControl('Refund');
  return app;
}

it('check 9: an assigned employee signs in to Charge alone, which activates the terminal', async () => {
  const owner = await createOwner(backend, { usdCents: 50_000 });
  const employeePhone = generatePhone();
  await openApp(owner);
  await pressControl('Business');
  await pressControl(/^Add terminal/);
  await fillField('Terminal name', 'Patio');
  await pressControl('Continue');
  await fillField('Employee’s name', 'Diego');
  await fillField('Employee’s phone number', employeePhone);
  await pressControl('Send invite');
  await findButton('Patio, Diego, Invited');
  await screen.unmount();

  await openApp();
  await pressControl('Continue with phone number');
  await fillField('Phone number', employeePhone);
  await pressControl('Send code');
  await screen.findByText('Enter your code');
  await fillField('6-digit code', await backend.readSignInCode(employeePhone));

  await findButton('Charge');
  expect(screen.queryByText(/Send|Withdraw|Convert|balance|\$500/)).toBeNull();
  expect((await owner.api.listTerminals()).items).toMatchObject([{ name: 'Patio', status: 'active' }]);
});

it('check 10: paying a tax form creates a tax transaction with a receipt', async () => {
  const owner = await createOwner(backend, { usdCents: 50_000 });
  await lookUpTaxForm(owner);
  await screen.findByText('$412.80');

  await pressControl('Pay $412.80');
  await enterPin(owner.pin);

  await findButton('Share receipt');
  const [{ reference, transaction }] = (await owner.api.listTaxPayments()).items;
  expect(screen.getByText(reference)).toBeOnTheScreen();
  expect(transaction).toMatchObject({ type: 'tax', status: 'completed', amount: 41_280 });
});

it('pays a tax form from bitcoin', async () => {
  const owner = await createOwner(backend, { btcSats: 1_000_000 });
  await lookUpTaxForm(owner);

  await pressControl(/^Bitcoin, About/);
  await pressControl('Pay 825,600 sats');
  await enterPin(owner.pin);

  await screen.findByText('Taxes paid');
  expect(await owner.api.getWallet({ walletId: owner.walletId })).toMatchObject({ usdCents: 0, btcSats: 174_400 });
});

it('credits the exact dollars of a Lightning charge that an external wallet pays', async () => {
  const owner = await createOwner(backend);
  const invoice = await showLightningCharge(await createCashier(backend, owner));

  await backend.callSimulator('POST', '/lightning/payments', { invoice });

  await screen.findByText(/^14,500 sats by Lightning/);
  expect(await owner.api.getWallet({ walletId: owner.walletId })).toMatchObject({ usdCents: 725, btcSats: 0 });
});

it('replaces an open charge with the suspended screen', async () => {
  const owner = await createOwner(backend);
  const cashier = await createCashier(backend, owner);
  await showLightningCharge(cashier);

  await owner.api.updateTerminal(cashier.terminalId, { status: 'suspended' });

  expect(await screen.findByText('This terminal is suspended')).toBeOnTheScreen();
});

it('returns from a terminal to the employee’s own wallet with the PIN', async () => {
  const employee = await backend.createUser();
  await assignTerminal(await createOwner(backend), employee.phone);
  await openApp(employee);
  await pressControl('Accept');
  await pressControl(/^Open terminal/);
  await findButton('Charge');

  await pressControl('Menu');
  await pressControl('Open my own wallet');
  await enterPin(employee.pin);

  expect(await screen.findByText('No activity yet')).toBeOnTheScreen();
});

it.each(['internal', 'lightning'])('lets a customer pay a scanned %s charge with no fee', async (rail) => {
  const owner = await createOwner(backend);
  const customer = await backend.createUser({ usdCents: 1000 });
  const charge = await owner.api.createCharge({ walletId: owner.walletId, rail, usdCents: 725 });
  await scanCode(await openApp(customer), charge.paymentRequest);

  await pressControl('Confirm and send');
  await enterPin(customer.pin);

  await screen.findByText('Sent to Pupusería La Ceiba');
  expect(await customer.api.getWallet()).toMatchObject({ usdCents: 275 });
});

it('refunds part of a sale to its in-app payer', async () => {
  const owner = await createOwner(backend);
  const customer = await backend.createUser({ usdCents: 725 });
  const charge = await owner.api.createCharge({ walletId: owner.walletId, rail: 'internal', usdCents: 725 });
  await customer.api.createTransfer(
    buildPaymentRequest(customer, { destination: charge.paymentRequest, currency: 'USD' }),
  );
  await openRefund(owner);

  await pressKeys('2');
  await pressControl('Review');
  await pressControl('Refund $2.00');
  await enterPin(owner.pin);

  await screen.findByText('Completed');
  expect(await customer.api.getWallet()).toMatchObject({ usdCents: 200 });
});

it('refunds a whole Lightning sale to the invoice of its external payer', async () => {
  const owner = await createOwner(backend, { usdCents: 1000 });
  await createSale(backend, owner, { rail: 'lightning', usdCents: 725 });
  const { invoice } = await backend.callSimulator('POST', '/lightning/invoices', { amountMsat: 14_500_000 });
  const { device } = await openRefund(owner);
  await device.services.clipboard.writeText(invoice);

  await pressControl('Refund all $7.25');
  await pressControl('Continue');
  await pressControl('Paste');
  await pressControl('Refund $7.25');
  await enterPin(owner.pin);

  await screen.findByText('Completed');
  expect(await owner.api.getSalesSummary()).toMatchObject({ grossCents: 725, netCents: 0 });
});

it('exports the statement of the business wallet', async () => {
  const owner = await createOwner(backend);
  await createSale(backend, owner, { rail: 'lightning', usdCents: 725, note: 'Mesa 4' });
  const { device } = await openApp(owner);
  await pressControl('Business');
  await pressControl('More');
  await pressControl('Business history');
  await pressControl('Export statement');

  await pressControl('Export CSV');

  const { url, headers } = device.services.documents.shareCsv.mock.lastCall[0];
  expect(await (await fetch(url, { headers })).text()).toContain('Mesa 4');
});
