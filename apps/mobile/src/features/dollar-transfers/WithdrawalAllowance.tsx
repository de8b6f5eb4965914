import { formatAmount } from '@wallet/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card.tsx';
import { Column } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { useIsCompact } from '../../ui/theme.ts';
import { SIZES } from '../../ui/tokens.ts';

function LabeledAmount({ label, usdCents }: { label: string; usdCents: number | undefined }): ReactNode {
  return (
    <Column accessible fillsWidth>
      <Text variant="segment" weight="regular" color="textMuted" shrinksToFit>
        {label}
      </Text>
      <Text variant="segment" isTabular shrinksToFit>
        {usdCents === undefined ? '—' : formatAmount(usdCents, 'USD')}
      </Text>
    </Column>
  );
}

interface WithdrawalAllowanceProps {
  balanceCents: number | undefined;
  remainingCents: number | undefined;
  /** The button that enters this amount is hidden while it is 0. */
  maximumCents: number;
  onSelectMaximum: (usdCents: number) => void;
}

/** The two bounds of a withdrawal: the dollar balance and the rest of the daily limit. */
export const WithdrawalAllowance = memo(function WithdrawalAllowance({
  balanceCents,
  remainingCents,
  maximumCents,
  onSelectMaximum,
}: WithdrawalAllowanceProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={[styles.card, { paddingVertical: useIsCompact() ? 0 : 8 }]}>
      <LabeledAmount label={t('dollarTransfers.balance')} usdCents={balanceCents} />
      <LabeledAmount label={t('dollarTransfers.limitLeft')} usdCents={remainingCents} />
      {maximumCents > 0 && (
        <TextButton label={t('dollarTransfers.maximum')} onPress={() => onSelectMaximum(maximumCents)} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { minHeight: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center' },
});
