import { beforeEach, describe, expect, it } from 'vitest';
import { requestDeletion } from '../../../test/accounts.ts';
import { fakeLnd } from '../../../test/bitcoin.ts';
import { createOwner, makeSale, payInApp, requestCharge } from '../../../test/businesses.ts';
import { buildPaymentRequest, countConcurrentOutcomes, WRONG_PIN } from '../../../test/requests.ts';
import { advanceTime, createTestUser, setRate } from '../../../test/test-server.ts';

let owner, saleId;

function refundSale(usdCents, overrides) {
  return owner.api.createRefund(buildPaymentRequest({ saleId, usdCents, ...overrides }));
}

describe('a sale to an in-app payer', () => {
  let customer;
  beforeEach(async () => {
    owner = await createOwner({ usdCents: 5000 });
    customer = await createTestUser({ usdCents: 725, btcSats: 10_000 });
    saleId = await makeSale(owner, 725, customer);
  });

  it('returns a partial refund to the payer', async () => {
    await refundSale(200);

    const { items } = await customer.api.listTransactions({ limit: 1 });
    expect(items).toMatchObject([{ type: 'refundIn', currency: 'USD', amount: 200, counterparty: 'La Ceiba' }]);
  });

  it('lists the refund on the sale', async () => {
    const { id } = await refundSale(200);

    expect(await owner.api.getSale(saleId)).toMatchObject({ refundableCents: 525, refunds: [{ id, usdCents: 200 }] });
  });

  it('never refunds more than the sale, even concurrently', async () => {
    expect(await countConcurrentOutcomes(6, () => refundSale(300))).toEqual({ ok: 2, refund_exceeds_sale: 4 });
  });

  it('returns the same refund for a repeated full refund', async () => {
    const refund = await refundSale(725);

    expect(await refundSale(725, { id: refund.id })).toEqual(refund);
  });

  it('requires the PIN', async () => {
    await expect(refundSale(1, { authorization: { pin: WRONG_PIN } })).rejects.toMatchObject({ code: 'wrong_pin' });
  });

  it('rejects another destination', async () => {
    const destination = await fakeLnd.createInvoice({});

    await expect(refundSale(100, { destination })).rejects.toMatchObject({ code: 'refund_invoice_not_allowed' });
  });

  it('is rejected before Review if the payer has requested deletion', async () => {
    const payer = await createTestUser({ usdCents: 100 });
    const request = { saleId: await makeSale(owner, 100, payer), usdCents: 100 };
    await requestDeletion(payer);

    await expect(owner.api.previewRefund(request)).rejects.toMatchObject({ code: 'recipient_not_found' });
  });

  it('responds 404 to anyone but the owner', async () => {
    const response = customer.api.createRefund(buildPaymentRequest({ saleId, usdCents: 725 }));

    await expect(response).rejects.toMatchObject({ status: 404 });
  });

  it('returns exactly the sats that the business kept, over several refunds', async () => {
    await setRate(67_114.09);
    await owner.api.updateBusiness(owner.business.id, { settlementCurrency: 'BTC' });
    const charge = await requestCharge(owner, 'lightning', 500);
    await payInApp(customer, charge, { currency: 'BTC' });

    for (const usdCents of [167, 167, 166]) {
      await refundSale(usdCents, { saleId: charge.id });
    }

    expect(await customer.api.getWallet()).toMatchObject({ btcSats: 10_000 });
  });
});

describe('a sale to an outside payer', () => {
  beforeEach(async () => {
    owner = await createOwner({ usdCents: 1000 });
    saleId = await makeSale(owner, 500);
  });

  async function prepareRefund(usdCents, invoiceOptions = {}) {
    const destination = await fakeLnd.createInvoice(invoiceOptions);
    const preview = await owner.api.previewRefund({ saleId, usdCents, destination });
    return () =>
      refundSale(preview.usdCents, { destination, maxFeeAmount: preview.feeAmount, quoteId: preview.quote?.id });
  }

  async function refundToInvoice(usdCents, invoiceOptions) {
    return (await prepareRefund(usdCents, invoiceOptions))();
  }

  it('requires an invoice', async () => {
    await expect(refundSale(500)).rejects.toMatchObject({ code: 'refund_invoice_required' });
  });

  it('returns the dollar value of a sale kept as dollars after the rate rises', async () => {
    await setRate(62_500);

    const { transaction } = await refundToInvoice(500);

    expect(transaction).toMatchObject({ amount: 8000, rateUsdPerBtc: 62_500 });
  });

  it('keeps the previewed rate until the quote expires', async () => {
    const submitRefund = await prepareRefund(500);

    await setRate(46_000);

    expect(await submitRefund()).toMatchObject({ transaction: { amount: 10_000 } });
  });

  it('returns the sats of a sale kept as bitcoin, whatever the current rate', async () => {
    owner = await createOwner({ usdCents: 1000, settlementCurrency: 'BTC' });
    saleId = await makeSale(owner, 500);
    await setRate(54_000);

    const { transaction } = await refundToInvoice(500, { amountMsat: 10_000_000 });

    expect(transaction).toMatchObject({ type: 'refund', status: 'completed', currency: 'BTC', amount: 10_000 });
  });

  it('buys the sats and the fee limit with dollars', async () => {
    await refundToInvoice(200, { feeMsat: 3000 });

    expect(await owner.getBusinessWallet()).toMatchObject({ usdCents: 1299, btcSats: 17 });
  });

  it('covers a routing fee above the default limit although the business holds no sats', async () => {
    const { transaction } = await refundToInvoice(500, { amountMsat: 10_000_000, feeMsat: 80_000 });

    expect(transaction).toMatchObject({ status: 'completed', feeAmount: 80 });
  });

  it('takes the refunded amount from an invoice that has one', async () => {
    expect(await refundToInvoice(500, { amountMsat: 4_010_000 })).toMatchObject({ usdCents: 201 });
  });

  it('rejects an invoice above the sale', async () => {
    await expect(refundToInvoice(500, { amountMsat: 10_001_000 })).rejects.toMatchObject({
      code: 'refund_exceeds_sale',
    });
  });

  it('rejects an invoice above the stated amount', async () => {
    const destination = await fakeLnd.createInvoice({ amountMsat: 10_000_000 });

    await expect(refundSale(1, { destination })).rejects.toMatchObject({ code: 'invoice_amount_mismatch' });
  });

  it('moves nothing at an expired quote', async () => {
    const submitRefund = await prepareRefund(500);
    await advanceTime({ seconds: 31 });

    await expect(submitRefund()).rejects.toMatchObject({ code: 'quote_expired' });

    expect(await owner.api.getSale(saleId)).toMatchObject({ refundableCents: 500, refunds: [] });
  });

  it('does not count a failed refund', async () => {
    await refundToInvoice(500, { outcome: 'fail' });

    expect(await owner.api.getSalesSummary()).toMatchObject({ refundedCents: 0 });
  });

  it('repeats a failed refund with the sats that it already bought', async () => {
    await refundToInvoice(500, { outcome: 'fail' });

    await refundToInvoice(500);

    expect(await owner.getBusinessWallet()).toMatchObject({ usdCents: 997, btcSats: 50 });
  });
});
