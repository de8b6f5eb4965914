import type { Quote, WalletSelector } from '@wallet/api';
import { type Currency, formatAmount, getBalance, getInputCurrency, getOtherCurrency } from '@wallet/domain';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card.tsx';
import { Circle } from '../../ui/Circle.tsx';
import { CurrencyIcon } from '../../ui/CurrencyIcon.tsx';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { Column } from '../../ui/layout.tsx';
import { FadeInView } from '../../ui/motion.tsx';
import { Text } from '../../ui/Text.tsx';
import { useHasLargeText, useIsCompact } from '../../ui/theme.ts';
import { formatRate } from '../transactions/index.ts';
import { useWallet } from '../wallet/index.ts';

interface AmountCardProps {
  label: string;
  amount: number;
  currency: Currency;
  balanceText: string | undefined;
  isMuted?: boolean;
}

function AmountCard({ label, amount, currency, balanceText, isMuted }: AmountCardProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();
  const isDense = isCompact || hasLargeText;
  const balanceName = !isDense && t(`wallet.currencies.${currency}`);
  return (
    <Card style={[styles.card, { paddingVertical: isDense ? 16 : 20 }]}>
      <Column accessible fillsWidth gap={2}>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text variant="hero" color={isMuted ? 'textMuted' : 'text'} shrinksToFit>
          {formatAmount(amount, currency)}
        </Text>
        <Text variant="caption" color="textMuted">
          {[balanceName, balanceText].filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <CurrencyIcon currency={currency} size={40} />
    </Card>
  );
}

interface QuoteSummaryProps extends WalletSelector {
  quote: Quote;
  /** True once the quote's output no longer applies. */
  isOutdated: boolean;
}

export function QuoteSummary({ quote, walletId, isOutdated }: QuoteSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { data: wallet } = useWallet(walletId);
  // At large text this summary scrolls, so the screen's footer has the rate.
  const hasRateRow = !useHasLargeText();
  const inputCurrency = getInputCurrency(quote.direction);
  const outputCurrency = getOtherCurrency(inputCurrency);
  const availableText =
    wallet && t('wallet.available', { amount: formatAmount(getBalance(wallet, inputCurrency), inputCurrency) });
  const afterText =
    wallet &&
    t('convert.balanceAfter', {
      amount: formatAmount(getBalance(wallet, outputCurrency) + quote.outputAmount, outputCurrency),
    });
  return (
    <FadeInView style={styles.summary}>
      <Column>
        <AmountCard
          label={t('convert.input')}
          amount={quote.inputAmount}
          currency={inputCurrency}
          balanceText={availableText}
        />
        <Column align="center" style={styles.arrow}>
          <Circle size={44} color="background">
            <IconCircle icon={ArrowDown} tone="solid" size={36} />
          </Circle>
        </Column>
        <AmountCard
          label={t('convert.output')}
          amount={quote.outputAmount}
          currency={outputCurrency}
          balanceText={afterText}
          isMuted={isOutdated}
        />
      </Column>
      <Column style={styles.details}>
        {hasRateRow && <DetailRow label={t('transactions.fields.rate')} value={formatRate(quote.rate)} />}
        <DetailRow label={t('transactions.fields.fee')} value={formatAmount(0, 'USD')} />
      </Column>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 12 },
  card: { paddingHorizontal: 20, flexDirection: 'row', alignItems: 'center' },
  arrow: { marginVertical: -18, zIndex: 1 },
  details: { paddingHorizontal: 4 },
});
