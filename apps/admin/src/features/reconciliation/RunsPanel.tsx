import type { ReconciliationSource, ReconciliationSummary } from '@wallet/api/console';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SHORT_PAGE_SIZE, usePagedQuery } from '../../api/paging.ts';
import { PATHS } from '../../routes/paths.ts';
import { TextCell } from '../../ui/cells.tsx';
import type { Column } from '../../ui/DataTable.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { QueryTable } from '../../ui/QueryTable.tsx';
import { DateTime } from '../../ui/time.tsx';
import { ResultBadge, SourceOutcome } from './source-results.tsx';

const SOURCES: ReconciliationSource[] = ['node', 'bank', 'atm'];

export function RunsPanel(): ReactNode {
  const { t } = useTranslation(['reconciliation', 'common']);
  const query = usePagedQuery({
    queryKey: ['reconciliations'],
    fetchPage: (api, pageQuery) => api.listReconciliations({ ...pageQuery, limit: SHORT_PAGE_SIZE }),
    isPolled: true,
  });
  const sourceColumns = SOURCES.map((source): Column<ReconciliationSummary> => ({
    header: t(`sources.${source}`),
    align: 'right',
    renderCell({ sources }) {
      const result = sources.find((candidate) => candidate.source === source);
      return result && <SourceOutcome result={result} />;
    },
  }));
  const columns: Column<ReconciliationSummary>[] = [
    {
      header: t('common:date'),
      width: '32%',
      renderCell: ({ finishedAt, operatorName }) => (
        <TextCell title={<DateTime value={finishedAt} />} caption={operatorName ?? t('scheduledRun')} />
      ),
    },
    { header: t('result'), renderCell: ({ status }) => <ResultBadge status={status} /> },
    ...sourceColumns,
  ];
  return (
    <Panel title={t('runs')} isFlush>
      <QueryTable
        label={t('runs')}
        query={query}
        columns={columns}
        getRowPath={({ id }) => `${PATHS.reconciliation}/${id}`}
        emptyView={null}
      />
    </Panel>
  );
}
