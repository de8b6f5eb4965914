import { screen } from '@testing-library/react-native';
import { buildErrorResponse, dropConnection, stubRoute } from '../../../test/api-stub.ts';
import { enterPin, fillField, findButton, pressControl } from '../../../test/app-driver.tsx';
import { openBusinessTab } from '../../../test/business-stubs.ts';
import { buildPage, buildTransaction, PIN } from '../../../test/records.ts';

const FORM = { formNumber: '107010004821', period: '2024-05', taxpayerName: 'La Ceiba', amountDueCents: 41_280 };

async function lookUpForm(buildResponse = () => FORM) {
  const lookUpTaxForm = stubRoute('POST', '/tax/lookup', buildResponse);
  await openBusinessTab();
  await pressControl('Pay taxes');
  await fillField('Form number', '1070 1000 4821');
  await pressControl('Get amount due');
  return lookUpTaxForm;
}

function stubTaxPayment(status, failureReason = null) {
  const taxPayment = {
    ...FORM,
    id: 'payment-id',
    status,
    reference: null,
    convertedSats: null,
    transaction: buildTransaction({ type: 'tax', status, failureReason }),
  };
  stubRoute('GET', '/tax/payments', () => buildPage([taxPayment]));
  stubRoute('GET', '/tax/payments/:id', () => taxPayment);
  return stubRoute('POST', '/tax/payments', () => taxPayment);
}

async function payForm(buttonName = 'Pay $412.80') {
  await pressControl(buttonName);
  await enterPin(PIN);
}

function stubQuote(expiresAt) {
  stubRoute('POST', '/quotes/fixed-output', () => ({
    id: 'quote-id',
    inputAmount: 825_600,
    outputAmount: 41_280,
    rate: 50_000,
    expiresAt,
  }));
}

it('looks up the normalized form number for the last month', async () => {
  const lookUpTaxForm = await lookUpForm();

  await screen.findByText('May 2024');
  expect(lookUpTaxForm.mock.lastCall[0].body).toEqual({ formNumber: '107010004821', period: '2024-05' });
});

it('fills the period from a suggested month', async () => {
  await openBusinessTab();
  await pressControl('Pay taxes');

  await pressControl('Mar 2024');

  expect(screen.getByLabelText('Period')).toHaveDisplayValue('03/2024');
});

it('opens a past payment without the haptic feedback of a result', async () => {
  stubTaxPayment('failed', 'tax_payment_rejected');
  const { services } = await openBusinessTab();
  await pressControl('Pay taxes');

  await pressControl(/^May 2024, Not paid/);

  await screen.findByText('Taxes not paid');
  expect(services.haptics.playFeedback).not.toHaveBeenCalledWith('failure');
});

it.each([
  ['tax_form_not_found', 'We couldn’t find that form'],
  ['tax_form_already_paid', 'Already paid'],
  ['tax_authority_unavailable', 'The tax authority isn’t responding'],
])('explains a lookup that fails with %s', async (code, expectedTitle) => {
  await lookUpForm(() => buildErrorResponse(code));

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it('disables Pay above the balance', async () => {
  await lookUpForm(() => ({ ...FORM, amountDueCents: 50_001 }));

  expect(await findButton('Pay $500.01')).toBeDisabled();
});

it('offers a deposit when the amount is above the balance', async () => {
  await lookUpForm(() => ({ ...FORM, amountDueCents: 50_001 }));

  expect(await findButton('Deposit dollars')).toBeEnabled();
});

it('asks for another confirmation when the amount has changed', async () => {
  stubRoute('POST', '/tax/payments', () => {
    stubRoute('POST', '/tax/lookup', () => ({ ...FORM, amountDueCents: 42_000 }));
    return buildErrorResponse('tax_amount_changed');
  });
  await lookUpForm();

  await payForm();

  await screen.findByText(/changed from \$412\.80/);
  expect(await findButton('Pay $420.00')).toBeEnabled();
});

it('pays from bitcoin at the displayed quote', async () => {
  stubQuote('2024-06-10T15:41:30Z');
  const createTaxPayment = stubTaxPayment('completed');
  await lookUpForm();
  await pressControl(/^Bitcoin, About/);

  await payForm('Pay 825,600 sats');

  await screen.findByText('Taxes paid');
  expect(createTaxPayment.mock.lastCall[0].body).toMatchObject({
    amountDueCents: 41_280,
    currency: 'BTC',
    quoteId: 'quote-id',
  });
});

it('requires a refresh of an expired quote', async () => {
  stubQuote('2024-06-10T15:40:59Z');
  await lookUpForm();

  await pressControl(/^Bitcoin, About/);

  expect(await findButton('Refresh quote')).toBeOnTheScreen();
});

it.each([
  ['pending', null, /^We’re waiting for the tax authority/],
  ['failed', 'tax_payment_rejected', /The money is in your dollar balance/],
])('offers no receipt for a %s payment', async (status, failureReason, expectedMessage) => {
  stubTaxPayment(status, failureReason);
  await lookUpForm();

  await payForm();

  await screen.findByText(expectedMessage);
  expect(screen.queryByLabelText('Share receipt')).toBeNull();
});

it('looks up the same form to retry a failed payment', async () => {
  stubTaxPayment('failed', 'tax_payment_rejected');
  const lookUpTaxForm = await lookUpForm();
  await payForm();

  await pressControl('Try again');

  await findButton('Pay $412.80');
  expect(lookUpTaxForm.mock.calls[1][0].body).toEqual({ formNumber: '107010004821', period: '2024-05' });
});

it('keeps a payment pending when its response is lost', async () => {
  stubRoute('POST', '/tax/payments', dropConnection);
  stubRoute('POST', '/transactions/:id/resolve', dropConnection);
  await lookUpForm();

  await payForm();

  expect(await screen.findByText(/never send it twice/)).toBeOnTheScreen();
});
