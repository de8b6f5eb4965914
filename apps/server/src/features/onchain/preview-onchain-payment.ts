import type { FeeOption, OnchainSpeed, TransferPreview, TransferPreviewRequest } from '@wallet/api';
import type { OnchainDestination } from '@wallet/domain';
import type { Context } from '../../context.ts';
import { getWalletBalances } from '../../ledger/accounts.ts';
import { getSendAllAmount } from '../../ledger/payment-amount.ts';
import { assertAboveDust, assertBitcoinBalance, selectAmountSats } from '../bitcoin/index.ts';
import { assertOtherWallet, findInvoiceBy } from '../invoices/index.ts';
import { DEFAULT_SPEED, estimateFee, TARGET_BLOCK_COUNTS } from './fees.ts';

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

  async function buildFeeOption(speed: OnchainSpeed): Promise<FeeOption> {
    const { feeSats } = await estimateFee(context, { destination, amountSats, balanceSats, speed });
    const amount = isSendAll ? Math.max(0, amountSats - feeSats) : amountSats;
    return { speed, amount, feeAmount: feeSats, estimatedMinutes: TARGET_BLOCK_COUNTS[speed] * MINUTES_PER_BLOCK };
  }

  const [fast, standard, slow] = await Promise.all([
    buildFeeOption('fast'),
    buildFeeOption('standard'),
    buildFeeOption('slow'),
  ]);
  const { amount, feeAmount } = { fast, standard, slow }[request.speed ?? DEFAULT_SPEED];
  assertAboveDust(amount, addressType);
  return { rail: 'onchain', address, isInApp: false, amount, feeAmount, feeOptions: [fast, standard, slow] };
}
