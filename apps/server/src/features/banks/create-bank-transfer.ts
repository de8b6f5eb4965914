import type { BankTransferRequest, Transaction } from '@wallet/api';
import { authorizePayment } from '../../auth/authorize-payment.ts';
import type { Session } from '../../auth/sessions.ts';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { addPendingPayment } from '../../jobs/pending-payments.ts';
import { executePaymentOnce } from '../../ledger/idempotency.ts';
import { startDollarTransfer } from '../dollar-transfers/index.ts';
import { BANK_TRANSFER_PROCESSOR } from './process-bank-transfer.ts';

/** Creates a pending transfer. The worker submits it to the bank only after its reservation has committed. */
export async function createBankTransfer(
  context: Context,
  session: Session,
  request: BankTransferRequest,
): Promise<Transaction> {
  const { id, bankAccountId, type, usdCents } = request;
  const walletId = await authorizePayment(context, session, request, 'bank');

  const operation = { name: 'bankTransfer', callerId: session.userId, request };
  return executePaymentOnce(context, operation, async (dbTransaction) => {
    const { bankName, maskedAccountNumber } = await dbTransaction
      .selectFrom('bankAccounts')
      .select(['bankName', 'maskedAccountNumber'])
      .where('id', '=', bankAccountId)
      .where('walletId', '=', walletId)
      .where('removedAt', 'is', null)
      .executeTakeFirstOrThrow(
        () => new ApiError('not_found', `walletId=${walletId} has no bankAccountId=${bankAccountId}`),
      );

    const createdAt = context.clock.getNow();
    const transaction = await startDollarTransfer(dbTransaction, request, {
      rail: 'bank',
      walletId,
      counterparty: `${bankName} ${maskedAccountNumber}`,
      createdAt,
    });
    await dbTransaction.insertInto('bankTransfers').values({ id, bankAccountId, type, usdCents }).execute();
    await addPendingPayment(dbTransaction, BANK_TRANSFER_PROCESSOR, id, createdAt);
    return transaction;
  });
}
