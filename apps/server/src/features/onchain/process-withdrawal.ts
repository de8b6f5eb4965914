import { addHours } from 'date-fns/addHours';
import { findPause } from '../../auth/pauses.ts';
import type { Context } from '../../context.ts';
import type { PaymentAttempt, PaymentProcessor } from '../../jobs/pending-payments.ts';
import { getMaxSubsidySats } from './fees.ts';
import { recoverWithdrawal } from './recover-withdrawal.ts';
import { failWithdrawal, getWithdrawal, recordSignedTransaction, type Withdrawal } from './withdrawals.ts';

/** How long a withdrawal waits for the node, for confirmed coins or for the end of a pause, before it is refunded. */
const SIGNING_TIMEOUT_HOURS = 2;
/** A withdrawal is overdue this many blocks after its target. */
const GRACE_BLOCK_COUNT = 3;

/** Returns how much more than `minerFeeSats` the user's fee and the treasury's subsidy can pay together. */
function getRemainingBudgetSats({ feeAmount }: Withdrawal, minerFeeSats: number): number {
  return feeAmount + getMaxSubsidySats(feeAmount) - minerFeeSats;
}

async function signWithdrawal(context: Context, withdrawal: Withdrawal): Promise<void> {
  const { database, clock } = context;
  const { lnd } = context.gateways;
  const { transactionId, address, amount, satsPerKw } = withdrawal;
  const pause = await findPause(database, 'onchain');
  if (pause?.restorePosition) {
    return recoverWithdrawal(context, withdrawal);
  }
  if (clock.getNow() >= addHours(withdrawal.createdAt, SIGNING_TIMEOUT_HOURS)) {
    return failWithdrawal(context, withdrawal, 'bitcoin_payment_failed');
  }
  if (pause) {
    return;
  }

  const { blockHeight } = await lnd.requireSyncedNode();
  // An earlier attempt may have leased inputs and failed before it stored a transaction.
  await lnd.releaseInputs(transactionId);
  const signed = await lnd.signWithdrawal({ withdrawalId: transactionId, address, amountSats: amount, satsPerKw });
  if (getRemainingBudgetSats(withdrawal, signed.minerFeeSats) < 0) {
    return failWithdrawal(context, withdrawal, 'fee_changed');
  }

  await recordSignedTransaction(context, withdrawal, { ...signed, signedHeight: blockHeight });
}

/** The bump is a child transaction (CPFP), so the stored transaction and its txid stay valid. */
async function bumpFeeIfOverdue(
  { database, clock, gateways: { lnd } }: Context,
  withdrawal: Withdrawal,
): Promise<void> {
  const { transactionId, changeOutpoint, signedHeight, targetBlockCount, bumpedAt } = withdrawal;
  const budgetSats = getRemainingBudgetSats(withdrawal, withdrawal.minerFeeSats);
  // LND reads a budget of 0 as half of the output's value.
  if (bumpedAt || changeOutpoint === null || signedHeight === null || budgetSats === 0) {
    return;
  }
  const { blockHeight } = await lnd.requireSyncedNode();
  if (blockHeight >= signedHeight + targetBlockCount + GRACE_BLOCK_COUNT) {
    await lnd.bumpFee(changeOutpoint, budgetSats);
    await database
      .updateTable('onchainWithdrawals')
      .set({ bumpedAt: clock.getNow() })
      .where('transactionId', '=', transactionId)
      .execute();
  }
}

/** Signs a withdrawal once, then broadcasts the stored bytes until they confirm. `scanChain` settles it. */
async function processWithdrawal(context: Context, { transactionId }: PaymentAttempt): Promise<void> {
  let withdrawal = await getWithdrawal(context.database, transactionId);
  if (withdrawal.status === 'unsigned') {
    try {
      await signWithdrawal(context, withdrawal);
    } finally {
      // Only the inputs of the stored transaction stay leased, whichever worker signed it.
      withdrawal = await getWithdrawal(context.database, transactionId);
      await context.gateways.lnd.releaseInputs(transactionId, withdrawal.inputs);
    }
  }
  if (withdrawal.status === 'signed' && withdrawal.rawTransaction && withdrawal.confirmationCount === 0) {
    await context.gateways.lnd.publishTransaction(withdrawal.rawTransaction);
    await bumpFeeIfOverdue(context, withdrawal);
  }
}

export const WITHDRAWAL_PROCESSOR: PaymentProcessor = { name: 'onchain', processPayment: processWithdrawal };
