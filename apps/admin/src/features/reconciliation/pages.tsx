import { Button, SimpleGrid } from '@mantine/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { Reconciliation } from '@wallet/api/console';
import { formatDateTime } from '@wallet/presentation';
import { RotateCw, Scale } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { POLLED } from '../../api/query-options.ts';
import { useServerTime } from '../../api/server-clock.ts';
import { useApi } from '../../api/use-api.ts';
import { useLanguage } from '../../i18n/language.ts';
import { useDescribeError } from '../../i18n/use-describe-error.ts';
import { PATHS } from '../../routes/paths.ts';
import { useRecordId } from '../../routes/use-record-id.ts';
import { Notice } from '../../ui/Notice.tsx';
import { showFailure } from '../../ui/notifications.tsx';
import { Page } from '../../ui/Page.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { DetailQueryView, QueryView } from '../../ui/QueryView.tsx';
import { PanelSkeleton } from '../../ui/skeletons.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { RelativeTime } from '../../ui/time.tsx';
import { CorrectionDialog } from './CorrectionDialog.tsx';
import { DifferencesPanel, type SourceDifference } from './DifferencesPanel.tsx';
import { fetchLatestReconciliation } from './fetch-latest-reconciliation.ts';
import { CorrectionsPanel, RunsPanel } from './history-panels.tsx';
import { PartialInvoicesPanel } from './PartialInvoicesPanel.tsx';
import { SourcePanel, STATUS_TONES } from './source-results.tsx';

/** Three scheduled runs. */
const MAX_RUN_AGE_MS = 15 * 60_000;
const SOURCE_GRID_PROPS = { cols: { base: 1, lg: 3 }, spacing: 'lg' };

interface ReportProps {
  reconciliation: Reconciliation;
  onCorrect?: (difference: SourceDifference) => void;
}

function Report({ reconciliation: { status, operatorName, finishedAt, sources }, onCorrect }: ReportProps): ReactNode {
  const { t } = useTranslation('reconciliation');
  return (
    <>
      <Notice tone={STATUS_TONES[status]} title={t(`headlines.${status}`)}>
        {operatorName ? t('runBy', { name: operatorName }) : t('scheduledRun')} · <RelativeTime value={finishedAt} />
      </Notice>
      <SimpleGrid {...SOURCE_GRID_PROPS}>
        {sources.map((result) => (
          <SourcePanel key={result.source} result={result} />
        ))}
      </SimpleGrid>
      <DifferencesPanel sources={sources} onCorrect={onCorrect} />
    </>
  );
}

function OutdatedNotice({ finishedAt }: Reconciliation): ReactNode {
  const { t } = useTranslation('reconciliation');
  const isOutdated = useServerTime().getTime() - Date.parse(finishedAt) > MAX_RUN_AGE_MS;
  return (
    isOutdated && (
      <Notice tone="warning" title={t('outdated.title')}>
        {t('outdated.description')}
      </Notice>
    )
  );
}

function ReportSkeleton(): ReactNode {
  return (
    <>
      <PanelSkeleton lineCount={1} />
      <SimpleGrid {...SOURCE_GRID_PROPS}>
        <PanelSkeleton lineCount={7} />
        <PanelSkeleton lineCount={7} />
        <PanelSkeleton lineCount={7} />
      </SimpleGrid>
    </>
  );
}

export function ReconciliationPage(): ReactNode {
  const { t } = useTranslation('reconciliation');
  const api = useApi();
  const describeError = useDescribeError();
  const query = useQuery({
    queryKey: ['latestReconciliation'],
    queryFn: () => fetchLatestReconciliation(api),
    ...POLLED,
  });
  const run = useMutation({ mutationFn: api.runReconciliation, onError: (error) => showFailure(describeError(error)) });
  const [correctedDifference, setCorrectedDifference] = useState<SourceDifference | null>(null);
  const runButton = (
    <Button leftSection={<RotateCw size={16} />} loading={run.isPending} onClick={() => run.mutate()}>
      {t('runNow')}
    </Button>
  );

  return (
    <Page title={t('title')} description={t('description')} actions={runButton}>
      <QueryView query={query} skeleton={<ReportSkeleton />}>
        {(reconciliation) =>
          reconciliation ? (
            <>
              <OutdatedNotice {...reconciliation} />
              <Report reconciliation={reconciliation} onCorrect={setCorrectedDifference} />
              <PartialInvoicesPanel />
              <RunsPanel />
              <CorrectionsPanel />
            </>
          ) : (
            <Panel isFlush>
              <StatusView icon={Scale} {...t('empty', { returnObjects: true })} />
            </Panel>
          )
        }
      </QueryView>
      {correctedDifference && (
        <CorrectionDialog {...correctedDifference} onClose={() => setCorrectedDifference(null)} />
      )}
    </Page>
  );
}

export function PastReconciliationPage(): ReactNode {
  const { t } = useTranslation('reconciliation');
  const api = useApi();
  const id = useRecordId();
  const language = useLanguage();
  const query = useQuery({ queryKey: ['reconciliation', id], queryFn: () => api.getReconciliation(id) });
  const parent = { title: t('title'), path: PATHS.reconciliation };
  return (
    <DetailQueryView query={query} parent={parent} contentSkeleton={<ReportSkeleton />}>
      {(reconciliation) => (
        <Page title={formatDateTime(new Date(reconciliation.finishedAt), language)} parent={parent}>
          <Report reconciliation={reconciliation} />
        </Page>
      )}
    </DetailQueryView>
  );
}
