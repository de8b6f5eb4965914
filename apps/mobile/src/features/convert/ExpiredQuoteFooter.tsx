import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { FooterNote } from '../../ui/messages.tsx';
import { usePaymentRestriction } from '../wallet/index.ts';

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
