import { convertRoundingUp, getOtherCurrency } from '@wallet/domain';
import { type NotNull, sql } from 'kysely';
import type { Database } from '../database/create-database.ts';
import type { Tables } from '../database/tables/index.ts';
import { type Account, getSystemAccount } from './accounts.ts';
import { buildPostings, type Posting } from './post-entries.ts';

// A payment that converts reserves both sides: the payer's money, and in escrow what the treasury delivers for it.
// The two are exchanged at settlement, so neither a success nor a refund depends on the inventory at that time.

type Reservation = Tables['reservations'];

/** Selects the amount and fee of a pending payment as its rail carries them, whichever balance it debits. */
export const RAIL_AMOUNT_COLUMNS = [
  sql<number>`coalesce(transactions.counter_amount, transactions.amount)`.as('amount'),
  sql<number>`coalesce(
    (select escrow_amount from reservations where reservations.transaction_id = transactions.id) - transactions.counter_amount,
    transactions.fee_amount
  )`.as('feeAmount'),
] as const;

/** Builds the postings that move `amount` of the reservation's other currency into escrow, or out of it if negative. */
export function buildEscrowPostings({ currency }: Reservation, amount: number): Posting[] {
  const railCurrency = getOtherCurrency(currency);
  return buildPostings(getSystemAccount('treasury', railCurrency), getSystemAccount('escrow', railCurrency), amount);
}

/** What a settlement costs the payer, and the postings that deliver it. */
export interface Spending {
  amount: number;
  feeAmount: number;
  postings: Posting[];
}

/** Prices the part of an escrow that the rail spent. Amount and fee are rounded up together, so only once. */
export async function spendEscrow(
  database: Database,
  { transactionId, currency, amount: reservedAmount }: Reservation,
  { escrowAmount, spentAmount, target }: { escrowAmount: number; spentAmount: number; target: Account },
): Promise<Spending> {
  const { amount, centsPerBtc } = await database
    .selectFrom('transactions')
    .select(['amount', 'centsPerBtc'])
    .where('id', '=', transactionId)
    .$narrowType<{ centsPerBtc: NotNull }>()
    .executeTakeFirstOrThrow();
  const totalCost =
    spentAmount === escrowAmount
      ? reservedAmount
      : Math.max(amount, convertRoundingUp(spentAmount, target.currency, centsPerBtc));
  const postings = [
    { account: getSystemAccount('treasury', currency), amount: totalCost },
    { account: getSystemAccount('escrow', target.currency), amount: -escrowAmount },
    { account: getSystemAccount('treasury', target.currency), amount: escrowAmount - spentAmount },
    { account: target, amount: spentAmount },
  ];
  return { amount, feeAmount: totalCost - amount, postings };
}
