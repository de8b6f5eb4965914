import type { FundingEntry } from '@wallet/api/console';
import { Vault } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SHORT_PAGE_SIZE, usePagedQuery } from '../../api/paging.ts';
import { Amount } from '../../ui/Amount.tsx';
import { TextCell } from '../../ui/cells.tsx';
import type { Column } from '../../ui/DataTable.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { QueryTable } from '../../ui/QueryTable.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { DateTime } from '../../ui/time.tsx';

export function FundingEntriesPanel(): ReactNode {
  const { t } = useTranslation(['treasury', 'common']);
  const query = usePagedQuery({
    queryKey: ['fundingEntries'],
    fetchPage: (api, pageQuery) => api.listFundingEntries({ ...pageQuery, limit: SHORT_PAGE_SIZE }),
    isPolled: true,
  });
  const columns: Column<FundingEntry>[] = [
    {
      header: t('entries.entry'),
      renderCell: ({ type, reason, operatorName, createdAt }) => (
        <TextCell
          title={reason ?? t(`entries.types.${type}`)}
          caption={
            <>
              {operatorName ?? t('entries.treasuryApi')} · <DateTime value={createdAt} />
            </>
          }
        />
      ),
    },
    {
      header: t('common:amount'),
      width: 200,
      align: 'right',
      renderCell: ({ type, amount, currency }) =>
        type === 'deposit' ? (
          <Amount value={amount} currency={currency} positiveSign="+" fw={600} c="success" />
        ) : (
          <Amount value={-amount} currency={currency} fw={600} />
        ),
    },
  ];
  return (
    <Panel title={t('entries.title')} isFlush>
      <QueryTable
        label={t('entries.title')}
        query={query}
        columns={columns}
        emptyView={<StatusView icon={Vault} tone="neutral" {...t('entries.empty', { returnObjects: true })} />}
      />
    </Panel>
  );
}
