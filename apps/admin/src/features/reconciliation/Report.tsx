import { SimpleGrid } from '@mantine/core';
import type { Reconciliation } from '@wallet/api/console';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/Notice.tsx';
import { PanelSkeleton } from '../../ui/skeletons.tsx';
import { RelativeTime } from '../../ui/time.tsx';
import { DifferencesPanel, type SourceDifference } from './DifferencesPanel.tsx';
import { SourcePanel, STATUS_TONES } from './source-results.tsx';

const SOURCE_GRID_PROPS = { cols: { base: 1, lg: 3 }, spacing: 'lg' };

interface ReportProps {
  reconciliation: Reconciliation;
  onCorrect?: (difference: SourceDifference) => void;
}

export function Report({
  reconciliation: { status, operatorName, finishedAt, sources },
  onCorrect,
}: ReportProps): ReactNode {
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

export function ReportSkeleton(): ReactNode {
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
