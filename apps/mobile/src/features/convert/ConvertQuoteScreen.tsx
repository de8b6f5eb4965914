import { hasErrorCode, type Quote } from '@wallet/api';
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
import { type ScreenProps, useAppNavigation } from '../../routes/index.ts';
import { useBiometricIcon } from '../../session/use-biometrics.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { ErrorMessage, FooterNote } from '../../ui/messages.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { PaymentGate } from '../availability/index.ts';
import { useSubmitPayment } from '../payments/index.ts';
import { usePaymentRestriction, WalletScreen } from '../wallet/index.ts';
import { convertMachine } from './convert-machine.ts';
import { QuoteCountdown } from './QuoteCountdown.tsx';
import { QuoteSkeleton, QuoteSummary } from './QuoteSummary.tsx';
import { useFinishConversion } from './use-finish-conversion.ts';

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

function QuoteFailure({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const description = useErrorMessages().describeError(error) ?? '';
  const canRetry = !hasErrorCode(error, 'conversion_limit_exceeded', 'conversion_too_small');
  const footer = (
    <>
      <Button
        variant={canRetry ? 'secondary' : 'primary'}
        label={t('convert.changeAmount')}
        onPress={() => navigation.goBack()}
      />
      {canRetry && <Button icon={RefreshCw} label={t('convert.refresh')} onPress={onRetry} />}
    </>
  );
  return (
    <WalletScreen footer={footer}>
      <StatusView icon={CircleAlert} tone="warning" title={t('convert.quoteFailed')} description={description} />
    </WalletScreen>
  );
}

export function ConvertQuoteScreen({ route }: ScreenProps<'ConvertQuote'>): ReactNode {
  const { t } = useTranslation();
  const { request, withdrawal } = route.params;
  const { describeCode, describeError } = useErrorMessages();
  const api = useApi();
  const restriction = usePaymentRestriction();
  const biometricIcon = useBiometricIcon();
  const submitConversion = useSubmitConversion(request.walletId);
  const [state, sendEvent] = useMachine(convertMachine, {
    input: {
      createQuote: () => ('inputAmount' in request ? api.createQuote(request) : api.createFixedOutputQuote(request)),
      submitConversion,
    },
  });
  const { quote, error, transactionId } = state.context;
  useFinishConversion(transactionId, withdrawal);

  const isOverdue = !useIsBefore(quote?.expiresAt) && state.matches('locked');
  useEffect(() => {
    if (isOverdue) {
      sendEvent({ type: 'expire' });
    }
  }, [isOverdue, sendEvent]);

  if (state.matches('quoteFailed')) {
    return <QuoteFailure error={error} onRetry={() => sendEvent({ type: 'refresh' })} />;
  }
  const isConfirmable = state.matches('locked') || state.matches('submitting');
  const buttonProps = {
    isDisabled: restriction !== null,
    isBusy: state.matches('quoting') || state.matches('submitting'),
  };
  const footer = (
    <>
      <ErrorMessage message={describeError(error)} isCentered />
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
    <PaymentGate walletId={request.walletId} features={['conversion']}>
      <WalletScreen footer={footer}>
        {quote ? <QuoteSummary quote={quote} walletId={request.walletId} /> : <QuoteSkeleton />}
        {quote && isConfirmable && <QuoteCountdown expiresAt={quote.expiresAt} />}
      </WalletScreen>
    </PaymentGate>
  );
}
