import { hasErrorCode } from '@wallet/api';
import { QUOTE_LIFETIME_SECONDS } from '@wallet/domain';
import { useIsBefore, useRemainingSeconds } from '../../api/countdown.ts';

/** Returns the seconds for which a quote is still valid, and their share of its lifetime. */
export function useQuoteCountdown(expiresAt: string): { seconds: number; fraction: number } {
  // The estimate of the server's time can lag by up to a second.
  const seconds = Math.min(useRemainingSeconds(expiresAt), QUOTE_LIFETIME_SECONDS);
  return { seconds, fraction: seconds / QUOTE_LIFETIME_SECONDS };
}

/** `expiresAt` is undefined for a payment with no quote. `error` is the rejection of the previous attempt. */
export function useIsQuoteExpired(expiresAt: string | undefined, error: unknown): boolean {
  const isOverdue = !useIsBefore(expiresAt) && expiresAt !== undefined;
  return isOverdue || hasErrorCode(error, 'quote_expired', 'quote_not_found');
}
