import { formatRecentTime } from '@wallet/presentation';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerClock } from '../../api/server-clock.ts';
import { useLanguage } from '../../i18n/language.ts';
import { Banner } from '../../ui/Banner.tsx';
import { useIsOffline, usePolledQuery } from './queries.ts';

function LastUpdateBanner(): ReactNode {
  const { t } = useTranslation();
  const { dataUpdatedAt } = usePolledQuery();
  const time = formatRecentTime(new Date(dataUpdatedAt), useServerClock().getNow(), useLanguage());
  return (
    <Banner icon={WifiOff} message={dataUpdatedAt > 0 ? t('wallet.offlineSince', { time }) : t('wallet.offline')} />
  );
}

export function OfflineBanner(): ReactNode {
  return useIsOffline() ? <LastUpdateBanner /> : null;
}
