import { hasErrorCode, type Quote } from '@wallet/api';
import { QUOTE_LIFETIME_SECONDS } from '@wallet/domain';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsBefore, useRemainingSeconds } from '../../api/countdown.ts';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import { useBiometricIcon } from '../../session/use-biometrics.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { ErrorMessage, FooterNote } from '../../ui/messages.tsx';
import { formatRate } from '../transactions/index.ts';
import { usePaymentRestriction } from '../wallet/index.ts';

function LockedRateNote({ quote: { rate, expiresAt } }: { quote: Quote }): ReactNode {
  const { t } = useTranslation();
  const seconds = Math.min(useRemainingSeconds(expiresAt), QUOTE_LIFETIME_SECONDS);
  return (
    <FooterNote
      message={`${formatRate(rate)}\n${t('convert.rateLocked')} · ${t('convert.secondsLeft', { seconds })}`}
    />
  );
}

interface QuotedPaymentFooterProps {
  label: string;
  /** The conversion that funds the payment, if it needs one. */
  quote: Quote | null | undefined;
  /** Why the payment cannot be made, such as an insufficient balance. */
  validationMessage: string | null;
  /** The rejection of the previous attempt. */
  error: unknown;
  isBusy: boolean;
  onRefresh: () => void;
  onConfirm: () => void;
}

/** Confirms a payment, or offers a new quote once the current one has expired. */
export function QuotedPaymentFooter({
  label,
  quote,
  validationMessage,
  error,
  isBusy,
  onRefresh,
  onConfirm,
}: QuotedPaymentFooterProps): ReactNode {
  const { t } = useTranslation();
  const { describeCode, describeError } = useErrorMessages();
  const restriction = usePaymentRestriction();
  const biometricIcon = useBiometricIcon();
  const isOverdue = !useIsBefore(quote?.expiresAt) && Boolean(quote);
  const isExpired = isOverdue || hasErrorCode(error, 'quote_expired', 'quote_not_found');

  // The payment itself lowers the balance, and only the server decides whether it was in time.
  if (isBusy) {
    return <Button label={label} onPress={onConfirm} isBusy />;
  }
  if (isExpired) {
    return (
      <>
        <Banner icon={TimerOff} message={describeCode('quote_expired')} />
        <FooterNote message={restriction} />
        <Button icon={RefreshCw} label={t('convert.refresh')} onPress={onRefresh} isDisabled={restriction !== null} />
      </>
    );
  }
  return (
    <>
      {quote && <LockedRateNote quote={quote} />}
      <ErrorMessage message={validationMessage ?? describeError(error)} isCentered />
      <FooterNote message={restriction} />
      <Button
        icon={biometricIcon}
        label={label}
        onPress={onConfirm}
        isDisabled={restriction !== null || validationMessage !== null}
      />
    </>
  );
}
