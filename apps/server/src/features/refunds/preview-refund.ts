import type { RefundPreview, RefundPreviewRequest } from '@wallet/api';
import { assertNotPaused } from '../../auth/pauses.ts';
import type { Session } from '../../auth/sessions.ts';
import type { Context } from '../../context.ts';
import { getWalletBalances } from '../../ledger/accounts.ts';
import { createQuote } from '../conversions/index.ts';
import { previewLightningPayment } from '../lightning/index.ts';
import { requireOwnSale } from '../sales/index.ts';
import {
  applyRefundRate,
  getRefundAmounts,
  getRefundRail,
  selectRefundDestination,
  selectRefundRate,
} from './refund-terms.ts';

/** Returns what the owner reviews. If the bitcoin balance cannot cover a Lightning refund, it quotes the missing sats. */
export async function previewRefund(
  context: Context,
  session: Session,
  request: RefundPreviewRequest,
): Promise<RefundPreview> {
  const sale = await requireOwnSale(context.database, session, request.saleId);
  const { walletId } = sale;
  await assertNotPaused(context.database, getRefundRail(sale));
  const destination = await selectRefundDestination(context, sale, request.destination);
  if (destination.type === 'wallet') {
    return { ...getRefundAmounts(sale, request.usdCents, null), rail: 'internal', feeAmount: 0, quote: null };
  }

  const valuedSale = applyRefundRate(sale, await selectRefundRate(context, sale));
  const amounts = getRefundAmounts(valuedSale, request.usdCents, destination.amountMsat);
  const payment = { ...amounts, destination: destination.paymentRequest };
  const { feeAmount } = await previewLightningPayment(context, walletId, payment, destination);
  const { btcSats } = await getWalletBalances(context.database, walletId);
  const missingSats = amounts.amount + feeAmount - btcSats;
  const quote =
    missingSats > 0
      ? await createQuote(context, session, { walletId, direction: 'usdToBtc', outputAmount: missingSats })
      : null;
  return { ...amounts, rail: 'lightning', feeAmount, quote };
}
