import type { ErrorCode } from '@wallet/api';
import {
  type Balances,
  CASH_DENOMINATION_CENTS,
  convertRoundingUp,
  type DollarRail,
  MAX_CASH_CENTS,
  validateCashAmount,
} from '@wallet/domain';
import type { DollarTransferDraft } from '../../routes/dollar-transfers.ts';

/** A bound that has not loaded is undefined, and only the server applies it. */
interface WithdrawalBounds {
  balances: Balances | undefined;
  remainingCents: number | undefined;
}

type AmountCheck =
  | { result: 'valid' }
  | { result: 'invalid'; errorCode: ErrorCode }
  | { result: 'needsConversion'; shortfallCents: number };

export function hasOnlySats(balances: Balances | undefined): boolean {
  return balances?.usdCents === 0 && balances.btcSats > 0;
}

/** Returns the largest withdrawal that needs no conversion, or 0 until both bounds have loaded. */
export function getMaximumWithdrawalCents(rail: DollarRail, { balances, remainingCents }: WithdrawalBounds): number {
  const maximumCents = Math.min(balances?.usdCents ?? 0, remainingCents ?? 0);
  return rail === 'atm'
    ? Math.min(maximumCents - (maximumCents % CASH_DENOMINATION_CENTS), MAX_CASH_CENTS)
    : maximumCents;
}

export function checkAmount(
  { type, target, usdCents }: DollarTransferDraft,
  { balances, remainingCents = Infinity, centsPerBtc }: WithdrawalBounds & { centsPerBtc: number | null },
): AmountCheck {
  const cashError = target.rail === 'atm' && validateCashAmount(usdCents);
  if (cashError) {
    return { result: 'invalid', errorCode: cashError };
  }
  if (type === 'deposit') {
    return { result: 'valid' };
  }
  if (usdCents > remainingCents) {
    return { result: 'invalid', errorCode: 'withdrawal_limit_exceeded' };
  }
  if (!balances || usdCents <= balances.usdCents) {
    return { result: 'valid' };
  }
  if (centsPerBtc === null && hasOnlySats(balances)) {
    return { result: 'invalid', errorCode: 'rate_unavailable' };
  }
  const shortfallCents = usdCents - balances.usdCents;
  return centsPerBtc !== null && convertRoundingUp(shortfallCents, 'USD', centsPerBtc) <= balances.btcSats
    ? { result: 'needsConversion', shortfallCents }
    : { result: 'invalid', errorCode: 'insufficient_balance' };
}
