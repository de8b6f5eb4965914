import { Button } from '@mantine/core';
import type { PartialInvoice } from '@wallet/api/console';
import { formatAmount } from '@wallet/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../api/paging.ts';
import { useApi } from '../../api/use-api.ts';
import { ConfirmDialog } from '../../forms/dialogs.tsx';
import { Amount } from '../../ui/Amount.tsx';
import { MissingValue } from '../../ui/cells.tsx';
import type { Column } from '../../ui/DataTable.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { QueryTable } from '../../ui/QueryTable.tsx';
import { DateCell } from '../../ui/time.tsx';
import { PARTIAL_INVOICES } from './queues.ts';

/** Appears only if the node kept part of a payment to a canceled invoice, or the list could not be loaded. */
export function PartialInvoicesPanel(): ReactNode {
  const { t } = useTranslation(['reconciliation', 'common']);
  const api = useApi();
  const [creditedInvoice, setCreditedInvoice] = useState<PartialInvoice | null>(null);
  const query = usePagedQuery(PARTIAL_INVOICES);
  if (!query.error && !query.data?.length && !creditedInvoice) {
    return null;
  }
  const columns: Column<PartialInvoice>[] = [
    { header: t('common:user'), renderCell: ({ username }) => `@${username}` },
    { header: t('common:date'), renderCell: ({ createdAt }) => <DateCell value={createdAt} /> },
    {
      header: t('partialInvoices.requested'),
      align: 'right',
      renderCell: ({ amountSats }) => (amountSats ? <Amount value={amountSats} currency="BTC" /> : <MissingValue />),
    },
    {
      header: t('partialInvoices.received'),
      align: 'right',
      renderCell: ({ receivedSats }) => <Amount value={receivedSats} currency="BTC" fw={600} />,
    },
    {
      header: t('common:actions'),
      isHeaderHidden: true,
      width: 230,
      align: 'right',
      renderCell: (invoice) => (
        <Button
          variant="default"
          size="xs"
          aria-description={invoice.username}
          onClick={() => setCreditedInvoice(invoice)}
        >
          {t('invoiceCredit.submit')}
        </Button>
      ),
    },
  ];
  return (
    <Panel title={t('partialInvoices.title')} isFlush>
      <QueryTable label={t('partialInvoices.title')} query={query} columns={columns} emptyView={null} />
      {creditedInvoice && (
        <ConfirmDialog
          texts={t('invoiceCredit', {
            returnObjects: true,
            username: creditedInvoice.username,
            amount: formatAmount(creditedInvoice.receivedSats, 'BTC'),
          })}
          sendRequest={() => api.creditPartialInvoice(creditedInvoice.id)}
          onClose={() => setCreditedInvoice(null)}
        />
      )}
    </Panel>
  );
}
