import { isDeepStrictEqual } from 'node:util';
import type { ErrorCode } from '@wallet/api';
import type { Context } from '../../context.ts';
import type { DbTransaction } from '../../database/create-database.ts';
import { type AuthorityPayment, type TaxOrder, taxOrderSchema } from '../../gateways/tax/tax-gateway.ts';
import { getSystemAccount } from '../../ledger/accounts.ts';
import { releaseReservation, settleReservation } from '../../ledger/reservations.ts';
import { readTaxId } from '../businesses/index.ts';

export type TaxOutcome = { status: 'completed'; reference?: string } | { status: 'failed'; failureReason: ErrorCode };

export async function loadOrder({ database, config }: Context, id: string): Promise<TaxOrder> {
  const row = await database.selectFrom('taxPayments').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  const { formNumber, period, amountDueCents } = row;
  return { id, taxId: readTaxId(config, row), formNumber, period, amountCents: amountDueCents };
}

export function isSameOrder(payment: AuthorityPayment, order: TaxOrder): boolean {
  return isDeepStrictEqual(taxOrderSchema.parse(payment), order);
}

/** Books the final `outcome` of `order`. Returns false if the payment had already ended. */
export async function closeTaxPayment(
  dbTransaction: DbTransaction,
  order: TaxOrder,
  outcome: TaxOutcome,
  closedAt: Date,
): Promise<boolean> {
  const transactionId = order.id;
  const wasOpen =
    outcome.status === 'completed'
      ? await settleReservation(dbTransaction, {
          transactionId,
          clearingAccount: getSystemAccount('tax', 'USD'),
          amount: order.amountCents,
          feeAmount: 0,
          externalRef: outcome.reference,
          settledAt: closedAt,
        })
      : await releaseReservation(dbTransaction, { ...outcome, transactionId, releasedAt: closedAt });
  if (wasOpen) {
    await dbTransaction.updateTable('taxPayments').set({ status: outcome.status }).where('id', '=', order.id).execute();
  }
  return wasOpen;
}
