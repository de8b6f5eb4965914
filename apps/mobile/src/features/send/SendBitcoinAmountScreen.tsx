import { convertRoundingUp, MAX_AMOUNT } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../routes/index.ts';
import { useScreenTitle } from '../../routes/use-screen-title.ts';
import {
  AmountEntry,
  BitcoinOutageView,
  describeRange,
  describeRangeError,
  useAmountInput,
} from '../payments/index.ts';
import { useRate } from '../rates/index.ts';
import { useWallet, WalletScreen } from '../wallet/index.ts';
import { useBitcoinStatus } from './queries.ts';
import { selectBalance } from './select-balance.ts';

/** Asks for the amount of an invoice, address or LNURL that states none. */
export function SendBitcoinAmountScreen({ navigation, route }: ScreenProps<'SendBitcoinAmount'>): ReactNode {
  const { t } = useTranslation();
  const { review, rail, minimumSats } = route.params;
  const { walletId, payRequest } = review;
  const bitcoinStatus = useBitcoinStatus();
  const { centsPerBtc } = useRate();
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
  const errorMessage = amountSats === null ? t('send.needsRate') : describeRangeError(amountSats, range, t);
  return (
    <AmountEntry
      walletId={walletId}
      input={input}
      maximumLabel={t('send.sendAll')}
      errorMessage={amount > 0 ? errorMessage : null}
      emptyHint={payRequest && describeRange(payRequest, t)}
      hint={isMaximum ? t('send.sendAllHint') : null}
      onSubmit={openReview}
    />
  );
}
