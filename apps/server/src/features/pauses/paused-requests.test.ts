import { describe, expect, it } from 'vitest';
import { createRecipient, fakeLnd, previewBitcoin, sendBitcoin } from '../../../test/bitcoin.ts';
import { createCashier, createOwner, makeSale, payInApp, requestCharge } from '../../../test/businesses.ts';
import { createBankCustomer, createTestAtm, prepareCashCode, requestCashCode } from '../../../test/dollar-transfers.ts';
import { prepareTransfer } from '../../../test/either-balance.ts';
import { PAUSE_REASON, pauseFeature, resumeFeature } from '../../../test/pauses.ts';
import { buildPaymentRequest, buildTransferRequest } from '../../../test/requests.ts';
import { createTestClient, createTestUser, testApiUrl } from '../../../test/test-server.ts';

const user = await createTestUser({ usdCents: 90_000, btcSats: 900_000 });
const owner = await createOwner({ usdCents: 90_000 });
const customer = await createBankCustomer();
const atm = await createTestAtm();
const dollarCharge = await requestCharge(owner);
const refund = { saleId: await makeSale(owner, 500, user), usdCents: 100 };
const outsideInvoice = await fakeLnd.createInvoice({ amountMsat: 1_000_000 });
const { invoice: ownInvoice } = await createRecipient({ rail: 'lightning', amountSats: 1000 });
const taxForm = { formNumber: '107010004821', period: '2026-12', amountDueCents: 100, currency: 'USD' };

it.each([
  ['internal', 'a payment to a username', () => user.api.createTransfer(buildTransferRequest(owner))],
  ['internal', 'a preview', () => user.api.previewTransfer(buildTransferRequest(owner))],
  ['internal', 'a payment of a user’s Lightning invoice', () => sendBitcoin(user, ownInvoice.bolt11)],
  ['internal', 'a new dollar charge', () => requestCharge(owner)],
  ['internal', 'a payment of a dollar charge', () => payInApp(user, dollarCharge)],
  ['internal', 'a refund', () => owner.api.createRefund(buildPaymentRequest(refund))],
  ['internal', 'a refund preview', () => owner.api.previewRefund(refund)],
  ['lightning', 'a payment', () => sendBitcoin(user, outsideInvoice)],
  ['lightning', 'a preview', () => previewBitcoin(user, outsideInvoice)],
  ['lightning', 'a new invoice', () => user.api.createInvoice({ rail: 'lightning' })],
  ['lightning', 'a new charge', () => requestCharge(owner, 'lightning')],
  ['onchain', 'a payment', () => sendBitcoin(user, fakeLnd.createAddress(), { amount: 1000 })],
  ['onchain', 'a new address', () => user.api.createInvoice({ rail: 'onchain' })],
  ['bank', 'a withdrawal', () => customer.requestTransfer('withdraw', 100)],
  ['bank', 'a deposit', () => customer.requestTransfer('deposit', 100)],
  ['atm', 'a new cash code', () => requestCashCode(user, atm)],
  ['tax', 'a lookup', () => owner.api.lookUpTaxForm(taxForm)],
  ['tax', 'a payment', () => owner.api.createTaxPayment(buildPaymentRequest(taxForm))],
  ['conversion', 'a quote', () => user.api.createQuote({ direction: 'usdToBtc', inputAmount: 100 })],
  ['conversion', 'a preview of bitcoin from dollars', () => prepareTransfer(user, outsideInvoice)],
  ['conversion', 'a preview of a dollar charge from bitcoin', () => previewBitcoin(user, dollarCharge.paymentRequest)],
  ['conversion', 'a new Lightning charge kept as dollars', () => requestCharge(owner, 'lightning')],
])('a pause of %s rejects %s with its reason', async (feature, _name, sendRequest) => {
  await pauseFeature(feature);

  await expect(sendRequest()).rejects.toMatchObject({
    code: 'feature_paused',
    message: expect.stringContaining('Back at 3.'),
    details: { feature },
  });
});

