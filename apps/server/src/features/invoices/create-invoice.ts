import type { Invoice, InvoiceRequest } from '@wallet/api';
import { BTC_DECIMAL_COUNT, MSAT_PER_SAT } from '@wallet/domain';
import { addSeconds } from 'date-fns/addSeconds';
import { v7 as generateUuidV7 } from 'uuid';
import { assertNotPaused } from '../../auth/pauses.ts';
import type { Session } from '../../auth/sessions.ts';
import { selectApprovedWallet } from '../../auth/wallet-access.ts';
import type { Context } from '../../context.ts';
import type { Database } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { enforceRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { assertAboveDust, sanitizeDescription } from '../bitcoin/index.ts';
import { type InvoiceRow, toInvoice } from './invoices.ts';

export const INVOICE_LIFETIME_SECONDS = 900;
/** 10 BTC, the largest invoice that LND creates. */
export const MAX_LIGHTNING_INVOICE_SATS = 1_000_000_000;

const LIGHTNING_INVOICE_LIMIT: RateLimit = { name: 'lightningInvoice', maxRequestCount: 600, windowSeconds: 3600 };
/** Each unused address widens the range that a recovery from the node's seed has to scan. */
const ADDRESS_LIMIT: RateLimit = { name: 'depositAddress', maxRequestCount: 60, windowSeconds: 3600 };

type InvoiceTerms = Pick<InvoiceRow, 'walletId' | 'amountSats' | 'note'>;
export type RailFields = Pick<InvoiceRow, 'paymentRequest'> & Partial<InvoiceRow>;

export async function addNodeInvoice(
  context: Context,
  { amountSats, memo, expirySeconds }: { amountSats: number | null; memo: string; expirySeconds: number },
): Promise<RailFields> {
  if (amountSats !== null && amountSats > MAX_LIGHTNING_INVOICE_SATS) {
    throw new ApiError('amount_too_large', `amountSats=${amountSats} exceeds ${MAX_LIGHTNING_INVOICE_SATS}`);
  }
  const invoice = await context.gateways.lnd.addInvoice({
    amountMsat: amountSats === null ? null : BigInt(amountSats) * MSAT_PER_SAT,
    memo: sanitizeDescription(memo),
    expirySeconds,
  });
  return { ...invoice, nodeStatus: 'open' };
}

async function issueLightningInvoice(
  context: Context,
  { walletId, amountSats, note }: InvoiceTerms,
): Promise<RailFields> {
  await enforceRateLimit(context, LIGHTNING_INVOICE_LIMIT, walletId);
  return addNodeInvoice(context, { amountSats, memo: note, expirySeconds: INVOICE_LIFETIME_SECONDS });
}

function formatBtcDecimal(amountSats: number): string {
  const digits = String(amountSats).padStart(BTC_DECIMAL_COUNT + 1, '0');
  return `${digits.slice(0, -BTC_DECIMAL_COUNT)}.${digits.slice(-BTC_DECIMAL_COUNT)}`.replace(/\.?0+$/, '');
}

async function issueAddress(context: Context, { walletId, amountSats, note }: InvoiceTerms): Promise<RailFields> {
  if (amountSats !== null) {
    assertAboveDust(amountSats, 'p2wpkh');
  }
  await enforceRateLimit(context, ADDRESS_LIMIT, walletId);
  const address = await context.gateways.lnd.createAddress();
  const query = [amountSats && `amount=${formatBtcDecimal(amountSats)}`, note && `message=${encodeURIComponent(note)}`]
    .filter(Boolean)
    .join('&');
  return { address, paymentRequest: query ? `bitcoin:${address}?${query}` : address };
}

/**
 * Stores an open invoice, by default with a new id and the standard lifetime.
 * Call it before anyone can see the payment request, so that no payment is missed.
 */
export function insertInvoice(
  database: Database,
  invoice: InvoiceTerms & RailFields & Pick<InvoiceRow, 'rail' | 'createdAt'>,
): Promise<InvoiceRow> {
  const expiresAt = addSeconds(invoice.createdAt, INVOICE_LIFETIME_SECONDS);
  return database
    .insertInto('invoices')
    .values({ id: generateUuidV7(), expiresAt, ...invoice, status: 'open' })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Creates a Lightning invoice or a fresh address. */
export async function createInvoice(context: Context, session: Session, request: InvoiceRequest): Promise<Invoice> {
  const walletId = await selectApprovedWallet(context.database, session, request);
  await assertNotPaused(context.database, request.rail);
  await context.gateways.lnd.requireSyncedNode();

  const now = context.clock.getNow();
  const terms = { walletId, rail: request.rail, amountSats: request.amountSats ?? null, note: request.note ?? '' };
  const issuePaymentRequest = request.rail === 'lightning' ? issueLightningInvoice : issueAddress;
  const railFields = await issuePaymentRequest(context, terms);
  const row = await insertInvoice(context.database, {
    ...terms,
    ...railFields,
    receiveAs: request.receiveAs,
    createdAt: now,
  });
  return toInvoice(row, null, now);
}
