import { randomUUID } from 'node:crypto';
import { buildChargeLink } from '@wallet/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { createOwner, payInApp, requestCharge } from '../../../test/businesses.ts';
import { countConcurrentOutcomes } from '../../../test/requests.ts';
import { advanceTime, createTestUser } from '../../../test/test-server.ts';

let owner, customer;
beforeEach(async () => {
  owner = await createOwner();
  customer = await createTestUser({ usdCents: 1000, btcSats: 20_000 });
});

it.each([
  ['internal', 'USD', 'USD', { usdCents: 275, btcSats: 20_000 }, { usdCents: 725, btcSats: 0 }],
  ['internal', 'USD', 'BTC', { usdCents: 275, btcSats: 20_000 }, { usdCents: 725, btcSats: 0 }],
  ['lightning', 'USD', 'USD', { usdCents: 275, btcSats: 20_000 }, { usdCents: 725, btcSats: 0 }],
  ['lightning', 'USD', 'BTC', { usdCents: 275, btcSats: 20_000 }, { usdCents: 725, btcSats: 0 }],
  ['lightning', 'BTC', 'USD', { usdCents: 1000, btcSats: 5500 }, { usdCents: 725, btcSats: 0 }],
  ['lightning', 'BTC', 'BTC', { usdCents: 1000, btcSats: 5500 }, { usdCents: 0, btcSats: 14_500 }],
])(
  'settles a charge on the rail %s, paid in %s to a business that keeps %s',
  async (rail, currency, settlementCurrency, ...expected) => {
    await owner.api.updateBusiness(owner.business.id, { settlementCurrency });

    await payInApp(customer, await requestCharge(owner, rail), { currency });

    expect([await customer.api.getWallet(), await owner.getBusinessWallet()]).toMatchObject(expected);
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
    const response = owner.api.getCharge(charge.id, { timeoutSeconds: 5 });

    await payInApp(customer, charge);

    expect(await response).toMatchObject({ status: 'paid', transaction: { type: 'charge', amount: 725 } });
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
