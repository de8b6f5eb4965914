import type { TransferPreview, TransferPreviewRequest } from '@wallet/api';
import { type Currency, formatAmount, getBalance, MAX_NOTE_LENGTH, validateNote } from '@wallet/domain';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeValue } from '../../api/countdown.ts';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import { useBiometricIcon } from '../../session/use-biometrics.ts';
import { Button } from '../../ui/Button.tsx';
import { ErrorMessage, FooterNote } from '../../ui/messages.tsx';
import { ExpiredQuoteFooter, LockedRateNote, useIsQuoteExpired } from '../convert/index.ts';
import { usePaymentRestriction, useWallet } from '../wallet/index.ts';
import type { ApprovedTransfer } from './send-machine.ts';

/** Returns why the server would reject the payment now, or null. */
function useValidationMessage({ walletId, currency }: TransferPreviewRequest, preview: TransferPreview): string | null {
  const { t } = useTranslation();
  const { describeCode } = useErrorMessages();
  const { data: wallet } = useWallet(walletId);
  const isExpired = useTimeValue((now) => preview.rail === 'lightning' && now >= new Date(preview.expiresAt));

  if (isExpired) {
    return describeCode('invoice_expired');
  }
  if (wallet && preview.amount + preview.feeAmount > getBalance(wallet, currency)) {
    return t('send.insufficientBalance', { amount: formatAmount(getBalance(wallet, currency), currency) });
  }
  return null;
}

/** Repeats a total that includes a fee, because its row can be scrolled out of view. */
function describeCommitment({ rail, amount, feeAmount }: TransferPreview, currency: Currency, t: TFunction): string {
  if (rail === 'internal' || feeAmount === 0) {
    return t('send.irreversible');
  }
  return t(`send.irreversibleTotal.${rail}`, { total: formatAmount(amount + feeAmount, currency) });
}

interface ConfirmFooterProps {
  request: TransferPreviewRequest;
  transfer: ApprovedTransfer;
  /** The rejection of the previous attempt. */
  error: unknown;
  isSubmitting: boolean;
  /** Requests a new preview. */
  onRetry: () => void;
  onConfirm: () => void;
}

export function ConfirmFooter({
  request,
  transfer,
  error,
  isSubmitting,
  onRetry,
  onConfirm,
}: ConfirmFooterProps): ReactNode {
  const { t } = useTranslation();
  const restriction = usePaymentRestriction();
  const biometricIcon = useBiometricIcon();
  const validationMessage = useValidationMessage(request, transfer.preview);
  const reason = useErrorMessages().describeError(error);
  const noteError = validateNote(transfer.note);
  // The note's own error can be scrolled out of view.
  const blockReason = restriction ?? (noteError && t(`send.fixNote.${noteError}`, { maxLength: MAX_NOTE_LENGTH }));
  const isBlocked = blockReason !== null || validationMessage !== null;
  const { quoteExpiresAt, rateUsdPerBtc } = transfer.preview;
  // Once the payment is submitted, only the server decides whether it was in time.
  if (useIsQuoteExpired(quoteExpiresAt, error) && !isSubmitting) {
    return <ExpiredQuoteFooter onRefresh={onRetry} />;
  }

  // The payment itself lowers the balance, so validation does not apply once it is submitted.
  const errorMessage = isSubmitting ? null : (validationMessage ?? (reason && t('send.notSent', { reason })));
  return (
    <>
      {quoteExpiresAt !== undefined && rateUsdPerBtc !== undefined && (
        <LockedRateNote rate={rateUsdPerBtc} expiresAt={quoteExpiresAt} />
      )}
      <ErrorMessage message={errorMessage} isCentered />
      <FooterNote
        message={blockReason ?? (errorMessage ? null : describeCommitment(transfer.preview, request.currency, t))}
      />
      <Button
        icon={biometricIcon}
        label={t('send.confirm')}
        onPress={onConfirm}
        isDisabled={isBlocked && !isSubmitting}
        isBusy={isSubmitting}
      />
    </>
  );
}
