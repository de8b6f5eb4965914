import type { RefundPreview, RefundPreviewRequest } from '@wallet/api';
import type { LightningInvoiceDestination } from '@wallet/domain';
import { assertNotPaused } from '../../auth/pauses.ts';
import type { Session } from '../../auth/sessions.ts';
import type { Context } from '../../context.ts';
import { getWalletBalances } from '../../ledger/accounts.ts';
import { createQuote } from '../conversions/index.ts';
import { getFeeLimitSats, inspectInvoice, probeFeeLimitSats } from '../lightning/index.ts';
import { requireOwnSale, type SaleRecord } from '../sales/index.ts';
import { getParty } from '../wallets/index.ts';
import {
  applyRefundRate,
  getRefundAmounts,
  type RefundAmounts,
  selectRefundDestination,
  selectRefundRate,
} from './refund-terms.ts';

async function priceLightningRefund(
  context: Context,
  sale: SaleRecord,
  usdCents: number,
  destination: LightningInvoiceDestination,
): Promise<RefundAmounts & Pick<RefundPreview, 'feeAmount'>> {
  const invoice = await inspectInvoice(context, sale.walletId, destination);
  async function getCurrentAmounts(): Promise<RefundAmounts> {
    const valuedSale = applyRefundRate(sale, await selectRefundRate(context, sale));
    return getRefundAmounts(valuedSale, usdCents, invoice.amountMsat);
  }

  // Throws for an invoice above the sale, which must not be probed.
  await getCurrentAmounts();
  const probedSats = await probeFeeLimitSats(context, sale.walletId, invoice);
  const amounts = await getCurrentAmounts();
  return { ...amounts, feeAmount: getFeeLimitSats(invoice, amounts.amount, probedSats) };
}

/** Returns what the owner reviews. If the bitcoin balance cannot cover a Lightning refund, it quotes the missing sats. */
export async function previewRefund(
  context: Context,
  session: Session,
  request: RefundPreviewRequest,
): Promise<RefundPreview> {
  const { database } = context;
  const sale = await requireOwnSale(database, session, request.saleId);
  const { walletId } = sale;
  await assertNotPaused(database, sale.refundRail);
  const destination = await selectRefundDestination(context, sale, request.destination);
  if (destination.type === 'wallet') {
    // Throws if the payer has since requested the deletion of the account.
    await getParty(database, destination.walletId);
    return { ...getRefundAmounts(sale, request.usdCents, null), rail: 'internal', feeAmount: 0, quote: null };
  }

  const price = await priceLightningRefund(context, sale, request.usdCents, destination);
  const { btcSats } = await getWalletBalances(database, walletId);
  const missingSats = price.amount + price.feeAmount - btcSats;
  const quote =
    missingSats > 0
      ? await createQuote(context, session, { walletId, direction: 'usdToBtc', outputAmount: missingSats })
      : null;
  return { ...price, rail: 'lightning', quote };
}
