import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createOwner } from '../../../test/businesses.ts';
import { startOutage } from '../../../test/outages.ts';
import { buildPaymentRequest, countConcurrentOutcomes, WRONG_PIN } from '../../../test/requests.ts';
import { advanceTime, setRate, testContext } from '../../../test/test-server.ts';
import { runWorkerAfter } from '../../../test/worker.ts';

const authority = testContext.fakes.tax;

let owner, formKey;
beforeEach(async () => {
  owner = await createOwner({ usdCents: 50_000, btcSats: 1_000_000 });
  formKey = await issueForm(41_280);
});

async function issueForm(amountDueCents) {
  const { formNumber, period } = await authority.issueForm({ taxId: owner.business.taxId, amountDueCents });
  return { formNumber, period };
}

function updateForm(changes) {
  return authority.updateForm(formKey.formNumber, changes);
}

function payForm(overrides) {
  return owner.api.createTaxPayment(
    buildPaymentRequest({ ...formKey, amountDueCents: 41_280, currency: 'USD', ...overrides }),
  );
}

async function getBusinessCents() {
  return (await owner.getBusinessWallet()).usdCents;
}

it('looks up the amount due', async () => {
  expect(await owner.api.lookUpTaxForm(formKey)).toEqual({
    ...formKey,
    taxpayerName: 'Rosa Flores',
    amountDueCents: 41_280,
  });
});

it('does not find another taxpayer’s form', async () => {
  await expect((await createOwner()).api.lookUpTaxForm(formKey)).rejects.toMatchObject({ code: 'tax_form_not_found' });
});

it('stores a receipt with the authority’s reference', async () => {
  const { id } = await payForm();

  expect(await owner.api.getTaxPayment(id)).toMatchObject({
    status: 'completed',
    reference: authority.state.payments.at(-1).result.reference,
    transaction: { type: 'tax', amount: 41_280 },
  });
});

it('keeps the legal name of the time of payment on a receipt', async () => {
  const { id } = await payForm();

  await owner.api.updateBusiness(owner.business.id, { legalName: 'Otra, S.A.' });

  expect(await owner.api.getTaxPayment(id)).toMatchObject({ taxpayerName: 'Rosa Flores' });
});

it('lists past payments, newest first', async () => {
  const firstPayment = await payForm();
  const secondPayment = await payForm({ ...(await issueForm(100)), amountDueCents: 100 });

  expect(await owner.api.listTaxPayments()).toEqual({ items: [secondPayment, firstPayment], nextCursor: null });
});

it('continues the list of payments at the cursor', async () => {
  const firstPayment = await payForm();
  const secondPayment = await payForm({ ...(await issueForm(100)), amountDueCents: 100 });

  expect((await owner.api.listTaxPayments({ cursor: secondPayment.id })).items).toEqual([firstPayment]);
});

it('hides a receipt from another business', async () => {
  const { id } = await payForm();

  await expect((await createOwner()).api.getTaxPayment(id)).rejects.toMatchObject({ status: 404 });
});

it('pays a form once from concurrent requests', async () => {
  formKey = await issueForm(1000);

  const outcomes = await countConcurrentOutcomes(6, () => payForm({ amountDueCents: 1000 }));

  expect([outcomes.ok, await getBusinessCents()]).toEqual([1, 49_000]);
});

it('returns the same receipt for a repeated request', async () => {
  const payment = await payForm();

  expect(await payForm({ id: payment.id })).toEqual(payment);
});

it('requires the PIN', async () => {
  await expect(payForm({ authorization: { pin: WRONG_PIN } })).rejects.toMatchObject({ code: 'wrong_pin' });
});

it.each([
  [{ isPaid: true }, 'tax_form_already_paid'],
  [{ amountDueCents: 41_780 }, 'tax_amount_changed'],
])('rejects a form that has changed to %j', async (changes, code) => {
  await updateForm(changes);

  await expect(payForm()).rejects.toMatchObject({ status: 409, code });
});

it('rejects a payment while the authority is unavailable', async () => {
  startOutage(authority);

  await expect(payForm()).rejects.toMatchObject({ status: 503, code: 'tax_authority_unavailable' });
});

it('returns the money of a rejected payment', async () => {
  await updateForm({ outcome: 'reject' });

  const { transaction } = await payForm();

  expect([transaction.failureReason, await getBusinessCents()]).toEqual(['tax_payment_rejected', 50_000]);
});

it('allows a new payment after a rejection', async () => {
  await updateForm({ outcome: 'reject' });
  await payForm();
  await updateForm({ outcome: 'complete' });

  expect(await payForm()).toMatchObject({ status: 'completed' });
});

describe.each(['dropResponse', 'dropRequest', 'delay'])('a payment with the outcome %s', (outcome) => {
  beforeEach(async () => {
    await updateForm({ outcome });
  });

  it('is pending', async () => {
    expect(await payForm()).toMatchObject({ status: 'pending' });
  });

  it('completes at a later attempt', async () => {
    const { id } = await payForm();

    await updateForm({ outcome: 'complete' });
    await runWorkerAfter({ seconds: 1 });

    expect([(await owner.api.getTaxPayment(id)).status, await getBusinessCents()]).toEqual(['completed', 8720]);
  });
});

it('reports a form whose payment is pending', async () => {
  await updateForm({ outcome: 'delay' });
  await payForm();

  await expect(owner.api.lookUpTaxForm(formKey)).rejects.toMatchObject({ code: 'tax_payment_pending' });
});

it('keeps a payment pending if the authority reports another amount', async () => {
  vi.spyOn(authority.gateway, 'submitPayment').mockImplementationOnce(async (order) => ({
    ...order,
    amountCents: 1,
    status: 'completed',
    reference: 'RP1',
  }));

  expect(await payForm()).toMatchObject({ status: 'pending' });
});

describe('from bitcoin', () => {
  async function lockQuote(overrides) {
    const request = { walletId: owner.business.walletId, direction: 'btcToUsd', outputAmount: 41_280, ...overrides };
    return { currency: 'BTC', quoteId: (await owner.api.createFixedOutputQuote(request)).id };
  }

  it('debits the sats of the locked quote', async () => {
    await setRate(67_114.09);
    const quote = await lockQuote();
    await setRate(65_000);

    expect(await payForm(quote)).toMatchObject({ status: 'completed', convertedSats: 615_073 });
    expect(await owner.getBusinessWallet()).toMatchObject({ usdCents: 50_000, btcSats: 384_927 });
  });

  it('rejects an expired quote', async () => {
    const quote = await lockQuote();
    await advanceTime({ seconds: 31 });

    await expect(payForm(quote)).rejects.toMatchObject({ code: 'quote_expired' });
  });

  it.each([{ outputAmount: 41_279 }, { direction: 'usdToBtc' }])(
    'converts nothing at the quote %j',
    async (overrides) => {
      await expect(payForm(await lockQuote(overrides))).rejects.toMatchObject({ code: 'quote_not_found' });

      expect(await owner.getBusinessWallet()).toMatchObject({ usdCents: 50_000, btcSats: 1_000_000 });
    },
  );

  it('returns a rejected payment as dollars', async () => {
    await updateForm({ outcome: 'reject' });

    await payForm(await lockQuote());

    expect(await owner.getBusinessWallet()).toMatchObject({ usdCents: 91_280, btcSats: 174_400 });
  });
});
