import type { Quote } from '@wallet/api';
import type { ReactNode } from 'react';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import { useBiometricIcon } from '../../session/use-biometrics.ts';
import { Button } from '../../ui/Button.tsx';
import { ErrorMessage, FooterNote } from '../../ui/messages.tsx';
import { usePaymentRestriction } from '../wallet/index.ts';
import { ExpiredQuoteFooter } from './ExpiredQuoteFooter.tsx';
import { LockedRateNote } from './LockedRateNote.tsx';
import { useIsQuoteExpired } from './use-quote-expiry.ts';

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
  const { describeError } = useErrorMessages();
  const restriction = usePaymentRestriction();
  const biometricIcon = useBiometricIcon();
  const isExpired = useIsQuoteExpired(quote?.expiresAt, error);

  // The payment itself lowers the balance, and only the server decides whether it was in time.
  if (isBusy) {
    return <Button label={label} onPress={onConfirm} isBusy />;
  }
  if (isExpired) {
    return <ExpiredQuoteFooter onRefresh={onRefresh} />;
  }
  return (
    <>
      {quote && <LockedRateNote {...quote} />}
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
