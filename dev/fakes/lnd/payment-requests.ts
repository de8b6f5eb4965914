import { hash, randomBytes } from 'node:crypto';
import { type LightningInvoiceDestination, parseDestination } from '@wallet/domain';
import bolt11 from 'bolt11';
import { getUnixTime } from 'date-fns/getUnixTime';
import { RejectionError } from './grpc-server.ts';
import { REGTEST } from './raw-transactions.ts';

export const NODE_PRIVATE_KEY = hash('sha256', 'development node key');
export const OUTSIDE_PRIVATE_KEY = hash('sha256', 'development outside wallet key');

const MAX_CACHED_INVOICE_COUNT = 1000;

/** Decoding recovers a public key, which takes milliseconds, and one payment decodes its invoice several times. */
const decodedInvoices = new Map<string, LightningInvoiceDestination>();

interface PaymentRequestFields {
  paymentHash: string;
  /** 0 if the payer chooses the amount. */
  amountMsat: number;
  description: string;
  /** In hex. Unless it is empty, it replaces `description`. */
  descriptionHash?: string;
  createdAt: Date;
  expirySeconds: number;
}

export function generatePreimage(): { preimage: string; paymentHash: string } {
  const preimage = randomBytes(32);
  return { preimage: preimage.toString('hex'), paymentHash: hash('sha256', preimage) };
}

export function signPaymentRequest(fields: PaymentRequestFields, privateKey: string): string {
  const unsigned = bolt11.encode({
    network: REGTEST,
    millisatoshis: fields.amountMsat > 0 ? String(fields.amountMsat) : null,
    timestamp: getUnixTime(fields.createdAt),
    tags: [
      { tagName: 'payment_hash', data: fields.paymentHash },
      { tagName: 'payment_secret', data: randomBytes(32).toString('hex') },
      fields.descriptionHash
        ? { tagName: 'purpose_commit_hash', data: fields.descriptionHash }
        : { tagName: 'description', data: fields.description },
      { tagName: 'expire_time', data: fields.expirySeconds },
    ],
  });
  return bolt11.sign(unsigned, privateKey).paymentRequest as string;
}

export function decodePaymentRequest(text: string): LightningInvoiceDestination {
  const destination = decodedInvoices.get(text) ?? parseDestination(text, { network: 'regtest' });
  if (destination.type !== 'lightningInvoice') {
    throw new RejectionError('the text is not a regtest BOLT 11 invoice');
  }
  if (decodedInvoices.size === MAX_CACHED_INVOICE_COUNT) {
    decodedInvoices.clear();
  }
  decodedInvoices.set(text, destination);
  return destination;
}
