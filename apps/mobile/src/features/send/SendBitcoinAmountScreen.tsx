import { convertRoundingUp, MAX_AMOUNT } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../routes/index.ts';
import { useScreenTitle } from '../../routes/use-screen-title.ts';
import { Button } from '../../ui/Button.tsx';
import { useDescribePause, usePause } from '../availability/index.ts';
import {
  AmountEntry,
  BitcoinOutageView,
  describeRange,
  describeRangeError,
  useAmountInput,
} from '../payments/index.ts';
import { useWallet, WalletScreen } from '../wallet/index.ts';
import { useBitcoinStatus, useConversionRate } from './queries.ts';
import { selectBalance } from './select-balance.ts';

/** Asks for the amount of an invoice, address or LNURL that states none. */
export function SendBitcoinAmountScreen({ navigation, route }: ScreenProps<'SendBitcoinAmount'>): ReactNode {
  const { t } = useTranslation();
  const { review, rail, minimumSats } = route.params;
  const { walletId, payRequest } = review;
  const bitcoinStatus = useBitcoinStatus();
  const describePause = useDescribePause();
  const conversionPause = usePause('conversion');
  const isOnchainPaused = usePause('onchain') !== undefined;
  const centsPerBtc = useConversionRate();
  const { data: wallet } = useWallet(walletId);
  const initialSats = route.params.initialSats ?? 0;
  const requiredSats = Math.max(minimumSats, initialSats);
  const initialCurrency = selectBalance({ wallet, centsPerBtc, requiredSats, preferredCurrency: review.currency });
  const initialCents = centsPerBtc ? convertRoundingUp(initialSats, 'BTC', centsPerBtc) : 0;
  const input = useAmountInput(initialCurrency, {
    initialAmount: initialCurrency === 'BTC' ? initialSats : initialCents,
    convertAmount: convertRoundingUp,
  });
  const { amount, amountSats, currency, isMaximum } = input;
  useScreenTitle(payRequest?.name ?? t(`send.destinationTitles.${rail}`));

  if (bitcoinStatus?.isAvailable === false) {
    return (
      <WalletScreen>
        <BitcoinOutageView />
      </WalletScreen>
    );
  }

  function openReview(): void {
    // An LNURL service issues its invoice in sats, whichever balance pays it.
    const fixedSats = payRequest && amountSats !== null ? amountSats : undefined;
    navigation.navigate('SendReview', { ...review, currency, amount, fixedSats, sendAll: isMaximum });
  }

  const range = payRequest ?? { minimumSats, maximumSats: MAX_AMOUNT };

  function findErrorMessage(): string | null {
    if (currency === 'USD' && conversionPause) {
      return `${describePause(conversionPause)} ${t('pauses.payFromBitcoin')}`;
    }
    if (amount === 0) {
      return null;
    }
    return amountSats === null ? t('send.needsRate') : describeRangeError(amountSats, range, t);
  }

  const { onchainDestination, ...sharedReview } = review;
  const onchainButton =
    onchainDestination && !isOnchainPaused ? (
      <Button
        label={t('pauses.payOnchain')}
        onPress={() =>
          navigation.setParams({ rail: 'onchain', review: { ...sharedReview, destination: onchainDestination } })
        }
      />
    ) : undefined;
  return (
    <AmountEntry
      walletId={walletId}
      feature={rail}
      pausedAction={onchainButton}
      input={input}
      maximumLabel={t('send.sendAll')}
      errorMessage={findErrorMessage()}
      emptyHint={payRequest && describeRange(payRequest, t)}
      hint={isMaximum ? t('send.sendAllHint') : null}
      onSubmit={openReview}
    />
  );
}
