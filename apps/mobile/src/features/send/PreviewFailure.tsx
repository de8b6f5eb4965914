import { ApiResponseError, hasErrorCode } from '@wallet/api';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../lnurl/use-error-message.ts';
import { useAppNavigation } from '../../routes/index.ts';
import { Button } from '../../ui/Button.tsx';
import { FooterNote } from '../../ui/messages.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { PausedView } from '../availability/index.ts';
import { BitcoinOutageView } from '../payments/index.ts';

const CONVERSION_ERROR_CODES = [
  'rate_unavailable',
  'conversion_limit_exceeded',
  'conversion_capacity_exceeded',
] as const;

function isConversionFailure(error: unknown): boolean {
  const isPaused = hasErrorCode(error, 'feature_paused') && error.details.feature === 'conversion';
  return isPaused || hasErrorCode(error, ...CONVERSION_ERROR_CODES);
}

/** Returns true if the same request would be rejected again. */
function isPermanentFailure(error: unknown): boolean {
  return error instanceof ApiResponseError && error.status < 500 && error.status !== 429;
}

export function isDuplicatePayment(error: unknown): boolean {
  return hasErrorCode(error, 'invoice_already_paid', 'invoice_payment_pending');
}

/** Explains why Review has no payment to show. */
export function PreviewFailure({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  const description = useErrorMessage(error) ?? '';
  if (hasErrorCode(error, 'bitcoin_unavailable')) {
    return <BitcoinOutageView />;
  }
  if (hasErrorCode(error, 'feature_paused') && error.details.feature) {
    const { feature, reasonEn = '', reasonEs = '' } = error.details;
    return <PausedView pause={{ feature, reason: { en: reasonEn, es: reasonEs } }} />;
  }
  if (isDuplicatePayment(error)) {
    return <StatusView icon={CircleCheck} title={t('send.nothingToPay')} description={description} />;
  }
  return <StatusView icon={CircleAlert} tone="danger" title={t('send.cannotSend')} description={description} />;
}

interface PreviewFailureFooterProps {
  error: unknown;
  onRetry: () => void;
  /** Offered if only the conversion from dollars failed. */
  onPayWithBitcoin?: () => void;
}

export function PreviewFailureFooter({ error, onRetry, onPayWithBitcoin }: PreviewFailureFooterProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const mayBePaid = isDuplicatePayment(error) || hasErrorCode(error, 'invoice_expired');
  return (
    <>
      <FooterNote message={t(mayBePaid ? 'send.checkHistory' : 'send.noMoneyMoved')} />
      {onPayWithBitcoin && isConversionFailure(error) && (
        <Button variant="secondary" label={t('send.payWithBitcoin')} onPress={onPayWithBitcoin} />
      )}
      {isPermanentFailure(error) ? (
        <Button label={t('send.goBack')} onPress={() => navigation.goBack()} />
      ) : (
        <Button label={t('common.retry')} onPress={onRetry} />
      )}
    </>
  );
}
