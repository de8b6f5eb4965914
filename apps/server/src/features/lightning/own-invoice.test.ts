import { OUTSIDE_PRIVATE_KEY, signPaymentRequest } from '@wallet/dev/fakes/lnd/payment-requests.ts';
import { beforeEach, expect, it } from 'vitest';
import {
  createRecipient,
  fakeLnd,
  getSats,
  parseRegtestDestination,
  previewBitcoin,
  sendBitcoin,
} from '../../../test/bitcoin.ts';
import { countConcurrentOutcomes } from '../../../test/requests.ts';
import { advanceTime, createTestUser, testContext } from '../../../test/test-server.ts';
import { runWorkerAfter } from '../../../test/worker.ts';
import { reconcileInvoice } from './index.ts';

let payer, recipient, invoice, paymentHash;
beforeEach(async () => {
  payer = await createTestUser({ btcSats: 10_000 });
  ({ recipient, invoice } = await createRecipient({ rail: 'lightning', amountSats: 1000 }));
  ({ paymentHash } = parseRegtestDestination(invoice.bolt11));
});

it('previews no fee', async () => {
  expect(await previewBitcoin(payer, invoice.bolt11)).toMatchObject({ isInApp: true, amount: 1000, feeAmount: 0 });
});

it('moves the amount with no fee, whatever the case of the scanned text', async () => {
  await sendBitcoin(payer, `lightning:${invoice.bolt11}`.toUpperCase(), { maxFeeAmount: 10 });

  expect([await getSats(payer), await getSats(recipient)]).toEqual([9000, 1000]);
});

it('marks the invoice as paid', async () => {
  await sendBitcoin(payer, invoice.bolt11);
  await runWorkerAfter({ minutes: 16 });

  expect(await recipient.api.getInvoice(invoice.id)).toMatchObject({ status: 'paid', transaction: { amount: 1000 } });
});

it('makes the invoice unpayable from outside', async () => {
  await sendBitcoin(payer, invoice.bolt11);

  await expect(fakeLnd.payInvoice({ invoice: invoice.bolt11 })).rejects.toThrow('canceled');
});

it('credits one of several concurrent payments', async () => {
  await countConcurrentOutcomes(8, () => sendBitcoin(payer, invoice.bolt11));

  expect([await getSats(payer), await getSats(recipient)]).toEqual([9000, 1000]);
});

it('refunds the payer if an outside wallet has just paid', async () => {
  await fakeLnd.payInvoice({ invoice: invoice.bolt11 });

  expect(await sendBitcoin(payer, invoice.bolt11)).toMatchObject({
    status: 'failed',
    failureReason: 'invoice_already_paid',
  });
});

it('leaves the invoice open until the cancellation is confirmed', async () => {
  fakeLnd.injectFault('CancelInvoice', 'dropResponse');

  await sendBitcoin(payer, invoice.bolt11);
  await reconcileInvoice(testContext, paymentHash);

  expect(await recipient.api.getInvoice(invoice.id)).toMatchObject({ status: 'open', transaction: null });
});

it('completes after the response to the cancellation is lost', async () => {
  fakeLnd.injectFault('CancelInvoice', 'dropResponse');
  await sendBitcoin(payer, invoice.bolt11);

  await runWorkerAfter({ minutes: 1 });

  expect(await getSats(recipient)).toBe(1000);
});

it('rejects an invoice that has our hash and another amount', async () => {
  const fields = {
    paymentHash,
    amountMsat: 1000,
    description: '',
    createdAt: testContext.clock.getNow(),
    expirySeconds: 900,
  };

  const response = sendBitcoin(payer, signPaymentRequest(fields, OUTSIDE_PRIVATE_KEY));

  await expect(response).rejects.toMatchObject({ code: 'invoice_not_payable' });
});

it('rejects an invoice of our node that no wallet issued', async () => {
  const { paymentRequest } = await fakeLnd.gateway.addInvoice({ amountMsat: 1000n, memo: '', expirySeconds: 900 });

  await expect(previewBitcoin(payer, paymentRequest)).rejects.toMatchObject({ code: 'invoice_not_payable' });
});

it.each([
  ['expired', () => advanceTime({ minutes: 15 })],
  ['canceled', () => fakeLnd.gateway.cancelInvoice(paymentHash)],
])('rejects an invoice that is %s', async (_name, closeInvoice) => {
  await closeInvoice();
  await reconcileInvoice(testContext, paymentHash);

  await expect(sendBitcoin(payer, invoice.bolt11)).rejects.toMatchObject({ code: 'invoice_expired' });
});

it('rejects the wallet that issued the invoice', async () => {
  await expect(sendBitcoin(recipient, invoice.bolt11)).rejects.toMatchObject({ code: 'self_transfer' });
});
