import { type Currency, formatAmount, formatEquivalent } from '@wallet/domain';
import { useMemo, useState } from 'react';
import type { KeypadKey } from '../../ui/Keypad.tsx';
import { useRate } from '../rates/index.ts';
import {
  type AmountState,
  buildAmountState,
  getAmount,
  getAmountSats,
  pressKey,
  selectCurrency,
  switchUnit,
} from './amount-state.ts';

interface AmountActions {
  pressKey: (key: KeypadKey) => void;
  setCurrency: (currency: Currency) => void;
  setAmount: (amount: number) => void;
  /** Enters the whole `balance`. */
  setMaximum: (balance: number) => void;
}

export interface AmountInput extends Omit<AmountState, 'exactAmount'>, AmountActions {
  /** In cents or sats of `currency`. */
  amount: number;
  /** The sats that `amount` is or buys, or null if that needs a rate and there is none. */
  amountSats: number | null;
  /** The amount in the unit that is not being typed, or null without a rate. */
  secondaryAmount: string | null;
  /** True if the rate went stale while the user was typing in the other unit. `amount` is then 0. */
  needsRate: boolean;
  switchUnit: () => void;
}

/** The state of an amount that is typed on the keypad, in dollars or in sats. */
export function useAmountInput(initialCurrency: Currency, { initialAmount = 0 } = {}): AmountInput {
  const { centsPerBtc } = useRate();
  const hasRate = centsPerBtc !== null;
  const [state, setState] = useState(() => buildAmountState(initialAmount, initialCurrency));
  const { currency, unit, text, isMaximum } = state;
  const amount = getAmount(state, centsPerBtc);
  const equivalent = hasRate ? formatEquivalent(amount, currency, centsPerBtc) : null;

  // A key press must not change these, or it would render the controls that receive them.
  const actions = useMemo<AmountActions>(
    () => ({
      pressKey: (key) => setState((previous) => pressKey(previous, key)),
      setCurrency: (nextCurrency) => setState((previous) => selectCurrency(previous, nextCurrency, hasRate)),
      setAmount: (nextAmount) => setState((previous) => buildAmountState(nextAmount, previous.currency)),
      setMaximum: (balance) =>
        setState((previous) => ({ ...buildAmountState(balance, previous.currency), isMaximum: true })),
    }),
    [hasRate],
  );

  return {
    ...actions,
    currency,
    unit,
    text,
    amount,
    amountSats: getAmountSats(state, centsPerBtc),
    isMaximum,
    secondaryAmount: unit === currency ? equivalent : formatAmount(amount, currency),
    needsRate: !hasRate && unit !== currency && amount === 0,
    switchUnit: () => setState(switchUnit(state, centsPerBtc)),
  };
}
