import type { OverduePayment } from '@wallet/api/console';
import { CheckCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../api/paging.ts';
import { PATHS } from '../../routes/paths.ts';
import { Amount } from '../../ui/Amount.tsx';
import type { Column } from '../../ui/DataTable.tsx';
import { Page } from '../../ui/Page.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { QueryTable } from '../../ui/QueryTable.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { AgeCell } from '../../ui/time.tsx';
import { TransactionSummary } from '../transactions/index.ts';
import { ProgressBadge } from './ProgressBadge.tsx';
import { OVERDUE_PAYMENTS } from './queues.ts';

export function OverduePaymentsPage(): ReactNode {
  const { t } = useTranslation(['overduePayments', 'common']);
  const query = usePagedQuery(OVERDUE_PAYMENTS);
  const columns: Column<OverduePayment>[] = [
    {
      header: t('payment'),
      width: '27%',
      renderCell: ({ transaction }) => <TransactionSummary transaction={transaction} />,
    },
    { header: t('common:user'), renderCell: ({ fullName }) => fullName ?? t('common:unnamedUser') },
    { header: t('started'), width: 190, renderCell: ({ transaction }) => <AgeCell value={transaction.createdAt} /> },
    { header: t('nextStep'), width: 200, renderCell: ({ resolution }) => <ProgressBadge resolution={resolution} /> },
    {
      header: t('common:amount'),
      align: 'right',
      width: 160,
      renderCell: ({ transaction }) => <Amount value={transaction.amount} currency={transaction.currency} fw={600} />,
    },
  ];
  return (
    <Page title={t('title')} description={t('description')}>
      <Panel isFlush>
        <QueryTable
          label={t('title')}
          query={query}
          columns={columns}
          getRowPath={({ id }) => `${PATHS.overduePayments}/${id}`}
          emptyView={<StatusView icon={CheckCheck} tone="success" {...t('empty', { returnObjects: true })} />}
        />
      </Panel>
    </Page>
  );
}
