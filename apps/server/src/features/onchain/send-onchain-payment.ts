import type { Transaction } from '@wallet/api';
import { getBalance, type OnchainDestination } from '@wallet/domain';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { insertPendingPayment, runPaymentAttempt } from '../../jobs/pending-payments.ts';
import { getWalletBalances } from '../../ledger/accounts.ts';
import { executePaymentOnce } from '../../ledger/idempotency.ts';
import { requireTransaction } from '../../ledger/transactions.ts';
import {
  assertAboveDust,
  buildSendRow,
  consumePricingQuote,
  convertFromSatsRoundingUp,
  convertToSatsRoundingDown,
  getQuotedPricing,
  reserveExternalSend,
  selectAmounts,
  type TransferOperation,
} from '../bitcoin/index.ts';
import {
  assertPayableBy,
  findInvoiceBy,
  getReceiveCurrency,
  type InvoiceRow,
  lockInvoice,
  payInvoiceInLedger,
} from '../invoices/index.ts';
import { REQUIRED_CONFIRMATION_COUNT } from './confirmations.ts';
import { DEFAULT_SPEED, estimateFees, TARGET_BLOCK_COUNTS } from './fees.ts';
import { WITHDRAWAL_PROCESSOR } from './process-withdrawal.ts';
import { assertWithdrawalCapacity } from './withdrawals.ts';

/** An address keeps receiving after its invoice is paid or has expired, as it does on the chain. */
async function payOwnAddress(
  context: Context,
  operation: TransferOperation,
  destination: OnchainDestination,
  invoice: InvoiceRow,
): Promise<void> {
  await assertPayableBy(context.database, invoice, operation.walletId);
  const receiveAs = await getReceiveCurrency(context.database, invoice);
  const pricing = await getQuotedPricing(context, operation, receiveAs);
  const amounts = selectAmounts(pricing, destination.amountMsat, operation.request.amount);
  const send = await buildSendRow(context, operation, destination, { ...amounts, pricing, feeAmount: 0 });

  await executePaymentOnce(context, operation, async (dbTransaction) => {
    await lockInvoice(dbTransaction, invoice.id);
    await consumePricingQuote(context, dbTransaction, pricing, send);
    return payInvoiceInLedger(context, dbTransaction, { ...invoice, receiveAs }, send);
  });
}

async function startWithdrawal(
  context: Context,
  operation: TransferOperation,
  destination: OnchainDestination,
): Promise<void> {
  const { walletId, request } = operation;
  const { speed = DEFAULT_SPEED, maxFeeAmount = 0 } = request;
  const pricing = await getQuotedPricing(context, operation, 'BTC');
  const { amount, amountSats } = selectAmounts(pricing, destination.amountMsat, request.amount);
  assertAboveDust(amountSats, destination.addressType);

  const balance = getBalance(await getWalletBalances(context.database, walletId), request.currency);
  const balanceSats = convertToSatsRoundingDown(pricing, balance);
  const { feeSats, satsPerKw } = (await estimateFees(context, { destination, amountSats, balanceSats }))[speed];
  const approvedFeeSats = convertToSatsRoundingDown(pricing, request.feeAmount ?? maxFeeAmount);
  if (feeSats > approvedFeeSats) {
    throw new ApiError('fee_changed', `feeSats=${feeSats} exceeds approvedFeeSats=${approvedFeeSats}`);
  }
  const feeAmount = request.feeAmount ?? convertFromSatsRoundingUp(pricing, feeSats);
  const send = await buildSendRow(context, operation, destination, { pricing, amount, amountSats, feeAmount });

  await executePaymentOnce(context, operation, async (dbTransaction) => {
    await consumePricingQuote(context, dbTransaction, pricing, send);
    const transaction = await reserveExternalSend(dbTransaction, {
      ...send,
      confirmationCount: 0,
      requiredConfirmationCount: REQUIRED_CONFIRMATION_COUNT,
    });
    await assertWithdrawalCapacity(dbTransaction, walletId);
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
  const ownInvoice = await findInvoiceBy(context.database, 'address', destination.address);
  if (ownInvoice) {
    await payOwnAddress(context, operation, destination, ownInvoice);
  } else {
    await startWithdrawal(context, operation, destination);
  }
  return requireTransaction(context.database, operation.request.id);
}
