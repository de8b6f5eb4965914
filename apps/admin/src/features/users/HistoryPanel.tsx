import type { Transaction } from '@wallet/api';
import { History } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../api/paging.ts';
import type { Column } from '../../ui/DataTable.tsx';
import { Dialog } from '../../ui/Dialog.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { QueryTable } from '../../ui/QueryTable.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { DateCell } from '../../ui/time.tsx';
import {
  TransactionAmount,
  TransactionFacts,
  TransactionStatusBadge,
  TransactionSummary,
} from '../transactions/index.ts';

export function HistoryPanel({ walletId }: { walletId: string }): ReactNode {
  const { t } = useTranslation(['users', 'common', 'transactions']);
  const [openTransaction, setOpenTransaction] = useState<Transaction | null>(null);
  const query = usePagedQuery({
    queryKey: ['walletTransactions', walletId],
    fetchPage: (api, pageQuery) => api.listWalletTransactions(walletId, pageQuery),
  });
  const columns: Column<Transaction>[] = [
    { header: t('transactions:transaction'), renderCell: (row) => <TransactionSummary transaction={row} /> },
    { header: t('common:date'), width: 124, renderCell: ({ createdAt }) => <DateCell value={createdAt} /> },
    { header: t('common:status'), width: 120, renderCell: ({ status }) => <TransactionStatusBadge status={status} /> },
    {
      header: t('common:amount'),
      width: 170,
      align: 'right',
      renderCell: (row) => <TransactionAmount transaction={row} />,
    },
  ];

  return (
    <Panel title={t('history.title')} isFlush>
      <QueryTable
        label={t('history.title')}
        query={query}
        columns={columns}
        onOpenRow={setOpenTransaction}
        emptyView={<StatusView icon={History} tone="neutral" {...t('history.empty', { returnObjects: true })} />}
      />
      {openTransaction && (
        <Dialog title={t(`transactions:types.${openTransaction.type}`)} onClose={() => setOpenTransaction(null)}>
          <TransactionFacts transaction={openTransaction} />
        </Dialog>
      )}
    </Panel>
  );
}
