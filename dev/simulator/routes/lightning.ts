import { amountSchema } from '@wallet/api/schemas';
import { MAX_AMOUNT, MAX_NOTE_LENGTH } from '@wallet/domain';
import { processOutgoingPayment, reconcileInvoice } from '@wallet/server/features/lightning/index.ts';
import type { Server } from '@wallet/server/http/server.ts';
import { z } from 'zod';
import type { DevContext } from '../../dev-context.ts';
import { PAYMENT_OUTCOMES } from '../../fakes/lnd/node-state.ts';
import { decodePaymentRequest } from '../../fakes/lnd/payment-requests.ts';
import { updateLedger } from '../update-ledger.ts';

const outsideInvoiceSchema = z.object({
  amountMsat: z.coerce
    .number()
    .int()
    .min(0)
    .max(MAX_AMOUNT * 1000)
    .optional(),
  outcome: z.enum(PAYMENT_OUTCOMES).optional(),
  feeSats: z.int().min(0).max(MAX_AMOUNT).default(0),
  description: z.string().max(MAX_NOTE_LENGTH).optional(),
  expirySeconds: z.int().positive().max(1e9).optional(),
});

const outsidePaymentSchema = z.object({
  invoice: z.string(),
  amountSats: amountSchema.optional(),
  lostSats: amountSchema.optional(),
});

async function trackDispatchedPayments(context: DevContext): Promise<void> {
  const payments = await context.database
    .selectFrom('lightningPayments')
    .select('transactionId')
    .where('status', '=', 'pending')
    .where('dispatchedAt', 'is not', null)
    .execute();
  for (const payment of payments) {
    await processOutgoingPayment(context, payment);
  }
}

/** Deletes the node's records of its held payments. Returns the preimages, which only the outside wallet has then. */
async function deleteHeldPayments(context: DevContext): Promise<string[]> {
  const { lnd } = context.fakes;
  // The ledger treats a missing record as lost only if it has seen the payment in flight.
  await updateLedger(context, trackDispatchedPayments);
  const paymentHashes = lnd.listHeldPayments().map(({ paymentHash }) => paymentHash);
  await Promise.all(paymentHashes.map((paymentHash) => lnd.state.payments.delete(paymentHash)));
  return paymentHashes.flatMap((paymentHash) => lnd.state.outsideInvoices.get(paymentHash)?.preimage ?? []);
}

export function registerLightningRoutes(simulator: Server, context: DevContext): void {
  const { lnd } = context.fakes;

  simulator.post('/lightning/payments', {
    schema: { body: outsidePaymentSchema },
    handler: async ({ body: { invoice, amountSats, lostSats } }) => {
      const amounts = { amountMsat: amountSats && amountSats * 1000, lostMsat: lostSats && lostSats * 1000 };
      const paymentHash = await lnd.payInvoice({ invoice, ...amounts });
      await updateLedger(context, () => reconcileInvoice(context, paymentHash));
      return { paymentHash };
    },
  });

  simulator.post('/lightning/invoices', {
    schema: { body: outsideInvoiceSchema },
    handler: async ({ body }) => ({ invoice: await lnd.createInvoice({ ...body, feeMsat: body.feeSats * 1000 }) }),
  });

  simulator.post('/lightning/resolutions', {
    schema: { body: z.object({ outcome: z.enum(['succeed', 'reject']), invoice: z.string().optional() }) },
    handler: async ({ body: { outcome, invoice } }) => {
      for (const { paymentHash } of invoice ? [decodePaymentRequest(invoice)] : lnd.listHeldPayments()) {
        await lnd.resolveHeldPayment(paymentHash, outcome);
      }
      await updateLedger(context, trackDispatchedPayments);
      return {};
    },
  });

  simulator.delete('/lightning/held-payments', async () => ({ preimages: await deleteHeldPayments(context) }));
}
