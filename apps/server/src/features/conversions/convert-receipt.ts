import type { ErrorCode } from '@wallet/api';
import { convertRoundingDown } from '@wallet/domain';
import type { Context } from '../../context.ts';
import type { DbTransaction } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import type { ReceiptConversion } from '../../ledger/transactions.ts';
import { findFreshCentsPerBtc } from '../rates/index.ts';
import { checkConversionCapacity, countConversion, lockConversionLimits } from './conversion-limits.ts';

const UNCONVERTED_REASONS: Partial<Record<ErrorCode, ErrorCode>> = {
  conversion_limit_exceeded: 'receipt_limit_exceeded',
  feature_paused: 'receipt_conversion_paused',
};

/**
 * Prices `amountSats` that `walletId` receives as dollars, and counts them towards the conversion limits.
 * Returns the fields that make the receipt's history row a dollar row, or the reason why it stays in bitcoin.
 */
export async function convertReceipt(
  context: Context,
  dbTransaction: DbTransaction,
  walletId: string,
  amountSats: number,
  now: Date,
): Promise<ReceiptConversion> {
  const centsPerBtc = await findFreshCentsPerBtc(dbTransaction, now);
  if (centsPerBtc === null) {
    return { unconvertedReason: 'receipt_rate_unavailable' };
  }
  const usdCents = convertRoundingDown(amountSats, 'BTC', centsPerBtc);
  if (usdCents === 0) {
    return { unconvertedReason: 'receipt_too_small' };
  }

  const conversion = { walletId, direction: 'btcToUsd', inputAmount: amountSats, outputAmount: usdCents } as const;
  await lockConversionLimits(dbTransaction, walletId, now);
  try {
    await checkConversionCapacity(context, dbTransaction, conversion, { now });
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    return { unconvertedReason: UNCONVERTED_REASONS[error.code] ?? 'receipt_capacity_exceeded' };
  }
  await countConversion(dbTransaction, conversion, now);
  return { currency: 'USD', amount: usdCents, counterAmount: amountSats, centsPerBtc };
}
