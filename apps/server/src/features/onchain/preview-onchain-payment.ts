import type { FeeOption, OnchainSpeed, TransferPreview, TransferPreviewRequest } from '@wallet/api';
import { getBalance, type OnchainDestination } from '@wallet/domain';
import type { Context } from '../../context.ts';
import { getWalletBalances } from '../../ledger/accounts.ts';
import { getSendAllAmount } from '../../ledger/payment-amount.ts';
import {
  assertAboveDust,
  convertFromSatsRoundingUp,
  convertToSatsRoundingDown,
  getCurrentPricing,
  quotePricing,
  selectAmounts,
  toPreviewAmounts,
} from '../bitcoin/index.ts';
import { assertPayableBy, findInvoiceBy, getReceiveCurrency } from '../invoices/index.ts';
import { DEFAULT_SPEED, estimateFees, TARGET_BLOCK_COUNTS } from './fees.ts';

const MINUTES_PER_BLOCK = 10;

export async function previewOnchainPayment(
  context: Context,
  walletId: string,
  request: TransferPreviewRequest,
  destination: OnchainDestination,
): Promise<TransferPreview> {
  const { database } = context;
  const { address, addressType, amountMsat } = destination;
  const ownInvoice = await findInvoiceBy(database, 'address', address);
  const pricing = await getCurrentPricing(context, request.currency, await getReceiveCurrency(database, ownInvoice));
  const balance = getBalance(await getWalletBalances(database, walletId), request.currency);
  const isSendAll = request.sendAll && amountMsat === null;
  const amounts = selectAmounts(pricing, amountMsat, isSendAll ? getSendAllAmount(balance, 0) : request.amount);

  if (ownInvoice) {
    await assertPayableBy(database, ownInvoice, walletId);
    const quote = await quotePricing(context, walletId, pricing, amounts.amount);
    return {
      rail: 'onchain',
      address,
      isInApp: true,
      feeOptions: [],
      ...toPreviewAmounts(pricing, amounts, 0),
      ...quote,
    };
  }

  const balanceSats = convertToSatsRoundingDown(pricing, balance);
  const estimates = await estimateFees(context, { destination, amountSats: amounts.amountSats, balanceSats });

  function buildFeeOption(speed: OnchainSpeed): FeeOption {
    const feeAmount = convertFromSatsRoundingUp(pricing, estimates[speed].feeSats);
    const amount = Math.max(0, balance - feeAmount);
    const sentAmounts = isSendAll ? { amount, amountSats: convertToSatsRoundingDown(pricing, amount) } : amounts;
    const estimatedMinutes = TARGET_BLOCK_COUNTS[speed] * MINUTES_PER_BLOCK;
    return { ...toPreviewAmounts(pricing, sentAmounts, feeAmount), speed, estimatedMinutes };
  }

  const [fast, standard, slow] = [buildFeeOption('fast'), buildFeeOption('standard'), buildFeeOption('slow')];
  // With Send all, the amount depends on the speed. Review opens if the cheapest one leaves enough.
  assertAboveDust(slow.counterAmount ?? slow.amount, addressType);
  const quote = await quotePricing(
    context,
    walletId,
    pricing,
    slow.amount + slow.feeAmount,
    fast.amount + fast.feeAmount,
  );
  const { amount, feeAmount, counterAmount } = { fast, standard, slow }[request.speed ?? DEFAULT_SPEED];
  const feeOptions = [fast, standard, slow];
  return { rail: 'onchain', address, isInApp: false, amount, feeAmount, counterAmount, feeOptions, ...quote };
}