describe.each([
  { state: 'paid', invoiceOverrides: {}, code: 'invoice_already_paid' },
  { state: 'pending', invoiceOverrides: { outcome: 'hold' }, code: 'invoice_payment_pending' },
])('a unified URI whose Lightning payment is $state', ({ invoiceOverrides, code }) => {
  it.each([
    ['a preview', previewBitcoin],
    ['a payment', sendBitcoin],
  ])(`rejects %s with ${code} during a pause of lightning`, async (_name, sendRequest) => {
    const payer = await createTestUser({ btcSats: 10_000 });
    const invoice = await fakeLnd.createInvoice({ amountMsat: 1_000_000, ...invoiceOverrides });
    const uri = `bitcoin:${fakeLnd.createAddress()}?amount=0.00001&lightning=${invoice}`;
    await sendBitcoin(payer, uri, { maxFeeAmount: 10 });

    await pauseFeature('lightning');

    await expect(sendRequest(payer, uri)).rejects.toMatchObject({ code });
  });
});

describe('with a quote from before a pause of conversions', () => {
  it('rejects a conversion', async () => {
    const { id: quoteId } = await user.api.createQuote({ direction: 'usdToBtc', inputAmount: 100 });

    await pauseFeature('conversion');

    await expect(user.api.createConversion(buildPaymentRequest({ quoteId }))).rejects.toMatchObject({
      code: 'feature_paused',
    });
  });

  it('rejects a bitcoin payment from dollars', async () => {
    const request = await prepareTransfer(user, outsideInvoice);

    await pauseFeature('conversion');

    await expect(user.api.createTransfer(request)).rejects.toMatchObject({ code: 'feature_paused' });
  });
});

it('rejects a machine’s claim of an earlier cash code', async () => {
  const { claimCode } = await prepareCashCode();

  await pauseFeature('atm');

  await expect(claimCode()).rejects.toMatchObject({ status: 422, code: 'atms_paused' });
});

it('gives the payer of a Lightning address the reason', async () => {
  await pauseFeature('lightning');

  const response = await fetch(`${testApiUrl}/.well-known/lnurlp/${user.username}`, {
    headers: { 'accept-language': 'en' },
  });

  expect(await response.json()).toMatchObject({ status: 'ERROR', reason: 'Lightning payments are paused. Back at 3.' });
});

it.each([
  ['es', 'Los pagos dentro de la app están en pausa. Volvemos a las 3.'],
  ['en', 'In-app payments are paused. Volvemos a las 3.'],
])('shows a reason that has only Spanish text in language=%s', async (language, message) => {
  await pauseFeature('internal', { es: PAUSE_REASON.es });

  const response = createTestClient(user.token, language).createTransfer(buildTransferRequest(owner));

  await expect(response).rejects.toMatchObject({ message });
});

it.each([
  ['internal', user.api.createTransfer, buildTransferRequest(owner)],
  [
    'bank',
    customer.api.createBankTransfer,
    buildPaymentRequest({ bankAccountId: customer.bankAccountId, type: 'withdraw', usdCents: 100 }),
  ],
])(
  'returns the result of an accepted request to its repeat during a pause of %s',
  async (feature, sendPayment, request) => {
    const transaction = await sendPayment(request);

    await pauseFeature(feature);

    expect(await sendPayment(request)).toEqual(transaction);
  },
);

it('leaves other features running', async () => {
  await pauseFeature('conversion');
  await pauseFeature('internal');

  const payment = await sendBitcoin(user, await fakeLnd.createInvoice({ amountMsat: 1000 }));

  expect(payment.status).toBe('completed');
});

it('accepts payments again after a resume', async () => {
  await pauseFeature('internal');

  await resumeFeature('internal');

  expect(await user.api.createTransfer(buildTransferRequest(owner))).toMatchObject({ status: 'completed' });
});

it.each([
  ['the wallet', () => user.api.getWallet()],
  ['the cashier status', async () => (await createCashier(owner)).api.getCashierStatus()],
])('lists a pause in %s', async (_name, getResource) => {
  await pauseFeature('lightning');

  expect((await getResource()).pauses).toEqual([{ feature: 'lightning', reason: PAUSE_REASON }]);
});
