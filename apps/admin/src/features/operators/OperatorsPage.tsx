import { Button, Group } from '@mantine/core';
import type { Invitation, Operator } from '@wallet/api/console';
import { Ban, KeyRound, Plus, ShieldCheck, UserRoundCog } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerTime } from '../../api/server-clock.ts';
import { useOperator } from '../../session/SessionProvider.tsx';
import { MissingValue, PersonCell, TextCell } from '../../ui/cells.tsx';
import type { Column } from '../../ui/DataTable.tsx';
import { Page } from '../../ui/Page.tsx';
import { RowMenu } from '../../ui/RowMenu.tsx';
import { SearchableTable } from '../../ui/SearchableTable.tsx';
import { StatusBadge } from '../../ui/StatusBadge.tsx';
import { RelativeTime } from '../../ui/time.tsx';
import { InvitationDialog } from './InvitationDialog.tsx';
import { type OperatorAction, OperatorDialog } from './OperatorDialog.tsx';
import { useOperators } from './use-operators.ts';

const STATUS_TONES = { invited: 'primary', active: 'success', deactivated: 'neutral', locked: 'danger' } as const;

function OperatorBadges({ id, status, lockedUntil }: Operator): ReactNode {
  const { t } = useTranslation('operators');
  const now = useServerTime();
  const isOwnAccount = useOperator().id === id;
  const displayedStatus = status === 'active' && lockedUntil && new Date(lockedUntil) > now ? 'locked' : status;
  return (
    <Group gap={6}>
      <StatusBadge tone={STATUS_TONES[displayedStatus]}>{t(`statuses.${displayedStatus}`)}</StatusBadge>
      {isOwnAccount && <StatusBadge tone="neutral">{t('you')}</StatusBadge>}
    </Group>
  );
}

function OperatorMenu({
  operator,
  onSelect,
}: {
  operator: Operator;
  onSelect: (action: OperatorAction) => void;
}): ReactNode {
  const { t } = useTranslation('operators');
  const isOwnAccount = useOperator().id === operator.id;
  const { status, sponsorName, fullName } = operator;
  const items = [
    { type: 'confirmation', icon: ShieldCheck, isHidden: status !== 'active' || !sponsorName },
    { type: 'roleChange', icon: UserRoundCog, isHidden: status === 'deactivated' },
    { type: status === 'active' ? 'reset' : 'renewal', icon: KeyRound },
    { type: 'deactivation', icon: Ban, isHidden: status === 'deactivated', isDestructive: true },
  ] as const;
  return (
    !isOwnAccount && (
      <RowMenu
        rowName={fullName}
        items={items.map(({ type, ...item }) => ({
          ...item,
          label: t(`${type}.submit`),
          onSelect: () => onSelect({ type, operator }),
        }))}
      />
    )
  );
}

export function OperatorsPage(): ReactNode {
  const { t } = useTranslation(['operators', 'common']);
  const query = useOperators();
  const [action, setAction] = useState<OperatorAction | null>(null);
  const [invitation, setInvitation] = useState<Invitation | null>(null);
  const columns: Column<Operator>[] = [
    {
      header: t('common:operator'),
      width: '32%',
      renderCell: ({ fullName, email }) => <PersonCell name={fullName} caption={email} />,
    },
    {
      header: t('role'),
      renderCell: ({ role, sponsorName }) => (
        <TextCell title={t(`common:roles.${role}`)} caption={sponsorName && t('sponsoredBy', { name: sponsorName })} />
      ),
    },
    { header: t('common:status'), width: 160, renderCell: (operator) => <OperatorBadges {...operator} /> },
    {
      header: t('lastSignIn'),
      width: 160,
      renderCell: ({ lastSignInAt }) => (lastSignInAt ? <RelativeTime value={lastSignInAt} /> : <MissingValue />),
    },
    {
      header: t('common:actions'),
      isHeaderHidden: true,
      width: 64,
      renderCell: (operator) => <OperatorMenu operator={operator} onSelect={setAction} />,
    },
  ];
  const inviteButton = (
    <Button leftSection={<Plus size={16} />} onClick={() => setAction({ type: 'invitation' })}>
      {t('invitation.title')}
    </Button>
  );

  function showInvitation(newInvitation: Invitation): void {
    setAction(null);
    setInvitation(newInvitation);
  }

  return (
    <Page title={t('title')} description={t('description')} actions={inviteButton}>
      <SearchableTable
        label={t('title')}
        query={query}
        columns={columns}
        searchLabel={t('search')}
        getSearchText={({ fullName, email, role }) => `${fullName} ${email} ${t(`common:roles.${role}`)}`}
      />
      {action && <OperatorDialog action={action} onInvitation={showInvitation} onClose={() => setAction(null)} />}
      {invitation && <InvitationDialog invitation={invitation} onClose={() => setInvitation(null)} />}
    </Page>
  );
}
