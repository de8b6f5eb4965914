import type { ErrorCode } from '@wallet/api';
import { type Balances, convertRoundingUp, validateCashAmount } from '@wallet/domain';
import type { DollarTransferDraft } from '../../routes/dollar-transfers.ts';

/** What the phone knows so far. The server checks the rest. */
interface KnownValues {
  balances: Balances | undefined;
  remainingCents: number | undefined;
  centsPerBtc: number | null;
}

type AmountCheck =
  | { result: 'valid' }
  | { result: 'invalid'; errorCode: ErrorCode }
  | { result: 'needsConversion'; shortfallCents: number };

export function hasOnlySats(balances: Balances | undefined): boolean {
  return balances?.usdCents === 0 && balances.btcSats > 0;
}

export function checkAmount(
  { type, target, usdCents }: DollarTransferDraft,
  { balances, remainingCents = Infinity, centsPerBtc }: KnownValues,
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
