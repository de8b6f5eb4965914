import { hash } from 'node:crypto';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import {
  buildBitcoinRequest,
  fakeLnd,
  getSats,
  parseRegtestDestination,
  previewBitcoin,
  sendBitcoin,
} from '../../../test/bitcoin.ts';
import { setRequestCount } from '../../../test/rate-limits.ts';
import { countConcurrentOutcomes } from '../../../test/requests.ts';
import { advanceTime, createTestUser } from '../../../test/test-server.ts';
import { runWorkerAfter } from '../../../test/worker.ts';

let user;
beforeEach(async () => {
  user = await createTestUser({ btcSats: 10_000 });
});

function createInvoice(overrides) {
  return fakeLnd.createInvoice({ amountMsat: 1_000_000, feeMsat: 3000, ...overrides });
}

function payInvoice(invoice, overrides) {
  return sendBitcoin(user, invoice, { maxFeeAmount: 10, ...overrides });
}

describe('preview', () => {
  it.each([
    [{ feeMsat: 3000 }, 10],
    [{ feeMsat: 40_000 }, 80],
    [{ amountMsat: 8_000_000, outcome: 'fail' }, 40],
  ])('shows the invoice %o a maximum fee of %i sats', async (overrides, feeAmount) => {
    expect(await previewBitcoin(user, await createInvoice(overrides))).toMatchObject({ rail: 'lightning', feeAmount });
  });

  it('stops probing after 30 previews', async () => {
    const invoice = await createInvoice();
    const probeFeeMsat = vi.spyOn(fakeLnd.gateway, 'probeFeeMsat');

    expect(await countConcurrentOutcomes(31, () => previewBitcoin(user, invoice))).toEqual({ ok: 31 });
    expect(probeFeeMsat).toHaveBeenCalledTimes(30);
  });

  it('shows the default fee limit once it has stopped probing', async () => {
    const invoice = await createInvoice({ feeMsat: 40_000 });
    await previewBitcoin(user, invoice);
    await setRequestCount('lightningProbe', 29);

    const previews = [await previewBitcoin(user, invoice), await previewBitcoin(user, invoice)];

    expect(previews).toMatchObject([{ feeAmount: 80 }, { feeAmount: 10 }]);
  });

  it.each([
    ['amount_required', { amountMsat: 0 }, {}],
    ['amount_not_positive', { amountMsat: 0 }, { amount: -5 }],
    ['invoice_amount_mismatch', {}, { amount: 999 }],
  ])('responds %s', async (code, invoiceOverrides, requestOverrides) => {
    await expect(previewBitcoin(user, await createInvoice(invoiceOverrides), requestOverrides)).rejects.toMatchObject({
      code,
    });
  });

  it('rejects an outside Lightning address, which the phone must resolve', async () => {
    await expect(previewBitcoin(user, 'ana@example.com')).rejects.toMatchObject({ code: 'unsupported_lnurl' });
  });
});

describe('a successful payment', () => {
  it.each([
    { name: 'the actual fee', expectedSats: 8997 },
    { name: 'fractions of a sat rounded up', invoice: { amountMsat: 1_000_001, feeMsat: 1001 }, expectedSats: 8997 },
    { name: 'the chosen amount', invoice: { amountMsat: 0 }, request: { amount: 500 }, expectedSats: 9497 },
  ])('debits $name', async ({ invoice, request, expectedSats }) => {
    await payInvoice(await createInvoice(invoice), request);

    expect(await getSats(user)).toBe(expectedSats);
  });

  it('has the preimage of the payment hash', async () => {
    const invoice = await createInvoice();

    const { preimage } = await payInvoice(invoice);

    expect(hash('sha256', Buffer.from(preimage, 'hex'))).toBe(parseRegtestDestination(invoice).paymentHash);
  });

  it('keeps the printable start of the description as its note', async () => {
    const invoice = await createInvoice({ description: `a\0\n${'b'.repeat(200)}` });

    expect(await payInvoice(invoice)).toMatchObject({ note: `a ${'b'.repeat(138)}` });
  });

  it('is not offered on-chain after the invoice of its unified URI expires', async () => {
    const uri = `bitcoin:${fakeLnd.createAddress()}?amount=0.00001&lightning=${await createInvoice()}`;
    await payInvoice(uri);

    await advanceTime({ hours: 2 });

    await expect(previewBitcoin(user, uri)).rejects.toMatchObject({ code: 'invoice_already_paid' });
  });

  it('makes the invoice unpayable', async () => {
    const invoice = await createInvoice();
    await payInvoice(invoice);

    await expect(payInvoice(invoice)).rejects.toMatchObject({ code: 'invoice_already_paid' });
  });

  it.each([
    ['at once', () => {}],
    ['after the invoice expires', () => advanceTime({ hours: 2 })],
    ['during an outage', () => fakeLnd.setOnline(false)],
  ])('is returned when its request is repeated %s', async (_name, changeConditions) => {
    const request = buildBitcoinRequest(await createInvoice(), { maxFeeAmount: 10 });
    const transaction = await user.api.createTransfer(request);

    await changeConditions();

    expect(await user.api.createTransfer(request)).toEqual(transaction);
  });
});

