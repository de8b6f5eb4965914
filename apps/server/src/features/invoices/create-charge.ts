import type { Charge, ChargeRequest } from '@wallet/api';
import { buildChargeLink, convertRoundingUp } from '@wallet/domain';
import { addSeconds } from 'date-fns/addSeconds';
import { sql } from 'kysely';
import { v7 as generateUuidV7 } from 'uuid';
import { assertNotPaused } from '../../auth/pauses.ts';
import type { Session } from '../../auth/sessions.ts';
import { selectWallet } from '../../auth/wallet-access.ts';
import type { Context } from '../../context.ts';
import type { DbTransaction } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { enforceRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { type BusinessRow, requireSeller, type Seller } from '../businesses/index.ts';
import { checkConversionCapacity, lockConversionLimits } from '../conversions/index.ts';
import { findFreshCentsPerBtc } from '../rates/index.ts';
import { addNodeInvoice, insertInvoice, type RailFields } from './create-invoice.ts';
import { toCharge, toInvoice } from './invoices.ts';

/** How long a Lightning charge locks its rate. */
const LIGHTNING_CHARGE_LIFETIME_SECONDS = 300;
const CHARGE_LIMIT: RateLimit = { name: 'charge', maxRequestCount: 1200, windowSeconds: 3600 };

interface RailTerms {
  centsPerBtc: number | null;
  invoice: RailFields & { amountSats: number | null };
}

async function selectSeller({ database }: Context, session: Session, { walletId }: ChargeRequest): Promise<Seller> {
  if (session.role !== 'cashier') {
    await selectWallet(database, session, { walletId });
  }
  const seller = await requireSeller(database, session);
  if (walletId !== undefined && walletId !== seller.business.walletId) {
    throw new ApiError(
      'business_required',
      `walletId=${walletId} is not the wallet of businessId=${seller.business.id}`,
    );
  }
  return seller;
}

function buildDollarTerms(id: string): RailTerms {
  return { centsPerBtc: null, invoice: { paymentRequest: buildChargeLink(id), amountSats: null } };
}

async function issueLightningTerms(
  context: Context,
  { tradeName }: BusinessRow,
  { usdCents, note }: ChargeRequest,
  now: Date,
): Promise<RailTerms> {
  const centsPerBtc = await findFreshCentsPerBtc(context.database, now);
  if (centsPerBtc === null) {
    throw new ApiError('lightning_charge_unavailable', 'the rate is stale or absent');
  }
  await context.gateways.lnd.requireSyncedNode();

  const amountSats = convertRoundingUp(usdCents, 'USD', centsPerBtc);
  // The legal name can be a person's, so an invoice never contains it.
  const memo = [tradeName, note].filter(Boolean).join(': ');
  const expirySeconds = LIGHTNING_CHARGE_LIFETIME_SECONDS;
  const nodeInvoice = await addNodeInvoice(context, { amountSats, memo, expirySeconds });
  return { centsPerBtc, invoice: { ...nodeInvoice, amountSats, expiresAt: addSeconds(now, expirySeconds) } };
}

/** Sums the open Lightning charges that are kept as dollars: those of `walletId`, or without it those of every business. */
function sumOpenConversions(
  dbTransaction: DbTransaction,
  now: Date,
  filter: { walletId?: string } = {},
): Promise<{ inputAmount: number; outputAmount: number }> {
  return dbTransaction
    .selectFrom('invoices')
    .innerJoin('charges', 'charges.id', 'invoices.id')
    .select([
      sql<number>`sum(amount_sats)::bigint`.as('inputAmount'),
      sql<number>`sum(usd_cents)::bigint`.as('outputAmount'),
    ])
    .where((builder) => builder.and({ ...filter, status: 'open', rail: 'lightning', settlementCurrency: 'USD' }))
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow();
}

/** A paid charge is always honored, so the limits and the inventory must cover all open charges. */
async function checkOpenConversions(
  context: Context,
  dbTransaction: DbTransaction,
  { walletId }: BusinessRow,
): Promise<void> {
  const now = context.clock.getNow();
  await lockConversionLimits(dbTransaction, walletId, now);
  const conversion = { walletId, direction: 'btcToUsd' } as const;
  const businessTotal = { ...conversion, ...(await sumOpenConversions(dbTransaction, now, { walletId })) };
  const systemTotal = { ...conversion, ...(await sumOpenConversions(dbTransaction, now)) };
  try {
    await checkConversionCapacity(context, dbTransaction, businessTotal, { systemTotal, now });
  } catch (error) {
    // The original error states the business's conversion volume, which a cashier must not see.
    throw error instanceof ApiError ? new ApiError('lightning_charge_limit_exceeded', error.message) : error;
  }
}

function getCashierName({ terminal }: Seller): string | null {
  return terminal && (terminal.employeeName ?? `••${terminal.employeePhone?.slice(-4)}`);
}

/** Creates a business's invoice for a dollar amount, at a cashier's terminal or for the owner. */
export async function createCharge(context: Context, session: Session, request: ChargeRequest): Promise<Charge> {
  const { rail, usdCents, note = '' } = request;
  const seller = await selectSeller(context, session, request);
  const { business, terminal } = seller;
  const isConverted = rail === 'lightning' && business.settlementCurrency === 'USD';
  await assertNotPaused(context.database, rail);
  if (isConverted) {
    await assertNotPaused(context.database, 'conversion');
  }
  await enforceRateLimit(context, CHARGE_LIMIT, session.userId);

  const id = generateUuidV7();
  const now = context.clock.getNow();
  const terms =
    rail === 'lightning' ? await issueLightningTerms(context, business, request, now) : buildDollarTerms(id);
  const charge = {
    id,
    businessId: business.id,
    terminalId: terminal?.id ?? null,
    cashierId: session.userId,
    cashierName: getCashierName(seller),
    usdCents,
    centsPerBtc: terms.centsPerBtc,
    settlementCurrency: rail === 'lightning' ? business.settlementCurrency : 'USD',
  };

  return context.database.transaction().execute(async (dbTransaction) => {
    if (terminal) {
      // A concurrent suspension either precedes this lock and fails the check, or follows the commit and sees the charge.
      await dbTransaction.selectFrom('terminals').select('id').where('id', '=', terminal.id).forShare().execute();
      await requireSeller(dbTransaction, session);
    }
    const { walletId } = business;
    const invoice = await insertInvoice(dbTransaction, { ...terms.invoice, id, walletId, rail, note, createdAt: now });
    await dbTransaction.insertInto('charges').values(charge).execute();
    if (isConverted) {
      await checkOpenConversions(context, dbTransaction, business);
    }
    return toCharge(toInvoice(invoice, null, now), charge);
  });
}
