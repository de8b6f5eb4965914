import { Box, Button } from '@mantine/core';
import type { ExternalRail, RailState, RailStatus } from '@wallet/api/console';
import { Ban, Check, CircleHelp, CloudOff, Hourglass, type LucideIcon, RotateCw, X } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextCell } from '../../ui/cells.tsx';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { type QueryState, QueryView } from '../../ui/QueryView.tsx';
import { TextSkeleton } from '../../ui/skeletons.tsx';
import type { Tone } from '../../ui/theme.ts';

const STATE_ICONS: Record<RailState, { icon: LucideIcon; tone: Tone }> = {
  inProgress: { icon: Hourglass, tone: 'primary' },
  paid: { icon: Check, tone: 'success' },
  failed: { icon: X, tone: 'danger' },
  notSent: { icon: Ban, tone: 'neutral' },
  unknown: { icon: CircleHelp, tone: 'warning' },
  unreachable: { icon: CloudOff, tone: 'danger' },
};

export function RailStatusPanel({ rail, query }: { rail: ExternalRail; query: QueryState<RailStatus> }): ReactNode {
  const { t } = useTranslation('overduePayments');
  const refreshButton = query.data && (
    <Button
      variant="default"
      size="xs"
      leftSection={<RotateCw size={14} />}
      loading={query.isFetching}
      onClick={() => query.refetch()}
    >
      {t('checkAgain')}
    </Button>
  );
  return (
    <Panel title={t(`railTitles.${rail}`)} actions={refreshButton}>
      <Box aria-live="polite">
        <QueryView query={query} skeleton={<TextSkeleton lineCount={2} />} isInPanel>
          {({ state }) => (
            <TextCell
              icon={<IconCircle {...STATE_ICONS[state]} size={44} />}
              title={t(`railStates.${state}.title`)}
              caption={t(rail === 'atm' && state === 'unreachable' ? 'offlineAtm' : `railStates.${state}.description`)}
            />
          )}
        </QueryView>
      </Box>
    </Panel>
  );
}
