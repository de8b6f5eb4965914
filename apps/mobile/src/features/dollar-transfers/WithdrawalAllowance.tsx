import { formatAmount } from '@wallet/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/Card.tsx';
import { Column } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { useIsCompact } from '../../ui/theme.ts';

function LabeledAmount({ label, cents }: { label: string; cents: number | undefined }): ReactNode {
  return (
    <Column accessible fillsWidth>
      <Text variant="caption" color="textMuted" align="center" shrinksToFit>
        {label}
      </Text>
      <Text variant="label" align="center" isTabular shrinksToFit>
        {cents === undefined ? '—' : formatAmount(cents, 'USD')}
      </Text>
    </Column>
  );
}

interface WithdrawalAllowanceProps {
  balanceCents: number | undefined;
  remainingCents: number | undefined;
}

/** The two bounds of a withdrawal: the dollar balance and the rest of the daily limit. */
export const WithdrawalAllowance = memo(function WithdrawalAllowance({
  balanceCents,
  remainingCents,
}: WithdrawalAllowanceProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={{ flexDirection: 'row', gap: 24, paddingVertical: useIsCompact() ? 4 : 12 }}>
      <LabeledAmount label={t('wallet.balanceNames.USD')} cents={balanceCents} />
      <LabeledAmount label={t('dollarTransfers.limitLeft')} cents={remainingCents} />
    </Card>
  );
});
