import type { ChainTransaction } from '../../gateways/lnd/chain.ts';

export const REQUIRED_CONFIRMATION_COUNT = 2;
const COINBASE_MATURITY = 100;
/** Beyond this count, a history row no longer changes with each block. */
const MAX_REPORTED_CONFIRMATION_COUNT = 6;

export function getRequiredConfirmationCount({ isCoinbase }: ChainTransaction): number {
  return isCoinbase ? COINBASE_MATURITY : REQUIRED_CONFIRMATION_COUNT;
}

export function hasRequiredConfirmations(transaction: ChainTransaction): boolean {
  return transaction.confirmationCount >= getRequiredConfirmationCount(transaction);
}

export function getReportedConfirmationCount(transaction: ChainTransaction): number {
  const maxCount = Math.max(MAX_REPORTED_CONFIRMATION_COUNT, getRequiredConfirmationCount(transaction));
  return Math.min(transaction.confirmationCount, maxCount);
}
