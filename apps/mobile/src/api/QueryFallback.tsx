import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../i18n/use-error-messages.ts';
import { Button } from '../ui/Button.tsx';
import { StatusView } from '../ui/StatusView.tsx';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'isPaused'> & { refetch: () => Promise<unknown> };
  skeleton: ReactNode;
}

/** What a screen shows while `query` has no data: a skeleton, the offline state, or the failure with a retry. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactNode {
  const { t } = useTranslation();
  const errorMessage = useErrorMessages().describeError(query.error);
  if (query.isPaused) {
    return (
      <StatusView
        icon={WifiOff}
        tone="warning"
        title={t('common.offlineTitle')}
        description={t('common.offlineDescription')}
      />
    );
  }
  if (errorMessage) {
    return (
      <StatusView icon={CircleAlert} tone="danger" title={t('common.loadFailed')} description={errorMessage}>
        <Button label={t('common.retry')} onPress={() => void query.refetch()} />
      </StatusView>
    );
  }
  return skeleton;
}
