import type { Transaction } from '@wallet/api';
import type { OnchainDestination } from '@wallet/domain';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { insertPendingPayment, runPaymentAttempt } from '../../jobs/pending-payments.ts';
import { getWalletBalances } from '../../ledger/accounts.ts';
import { executePaymentOnce } from '../../ledger/idempotency.ts';
import { requireTransaction } from '../../ledger/transactions.ts';
import {
  assertAboveDust,
  assertBitcoinBalance,
  buildSendRow,
  reserveExternalSend,
  selectAmountSats,
  type SendRow,
  type TransferOperation,
} from '../bitcoin/index.ts';
import { assertOtherWallet, findInvoiceBy, type InvoiceRow, lockInvoice, payInLedger } from '../invoices/index.ts';
import { REQUIRED_CONFIRMATION_COUNT } from './confirmations.ts';
import { DEFAULT_SPEED, estimateFees, TARGET_BLOCK_COUNTS } from './fees.ts';
import { WITHDRAWAL_PROCESSOR } from './process-withdrawal.ts';
import { assertWithdrawalCapacity } from './withdrawals.ts';

/** An address keeps receiving after its invoice is paid or has expired, as it does on the chain. */
async function payOwnAddress(
  context: Context,
  operation: TransferOperation,
  invoice: InvoiceRow,
  send: SendRow,
): Promise<void> {
  assertOtherWallet(invoice, send.walletId);
  await executePaymentOnce(context, operation, async (dbTransaction) => {
    await lockInvoice(dbTransaction, invoice.id);
    return payInLedger(dbTransaction, invoice, send);
  });
}

async function startWithdrawal(
  context: Context,
  operation: TransferOperation,
  destination: OnchainDestination,
  send: SendRow,
): Promise<void> {
  const { speed = DEFAULT_SPEED, feeAmount, maxFeeAmount = 0 } = operation.request;
  assertAboveDust(send.amount, destination.addressType);
  const { btcSats: balanceSats } = await getWalletBalances(context.database, send.walletId);
  const estimates = await estimateFees(context, { destination, amountSats: send.amount, balanceSats });
  const { feeSats, satsPerKw } = estimates[speed];
  const approvedFeeSats = feeAmount ?? maxFeeAmount;
  if (feeSats > approvedFeeSats) {
    throw new ApiError('fee_changed', `feeSats=${feeSats} exceeds approvedFeeSats=${approvedFeeSats}`);
  }

  await executePaymentOnce(context, operation, async (dbTransaction) => {
    const transaction = await reserveExternalSend(dbTransaction, {
      ...send,
      feeAmount: feeAmount ?? feeSats,
      confirmationCount: 0,
      requiredConfirmationCount: REQUIRED_CONFIRMATION_COUNT,
    });
    await assertWithdrawalCapacity(dbTransaction, send.walletId);
    await dbTransaction
      .insertInto('onchainWithdrawals')
      .values({
        transactionId: send.id,
        address: destination.address,
        satsPerKw,
        targetBlockCount: TARGET_BLOCK_COUNTS[speed],
        status: 'unsigned',
      })
      .execute();
    await insertPendingPayment(dbTransaction, WITHDRAWAL_PROCESSOR, send.id, send.createdAt);
    return transaction;
  });
  // The request runs the first attempt, so that its response has the txid.
  await runPaymentAttempt(context, [WITHDRAWAL_PROCESSOR], send.id);
}

/** Pays an address: in the ledger if it is another user's deposit address, and otherwise on the chain. */
export async function sendOnchainPayment(
  context: Context,
  operation: TransferOperation,
  destination: OnchainDestination,
): Promise<Transaction> {
  assertBitcoinBalance(operation.request.currency);
  const amount = selectAmountSats(destination.amountMsat, operation.request.amount);
  const send = await buildSendRow(context, operation, destination, amount);

  const ownInvoice = await findInvoiceBy(context.database, 'address', destination.address);
  if (ownInvoice) {
    await payOwnAddress(context, operation, ownInvoice, send);
  } else {
    await startWithdrawal(context, operation, destination, send);
  }
  return requireTransaction(context.database, send.id);
}
