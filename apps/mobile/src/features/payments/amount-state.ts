import { convertRoundingDown, convertRoundingUp, type Currency, getOtherCurrency } from '@wallet/domain';
import type { KeypadKey } from '../../ui/Keypad.tsx';
import { applyKey, readAmount, toAmountText } from './amount-text.ts';

// In this module, `centsPerBtc` is null unless the rate is fresh.

export interface AmountState {
  /** The balance that the amount is in. */
  currency: Currency;
  /** The unit that the user types in. */
  unit: Currency;
  text: string;
  /** The amount before a unit switch. It applies until the next key, so that switching never changes it by rounding. */
  exactAmount: number | null;
  /** True from entering the whole balance until the next key. */
  isMaximum: boolean;
}

export function buildAmountState(amount: number, currency: Currency): AmountState {
  return { currency, unit: currency, text: toAmountText(amount, currency), exactAmount: null, isMaximum: false };
}

/** Returns the cents or sats of `currency`. An amount in the other unit is a fixed output, so its cost rounds up. */
export function getAmount({ currency, unit, text, exactAmount }: AmountState, centsPerBtc: number | null): number {
  const typedAmount = readAmount(text, unit);
  if (unit === currency) {
    return typedAmount;
  }
  return exactAmount ?? (centsPerBtc ? convertRoundingUp(typedAmount, unit, centsPerBtc) : 0);
}

/** Returns the sats that the amount is or buys, or null if that needs a rate and there is none. */
export function getAmountSats(state: AmountState, centsPerBtc: number | null): number | null {
  if (state.currency === 'BTC') {
    return getAmount(state, centsPerBtc);
  }
  if (centsPerBtc === null) {
    return null;
  }
  const typedAmount = readAmount(state.text, state.unit);
  return state.unit === 'BTC' ? typedAmount : convertRoundingDown(typedAmount, 'USD', centsPerBtc);
}

export function pressKey(state: AmountState, key: KeypadKey): AmountState {
  const text = applyKey(state.text, key, state.unit);
  return text === state.text && key !== 'delete' ? state : { ...state, text, exactAmount: null, isMaximum: false };
}

export function switchUnit(state: AmountState, centsPerBtc: number | null): AmountState {
  const { currency, unit, isMaximum } = state;
  const amount = getAmount(state, centsPerBtc);
  if (unit !== currency || centsPerBtc === null) {
    return { ...buildAmountState(amount, currency), isMaximum };
  }
  const nextUnit = getOtherCurrency(currency);
  const text = toAmountText(convertRoundingDown(amount, currency, centsPerBtc), nextUnit);
  return { currency, unit: nextUnit, text, exactAmount: amount, isMaximum };
}

/** Keeps the typed amount, unless it was the whole of the previous balance or there is no rate to convert it. */
export function selectCurrency(state: AmountState, currency: Currency, hasRate: boolean): AmountState {
  if (currency === state.currency) {
    return state;
  }
  const keepsText = hasRate && !state.isMaximum && readAmount(state.text, state.unit) > 0;
  return keepsText ? { ...state, currency, exactAmount: null } : buildAmountState(0, currency);
}
