import { Box, Button, SimpleGrid } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { FleetAtm } from '@wallet/api/console';
import { Ban, Banknote, KeyRound, Pencil, Plus, Upload } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { fetchAllPages } from '../../api/paging.ts';
import { POLLED } from '../../api/query-options.ts';
import { useApi } from '../../api/use-api.ts';
import { PATHS } from '../../routes/paths.ts';
import { MissingValue, TextCell } from '../../ui/cells.tsx';
import type { Column } from '../../ui/DataTable.tsx';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { Metric } from '../../ui/Metric.tsx';
import { Page } from '../../ui/Page.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { RowMenu } from '../../ui/RowMenu.tsx';
import { SearchableTable } from '../../ui/SearchableTable.tsx';
import { StatusBadge } from '../../ui/StatusBadge.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { RelativeTime } from '../../ui/time.tsx';
import { ATM_STATUS_TONES, ATM_STATUSES, getAtmStatus } from './atm-status.ts';
import { AtmDialog } from './AtmDialog.tsx';
import { IssueCredentialDialog, RevokeCredentialDialog } from './credential-dialogs.tsx';
import { OpeningHours } from './OpeningHours.tsx';

type AtmAction = { type: 'edit'; atm?: FleetAtm } | { type: 'issue' | 'revoke'; atm: FleetAtm };

function FleetSummary({ atms }: { atms: FleetAtm[] | undefined }): ReactNode {
  const { t } = useTranslation('atms');
  return (
    <SimpleGrid cols={{ base: 2, md: 4 }} spacing="lg">
      {ATM_STATUSES.map((status) => (
        <Panel key={status}>
          <Metric label={t(`statuses.${status}`)} icon={<Box w={8} h={8} bdrs="xl" bg={ATM_STATUS_TONES[status]} />}>
            {atms?.filter((atm) => getAtmStatus(atm) === status).length ?? <MissingValue />}
          </Metric>
        </Panel>
      ))}
    </SimpleGrid>
  );
}

function AtmMenu({ atm, onSelect }: { atm: FleetAtm; onSelect: (action: AtmAction) => void }): ReactNode {
  const { t } = useTranslation('atms');
  const items = [
    { label: t('edit.title'), icon: Pencil, onSelect: () => onSelect({ type: 'edit', atm }) },
    {
      label: t(atm.hasCredential ? 'replacement.submit' : 'issue.submit'),
      icon: KeyRound,
      onSelect: () => onSelect({ type: 'issue', atm }),
    },
    {
      label: t('revocation.submit'),
      icon: Ban,
      isDestructive: true,
      isHidden: !atm.hasCredential,
      onSelect: () => onSelect({ type: 'revoke', atm }),
    },
  ];
  return <RowMenu rowName={atm.name} items={items} />;
}

function useColumns(onSelect: (action: AtmAction) => void): Column<FleetAtm>[] {
  const { t } = useTranslation(['atms', 'common']);
  return [
    {
      header: t('common:rails.atm'),
      width: '42%',
      renderCell: ({ name, address }) => (
        <TextCell icon={<IconCircle icon={Banknote} />} title={name} caption={address} />
      ),
    },
    { header: t('fields.hours'), renderCell: ({ hours }) => <OpeningHours hours={hours} /> },
    {
      header: t('common:status'),
      renderCell: (atm) => (
        <StatusBadge tone={ATM_STATUS_TONES[getAtmStatus(atm)]}>{t(`statuses.${getAtmStatus(atm)}`)}</StatusBadge>
      ),
    },
    {
      header: t('lastHeartbeat'),
      renderCell: ({ lastHeartbeatAt }) =>
        lastHeartbeatAt ? <RelativeTime value={lastHeartbeatAt} /> : <MissingValue />,
    },
    {
      header: t('common:actions'),
      isHeaderHidden: true,
      width: 64,
      renderCell: (atm) => <AtmMenu atm={atm} onSelect={onSelect} />,
    },
  ];
}

export function AtmsPage(): ReactNode {
  const { t } = useTranslation('atms');
  const api = useApi();
  const query = useQuery({ queryKey: ['atms'], queryFn: () => fetchAllPages(api.listAtms), ...POLLED });
  const [action, setAction] = useState<AtmAction | null>(null);
  const columns = useColumns(setAction);
  const closeDialog = (): void => setAction(null);
  const actions = (
    <>
      <Button component={Link} to={PATHS.atmImport} variant="default" leftSection={<Upload size={16} />}>
        {t('openImport')}
      </Button>
      <Button leftSection={<Plus size={16} />} onClick={() => setAction({ type: 'edit' })}>
        {t('creation.title')}
      </Button>
    </>
  );

  return (
    <Page title={t('title')} description={t('description')} actions={actions}>
      <FleetSummary atms={query.data} />
      <SearchableTable
        label={t('title')}
        query={query}
        columns={columns}
        searchLabel={t('search')}
        getSearchText={(atm) => `${atm.name} ${atm.address} ${t(`statuses.${getAtmStatus(atm)}`)}`}
        emptyView={<StatusView icon={Banknote} {...t('empty', { returnObjects: true })} />}
      />
      {action?.type === 'edit' && <AtmDialog atm={action.atm} onClose={closeDialog} />}
      {action?.type === 'issue' && <IssueCredentialDialog atm={action.atm} onClose={closeDialog} />}
      {action?.type === 'revoke' && <RevokeCredentialDialog atm={action.atm} onClose={closeDialog} />}
    </Page>
  );
}
