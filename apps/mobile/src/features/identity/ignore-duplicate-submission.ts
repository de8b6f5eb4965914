import { hasErrorCode } from '@wallet/api';

/** Rethrows `error` unless it reports that an earlier attempt succeeded, whose response was lost. */
export function ignoreDuplicateSubmission(error: unknown): void {
  if (!hasErrorCode(error, 'kyc_already_submitted', 'recovery_already_submitted')) {
    throw error;
  }
}
