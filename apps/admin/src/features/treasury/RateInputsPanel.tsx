import type { RateInput } from '@wallet/api/console';
import { toCentsPerBtc } from '@wallet/domain';
import { ChartSpline } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SHORT_PAGE_SIZE, usePagedQuery } from '../../api/paging.ts';
import { Amount } from '../../ui/Amount.tsx';
import { TextCell } from '../../ui/cells.tsx';
import type { Column } from '../../ui/DataTable.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { QueryTable } from '../../ui/QueryTable.tsx';
import { StatusBadge } from '../../ui/StatusBadge.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { DateTime } from '../../ui/time.tsx';

export function RateInputsPanel(): ReactNode {
  const { t } = useTranslation(['treasury', 'common']);
  const query = usePagedQuery({
    queryKey: ['rateInputs'],
    fetchPage: (api, pageQuery) => api.listRateInputs({ ...pageQuery, limit: SHORT_PAGE_SIZE }),
    isPolled: true,
  });
  const columns: Column<RateInput>[] = [
    {
      header: t('inputs.source'),
      renderCell: ({ source, createdAt }) => (
        <TextCell title={t(`inputs.sources.${source}`)} caption={<DateTime value={createdAt} />} />
      ),
    },
    {
      header: t('common:status'),
      width: 120,
      renderCell: ({ isApplied }) => (
        <StatusBadge tone={isApplied ? 'neutral' : 'warning'}>
          {t(isApplied ? 'inputs.applied' : 'inputs.held')}
        </StatusBadge>
      ),
    },
    {
      header: t('inputs.price'),
      width: 150,
      align: 'right',
      renderCell: ({ usdPerBtc }) => <Amount value={toCentsPerBtc(usdPerBtc)} currency="USD" fw={600} />,
    },
  ];
  return (
    <Panel title={t('inputs.title')} isFlush>
      <QueryTable
        label={t('inputs.title')}
        query={query}
        columns={columns}
        emptyView={<StatusView icon={ChartSpline} tone="neutral" {...t('inputs.empty', { returnObjects: true })} />}
      />
    </Panel>
  );
}
