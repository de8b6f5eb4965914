import type { LatestRate, StandingPriceRequest } from '@wallet/api';
import { toCentsPerBtc } from '@wallet/domain';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { getLatestRate, recordRateInput } from '../rates/index.ts';

export async function setStandingPrice(context: Context, { usdPerBtc }: StandingPriceRequest): Promise<LatestRate> {
  const centsPerBtc = toCentsPerBtc(usdPerBtc);
  const createdAt = context.clock.getNow();
  // A refused price is committed too, because it marks the rate stale.
  const { isApplied } = await context.database
    .transaction()
    .execute((dbTransaction) => recordRateInput(dbTransaction, { source: 'standingPrice', centsPerBtc, createdAt }));
  if (!isApplied) {
    throw new ApiError(
      'rate_step_too_large',
      `centsPerBtc=${centsPerBtc} is an implausible step from the current rate`,
    );
  }
  return getLatestRate(context);
}
