import type { ColorName } from '@wallet/presentation';
import type { ReactNode } from 'react';
import { Column } from './layout.tsx';
import { Text } from './Text.tsx';
import { useIsCompact } from './theme.ts';

interface AmountSummaryProps {
  /** Without one, the summary also drops its padding. */
  icon?: ReactNode;
  amount: string;
  amountColor?: ColorName;
  /** The amount in the other unit. */
  secondaryAmount?: string | null;
  description?: string;
}

/** The centered icon and large amount that open a review or a receipt. */
export function AmountSummary({
  icon,
  amount,
  amountColor,
  secondaryAmount,
  description,
}: AmountSummaryProps): ReactNode {
  const isCompact = useIsCompact();
  return (
    <Column gap={isCompact ? 4 : 12} style={{ paddingVertical: icon && !isCompact ? 12 : 0 }}>
      {Boolean(icon) && <Column align="center">{icon}</Column>}
      <Column>
        <Text variant="amount" color={amountColor} align="center" shrinksToFit>
          {amount}
        </Text>
        {Boolean(secondaryAmount) && (
          <Text color="textMuted" align="center">
            {secondaryAmount}
          </Text>
        )}
        {Boolean(description) && (
          <Text variant="heading" weight="medium" color="textMuted" align="center">
            {description}
          </Text>
        )}
      </Column>
    </Column>
  );
}
