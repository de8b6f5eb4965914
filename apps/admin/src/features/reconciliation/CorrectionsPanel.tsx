import type { Correction } from '@wallet/api/console';
import { BookCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SHORT_PAGE_SIZE, usePagedQuery } from '../../api/paging.ts';
import { Amount } from '../../ui/Amount.tsx';
import { TextCell } from '../../ui/cells.tsx';
import type { Column } from '../../ui/DataTable.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { QueryTable } from '../../ui/QueryTable.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { DateTime } from '../../ui/time.tsx';

export function CorrectionsPanel(): ReactNode {
  const { t } = useTranslation(['reconciliation', 'common']);
  const query = usePagedQuery({
    queryKey: ['corrections'],
    fetchPage: (api, pageQuery) => api.listCorrections({ ...pageQuery, limit: SHORT_PAGE_SIZE }),
    isPolled: true,
  });
  const columns: Column<Correction>[] = [
    {
      header: t('common:date'),
      width: '32%',
      renderCell: ({ createdAt, operatorName }) => (
        <TextCell title={<DateTime value={createdAt} />} caption={operatorName} />
      ),
    },
    {
      header: t('common:reason'),
      renderCell: ({ reason, source }) => <TextCell title={reason} caption={t(`sources.${source}`)} />,
    },
    {
      header: t('common:amount'),
      width: 200,
      align: 'right',
      renderCell: ({ amount, currency }) => <Amount value={amount} currency={currency} positiveSign="+" fw={600} />,
    },
  ];
  return (
    <Panel title={t('corrections.title')} isFlush>
      <QueryTable
        label={t('corrections.title')}
        query={query}
        columns={columns}
        emptyView={<StatusView icon={BookCheck} tone="neutral" {...t('corrections.empty', { returnObjects: true })} />}
      />
    </Panel>
  );
}
