import { Button, Group } from '@mantine/core';
import type { DeletionCase } from '@wallet/api/console';
import { CheckCheck, Undo2 } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../api/paging.ts';
import { useServerTime } from '../../api/server-clock.ts';
import { PersonAvatar, TextCell } from '../../ui/cells.tsx';
import type { Column } from '../../ui/DataTable.tsx';
import { Page } from '../../ui/Page.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { QueryTable } from '../../ui/QueryTable.tsx';
import { RowMenu } from '../../ui/RowMenu.tsx';
import { SegmentedTabs } from '../../ui/SegmentedTabs.tsx';
import { StatusBadge } from '../../ui/StatusBadge.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { UserLink } from '../../ui/TextLink.tsx';
import { DateCell, DateOnly, RelativeTime } from '../../ui/time.tsx';
import { type DeletionAction, DeletionDialog } from './DeletionDialog.tsx';
import { DELETION_QUEUES, type DeletionStatus } from './queues.ts';

const STATUSES: DeletionStatus[] = ['open', 'erased'];

function CaseBadges({ dueAt, erasedAt, hasBalance }: DeletionCase): ReactNode {
  const { t } = useTranslation('deletions');
  const isOverdue = new Date(dueAt) < useServerTime() && !erasedAt;
  return (
    <Group gap={6}>
      {isOverdue && <StatusBadge tone="danger">{t('overdue')}</StatusBadge>}
      {hasBalance && <StatusBadge tone="warning">{t('hasBalance')}</StatusBadge>}
      {!isOverdue && !hasBalance && <StatusBadge tone="neutral">{t('ready')}</StatusBadge>}
    </Group>
  );
}

/** An account that holds money cannot be erased, so it must be reopened for its owner to withdraw. */
function getNextAction({ erasedAt, hasBalance }: DeletionCase): DeletionAction['type'] {
  if (erasedAt) {
    return 'balanceReturn';
  }
  return hasBalance ? 'cancellation' : 'erasure';
}

interface CaseActionsProps {
  deletionCase: DeletionCase;
  onSelect: (action: DeletionAction) => void;
}

function CaseActions({ deletionCase, onSelect }: CaseActionsProps): ReactNode {
  const { t } = useTranslation(['deletions', 'common']);
  const type = getNextAction(deletionCase);
  return (
    <Group gap={6} justify="flex-end" wrap="nowrap">
      <Button
        variant="default"
        size="xs"
        aria-description={deletionCase.fullName ?? undefined}
        onClick={() => onSelect({ type, deletionCase })}
      >
        {t(`${type}.submit`)}
      </Button>
      {type === 'erasure' && (
        <RowMenu
          rowName={deletionCase.fullName ?? t('common:unnamedUser')}
          items={[
            {
              label: t('cancellation.submit'),
              icon: Undo2,
              onSelect: () => onSelect({ type: 'cancellation', deletionCase }),
            },
          ]}
        />
      )}
    </Group>
  );
}

function TabLabel({ status }: { status: DeletionStatus }): ReactNode {
  const { t } = useTranslation('deletions');
  const { data = [], hasNextPage } = usePagedQuery(DELETION_QUEUES[status]);
  const label = t(`${status}.tab`);
  return data.length > 0 ? `${label} · ${data.length}${hasNextPage ? '+' : ''}` : label;
}

export function DeletionsPage(): ReactNode {
  const { t } = useTranslation(['deletions', 'common']);
  const [status, setStatus] = useState<DeletionStatus>('open');
  const [action, setAction] = useState<DeletionAction | null>(null);
  const query = usePagedQuery(DELETION_QUEUES[status]);
  const columns: Column<DeletionCase>[] = [
    {
      header: t('common:user'),
      width: '30%',
      renderCell: ({ id, fullName, erasedAt }) => (
        <TextCell
          icon={<PersonAvatar name={fullName} />}
          title={<UserLink userId={id}>{fullName ?? t(erasedAt ? 'erasedAccount' : 'common:unnamedUser')}</UserLink>}
        />
      ),
    },
    { header: t('requested'), renderCell: ({ requestedAt }) => <DateCell value={requestedAt} /> },
    {
      header: t(`${status}.dateHeader`),
      renderCell: ({ dueAt, erasedAt }) => (
        <TextCell title={<DateOnly value={erasedAt ?? dueAt} />} caption={<RelativeTime value={erasedAt ?? dueAt} />} />
      ),
    },
    { header: t('common:status'), renderCell: (deletionCase) => <CaseBadges {...deletionCase} /> },
    {
      header: t('common:actions'),
      isHeaderHidden: true,
      width: 200,
      renderCell: (deletionCase) => <CaseActions deletionCase={deletionCase} onSelect={setAction} />,
    },
  ];

  return (
    <Page title={t('title')} description={t(`${status}.description`)}>
      <SegmentedTabs
        label={t('common:status')}
        options={STATUSES.map((value) => ({ value, label: <TabLabel status={value} /> }))}
        value={status}
        onChange={setStatus}
      />
      <Panel isFlush>
        <QueryTable
          label={t('title')}
          query={query}
          columns={columns}
          emptyView={<StatusView icon={CheckCheck} tone="success" {...t(`${status}.empty`, { returnObjects: true })} />}
        />
      </Panel>
      {action && <DeletionDialog {...action} onClose={() => setAction(null)} />}
    </Page>
  );
}
