import { convertRoundingUp, formatAmount } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../routes/index.ts';
import { useScreenTitle } from '../../routes/use-screen-title.ts';
import { AmountEntry, BitcoinOutageView, useAmountInput } from '../payments/index.ts';
import { WalletScreen } from '../wallet/index.ts';
import { useBitcoinStatus } from './queries.ts';

/** Asks for the amount of an invoice or address that states none. */
export function SendBitcoinAmountScreen({ navigation, route }: ScreenProps<'SendBitcoinAmount'>): ReactNode {
  const { t } = useTranslation();
  const { review, rail, minimumSats } = route.params;
  const bitcoinStatus = useBitcoinStatus();
  const input = useAmountInput(review.currency, { convertAmount: convertRoundingUp });
  const { amount, isMaximum } = input;
  useScreenTitle(t(`send.destinationTitles.${rail}`));

  if (bitcoinStatus?.isAvailable === false) {
    return (
      <WalletScreen>
        <BitcoinOutageView />
      </WalletScreen>
    );
  }
  const isBelowMinimum = amount > 0 && amount < minimumSats;
  return (
    <AmountEntry
      walletId={review.walletId}
      input={input}
      canSwitchBalance={false}
      maximumLabel={t('send.sendAll')}
      errorMessage={isBelowMinimum ? t('send.belowMinimum', { amount: formatAmount(minimumSats, 'BTC') }) : null}
      hint={isMaximum ? t('send.sendAllHint') : null}
      onSubmit={() =>
        navigation.navigate('SendReview', isMaximum ? { ...review, sendAll: true } : { ...review, amount })
      }
    />
  );
}
