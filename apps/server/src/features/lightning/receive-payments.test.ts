import { expect, it, onTestFinished, vi } from 'vitest';
import { createRecipient, fakeLnd, getSats } from '../../../test/bitcoin.ts';
import { countConcurrentOutcomes } from '../../../test/requests.ts';
import { advanceTime, testContext } from '../../../test/test-server.ts';
import { waitUntil } from '../../../test/wait-until.ts';
import { runWorkerAfter } from '../../../test/worker.ts';
import { reconcileInvoices, startInvoiceSubscription } from './receive-payments.ts';

async function receivePayment(amountSats, payment) {
  const { recipient, invoice } = await createRecipient({ rail: 'lightning', amountSats, note: 'Café' });
  await fakeLnd.payInvoice({ invoice: invoice.paymentRequest, ...payment });
  return { recipient, invoice };
}

it.each([
  { name: 'the amount of the invoice', invoiceSats: 1000, expectedSats: 1000 },
  { name: 'an overpayment', invoiceSats: 1000, paidMsat: 1_500_000, expectedSats: 1500 },
  { name: 'whole sats only', paidMsat: 12_999, expectedSats: 12 },
  { name: 'nothing for less than one sat', paidMsat: 999, expectedSats: 0 },
])('credits $name', async ({ invoiceSats, paidMsat, expectedSats }) => {
  const { recipient } = await receivePayment(invoiceSats, { amountMsat: paidMsat });

  await reconcileInvoices(testContext);

  expect(await getSats(recipient)).toBe(expectedSats);
});

it('posts a fraction of a sat to the rounding account', async () => {
  const { invoice } = await receivePayment(undefined, { amountMsat: 12_345 });

  await reconcileInvoices(testContext);

  const entries = await testContext.database
    .selectFrom('roundingEntries')
    .select(['invoiceId', 'amountMsat'])
    .execute();
  expect(entries).toContainEqual({ invoiceId: invoice.id, amountMsat: 345 });
});

it('credits once when several workers reconcile together', async () => {
  const { recipient } = await receivePayment(1000);

  await countConcurrentOutcomes(5, () => reconcileInvoices(testContext));

  expect(await getSats(recipient)).toBe(1000);
});

it('shows an invoice that was paid at minute 14 as paid at minute 16', async () => {
  const { recipient, invoice } = await createRecipient({ rail: 'lightning', amountSats: 1000, note: 'Café' });
  await advanceTime({ minutes: 14 });
  await fakeLnd.payInvoice({ invoice: invoice.paymentRequest });

  await runWorkerAfter({ minutes: 2 });

  expect(await recipient.api.getInvoice(invoice.id)).toMatchObject({
    status: 'paid',
    transaction: { type: 'receive', rail: 'lightning', status: 'completed', amount: 1000, note: 'Café' },
  });
});

it('credits a settlement that it learns of after the ledger has expired the invoice', async () => {
  const { recipient } = await receivePayment(1000);
  await fakeLnd.setOnline(false);
  await runWorkerAfter({ hours: 1 });

  await fakeLnd.setOnline(true);
  await runWorkerAfter({ minutes: 1 });

  expect(await getSats(recipient)).toBe(1000);
});

it('raises an alert instead of crediting a canceled invoice that has a settled HTLC', async () => {
  const logError = vi.spyOn(testContext.logger, 'error');
  const { recipient, invoice } = await receivePayment(1000, { lostMsat: 400_000 });

  await reconcileInvoices(testContext);

  expect(logError).toHaveBeenCalledWith({ alert: 'partialInvoice', invoiceId: invoice.id }, expect.any(String));
  expect(await getSats(recipient)).toBe(0);
});

it('credits the other invoices when one lookup fails', async () => {
  const payments = [await receivePayment(1000), await receivePayment(1000)];
  fakeLnd.injectFault('LookupInvoice', 'reject');

  await runWorkerAfter({ seconds: 15 });

  expect(await Promise.all(payments.map(({ recipient }) => getSats(recipient)))).toContain(1000);
});

it('catches up on a settlement from before the worker started', async () => {
  const { recipient } = await receivePayment(1000);

  onTestFinished(startInvoiceSubscription(testContext));

  await waitUntil(async () => expect(await getSats(recipient)).toBe(1000));
});

it('credits a settlement from the subscription', async () => {
  // Fails the catch-up, so that only the subscription can credit the payment.
  const requireSyncedNode = vi.spyOn(fakeLnd.gateway, 'requireSyncedNode').mockRejectedValueOnce(new Error('timeout'));
  onTestFinished(startInvoiceSubscription(testContext));
  await waitUntil(() => expect(requireSyncedNode).toHaveBeenCalled());

  const { recipient } = await receivePayment(1000);

  await waitUntil(async () => expect(await getSats(recipient)).toBe(1000));
});
