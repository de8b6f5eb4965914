import type { ChargePreview, TransferPreview, TransferPreviewRequest } from '@wallet/api';
import { convertRoundingUp } from '@wallet/domain';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { requireFixedAmount } from '../../ledger/payment-amount.ts';
import { checkConversionCapacity, issuePaymentQuote, type PreviewQuote } from '../conversions/index.ts';
import { findFreshCentsPerBtc } from '../rates/index.ts';
import { toRecipient } from '../wallets/index.ts';
import type { PayableCharge } from './payable-charge.ts';

function listPaymentOptions(usdCents: number, centsPerBtc: number | null): ChargePreview['paymentOptions'] {
  const dollarOption = { currency: 'USD', amount: usdCents } as const;
  return centsPerBtc === null
    ? [dollarOption]
    : [dollarOption, { currency: 'BTC', amount: convertRoundingUp(usdCents, 'USD', centsPerBtc) }];
}

/** A Lightning charge has locked `centsPerBtc` already. For a dollar charge, a quote does. */
async function priceChargeInSats(
  context: Context,
  walletId: string,
  { charge: { usdCents }, lightningInvoice }: PayableCharge,
  centsPerBtc: number | null,
): Promise<PreviewQuote & Pick<TransferPreview, 'amount' | 'counterAmount'>> {
  if (centsPerBtc === null) {
    throw new ApiError('rate_unavailable', 'currency=BTC needs a fresh rate to pay a dollar charge');
  }
  const amount = convertRoundingUp(usdCents, 'USD', centsPerBtc);
  if (lightningInvoice) {
    return { amount };
  }
  const terms = { walletId, direction: 'btcToUsd', inputAmount: amount, outputAmount: usdCents, centsPerBtc } as const;
  await checkConversionCapacity(context, context.database, terms);
  return { amount, counterAmount: usdCents, ...(await issuePaymentQuote(context, terms)) };
}

export async function previewChargePayment(
  context: Context,
  walletId: string,
  request: TransferPreviewRequest,
  payable: PayableCharge,
): Promise<TransferPreview> {
  const { invoice, charge, business } = payable;
  const { usdCents } = charge;
  const centsPerBtc = charge.centsPerBtc ?? (await findFreshCentsPerBtc(context.database, context.clock.getNow()));
  const price =
    request.currency === 'USD'
      ? { amount: usdCents }
      : await priceChargeInSats(context, walletId, payable, centsPerBtc);

  const expiresAt = invoice.expiresAt.toISOString();
  const paymentOptions = listPaymentOptions(usdCents, centsPerBtc);
  const preview = {
    ...price,
    amount: requireFixedAmount(price.amount, request.amount),
    feeAmount: 0,
    charge: { businessName: business.displayName, usdCents, note: invoice.note, expiresAt, paymentOptions },
  };
  return payable.lightningInvoice
    ? { ...preview, rail: 'lightning', isInApp: true, description: invoice.note, expiresAt }
    : { ...preview, rail: 'internal', recipient: toRecipient(business, { isFirstPayment: false }) };
}
