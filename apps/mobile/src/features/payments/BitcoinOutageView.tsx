import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import { StatusView } from '../../ui/StatusView.tsx';

/** Fills a Lightning or on-chain screen while the server cannot reach its node. */
export function BitcoinOutageView(): ReactNode {
  const { t } = useTranslation();
  const description = useErrorMessages().describeCode('bitcoin_unavailable');
  return <StatusView icon={CloudOff} tone="warning" title={t('wallet.bitcoinOutage')} description={description} />;
}
