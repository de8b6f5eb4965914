import type { Invoice } from '@wallet/api';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsBefore } from '../../api/countdown.ts';
import { Button } from '../../ui/Button.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { useIsOffline, WalletScreen } from '../wallet/index.ts';
import { CodeSkeleton } from './CodeLayout.tsx';
import { InvoiceFallback } from './InvoiceFallback.tsx';
import { InvoicePayment } from './InvoicePayment.tsx';
import { OpenInvoice } from './OpenInvoice.tsx';
import type { TrackedInvoice } from './use-invoice.ts';

function ExpiredInvoice({ invoice, onRenew }: { invoice: Invoice; onRenew: () => void }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  // Until the server reports the expiry, the invoice may have been paid while the app was offline or in the background.
  const isConfirmed = invoice.status === 'expired';
  if (!isConfirmed && !isOffline) {
    return (
      <WalletScreen>
        <CodeSkeleton />
      </WalletScreen>
    );
  }
  return (
    <WalletScreen
      footer={<Button icon={RefreshCw} label={t('receive.newInvoice')} isDisabled={isOffline} onPress={onRenew} />}
    >
      <StatusView
        icon={TimerOff}
        tone="warning"
        title={t('receive.expiredTitle')}
        description={t(isConfirmed ? 'receive.expiredDescription' : 'receive.expiredOffline')}
      />
    </WalletScreen>
  );
}

export function LightningTab({ invoice, creation, renewInvoice }: TrackedInvoice): ReactNode {
  const { t } = useTranslation();
  const isBeforeExpiry = useIsBefore(invoice?.expiresAt);
  if (!invoice) {
    return <InvoiceFallback creation={creation} />;
  }
  if (invoice.status === 'paid' && invoice.transaction) {
    return (
      <InvoicePayment
        transaction={invoice.transaction}
        renewal={{ label: t('receive.newInvoice'), onPress: renewInvoice }}
      />
    );
  }
  if (invoice.status === 'open' && isBeforeExpiry) {
    return <OpenInvoice invoice={invoice} />;
  }
  return <ExpiredInvoice invoice={invoice} onRenew={renewInvoice} />;
}
