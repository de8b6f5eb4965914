import type { Quote, Wallet } from '@wallet/api';
import { convertRoundingUp, CURRENCIES, type Currency, formatAmount } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../ui/layout.tsx';
import { BalanceOption } from '../payments/index.ts';
import { useRate } from '../rates/index.ts';

/** Describes the sats that pay `usdCents`: exactly once there is a `quote`, and approximately before. */
function useBitcoinDescription(usdCents: number, quote: Quote | undefined): string {
  const { t } = useTranslation();
  const { centsPerBtc } = useRate();
  if (quote) {
    return t('taxes.quotedSats', { amount: formatAmount(quote.inputAmount, 'BTC') });
  }
  return centsPerBtc
    ? t('taxes.estimatedSats', { amount: formatAmount(convertRoundingUp(usdCents, 'USD', centsPerBtc), 'BTC') })
    : t('home.priceUnavailable');
}

interface TaxBalanceOptionsProps {
  wallet: Wallet | undefined;
  amountDueCents: number;
  quote: Quote | undefined;
  selectedCurrency: Currency;
  onSelect: (currency: Currency) => void;
}

export function TaxBalanceOptions({
  wallet,
  amountDueCents,
  quote,
  selectedCurrency,
  onSelect,
}: TaxBalanceOptionsProps): ReactNode {
  const { t } = useTranslation();
  const descriptions = {
    USD: wallet ? t('wallet.available', { amount: formatAmount(wallet.usdCents, 'USD') }) : t('common.loading'),
    BTC: useBitcoinDescription(amountDueCents, quote),
  };
  return (
    <Column role="radiogroup" aria-label={t('wallet.payFrom')} gap={8}>
      {CURRENCIES.map((currency) => (
        <BalanceOption
          key={currency}
          currency={currency}
          description={descriptions[currency]}
          isSelected={currency === selectedCurrency}
          onPress={() => onSelect(currency)}
        />
      ))}
    </Column>
  );
}
