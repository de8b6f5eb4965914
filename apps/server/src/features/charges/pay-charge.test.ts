import { randomUUID } from 'node:crypto';
import { buildChargeLink } from '@wallet/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { createOwner, payInApp, requestCharge } from '../../../test/businesses.ts';
import { startInvoiceWait } from '../../../test/invoice-waits.ts';
import { countConcurrentOutcomes } from '../../../test/requests.ts';
import { advanceTime, createTestUser } from '../../../test/test-server.ts';

let owner, customer;
beforeEach(async () => {
  owner = await createOwner();
  customer = await createTestUser({ usdCents: 1000, btcSats: 20_000 });
});

/** Pays a charge of $7.25, and returns the wallets of both sides. */
async function settleCharge({ rail, currency, settlementCurrency }) {
  await owner.api.updateBusiness(owner.business.id, { settlementCurrency });
  await payInApp(customer, await requestCharge(owner, rail), { currency });
  return { customerWallet: await customer.api.getWallet(), businessWallet: await owner.getBusinessWallet() };
}

it.each([
  { rail: 'internal', settlementCurrency: 'USD' },
  { rail: 'internal', settlementCurrency: 'BTC' },
  { rail: 'lightning', settlementCurrency: 'USD' },
  { rail: 'lightning', settlementCurrency: 'BTC' },
])(
  'credits dollars for a payment in dollars on the rail $rail to a business that keeps $settlementCurrency',
  async (terms) => {
    expect(await settleCharge({ ...terms, currency: 'USD' })).toMatchObject({
      customerWallet: { usdCents: 275, btcSats: 20_000 },
      businessWallet: { usdCents: 725, btcSats: 0 },
    });
  },
);

it.each([
  { settlementCurrency: 'USD', businessWallet: { usdCents: 725, btcSats: 0 } },
  { settlementCurrency: 'BTC', businessWallet: { usdCents: 0, btcSats: 14_500 } },
])(
  'credits a payment in sats to a business that keeps $settlementCurrency',
  async ({ settlementCurrency, businessWallet }) => {
    expect(await settleCharge({ rail: 'lightning', currency: 'BTC', settlementCurrency })).toMatchObject({
      customerWallet: { usdCents: 1000, btcSats: 5500 },
      businessWallet,
    });
  },
);

describe.each([
  { rail: 'internal', lifetimeMinutes: 15 },
  { rail: 'lightning', lifetimeMinutes: 5 },
])('a charge on the rail $rail', ({ rail, lifetimeMinutes }) => {
  let charge;
  beforeEach(async () => {
    charge = await requestCharge(owner, rail);
  });

  it('previews the business and the fixed amount, with no fee', async () => {
    const preview = await customer.api.previewTransfer({ destination: charge.paymentRequest, currency: 'USD' });

    expect(preview).toMatchObject({
      rail,
      amount: 725,
      feeAmount: 0,
      charge: { businessName: 'La Ceiba', usdCents: 725 },
    });
  });

  it('ends the seller’s wait when it is paid', async () => {
    const { result } = await startInvoiceWait(owner, charge.id);

    await payInApp(customer, charge);

    expect(await result).toMatchObject({ status: 'paid', transaction: { type: 'charge', amount: 725 } });
  });

  it('takes one payment from customers who pay at once', async () => {
    const customers = [customer, await createTestUser({ usdCents: 1000 })];

    const outcomes = await countConcurrentOutcomes(6, (index) => payInApp(customers[index % 2], charge));

    const wallets = await Promise.all(customers.map(({ api }) => api.getWallet()));
    expect([outcomes.ok, wallets[0].usdCents + wallets[1].usdCents]).toEqual([1, 1275]);
  });

  it('returns the same transaction for a repeated request', async () => {
    const transaction = await payInApp(customer, charge);

    expect(await payInApp(customer, charge, { id: transaction.id })).toEqual(transaction);
  });

  it('tells a second payer that it is paid', async () => {
    await payInApp(customer, charge);

    await expect(payInApp(customer, charge)).rejects.toMatchObject({ code: 'invoice_already_paid' });
  });

  it('rejects another amount', async () => {
    await expect(payInApp(customer, charge, { amount: 1 })).rejects.toMatchObject({ code: 'invoice_amount_mismatch' });
  });

  it('stays payable after an attempt with an insufficient balance', async () => {
    await expect(payInApp(await createTestUser(), charge)).rejects.toMatchObject({ code: 'insufficient_balance' });

    expect(await payInApp(customer, charge)).toMatchObject({ status: 'completed', counterparty: 'La Ceiba' });
  });

  it(`expires after ${lifetimeMinutes} minutes`, async () => {
    await advanceTime({ minutes: lifetimeMinutes });

    await expect(payInApp(customer, charge)).rejects.toMatchObject({ code: 'invoice_expired' });
  });
});

it('rejects a link to an unknown charge', async () => {
  const response = payInApp(customer, { paymentRequest: buildChargeLink(randomUUID()) });

  await expect(response).rejects.toMatchObject({ code: 'charge_not_found' });
});

it('rejects a link to a Lightning charge, which would stay payable at the node', async () => {
  const { id } = await requestCharge(owner, 'lightning');

  await expect(payInApp(customer, { paymentRequest: buildChargeLink(id) })).rejects.toMatchObject({
    code: 'charge_not_found',
  });
});
