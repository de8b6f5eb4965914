import { getStartOfLocalHour } from '@wallet/domain';
import { sql } from 'kysely';
import { v7 as generateUuidV7 } from 'uuid';
import type { Database, DbTransaction } from '../../database/create-database.ts';
import type { Tables } from '../../database/tables/index.ts';
import { type IncomingPayment, recordReceipt } from '../../ledger/record-receipt.ts';
import { countConversion } from '../conversions/index.ts';

export type ChargeRow = Tables['charges'];

/** Returns the terms of an invoice that is a business's charge. */
export function findCharge(database: Database, invoiceId: string): Promise<ChargeRow | undefined> {
  return database.selectFrom('charges').selectAll().where('id', '=', invoiceId).executeTakeFirst();
}

async function addToHourlySales(dbTransaction: DbTransaction, charge: ChargeRow, paidAt: Date): Promise<void> {
  const { businessId, terminalId, cashierId, cashierName, usdCents } = charge;
  const hourStart = getStartOfLocalHour(paidAt);
  await dbTransaction
    .insertInto('hourlySales')
    .values({ businessId, hourStart, terminalId, cashierId, cashierName, saleCount: 1, grossCents: usdCents })
    .onConflict((conflict) =>
      conflict.expression(sql`business_id, hour_start, coalesce(terminal_id, business_id), cashier_id`).doUpdateSet({
        cashierName,
        saleCount: sql`hourly_sales.sale_count + 1`,
        grossCents: sql`hourly_sales.gross_cents + ${usdCents}`,
      }),
    )
    .execute();
}

interface PaidCharge {
  invoice: Tables['invoices'];
  charge: ChargeRow;
  payment: IncomingPayment;
  paidAt: Date;
}

/** Credits the business for a charge whose invoice is locked, at the charge's rate. Returns the id of the history row. */
export async function recordSale(
  dbTransaction: DbTransaction,
  { invoice, charge, payment, paidAt }: PaidCharge,
): Promise<string> {
  const { id, businessId, terminalId, cashierId, usdCents, settlementCurrency } = charge;
  const { walletId } = invoice;
  const transactionId = generateUuidV7();
  const payerWalletId = payment.payer?.walletId;
  const payerWallet = payerWalletId
    ? await dbTransaction.selectFrom('wallets').select('displayName').where('id', '=', payerWalletId).executeTakeFirst()
    : undefined;
  const paidSats = payment.currency === 'BTC' ? payment.amount : null;
  // Dollars stay dollars. Buying sats at the charge's rate would give its owner a free option for the charge's lifetime.
  const proceeds =
    paidSats !== null && settlementCurrency === 'BTC'
      ? ({ currency: 'BTC', amount: paidSats } as const)
      : ({ currency: 'USD', amount: usdCents, counterAmount: paidSats } as const);

  if (paidSats !== null && settlementCurrency === 'USD') {
    const conversion = { walletId, direction: 'btcToUsd', inputAmount: paidSats, outputAmount: usdCents } as const;
    await countConversion(dbTransaction, conversion, paidAt);
  }
  await recordReceipt(dbTransaction, payment, {
    id: transactionId,
    walletId,
    type: 'charge',
    ...proceeds,
    rail: invoice.rail,
    counterparty: payerWallet?.displayName ?? '',
    counterpartyWalletId: payerWalletId,
    note: invoice.note,
    centsPerBtc: paidSats === null ? null : charge.centsPerBtc,
    externalRef: invoice.paymentHash,
    createdAt: paidAt,
  });
  await dbTransaction
    .insertInto('sales')
    .values({ id, businessId, terminalId, cashierId, transactionId, payerWalletId, paidSats, paidAt })
    .execute();
  await addToHourlySales(dbTransaction, charge, paidAt);
  return transactionId;
}
