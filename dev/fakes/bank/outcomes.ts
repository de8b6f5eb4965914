/**
 * What the fake bank does with an account's next transfers. `delay` keeps them pending until they are decided.
 * `dropResponse` executes them and closes the connection; `dropRequest` closes it first.
 */
export const BANK_OUTCOMES = ['complete', 'reject', 'delay', 'dropResponse', 'dropRequest'] as const;
export type BankOutcome = (typeof BANK_OUTCOMES)[number];

export const REJECTION_REASONS = ['accountClosed', 'insufficientFunds', 'limitExceeded', 'other'] as const;
export type RejectionReason = (typeof REJECTION_REASONS)[number];