describe('a failed payment', () => {
  it.each([
    ['lightning_no_route', { outcome: 'fail' }],
    ['lightning_no_route', { feeMsat: 10_001 }],
    ['lightning_payment_rejected', { outcome: 'reject' }],
  ])('returns amount and fee with the reason %s for the invoice %o', async (failureReason, overrides) => {
    expect(await payInvoice(await createInvoice(overrides))).toMatchObject({ status: 'failed', failureReason });
    expect(await getSats(user)).toBe(10_000);
  });

  it('can be paid again with a higher fee limit', async () => {
    const invoice = await createInvoice();
    await payInvoice(invoice, { maxFeeAmount: 0 });

    expect(await payInvoice(invoice)).toMatchObject({ status: 'completed', feeAmount: 3 });
  });

  it('is rejected if the invoice has expired', async () => {
    const invoice = await createInvoice({ expirySeconds: 60 });
    await advanceTime({ seconds: 60 });

    await expect(payInvoice(invoice)).rejects.toMatchObject({ code: 'invoice_expired' });
  });

  it('is rejected if the balance does not cover the fee limit', async () => {
    const invoice = await createInvoice({ amountMsat: 9_991_000 });

    await expect(payInvoice(invoice)).rejects.toMatchObject({ code: 'insufficient_balance' });
  });

  it('ends at once if the node rejects the request', async () => {
    fakeLnd.injectFault('SendPaymentV2', 'reject');

    expect(await payInvoice(await createInvoice())).toMatchObject({ failureReason: 'bitcoin_payment_failed' });
  });

  it('is not charged for an invoice that the operator of the node has paid', async () => {
    const paymentRequest = await createInvoice();
    await fakeLnd.gateway.sendPayment({ paymentRequest, amountSats: null, feeLimitSats: 10 });

    expect(await payInvoice(paymentRequest)).toMatchObject({ status: 'failed', failureReason: 'invoice_already_paid' });
  });
});

describe('an unknown outcome', () => {
  it('keeps amount and fee limit reserved beyond the expiry of a held invoice', async () => {
    await payInvoice(await createInvoice({ outcome: 'hold' }));

    await runWorkerAfter({ days: 3 });

    expect(await getSats(user)).toBe(8990);
  });

  it.each([
    ['succeed', 8997],
    ['reject', 10_000],
  ])('applies the outcome %s of a payment that was held for an hour', async (outcome, expectedSats) => {
    const { externalRef } = await payInvoice(await createInvoice({ outcome: 'hold' }));
    await runWorkerAfter({ hours: 1 });

    await fakeLnd.resolveHeldPayment(externalRef, outcome);
    await runWorkerAfter({ minutes: 1 });

    expect(await getSats(user)).toBe(expectedSats);
  });

  it('is not refunded when the node loses its record of a payment in flight', async () => {
    await payInvoice(await createInvoice({ outcome: 'hold' }));

    vi.spyOn(fakeLnd.gateway, 'findPayment').mockResolvedValue(null);
    await runWorkerAfter({ hours: 1 });

    expect(await getSats(user)).toBe(8990);
  });

  it('does not block other payments', async () => {
    await payInvoice(await createInvoice({ outcome: 'hold' }));

    expect(await payInvoice(await createInvoice())).toMatchObject({ status: 'completed' });
  });

  it('blocks a second payment of the same invoice', async () => {
    const invoice = await createInvoice({ outcome: 'hold' });
    await payInvoice(invoice);

    await expect(payInvoice(invoice)).rejects.toMatchObject({ code: 'invoice_payment_pending' });
  });

  it.each([
    ['dropResponse', 1, 'completed'],
    ['dropRequest', 3, 'pending'],
    ['dropRequest', 4, 'failed'],
  ])('after the fault %s and %i minutes is %s', async (fault, minutes, status) => {
    fakeLnd.injectFault('SendPaymentV2', fault);
    const { id } = await payInvoice(await createInvoice());

    await runWorkerAfter({ minutes });

    expect(await user.api.getTransaction(id)).toMatchObject({ status });
  });

  it('stays pending while the node is offline', async () => {
    fakeLnd.injectFault('SendPaymentV2', 'dropResponse');
    const { id } = await payInvoice(await createInvoice());

    await fakeLnd.setOnline(false);
    await runWorkerAfter({ days: 1 });

    expect(await user.api.getTransaction(id)).toMatchObject({ status: 'pending' });
  });

  it('ignores the failure of an earlier attempt while the retry is in transit', async () => {
    const paymentRequest = await createInvoice();
    await payInvoice(paymentRequest, { maxFeeAmount: 0 });
    fakeLnd.injectFault('SendPaymentV2', 'dropRequest');
    const { id } = await payInvoice(paymentRequest);
    await runWorkerAfter({ seconds: 2 });

    await fakeLnd.gateway.sendPayment({ paymentRequest, amountSats: null, feeLimitSats: 10 });
    await runWorkerAfter({ minutes: 1 });

    expect(await user.api.getTransaction(id)).toMatchObject({ status: 'completed' });
  });
});

describe('concurrent requests', () => {
  it('debit one of two users who pay the same invoice', async () => {
    const payers = [user, await createTestUser({ btcSats: 10_000 })];
    const invoice = await createInvoice();

    await countConcurrentOutcomes(10, (index) => sendBitcoin(payers[index % 2], invoice, { maxFeeAmount: 10 }));

    expect(await Promise.all(payers.map(getSats))).toEqual(expect.arrayContaining([8997, 10_000]));
  });

  it('cannot together exceed the balance', async () => {
    const outcomes = await countConcurrentOutcomes(10, async () =>
      payInvoice(await createInvoice({ amountMsat: 4_000_000, outcome: 'hold' })),
    );

    expect(outcomes).toEqual({ ok: 2, insufficient_balance: 8 });
  });

  it('with one id pay once', async () => {
    const request = buildBitcoinRequest(await createInvoice(), { maxFeeAmount: 10 });

    expect(await countConcurrentOutcomes(10, () => user.api.createTransfer(request))).toEqual({ ok: 10 });
    expect(await getSats(user)).toBe(8997);
  });
});
