import type { WalletSelector } from '@wallet/api';
import { type Balances, type Currency, formatAmount } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMaskAmount } from '../../state/use-mask-amount.ts';
import { Banner } from '../../ui/Banner.tsx';
import { useWallet } from '../wallet/index.ts';

function getOwedCurrency({ usdCents, btcSats }: Balances): Currency | 'both' {
  if (usdCents > 0 && btcSats > 0) {
    return 'both';
  }
  return usdCents > 0 ? 'USD' : 'BTC';
}

/** Separate from `HomeBanner`, because a debt starts with a freeze and must not be hidden by that banner. */
export function DebtBanner({ walletId }: WalletSelector): ReactNode {
  const { t } = useTranslation();
  const maskAmount = useMaskAmount();
  const debt = useWallet(walletId).data?.debt;
  if (!debt) {
    return null;
  }
  const amounts = {
    dollars: maskAmount(formatAmount(debt.usdCents, 'USD')),
    sats: maskAmount(formatAmount(debt.btcSats, 'BTC')),
  };
  return <Banner message={t(`home.debt.${getOwedCurrency(debt)}`, amounts)} />;
}
