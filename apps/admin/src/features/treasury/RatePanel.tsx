import { Stack } from '@mantine/core';
import type { TreasuryOverview } from '@wallet/api/console';
import { ChartSpline } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Metric } from '../../ui/Metric.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { StatusBadge } from '../../ui/StatusBadge.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { RelativeTime } from '../../ui/time.tsx';
import { formatPrice } from './format-price.ts';
import { RateChart } from './RateChart.tsx';

export function RatePanel({ rate, history }: Pick<TreasuryOverview, 'rate' | 'history'>): ReactNode {
  const { t } = useTranslation('treasury');
  if (!rate) {
    return (
      <Panel title={t('rate.title')} isFlush>
        <StatusView icon={ChartSpline} {...t('rate.empty', { returnObjects: true })} />
      </Panel>
    );
  }
  const badge = (
    <StatusBadge tone={rate.isStale ? 'danger' : 'success'}>
      {t(rate.isStale ? 'rate.stale' : 'rate.current')}
    </StatusBadge>
  );
  const age = (
    <>
      {t('rate.updated')} <RelativeTime value={rate.fetchedAt} intervalMs={1000} />
    </>
  );
  return (
    <Panel title={t('rate.title')} actions={badge}>
      <Stack>
        <Metric label={t('rate.unit')} caption={age} fontSize={40}>
          {formatPrice(rate.usdPerBtc)}
        </Metric>
        {history.length > 1 && <RateChart history={history} />}
      </Stack>
    </Panel>
  );
}
