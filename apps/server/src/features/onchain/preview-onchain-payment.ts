import type { FeeOption, OnchainSpeed, TransferPreview, TransferPreviewRequest } from '@wallet/api';
import type { OnchainDestination } from '@wallet/domain';
import type { Context } from '../../context.ts';
import { getWalletBalances } from '../../ledger/accounts.ts';
import { getSendAllAmount } from '../../ledger/payment-amount.ts';
import { assertAboveDust, assertBitcoinBalance, selectAmountSats } from '../bitcoin/index.ts';
import { assertOtherWallet, findInvoiceBy } from '../invoices/index.ts';
import { DEFAULT_SPEED, estimateFees, TARGET_BLOCK_COUNTS } from './fees.ts';

const MINUTES_PER_BLOCK = 10;

export async function previewOnchainPayment(
  context: Context,
  walletId: string,
  request: TransferPreviewRequest,
  destination: OnchainDestination,
): Promise<TransferPreview> {
  assertBitcoinBalance(request.currency);
  const { address, addressType, amountMsat } = destination;
  const { btcSats: balanceSats } = await getWalletBalances(context.database, walletId);
  const isSendAll = request.sendAll && amountMsat === null;
  const amountSats = isSendAll ? getSendAllAmount(balanceSats, 0) : selectAmountSats(amountMsat, request.amount);

  const ownInvoice = await findInvoiceBy(context.database, 'address', address);
  if (ownInvoice) {
    assertOtherWallet(ownInvoice, walletId);
    return { rail: 'onchain', address, isInApp: true, amount: amountSats, feeAmount: 0, feeOptions: [] };
  }

  const estimates = await estimateFees(context, { destination, amountSats, balanceSats });

  function buildFeeOption(speed: OnchainSpeed): FeeOption {
    const { feeSats } = estimates[speed];
    const amount = isSendAll ? Math.max(0, amountSats - feeSats) : amountSats;
    return { speed, amount, feeAmount: feeSats, estimatedMinutes: TARGET_BLOCK_COUNTS[speed] * MINUTES_PER_BLOCK };
  }

  const { amount, feeAmount } = buildFeeOption(request.speed ?? DEFAULT_SPEED);
  // With Send all, the amount depends on the speed. Review opens if the cheapest one leaves enough.
  assertAboveDust(buildFeeOption('slow').amount, addressType);
  const feeOptions = [buildFeeOption('fast'), buildFeeOption('standard'), buildFeeOption('slow')];
  return { rail: 'onchain', address, isInApp: false, amount, feeAmount, feeOptions };
}
