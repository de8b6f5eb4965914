import { status } from '@grpc/grpc-js';
import type { LndConnection } from './connection.ts';
import { catchGrpcCodes, hasGrpcCode } from './lnd-error.ts';
import { type InvoiceMessage, INVOICES, LIGHTNING } from './protos.ts';

export interface NodeInvoice {
  paymentHash: string;
  /** `open` includes the states in which an HTLC is not final yet. */
  status: 'open' | 'settled' | 'canceled';
  /** The sum of the settled HTLCs. */
  receivedMsat: bigint;
}

interface NewInvoice {
  amountMsat: bigint | null;
  memo?: string;
  /** Replaces `memo` in the encoded invoice. */
  descriptionHash?: Buffer;
  expirySeconds: number;
}

/** Incoming Lightning payments. */
export interface InvoiceOperations {
  addInvoice: (invoice: NewInvoice) => Promise<{ paymentRequest: string; paymentHash: string }>;
  findInvoice: (paymentHash: string) => Promise<NodeInvoice | null>;
  /** Idempotent. After `canceled`, nobody can pay the invoice over Lightning. */
  cancelInvoice: (paymentHash: string) => Promise<'canceled' | 'alreadySettled'>;
  /** Yields settlements from now until `signal` aborts or the connection ends. Nothing is replayed. */
  watchSettledInvoices: (signal: AbortSignal) => AsyncIterable<NodeInvoice>;
}

const FINAL_STATUSES: Partial<Record<InvoiceMessage['state'], NodeInvoice['status']>> = {
  SETTLED: 'settled',
  CANCELED: 'canceled',
};

function toNodeInvoice({ rHash, state, htlcs }: InvoiceMessage): NodeInvoice {
  return {
    paymentHash: rHash.toString('hex'),
    status: FINAL_STATUSES[state] ?? 'open',
    // Since LND 0.22, `amt_paid_msat` can include HTLCs that are not final.
    receivedMsat: htlcs
      .filter((htlc) => htlc.state === 'SETTLED')
      .reduce((sum, htlc) => sum + BigInt(htlc.amtMsat), 0n),
  };
}

export function createInvoiceOperations({ callUnary, readStream }: LndConnection): InvoiceOperations {
  return {
    async addInvoice({ amountMsat, memo, descriptionHash, expirySeconds }) {
      const request = { valueMsat: String(amountMsat ?? 0), memo, descriptionHash, expiry: expirySeconds };
      const { paymentRequest, rHash } = await callUnary(LIGHTNING.AddInvoice, request);
      return { paymentRequest, paymentHash: rHash.toString('hex') };
    },

    async findInvoice(paymentHash) {
      const response = callUnary(LIGHTNING.LookupInvoice, { rHash: Buffer.from(paymentHash, 'hex') });
      const invoice = await catchGrpcCodes(response, status.NOT_FOUND);
      return invoice && toNodeInvoice(invoice);
    },

    async cancelInvoice(paymentHash) {
      try {
        await callUnary(INVOICES.CancelInvoice, { paymentHash: Buffer.from(paymentHash, 'hex') });
        return 'canceled';
      } catch (error) {
        if (hasGrpcCode(error, status.UNKNOWN) && error.message.includes('invoice already settled')) {
          return 'alreadySettled';
        }
        throw error;
      }
    },

    async *watchSettledInvoices(signal) {
      for await (const invoice of readStream(LIGHTNING.SubscribeInvoices, {}, { signal })) {
        if (invoice.state === 'SETTLED') {
          yield toNodeInvoice(invoice);
        }
      }
    },
  };
}
