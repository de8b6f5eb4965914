import { amountSchema } from '@wallet/api/schemas';
import { MAX_AMOUNT, MAX_NOTE_LENGTH } from '@wallet/domain';
import { runDueWork } from '@wallet/server/create-worker.ts';
import { processOutgoingPayment, reconcileInvoice } from '@wallet/server/features/lightning/index.ts';
import { scanChain } from '@wallet/server/features/onchain/index.ts';
import type { Server } from '@wallet/server/http/server.ts';
import { z } from 'zod';
import type { DevContext } from '../../dev-context.ts';
import { PAYMENT_OUTCOMES } from '../../fakes/lnd/node-state.ts';
import { decodePaymentRequest } from '../../fakes/lnd/payment-requests.ts';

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

const outputSchema = z.object({ address: z.string(), amountSats: amountSchema });

/** Does the worker's part before the route responds. While the node is offline, the worker catches up later. */
async function updateLedger(context: DevContext, task: (context: DevContext) => Promise<void>): Promise<void> {
  if (context.fakes.lnd.isOnline()) {
    await task(context);
  }
}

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

function registerLightningRoutes(simulator: Server, context: DevContext): void {
  const { lnd } = context.fakes;

  simulator.post('/lightning/payments', {
    schema: { body: z.object({ invoice: z.string(), amountSats: amountSchema.optional() }) },
    handler: async ({ body: { invoice, amountSats } }) => {
      const paymentHash = await lnd.payInvoice({ invoice, amountMsat: amountSats && amountSats * 1000 });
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
}

function registerChainRoutes(simulator: Server, context: DevContext): void {
  const { lnd } = context.fakes;

  async function applyChainChange(change: Promise<string> | Promise<void>): Promise<object> {
    const txid = await change;
    await updateLedger(context, scanChain);
    return { txid, blockHeight: lnd.getBlockHeight() };
  }

  simulator.post('/chain/addresses', () => ({ address: lnd.createAddress() }));

  simulator.post('/chain/payments', {
    schema: { body: outputSchema },
    handler: ({ body }) => applyChainChange(lnd.payAddresses([body])),
  });

  simulator.post('/chain/blocks', {
    schema: { body: z.object({ blockCount: z.int().min(1).max(100_000), isEmpty: z.boolean().optional() }) },
    handler: ({ body }) => applyChainChange(lnd.mineBlocks(body.blockCount, body)),
  });

  simulator.post('/chain/replacements', {
    schema: { body: z.object({ txid: z.string(), outputs: z.array(outputSchema).default([]) }) },
    handler: ({ body }) => applyChainChange(lnd.replaceTransaction(body.txid, body.outputs)),
  });

  simulator.post('/chain/reorganizations', {
    schema: { body: z.object({ blockCount: z.int().min(1).max(12) }) },
    handler: ({ body }) => applyChainChange(lnd.reorganizeBlocks(body.blockCount)),
  });
}

export function registerBitcoinRoutes(simulator: Server, context: DevContext): void {
  const { lnd } = context.fakes;
  registerLightningRoutes(simulator, context);
  registerChainRoutes(simulator, context);

  simulator.get('/node', () => ({
    isOnline: lnd.isOnline(),
    blockHeight: lnd.getBlockHeight(),
    unconfirmedTransactionCount: lnd.listUnconfirmedTransactions().length,
    heldPaymentCount: lnd.listHeldPayments().length,
  }));

  simulator.put('/node', {
    schema: { body: z.object({ isOnline: z.boolean() }) },
    handler: async ({ body }) => {
      await lnd.setOnline(body.isOnline);
      await updateLedger(context, runDueWork);
      return {};
    },
  });
}
