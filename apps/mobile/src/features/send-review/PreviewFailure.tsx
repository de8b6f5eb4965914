import { hasErrorCode } from '@wallet/api';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLnurlErrorMessage } from '../../lnurl/use-lnurl-error-message.ts';
import { StatusView } from '../../ui/StatusView.tsx';
import { useHapticFeedback } from '../../ui/use-haptic-feedback.ts';
import { PausedView } from '../availability/index.ts';
import { BitcoinOutageView } from '../payments/index.ts';
import { getPause, isDuplicatePayment } from './preview-errors.ts';

/** Explains why Review has no payment to show. */
export function PreviewFailure({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  const description = useLnurlErrorMessage(error) ?? '';
  const pause = getPause(error);
  useHapticFeedback('failure');
  if (pause) {
    return <PausedView pause={pause} />;
  }
  if (hasErrorCode(error, 'bitcoin_unavailable')) {
    return <BitcoinOutageView />;
  }
  if (hasErrorCode(error, 'rate_unavailable')) {
    return (
      <StatusView icon={CircleAlert} tone="warning" title={t('send.noRateTitle')} description={t('send.noRate')} />
    );
  }
  if (isDuplicatePayment(error)) {
    return <StatusView icon={CircleCheck} title={t('send.nothingToPay')} description={description} />;
  }
  return <StatusView icon={CircleAlert} tone="danger" title={t('send.cannotSend')} description={description} />;
}
