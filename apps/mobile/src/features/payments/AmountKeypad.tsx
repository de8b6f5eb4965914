import type { ReactNode } from 'react';
import { Keypad } from '../../ui/Keypad.tsx';
import type { AmountInput } from './use-amount-input.ts';

/** The keypad of `input`. Sats have no decimal point. */
export function AmountKeypad({ input }: { input: AmountInput }): ReactNode {
  return <Keypad onKeyPress={input.pressKey} extraKey={input.unit === 'USD' ? 'decimalPoint' : undefined} />;
}
