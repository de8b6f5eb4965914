import type { Language, PausableFeature } from '@wallet/domain';

/** Machine-readable values that accompany some error codes. */
export interface ErrorDetails {
  field?: string;
  lineNumber?: number;
  minimumSats?: number;
  maximumSats?: number;
  remainingAttempts?: number;
  remainingCents?: number;
  retryAfterSeconds?: number;
  lockedUntil?: string;
  /** The paused feature, and the operator's reason in each language. */
  feature?: PausableFeature;
  reasonEn?: string;
  reasonEs?: string;
}

type MessageTemplate = string | ((details: ErrorDetails) => string);

/** The HTTP status of an error code, and the message that the user sees in each language. */
export type ErrorDefinition = { status: number } & Record<Language, MessageTemplate>;

export type ErrorDefinitions = Record<string, ErrorDefinition>;

export function formatRetryDelay({ retryAfterSeconds = 0 }: ErrorDetails): string {
  const minuteCount = Math.max(1, Math.ceil(retryAfterSeconds / 60));
  return minuteCount > 60 ? `${Math.ceil(minuteCount / 60)} h` : `${minuteCount} min`;
}
