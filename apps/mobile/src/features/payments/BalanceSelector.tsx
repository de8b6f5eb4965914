import { type Currency, formatAmount, getOtherCurrency } from '@wallet/domain';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card.tsx';
import { CurrencyIcon } from '../../ui/CurrencyIcon.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { useIsCompact } from '../../ui/theme.ts';
import { SIZES } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';

interface BalanceSelectorProps {
  currency: Currency;
  /** Undefined while it loads. */
  balance: number | undefined;
  maximumLabel: string;
  onSelectCurrency: (currency: Currency) => void;
  onSelectMaximum: (balance: number) => void;
}

/** Shows the balance that an amount is taken from, and switches to the other one when pressed. */
export const BalanceSelector = memo(function BalanceSelector({
  currency,
  balance,
  maximumLabel,
  onSelectCurrency,
  onSelectMaximum,
}: BalanceSelectorProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const name = t(`wallet.currencies.${currency}`);
  const availability =
    balance === undefined ? t('common.loading') : t('wallet.available', { amount: formatAmount(balance, currency) });

  return (
    <Card style={[styles.card, !isCompact && styles.regularCard]}>
      <Touchable
        label={`${name}, ${availability}, ${t('wallet.switchBalance')}`}
        onPress={() => onSelectCurrency(getOtherCurrency(currency))}
        style={styles.balance}
      >
        <CurrencyIcon currency={currency} size={isCompact ? 28 : 36} />
        <Column style={styles.shrinkable}>
          <Row gap={4}>
            <Text weight="semibold" shrinksToFit style={styles.shrinkable}>
              {name}
            </Text>
            <Icon icon={ChevronsUpDown} size={14} color="textMuted" />
          </Row>
          <Text variant="caption" color="textMuted" shrinksToFit>
            {isCompact && balance !== undefined ? formatAmount(balance, currency) : availability}
          </Text>
        </Column>
      </Touchable>
      <TextButton label={maximumLabel} onPress={() => onSelectMaximum(balance ?? 0)} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: 0, flexDirection: 'row', alignItems: 'center', columnGap: 8 },
  regularCard: { paddingVertical: 6, flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0 },
  balance: {
    flexGrow: 1,
    flexShrink: 1,
    // The button wraps only if it would leave less than this, so that a long balance shrinks instead of moving it.
    flexBasis: 196,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  shrinkable: { flexShrink: 1 },
});
