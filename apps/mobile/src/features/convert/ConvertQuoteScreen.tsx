import { useMachine } from '@xstate/react';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsBefore } from '../../api/countdown.ts';
import { useApi } from '../../api/use-api.ts';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { useBiometricIcon } from '../../session/use-biometrics.ts';
import { Button } from '../../ui/Button.tsx';
import { ErrorMessage, FooterNote } from '../../ui/messages.tsx';
import { useHasLargeText } from '../../ui/theme.ts';
import { PaymentGate } from '../availability/index.ts';
import { usePaymentRestriction, WalletScreen } from '../wallet/index.ts';
import { convertMachine } from './convert-machine.ts';
import { ExpiredQuoteFooter } from './ExpiredQuoteFooter.tsx';
import { LockedRateNote } from './LockedRateNote.tsx';
import { QuoteCountdown } from './QuoteCountdown.tsx';
import { QuoteFailure } from './QuoteFailure.tsx';
import { QuoteSkeleton } from './QuoteSkeleton.tsx';
import { QuoteSummary } from './QuoteSummary.tsx';
import { useFinishConversion } from './use-finish-conversion.ts';
import { useSubmitConversion } from './use-submit-conversion.ts';

export function ConvertQuoteScreen({ route }: ScreenProps<'ConvertQuote'>): ReactNode {
  const { t } = useTranslation();
  const { request, withdrawal } = route.params;
  const { describeError } = useErrorMessages();
  const api = useApi();
  const restriction = usePaymentRestriction();
  const biometricIcon = useBiometricIcon();
  const hasLargeText = useHasLargeText();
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

  function refreshQuote(): void {
    sendEvent({ type: 'refresh' });
  }

  const isOutdated = state.matches('expired') || state.matches('quoting');
  const footer = state.matches('expired') ? (
    <ExpiredQuoteFooter onRefresh={refreshQuote} />
  ) : (
    <>
      {quote &&
        !isOutdated &&
        (hasLargeText ? <LockedRateNote {...quote} /> : <QuoteCountdown expiresAt={quote.expiresAt} />)}
      <ErrorMessage message={describeError(error)} isCentered />
      <FooterNote message={restriction} />
      <Button
        icon={biometricIcon}
        label={t('convert.confirm')}
        isDisabled={restriction !== null || isOutdated}
        isBusy={!state.matches('locked')}
        onPress={() => sendEvent({ type: 'confirm' })}
      />
    </>
  );
  return (
    <PaymentGate walletId={request.walletId} features={['conversion']}>
      {state.matches('quoteFailed') ? (
        <QuoteFailure error={error} onRetry={refreshQuote} />
      ) : (
        <WalletScreen footer={footer}>
          {quote ? (
            <QuoteSummary quote={quote} walletId={request.walletId} isOutdated={isOutdated} />
          ) : (
            <QuoteSkeleton />
          )}
        </WalletScreen>
      )}
    </PaymentGate>
  );
}
