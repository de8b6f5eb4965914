import type { Quote } from '@wallet/api';
import { formatAmount, getInputCurrency, getOtherCurrency } from '@wallet/domain';
import { useMachine } from '@xstate/react';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsBefore } from '../../api/countdown.ts';
import { useApi } from '../../api/use-api.ts';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { useBiometricIcon } from '../../session/use-biometrics.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { ErrorMessage, FooterNote } from '../../ui/messages.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { useShowPaymentResult, useSubmitPayment } from '../payments/index.ts';
import { usePaymentRestriction, WalletScreen } from '../wallet/index.ts';
import { convertMachine } from './convert-machine.ts';
import { QuoteCountdown } from './QuoteCountdown.tsx';
import { QuoteSkeleton, QuoteSummary } from './QuoteSummary.tsx';

function useSubmitConversion(walletId: string | undefined): (quote: Quote) => Promise<string | null> {
  const { t } = useTranslation();
  const api = useApi();
  const submitPayment = useSubmitPayment();
  return ({ id, direction, inputAmount, outputAmount, rate }) => {
    const currency = getInputCurrency(direction);
    const amounts = {
      input: formatAmount(inputAmount, currency),
      output: formatAmount(outputAmount, getOtherCurrency(currency)),
    };
    return submitPayment({
      walletId,
      description: t('convert.authorize', amounts),
      expectedTransaction: {
        type: 'convert',
        rail: 'internal',
        currency,
        amount: inputAmount,
        outputAmount,
        rateUsdPerBtc: rate,
      },
      sendRequest: (request) => api.createConversion({ ...request, quoteId: id }),
    });
  };
}

export function ConvertQuoteScreen({ navigation, route: { params } }: ScreenProps<'ConvertQuote'>): ReactNode {
  const { t } = useTranslation();
  const { describeCode, describeError } = useErrorMessages();
  const api = useApi();
  const restriction = usePaymentRestriction();
  const biometricIcon = useBiometricIcon();
  const submitConversion = useSubmitConversion(params.walletId);
  const [state, sendEvent] = useMachine(convertMachine, {
    input: { createQuote: () => api.createQuote(params), submitConversion },
  });
  const { quote, error, transactionId } = state.context;
  useShowPaymentResult(transactionId);

  const isOverdue = !useIsBefore(quote?.expiresAt) && state.matches('locked');
  useEffect(() => {
    if (isOverdue) {
      sendEvent({ type: 'expire' });
    }
  }, [isOverdue, sendEvent]);

  const errorMessage = describeError(error);
  const isConfirmable = state.matches('locked') || state.matches('submitting');
  const buttonProps = {
    isDisabled: restriction !== null,
    isBusy: state.matches('quoting') || state.matches('submitting'),
  };
  const footer = (
    <>
      {quote && <ErrorMessage message={errorMessage} isCentered />}
      {quote && isConfirmable && <QuoteCountdown expiresAt={quote.expiresAt} />}
      {state.matches('expired') && <Banner icon={TimerOff} message={describeCode('quote_expired')} />}
      <FooterNote message={restriction} />
      {state.can({ type: 'refresh' }) ? (
        <Button
          {...buttonProps}
          icon={RefreshCw}
          label={t('convert.refresh')}
          onPress={() => sendEvent({ type: 'refresh' })}
        />
      ) : (
        <Button
          {...buttonProps}
          icon={biometricIcon}
          label={t('convert.confirm')}
          onPress={() => sendEvent({ type: 'confirm' })}
        />
      )}
    </>
  );
  return (
    <WalletScreen footer={footer}>
      {quote && <QuoteSummary quote={quote} walletId={params.walletId} />}
      {!quote &&
        (errorMessage ? (
          <StatusView icon={CircleAlert} tone="warning" title={t('convert.quoteFailed')} description={errorMessage}>
            <Button variant="secondary" label={t('convert.changeAmount')} onPress={() => navigation.goBack()} />
          </StatusView>
        ) : (
          <QuoteSkeleton />
        ))}
    </WalletScreen>
  );
}
