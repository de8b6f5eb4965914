export const REJECTION_REASONS = ['accountClosed', 'insufficientFunds', 'limitExceeded', 'other'] as const;
export type RejectionReason = (typeof REJECTION_REASONS)[number];
