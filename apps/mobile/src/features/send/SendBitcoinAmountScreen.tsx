import { convertRoundingUp, MAX_AMOUNT } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../routes/index.ts';
import { useScreenTitle } from '../../routes/use-screen-title.ts';
import { Button } from '../../ui/Button.tsx';
import { usePause } from '../availability/index.ts';
import { useBitcoinStatus } from '../destinations/index.ts';
import { AmountEntry, BitcoinOutageView, useAmountInput, useSatsRange } from '../payments/index.ts';
import { selectBalance, useConversionRate } from '../send-review/index.ts';
import { useWallet, WalletScreen } from '../wallet/index.ts';

/** Returns the button that avoids a pause: the bitcoin balance, or the address of a unified code. Undefined if neither does. */
function usePausedAction(
  { navigation, route }: ScreenProps<'SendBitcoinAmount'>,
  onPayWithBitcoin: () => void,
): ReactNode {
  const { t } = useTranslation();
  const { onchainDestination: destination, ...review } = route.params.review;
  const minimumSats = route.params.onchainMinimumSats;
  const isRailPaused = usePause(route.params.rail) !== undefined;
  const isOnchainPaused = usePause('onchain') !== undefined;
  if (!isRailPaused) {
    return <Button label={t('send.payWithBitcoin')} onPress={onPayWithBitcoin} />;
  }
  if (!destination || isOnchainPaused) {
    return undefined;
  }
  return (
    <Button
      label={t('pauses.payOnchain')}
      onPress={() => navigation.setParams({ rail: 'onchain', minimumSats, review: { ...review, destination } })}
    />
  );
}

/** Asks for the amount of an invoice, address or LNURL that states none. */
export function SendBitcoinAmountScreen({ navigation, route }: ScreenProps<'SendBitcoinAmount'>): ReactNode {
  const { t } = useTranslation();
  const { review, rail, minimumSats } = route.params;
  const { walletId, payRequest } = review;
  const bitcoinStatus = useBitcoinStatus();
  const centsPerBtc = useConversionRate();
  const { data: wallet } = useWallet(walletId);
  const initialSats = route.params.initialSats ?? 0;
  const requiredSats = Math.max(minimumSats, initialSats);
  const initialCurrency = selectBalance({ wallet, centsPerBtc, requiredSats, preferredCurrency: review.currency });
  const initialCents = centsPerBtc ? convertRoundingUp(initialSats, 'BTC', centsPerBtc) : 0;
  const input = useAmountInput(initialCurrency, {
    initialAmount: initialCurrency === 'BTC' ? initialSats : initialCents,
  });
  const { amount, amountSats, currency, isMaximum } = input;
  const range = useSatsRange(payRequest ?? { minimumSats, maximumSats: MAX_AMOUNT }, input);
  const pausedAction = usePausedAction({ navigation, route }, () => input.setCurrency('BTC'));
  useScreenTitle(payRequest?.name ?? t(`send.destinationTitles.${rail}`));

  if (bitcoinStatus?.isAvailable === false) {
    return (
      <WalletScreen footer={<Button label={t('send.goBack')} onPress={() => navigation.goBack()} />}>
        <BitcoinOutageView />
      </WalletScreen>
    );
  }

  function openReview(): void {
    // An LNURL service issues its invoice in sats, whichever balance pays it.
    const fixedSats = payRequest && amountSats !== null ? amountSats : undefined;
    const fixedCents = payRequest && currency === 'USD' && input.unit === 'USD' ? amount : undefined;
    navigation.navigate('SendReview', { ...review, currency, amount, fixedSats, fixedCents, sendAll: isMaximum });
  }

  return (
    <AmountEntry
      walletId={walletId}
      features={currency === 'USD' ? [rail, 'conversion'] : [rail]}
      pausedAction={pausedAction}
      input={input}
      maximumLabel={t('send.sendAll')}
      errorMessage={amount > 0 && amountSats === null ? t('send.needsRate') : range.errorMessage}
      emptyHint={payRequest && range.hint}
      hint={isMaximum ? t('send.sendAllHint') : null}
      onSubmit={openReview}
    />
  );
}
