import type { WalletSelector } from '@wallet/api';
import { type Balances, convertRoundingDown, type Currency, formatAmount, formatEquivalent } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMaskAmount } from '../../state/use-mask-amount.ts';
import { CurrencyIcon } from '../../ui/CurrencyIcon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Skeleton } from '../../ui/Skeleton.tsx';
import { Text } from '../../ui/Text.tsx';
import { createThemedStyles, useHasLargeText } from '../../ui/theme.ts';
import { SIZES, TEXT_VARIANTS } from '../../ui/tokens.ts';
import { useRate } from '../rates/index.ts';
import { useIsOffline, useWallet } from '../wallet/index.ts';

/** While `amount` is undefined, shows a skeleton, or a dash if it cannot load. */
function BalanceText({ amount, variant }: { amount: string | undefined; variant: 'amount' | 'heading' }): ReactNode {
  const maskAmount = useMaskAmount();
  const isOffline = useIsOffline();
  if (amount === undefined && !isOffline) {
    const { fontSize, lineHeight } = TEXT_VARIANTS[variant];
    return (
      <Column justify="center" style={{ height: lineHeight }}>
        <Skeleton width="60%" height={0.8 * fontSize} color="gradientSurface" />
      </Column>
    );
  }
  return (
    <Text variant={variant} color="white" shrinksToFit>
      {amount === undefined ? '—' : maskAmount(amount)}
    </Text>
  );
}

function formatTotal({ usdCents, btcSats }: Balances, centsPerBtc: number | null): string {
  if (centsPerBtc === null) {
    return formatAmount(usdCents, 'USD');
  }
  return usdCents === 0
    ? formatEquivalent(btcSats, 'BTC', centsPerBtc)
    : formatAmount(usdCents + convertRoundingDown(btcSats, 'BTC', centsPerBtc), 'USD');
}

/** The total in dollars, or the dollar balance alone while the rate is unavailable. */
export function HeadlineBalance(): ReactNode {
  const { t } = useTranslation();
  const { data: wallet } = useWallet();
  const { centsPerBtc, isUnavailable } = useRate();
  // The dollar balance alone, shown for a moment at each start, would look like a loss.
  const isAwaitingRate = centsPerBtc === null && !isUnavailable && wallet?.btcSats !== 0;
  return (
    <Column accessible testID="headline-balance">
      <Text variant="caption" color="onGradientMuted">
        {t(isUnavailable ? 'wallet.balanceNames.USD' : 'home.totalBalance')}
      </Text>
      <BalanceText variant="amount" amount={wallet && !isAwaitingRate ? formatTotal(wallet, centsPerBtc) : undefined} />
    </Column>
  );
}

interface BalanceTileProps {
  currency: Currency;
  balance: number | undefined;
  caption: string;
}

function BalanceTile({ currency, balance, caption }: BalanceTileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStacked = useHasLargeText();
  return (
    <Column accessible testID={`balance-${currency}`} fillsWidth={!isStacked} style={styles.tile}>
      <Row gap={6} style={styles.tileHeader}>
        <CurrencyIcon currency={currency} size={18} />
        <Text variant="caption" color="white" shrinksToFit style={styles.tileName}>
          {t(`wallet.currencies.${currency}`)}
        </Text>
      </Row>
      <BalanceText variant="heading" amount={balance === undefined ? undefined : formatAmount(balance, currency)} />
      <Text variant="caption" color="onGradientMuted" shrinksToFit>
        {caption}
      </Text>
    </Column>
  );
}

export function BalanceTiles({ walletId }: WalletSelector): ReactNode {
  const { t } = useTranslation();
  const maskAmount = useMaskAmount();
  const { data: wallet } = useWallet(walletId);
  const { centsPerBtc, isUnavailable } = useRate();
  const dollarValue = wallet && centsPerBtc ? maskAmount(formatEquivalent(wallet.btcSats, 'BTC', centsPerBtc)) : '';
  // Side by side, large text would shrink the amounts to less than their usual size.
  const Layout = useHasLargeText() ? Column : Row;
  return (
    <Layout gap={12} align="stretch">
      <BalanceTile currency="USD" balance={wallet?.usdCents} caption={t('home.available')} />
      <BalanceTile
        currency="BTC"
        balance={wallet?.btcSats}
        caption={isUnavailable ? t('home.priceUnavailable') : dollarValue}
      />
    </Layout>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    borderRadius: SIZES.fieldRadius,
    paddingHorizontal: 14,
    paddingVertical: 12,
    backgroundColor: colors.gradientSurface,
  },
  tileHeader: { marginBottom: 4 },
  tileName: { flexShrink: 1 },
}));
