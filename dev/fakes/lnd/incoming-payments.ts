import { EventEmitter } from 'node:events';
import { status } from '@grpc/grpc-js';
import { type Invoice, INVOICES, LIGHTNING } from '@wallet/server/gateways/lnd/protos.ts';
import { RejectionError, type RpcRegistry } from './grpc-server.ts';
import { addChannelBalance, type IssuedInvoice, type NodeState } from './node-state.ts';
import { decodePaymentRequest, generatePreimage, NODE_PRIVATE_KEY, signPaymentRequest } from './payment-requests.ts';

interface OutsidePayment {
  invoice: string;
  /** Defaults to the invoice's amount. */
  amountMsat?: number;
  /** The part whose HTLC is lost after the preimage is released. LND 0.22 then cancels the invoice. */
  lostMsat?: number;
}

export interface IncomingPaymentControls {
  /** Pays one of the node's invoices from the outside wallet, and returns its payment hash. */
  payInvoice: (payment: OutsidePayment) => Promise<string>;
}

function getInvoice(state: NodeState, paymentHash: string): IssuedInvoice {
  const invoice = state.issuedInvoices.get(paymentHash);
  if (!invoice) {
    throw new RejectionError('unable to locate invoice', status.NOT_FOUND);
  }
  const isExpired = invoice.state === 'OPEN' && invoice.expiresAtMs <= state.clock.getNow().getTime();
  return isExpired ? { ...invoice, state: 'CANCELED' } : invoice;
}

export function getReceivedMsat({ htlcs }: IssuedInvoice): number {
  return htlcs.filter(({ state }) => state === 'SETTLED').reduce((sum, { amtMsat }) => sum + amtMsat, 0);
}

function toMessage({ paymentHash, paymentRequest, amountMsat, state, htlcs }: IssuedInvoice): Invoice {
  const amtPaidMsat = htlcs.reduce((sum, htlc) => sum + htlc.amtMsat, 0);
  return { rHash: Buffer.from(paymentHash, 'hex'), paymentRequest, valueMsat: amountMsat, state, htlcs, amtPaidMsat };
}

function applyPayment(invoice: IssuedInvoice, payment: OutsidePayment): IssuedInvoice {
  const { amountMsat = invoice.amountMsat, lostMsat = 0 } = payment;
  if (invoice.state !== 'OPEN') {
    throw new RejectionError(`the invoice is ${invoice.state === 'SETTLED' ? 'already paid' : 'expired or canceled'}`);
  }
  if (amountMsat === 0) {
    throw new RejectionError('amount must be specified when paying a zero amount invoice');
  }
  if (amountMsat < invoice.amountMsat) {
    throw new RejectionError(`amountMsat=${amountMsat} is below the invoice's amountMsat=${invoice.amountMsat}`);
  }
  const settledHtlc = { amtMsat: amountMsat - lostMsat, state: 'SETTLED' } as const;
  return lostMsat > 0
    ? { ...invoice, state: 'CANCELED', htlcs: [settledHtlc, { amtMsat: lostMsat, state: 'CANCELED' }] }
    : { ...invoice, state: 'SETTLED', htlcs: [settledHtlc] };
}

export function registerIncomingPayments(registry: RpcRegistry, state: NodeState): IncomingPaymentControls {
  const events = new EventEmitter<{ update: [Invoice] }>();

  registry.addMethod(LIGHTNING.AddInvoice, async ({ valueMsat, memo, descriptionHash, expiry }) => {
    const { paymentHash } = generatePreimage();
    const fields = { paymentHash, amountMsat: Number(valueMsat) };
    const createdAt = state.clock.getNow();
    const expirySeconds = Number(expiry);
    const paymentRequest = signPaymentRequest(
      { ...fields, description: memo, descriptionHash: descriptionHash.toString('hex'), createdAt, expirySeconds },
      NODE_PRIVATE_KEY,
    );
    const expiresAtMs = createdAt.getTime() + expirySeconds * 1000;
    const invoice: IssuedInvoice = { ...fields, paymentRequest, expiresAtMs, state: 'OPEN', htlcs: [] };
    await state.issuedInvoices.set(paymentHash, invoice);
    events.emit('update', toMessage(invoice));
    return { paymentRequest, rHash: Buffer.from(paymentHash, 'hex') };
  });

  registry.addMethod(LIGHTNING.LookupInvoice, ({ rHash }) => toMessage(getInvoice(state, rHash.toString('hex'))));

  registry.addMethod(INVOICES.CancelInvoice, async ({ paymentHash }) => {
    const invoice = getInvoice(state, paymentHash.toString('hex'));
    if (invoice.state === 'SETTLED') {
      throw new RejectionError('invoice already settled');
    }
    await state.issuedInvoices.set(invoice.paymentHash, { ...invoice, state: 'CANCELED' });
    return {};
  });

  registry.addSubscription(LIGHTNING.SubscribeInvoices, (sendMessage) => {
    events.on('update', sendMessage);
    return () => events.off('update', sendMessage);
  });

  return {
    async payInvoice(payment) {
      const { paymentHash } = decodePaymentRequest(payment.invoice);
      const invoice = applyPayment(getInvoice(state, paymentHash), payment);
      await Promise.all([
        state.issuedInvoices.set(paymentHash, invoice),
        addChannelBalance(state, getReceivedMsat(invoice)),
      ]);
      if (invoice.state === 'SETTLED') {
        events.emit('update', toMessage(invoice));
      }
      return paymentHash;
    },
  };
}
