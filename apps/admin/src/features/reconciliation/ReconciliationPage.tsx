import { Button } from '@mantine/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { Reconciliation } from '@wallet/api/console';
import { RotateCw, Scale } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { POLLED } from '../../api/query-options.ts';
import { useServerTime } from '../../api/server-clock.ts';
import { useApi } from '../../api/use-api.ts';
import { useDescribeError } from '../../i18n/use-describe-error.ts';
import { Notice } from '../../ui/Notice.tsx';
import { showFailure } from '../../ui/notifications.tsx';
import { Page } from '../../ui/Page.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { QueryView } from '../../ui/QueryView.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { CorrectionDialog } from './CorrectionDialog.tsx';
import { CorrectionsPanel } from './CorrectionsPanel.tsx';
import type { SourceDifference } from './DifferencesPanel.tsx';
import { fetchLatestReconciliation } from './fetch-latest-reconciliation.ts';
import { PartialInvoicesPanel } from './PartialInvoicesPanel.tsx';
import { Report, ReportSkeleton } from './Report.tsx';
import { RunsPanel } from './RunsPanel.tsx';

/** Three scheduled runs. */
const MAX_RUN_AGE_MS = 15 * 60_000;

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
