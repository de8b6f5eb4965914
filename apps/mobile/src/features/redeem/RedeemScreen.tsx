import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLnurlErrorMessage } from '../../lnurl/use-lnurl-error-message.ts';
import { type ScreenProps, useAppNavigation } from '../../routes/index.ts';
import { Button } from '../../ui/Button.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { useHapticFeedback } from '../../ui/use-haptic-feedback.ts';
import { InvoicePayment } from '../receive/index.ts';
import { WalletScreen } from '../wallet/index.ts';
import { RedeemForm } from './RedeemForm.tsx';
import { useRedemption } from './use-redemption.ts';

const STATUS_ICONS = { empty: Zap, waiting: Hourglass, expired: TimerOff };

function RedeemStatus({ status, name }: { status: keyof typeof STATUS_ICONS; name: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <WalletScreen footer={<Button label={t('common.done')} onPress={() => navigation.popToTop()} />}>
      <StatusView
        icon={STATUS_ICONS[status]}
        tone="warning"
        title={t(`redeem.${status}.title`)}
        description={t(`redeem.${status}.description`, { name })}
      />
    </WalletScreen>
  );
}

/** Redeems an LNURL-withdraw code. */
export function RedeemScreen({ route: { params } }: ScreenProps<'Redeem'>): ReactNode {
  const { t } = useTranslation();
  const { invoice, submission } = useRedemption(params);
  const errorMessage = useLnurlErrorMessage(submission.error);
  const { name, maximumSats } = params.withdrawRequest;
  useHapticFeedback(errorMessage ? 'failure' : undefined);

  function submitInvoice(): void {
    submission.mutate(params.amountSats);
  }

  if (maximumSats === 0) {
    return <RedeemStatus status="empty" name={name} />;
  }
  if (invoice?.status === 'paid' && invoice.transaction) {
    return <InvoicePayment transaction={invoice.transaction} />;
  }
  if (invoice?.status === 'expired') {
    return <RedeemStatus status="expired" name={name} />;
  }
  if (submission.isSuccess) {
    return <RedeemStatus status="waiting" name={name} />;
  }
  if (errorMessage) {
    return (
      <WalletScreen footer={<Button label={t('common.retry')} onPress={submitInvoice} />}>
        <StatusView icon={CircleAlert} tone="danger" title={t('redeem.failed')} description={errorMessage} />
      </WalletScreen>
    );
  }
  return <RedeemForm params={params} isSubmitting={submission.isPending} onSubmit={submitInvoice} />;
}
