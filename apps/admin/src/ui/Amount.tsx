import { Text, type TextProps } from '@mantine/core';
import { type Currency, formatAmount } from '@wallet/domain';
import type { ReactNode } from 'react';

/** Unlike `formatAmount`, accepts a negative `amount`. */
export function formatSignedAmount(amount: number, currency: Currency, positiveSign: '' | '+' = ''): string {
  const text = formatAmount(Math.abs(amount), currency);
  if (amount === 0) {
    return text;
  }
  return `${amount < 0 ? '−' : positiveSign}${text}`;
}

interface AmountProps extends TextProps {
  /** In cents or sats. */
  value: number;
  currency: Currency;
  positiveSign?: '' | '+';
}

export function Amount({ value, currency, positiveSign, ...textProps }: AmountProps): ReactNode {
  return (
    <Text span inherit style={{ fontVariantNumeric: 'tabular-nums', whiteSpace: 'nowrap' }} {...textProps}>
      {formatSignedAmount(value, currency, positiveSign)}
    </Text>
  );
}
