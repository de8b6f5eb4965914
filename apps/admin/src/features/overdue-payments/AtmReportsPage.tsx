import { CheckCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../api/paging.ts';
import { LoadMoreButton } from '../../ui/LoadMoreButton.tsx';
import { Page } from '../../ui/Page.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { QueryView } from '../../ui/QueryView.tsx';
import { PanelSkeleton } from '../../ui/skeletons.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { AtmReportPanel } from './AtmReportPanel.tsx';
import { REFUSED_ATM_REPORTS } from './queues.ts';

export function AtmReportsPage(): ReactNode {
  const { t } = useTranslation('atmReports');
  const query = usePagedQuery(REFUSED_ATM_REPORTS);
  const emptyPanel = (
    <Panel isFlush>
      <StatusView icon={CheckCheck} tone="success" {...t('empty', { returnObjects: true })} />
    </Panel>
  );
  return (
    <Page title={t('title')} description={t('description')}>
      <QueryView query={query} skeleton={<PanelSkeleton lineCount={6} />}>
        {(reports) =>
          reports.length === 0
            ? emptyPanel
            : reports.map((report) => <AtmReportPanel key={report.id} report={report} />)
        }
      </QueryView>
      {query.hasNextPage && <LoadMoreButton query={query} mx="auto" />}
    </Page>
  );
}
