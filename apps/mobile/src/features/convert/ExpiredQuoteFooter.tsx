import { hasErrorCode } from '@wallet/api';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsBefore } from '../../api/countdown.ts';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { FooterNote } from '../../ui/messages.tsx';
import { usePaymentRestriction } from '../wallet/index.ts';

/** `expiresAt` is undefined for a payment with no quote. `error` is the rejection of the previous attempt. */
export function useIsQuoteExpired(expiresAt: string | undefined, error: unknown): boolean {
  const isOverdue = !useIsBefore(expiresAt) && expiresAt !== undefined;
  return isOverdue || hasErrorCode(error, 'quote_expired', 'quote_not_found');
}

export function ExpiredQuoteFooter({ onRefresh }: { onRefresh: () => void }): ReactNode {
  const { t } = useTranslation();
  const restriction = usePaymentRestriction();
  return (
    <>
      <Banner icon={TimerOff} message={useErrorMessages().describeCode('quote_expired')} />
      <FooterNote message={restriction} />
      <Button icon={RefreshCw} label={t('convert.refresh')} onPress={onRefresh} isDisabled={restriction !== null} />
    </>
  );
}
