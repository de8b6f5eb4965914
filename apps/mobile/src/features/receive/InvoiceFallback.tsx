import { hasErrorCode } from '@wallet/api';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import { Button } from '../../ui/Button.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { BitcoinOutageView } from '../payments/index.ts';
import { WalletScreen } from '../wallet/index.ts';
import { CodeSkeleton } from './CodeLayout.tsx';
import type { TrackedInvoice } from './use-invoice.ts';

/** What a tab shows until its invoice has been created. */
export function InvoiceFallback({ creation }: Pick<TrackedInvoice, 'creation'>): ReactNode {
  const { t } = useTranslation();
  if (creation.isPaused) {
    return (
      <WalletScreen>
        <StatusView
          icon={WifiOff}
          tone="warning"
          title={t('common.offlineTitle')}
          description={t('receive.needsConnection')}
        />
      </WalletScreen>
    );
  }
  if (hasErrorCode(creation.error, 'bitcoin_unavailable')) {
    return (
      <WalletScreen footer={<Button label={t('common.retry')} onPress={() => void creation.refetch()} />}>
        <BitcoinOutageView />
      </WalletScreen>
    );
  }
  return (
    <WalletScreen>
      <QueryFallback query={creation} skeleton={<CodeSkeleton />} />
    </WalletScreen>
  );
}
