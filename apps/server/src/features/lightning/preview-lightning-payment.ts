import type { TransferPreview, TransferPreviewRequest } from '@wallet/api';
import { getBalance, type LightningInvoiceDestination } from '@wallet/domain';
import type { Context } from '../../context.ts';
import { getWalletBalances } from '../../ledger/accounts.ts';
import { getSendAllAmount } from '../../ledger/payment-amount.ts';
import {
  convertFromSatsRoundingUp,
  getCurrentPricing,
  quotePricing,
  sanitizeDescription,
  selectAmounts,
  toPreviewAmounts,
} from '../bitcoin/index.ts';
import { getReceiveCurrency } from '../invoices/index.ts';
import { getFeeLimitSats, probeFeeLimitSats } from './fee-limit.ts';
import { inspectInvoice } from './inspect-invoice.ts';

export async function previewLightningPayment(
  context: Context,
  walletId: string,
  request: TransferPreviewRequest,
  destination: LightningInvoiceDestination,
): Promise<TransferPreview> {
  const { database } = context;
  const invoice = await inspectInvoice(context, walletId, destination);
  const { amountMsat, ownInvoice } = invoice;
  const balance = getBalance(await getWalletBalances(database, walletId), request.currency);
  const recipientCurrency = await getReceiveCurrency(database, ownInvoice);
  const isSendAll = request.sendAll && amountMsat === null;

  const initialPricing = await getCurrentPricing(context, request.currency, recipientCurrency);
  const estimate = selectAmounts(initialPricing, amountMsat, isSendAll ? getSendAllAmount(balance, 0) : request.amount);
  const probedSats = estimate.amount <= balance ? await probeFeeLimitSats(context, walletId, invoice) : 0;

  // The recipient can delay the probe, which must not extend the time for which a rate is locked.
  const pricing = await getCurrentPricing(context, request.currency, recipientCurrency);
  const feeAmount = convertFromSatsRoundingUp(pricing, getFeeLimitSats(invoice, estimate.amountSats, probedSats));
  const amounts = selectAmounts(pricing, amountMsat, isSendAll ? getSendAllAmount(balance, feeAmount) : request.amount);
  return {
    ...toPreviewAmounts(pricing, amounts, feeAmount),
    ...(await quotePricing(context, walletId, pricing, amounts.amount + feeAmount)),
    rail: 'lightning',
    isInApp: ownInvoice !== undefined,
    description: sanitizeDescription(destination.description),
    expiresAt: destination.expiresAt.toISOString(),
  };
}
