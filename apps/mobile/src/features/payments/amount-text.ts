import { type Currency, formatAmount, groupDigits, parseAmount } from '@wallet/domain';
import type { KeypadKey } from '../../ui/Keypad.tsx';

// The keypad edits the amount as text, such as `12.5`, because `12.` and `12.50` differ only while typing.

const TEXT_PATTERNS: Record<Currency, RegExp> = { USD: /^\d{0,7}(\.\d{0,2})?$/, BTC: /^\d{0,11}$/ };

/** Returns `text` after one key press. A key that would make it invalid changes nothing. */
export function applyKey(text: string, key: KeypadKey, unit: Currency): string {
  if (key === 'delete') {
    return text.slice(0, -1);
  }
  const nextText = (text + key).replace(/^0(?=\d)/, '').replace(/^\./, '0.');
  return TEXT_PATTERNS[unit].test(nextText) ? nextText : text;
}

/** Returns the cents or sats of `text`, or 0 while it is empty or zero. */
export function readAmount(text: string, unit: Currency): number {
  const result = parseAmount(text, unit);
  return 'amount' in result ? result.amount : 0;
}

export function toAmountText(amount: number, unit: Currency): string {
  return amount === 0 ? '' : formatAmount(amount, unit).replace(/\.00$|[^\d.]/g, '');
}

/** Splits the display into what was typed and the muted remainder, as in `$5` and `.00`. */
export function formatAmountText(text: string, unit: Currency): { typed: string; remainder: string } {
  const [integerPart, fraction] = text.split('.');
  const typed = `${unit === 'USD' ? '$' : ''}${groupDigits(integerPart || '0')}${fraction === undefined ? '' : `.${fraction}`}`;
  return { typed, remainder: formatAmount(readAmount(text, unit), unit).slice(typed.length) };
}
