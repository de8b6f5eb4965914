import { Button, Divider, Text } from '@mantine/core';
import type { AuditEvent } from '@wallet/api/console';
import { ScrollText, X } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../api/paging.ts';
import { PersonCell, TextCell } from '../../ui/cells.tsx';
import type { Column } from '../../ui/DataTable.tsx';
import { Page } from '../../ui/Page.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { QueryTable } from '../../ui/QueryTable.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { DateCell } from '../../ui/time.tsx';
import { AuditEventDialog } from './AuditEventDialog.tsx';
import { AuditFilterBar } from './AuditFilterBar.tsx';
import { EventTarget } from './EventTarget.tsx';
import { buildAuditQuery, useAuditFilters } from './use-audit-filters.ts';

function ActionCell({ action, details }: AuditEvent): ReactNode {
  const { t } = useTranslation(['audit', 'reviews']);
  const { status, note, reason, reasonEs, name } = details;
  // The `reason` of a decision on a case is a code. Any other is the operator's text.
  const captionParts =
    status === 'approved' || status === 'rejected' ? [t(`reviews:statuses.${status}`), note] : [reason, reasonEs, name];
  const title = (
    <Text span fw={600} c={action === 'session.signInFailure' ? 'danger' : undefined}>
      {t(`actions.${action}`)}
    </Text>
  );
  return <TextCell title={title} caption={captionParts.filter(Boolean).join(' · ')} isTruncated />;
}

export function AuditLogPage(): ReactNode {
  const { t } = useTranslation(['audit', 'common']);
  const filterState = useAuditFilters();
  const [openEvent, setOpenEvent] = useState<AuditEvent | null>(null);
  const auditQuery = buildAuditQuery(filterState.filters);
  const query = usePagedQuery({
    queryKey: ['auditEvents', auditQuery],
    fetchPage: (api, pageQuery) => api.listAuditEvents({ ...auditQuery, ...pageQuery }),
  });
  const columns: Column<AuditEvent>[] = [
    { header: t('action'), width: '36%', renderCell: (event) => <ActionCell {...event} /> },
    {
      header: t('common:operator'),
      renderCell: ({ operatorName, ipAddress }) => (
        <PersonCell
          name={operatorName}
          fallbackName={t(ipAddress ? 'unknownPerson' : 'serverCommand')}
          caption={ipAddress}
        />
      ),
    },
    { header: t('target'), width: '20%', renderCell: ({ targetId }) => <EventTarget targetId={targetId} /> },
    { header: t('common:date'), width: 140, renderCell: ({ createdAt }) => <DateCell value={createdAt} /> },
  ];
  const clearButton = filterState.hasFilters && (
    <Button variant="default" leftSection={<X size={16} />} onClick={filterState.clearFilters}>
      {t('filters.clearAll')}
    </Button>
  );

  function showTargetEvents(targetId: string): void {
    setOpenEvent(null);
    filterState.setFilter('targetId', targetId);
  }

  return (
    <Page title={t('title')} description={t('description')} actions={clearButton}>
      <Panel isFlush>
        <AuditFilterBar {...filterState} />
        <Divider />
        <QueryTable
          label={t('title')}
          query={query}
          columns={columns}
          onOpenRow={setOpenEvent}
          emptyView={<StatusView icon={ScrollText} tone="neutral" {...t('empty', { returnObjects: true })} />}
        />
      </Panel>
      {openEvent && (
        <AuditEventDialog event={openEvent} onFilter={showTargetEvents} onClose={() => setOpenEvent(null)} />
      )}
    </Page>
  );
}
