import { Button, Group } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { PauseDetail } from '@wallet/api/console';
import { PAUSABLE_FEATURES, type PausableFeature } from '@wallet/domain';
import { Pause, Pencil, Play } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { POLLED } from '../../api/query-options.ts';
import { useApi } from '../../api/use-api.ts';
import { useLanguage } from '../../i18n/language.ts';
import { PATHS } from '../../routes/paths.ts';
import { MissingValue, TextCell } from '../../ui/cells.tsx';
import { type Column, DataTable, TableSkeleton } from '../../ui/DataTable.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { LinkButton } from '../../ui/LinkButton.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Page } from '../../ui/Page.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { QueryView } from '../../ui/QueryView.tsx';
import { RAIL_ICONS } from '../../ui/rail-icons.ts';
import { StatusBadge } from '../../ui/StatusBadge.tsx';
import { DateTime } from '../../ui/time.tsx';
import { PauseDialog } from './PauseDialog.tsx';
import { ResumeDialog } from './ResumeDialog.tsx';

interface Service {
  id: PausableFeature;
  pause: PauseDetail | undefined;
}

interface ServiceAction {
  type: 'pause' | 'resume';
  service: Service;
}

function ServiceActions({
  service,
  onSelect,
}: {
  service: Service;
  onSelect: (action: ServiceAction) => void;
}): ReactNode {
  const { t } = useTranslation('pauses');
  const type = service.pause ? 'resume' : 'pause';
  return (
    <Group gap={6} justify="flex-end" wrap="nowrap">
      {service.pause && (
        <IconButton icon={Pencil} label={t('editMessage')} onClick={() => onSelect({ type: 'pause', service })} />
      )}
      <Button
        size="xs"
        w={116}
        aria-description={t(`services.${service.id}.name`)}
        variant={service.pause ? 'filled' : 'default'}
        leftSection={service.pause ? <Play size={14} /> : <Pause size={14} />}
        onClick={() => onSelect({ type, service })}
      >
        {t(`${type}.submit`)}
      </Button>
    </Group>
  );
}

function useColumns(onSelect: (action: ServiceAction) => void): Column<Service>[] {
  const { t } = useTranslation(['pauses', 'common']);
  const language = useLanguage();
  return [
    {
      header: t('service'),
      width: '36%',
      renderCell: ({ id, pause }) => (
        <TextCell
          icon={<IconCircle icon={RAIL_ICONS[id]} tone={pause ? 'warning' : 'primary'} />}
          title={t(`services.${id}.name`)}
          caption={t(`services.${id}.scope`)}
        />
      ),
    },
    {
      header: t('common:status'),
      width: 130,
      renderCell: ({ pause }) => (
        <StatusBadge tone={pause ? 'warning' : 'success'}>{t(pause ? 'paused' : 'running')}</StatusBadge>
      ),
    },
    {
      header: t('message'),
      renderCell: ({ pause }) =>
        pause ? (
          <TextCell title={pause.reason[language]} caption={<DateTime value={pause.pausedAt} />} />
        ) : (
          <MissingValue />
        ),
    },
    {
      header: t('common:actions'),
      isHeaderHidden: true,
      width: 190,
      renderCell: (service) => <ServiceActions service={service} onSelect={onSelect} />,
    },
  ];
}

export function PausesPage(): ReactNode {
  const { t } = useTranslation('pauses');
  const api = useApi();
  const [action, setAction] = useState<ServiceAction | null>(null);
  const columns = useColumns(setAction);
  const query = useQuery({
    queryKey: ['pauses'],
    queryFn: api.listPauses,
    select: ({ items }) => PAUSABLE_FEATURES.map((id) => ({ id, pause: items.find(({ feature }) => feature === id) })),
    ...POLLED,
  });
  const closeDialog = (): void => setAction(null);

  return (
    <Page title={t('title')} description={t('description')}>
      {query.data?.some(({ pause }) => pause?.isAfterRestore) && (
        <Notice
          tone="warning"
          title={t('restore.title')}
          action={<LinkButton path={PATHS.reconciliation} label={t('restore.action')} />}
        >
          {t('restore.description')}
        </Notice>
      )}
      <Panel isFlush>
        <QueryView query={query} skeleton={<TableSkeleton label={t('title')} columns={columns} />} isInPanel>
          {(services) => <DataTable label={t('title')} columns={columns} rows={services} />}
        </QueryView>
      </Panel>
      {action?.type === 'pause' && (
        <PauseDialog feature={action.service.id} pause={action.service.pause} onClose={closeDialog} />
      )}
      {action?.type === 'resume' && <ResumeDialog feature={action.service.id} onClose={closeDialog} />}
    </Page>
  );
}
