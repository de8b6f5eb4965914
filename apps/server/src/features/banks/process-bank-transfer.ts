import { isDeepStrictEqual } from 'node:util';
import type { ErrorCode } from '@wallet/api';
import type { Context } from '../../context.ts';
import { decryptData } from '../../crypto/encryption.ts';
import { type NetworkTransfer, type TransferOrder, transferOrderSchema } from '../../gateways/bank/bank-gateway.ts';
import type { PaymentAttempt, PaymentProcessor } from '../../jobs/pending-payments.ts';
import { findOrSubmitOrder } from '../../jobs/submit-order.ts';
import { abandonDollarTransfer, completeDollarTransfer } from '../dollar-transfers/index.ts';

const FAILURE_CODES = new Map<unknown, ErrorCode>([
  ['insufficientFunds', 'bank_insufficient_funds'],
  ['accountClosed', 'bank_account_closed'],
  ['limitExceeded', 'bank_limit_exceeded'],
]);

export async function loadOrder({ database, config }: Context, transactionId: string): Promise<TransferOrder> {
  const { encryptedAccountNumber, ...order } = await database
    .selectFrom('bankTransfers')
    .innerJoin('bankAccounts', 'bankAccounts.id', 'bankTransfers.bankAccountId')
    .select(['bankTransfers.id', 'type', 'usdCents', 'bankName', 'accountType', 'encryptedAccountNumber'])
    .where('bankTransfers.id', '=', transactionId)
    .executeTakeFirstOrThrow();
  return { ...order, accountNumber: decryptData(config.encryptionKey, encryptedAccountNumber).toString() };
}

export function isSameOrder(transfer: NetworkTransfer, order: TransferOrder): boolean {
  return isDeepStrictEqual(transferOrderSchema.parse(transfer), order);
}

/** Submits a transfer, or queries one that may have been submitted, and books the result if it is final. */
async function processBankTransfer(context: Context, attempt: PaymentAttempt): Promise<void> {
  const { transactionId } = attempt;
  const { database, gateways, clock, logger } = context;
  const order = await loadOrder(context, transactionId);
  const transfer = await findOrSubmitOrder(database, attempt, {
    feature: 'bank',
    findRecord: () => gateways.bank.findTransfer(order.id),
    submitOrder: () => gateways.bank.submitTransfer(order),
  });
  if (!transfer) {
    return;
  }

  if (!isSameOrder(transfer, order)) {
    logger.error({ transactionId }, 'the bank reported another account or amount; the transfer stays pending');
    return;
  }
  if (transfer.status === 'completed') {
    await database.transaction().execute((dbTransaction) =>
      completeDollarTransfer(dbTransaction, order, {
        rail: 'bank',
        movedCents: order.usdCents,
        externalRef: transfer.reference ?? undefined,
        completedAt: clock.getNow(),
      }),
    );
  } else if (transfer.status === 'failed') {
    await database.transaction().execute((dbTransaction) =>
      abandonDollarTransfer(dbTransaction, order, {
        status: 'failed',
        failureReason: FAILURE_CODES.get(transfer.reason) ?? 'bank_rejected',
        abandonedAt: clock.getNow(),
      }),
    );
  }
}

export const BANK_TRANSFER_PROCESSOR: PaymentProcessor = { name: 'bankTransfer', processPayment: processBankTransfer };
