import { ApiResponseError, hasErrorCode, type Pause } from '@wallet/api';
import type { PausableFeature } from '@wallet/domain';

/** Returns the operator's pause that caused `error`, if one did. */
export function getPause(error: unknown): Pause | undefined {
  if (!hasErrorCode(error, 'feature_paused') || !error.details.feature) {
    return undefined;
  }
  const { feature, reasonEn = '', reasonEs = '' } = error.details;
  return { feature, reason: { en: reasonEn, es: reasonEs } };
}

/** Returns the feature that caused `error`, if a payment that does not use it can still succeed. */
export function getUnavailableFeature(error: unknown): PausableFeature | undefined {
  return hasErrorCode(error, 'rate_unavailable', 'conversion_limit_exceeded', 'conversion_capacity_exceeded')
    ? 'conversion'
    : getPause(error)?.feature;
}

/** Returns true if the same request would be rejected again. */
export function isPermanentFailure(error: unknown): boolean {
  return error instanceof ApiResponseError && error.status < 500 && error.status !== 429;
}

export function isDuplicatePayment(error: unknown): boolean {
  return hasErrorCode(error, 'invoice_already_paid', 'invoice_payment_pending');
}
