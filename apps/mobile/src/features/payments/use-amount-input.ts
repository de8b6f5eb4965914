import { convertRoundingDown, type Currency, formatAmount, formatEquivalent, getOtherCurrency } from '@wallet/domain';
import { useMemo, useState } from 'react';
import type { KeypadKey } from '../../ui/Keypad.tsx';
import { useRate } from '../rates/index.ts';
import { applyKey, readAmount, toAmountText } from './amount-text.ts';

interface InputState {
  /** The balance that the amount is in. */
  currency: Currency;
  /** The unit that the user types in. */
  unit: Currency;
  text: string;
  /** The amount before a unit switch. It applies until the next key, so that switching never changes it by rounding. */
  exactAmount: number | null;
  /** True from `setMaximum` until the next key. */
  isMaximum: boolean;
}

export interface AmountInput extends Omit<InputState, 'exactAmount'> {
  /** In cents or sats of `currency`. */
  amount: number;
  /** The sats that `amount` is or buys, or null if that needs a rate and there is none. */
  amountSats: number | null;
  /** The amount in the unit that is not being typed, or null without a rate. */
  secondaryAmount: string | null;
  pressKey: (key: KeypadKey) => void;
  switchUnit: () => void;
  /** Selects a balance and clears the amount. */
  setCurrency: (currency: Currency) => void;
  setAmount: (amount: number) => void;
  /** Enters the whole `balance`. */
  setMaximum: (balance: number) => void;
}

interface AmountInputOptions {
  initialAmount?: number;
  /** Converts an amount that is typed in the other unit. Rounds down by default. */
  convertAmount?: typeof convertRoundingDown;
}

function buildState(amount: number, currency: Currency): InputState {
  return { currency, unit: currency, text: toAmountText(amount, currency), exactAmount: null, isMaximum: false };
}

function getAmount(
  { currency, unit, text, exactAmount }: InputState,
  centsPerBtc: number | null,
  convertAmount = convertRoundingDown,
): number {
  const typedAmount = readAmount(text, unit);
  if (unit === currency) {
    return typedAmount;
  }
  return exactAmount ?? (centsPerBtc ? convertAmount(typedAmount, unit, centsPerBtc) : 0);
}

function getDollarAmountInSats({ unit, text }: InputState, centsPerBtc: number | null): number | null {
  if (centsPerBtc === null) {
    return null;
  }
  const typedAmount = readAmount(text, unit);
  return unit === 'BTC' ? typedAmount : convertRoundingDown(typedAmount, unit, centsPerBtc);
}

function createActions(
  setState: (update: (state: InputState) => InputState) => void,
): Pick<AmountInput, 'pressKey' | 'setCurrency' | 'setAmount' | 'setMaximum'> {
  return {
    pressKey: (key) =>
      setState((state) => ({
        ...state,
        text: applyKey(state.text, key, state.unit),
        exactAmount: null,
        isMaximum: false,
      })),
    setCurrency: (currency) => setState(() => buildState(0, currency)),
    setAmount: (amount) => setState(({ currency }) => buildState(amount, currency)),
    setMaximum: (balance) => setState(({ currency }) => ({ ...buildState(balance, currency), isMaximum: true })),
  };
}

/** The state of an amount that is typed on the keypad, in dollars or in sats. */
export function useAmountInput(
  initialCurrency: Currency,
  { initialAmount = 0, convertAmount }: AmountInputOptions = {},
): AmountInput {
  const { centsPerBtc } = useRate();
  const [state, setState] = useState(() => buildState(initialAmount, initialCurrency));
  const { currency, unit, text, isMaximum } = state;
  const amount = getAmount(state, centsPerBtc, convertAmount);
  const equivalent = centsPerBtc ? formatEquivalent(amount, currency, centsPerBtc) : null;

  // These never change, so that a key press does not render the controls that receive them.
  const actions = useMemo(() => createActions(setState), []);

  function switchUnit(): void {
    if (unit !== currency || !centsPerBtc) {
      setState({ ...buildState(amount, currency), isMaximum });
      return;
    }
    const nextUnit = getOtherCurrency(currency);
    const nextText = toAmountText(convertRoundingDown(amount, currency, centsPerBtc), nextUnit);
    setState({ currency, unit: nextUnit, text: nextText, exactAmount: amount, isMaximum });
  }

  return {
    currency,
    unit,
    text,
    amount,
    amountSats: currency === 'BTC' ? amount : getDollarAmountInSats(state, centsPerBtc),
    isMaximum,
    secondaryAmount: unit === currency ? equivalent : formatAmount(amount, currency),
    switchUnit,
    ...actions,
  };
}
