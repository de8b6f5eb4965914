import { useQuery } from '@tanstack/react-query';
import type { OverduePayment } from '@wallet/api/console';
import { formatAmount } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FETCHED_ONCE, POLLED } from '../../api/query-options.ts';
import { useApi } from '../../api/use-api.ts';
import { PATHS } from '../../routes/paths.ts';
import { useRecordId } from '../../routes/use-record-id.ts';
import { Fact, FactList } from '../../ui/FactList.tsx';
import { Identifier } from '../../ui/Identifier.tsx';
import { Page, type ParentPage } from '../../ui/Page.tsx';
import { Panel, PanelColumns } from '../../ui/Panel.tsx';
import { DetailQueryView } from '../../ui/QueryView.tsx';
import { UserLink } from '../../ui/TextLink.tsx';
import { DateTime, RelativeTime } from '../../ui/time.tsx';
import { TransactionFacts, TransactionStatusBadge } from '../transactions/index.ts';
import { RailStatusPanel } from './RailStatusPanel.tsx';
import { ResolutionPanel } from './ResolutionPanel.tsx';

function ClaimPanel({ id, atmName, claimedAt, refusedCents }: NonNullable<OverduePayment['claim']>): ReactNode {
  const { t } = useTranslation(['overduePayments', 'common']);
  return (
    <Panel title={t('claim.title')}>
      <FactList>
        <Fact label={t('common:rails.atm')}>{atmName}</Fact>
        <Fact label={t('claim.claimedAt')}>
          <DateTime value={claimedAt} />
        </Fact>
        {refusedCents !== null && <Fact label={t('claim.refusedReport')}>{formatAmount(refusedCents, 'USD')}</Fact>}
        <Fact label={t('claim.id')}>
          <Identifier value={id} />
        </Fact>
      </FactList>
    </Panel>
  );
}

function PaymentContent({ payment, parent }: { payment: OverduePayment; parent: ParentPage }): ReactNode {
  const { t } = useTranslation(['transactions', 'common']);
  const api = useApi();
  const { id, transaction, claim } = payment;
  const isPending = transaction.status === 'pending';
  const railQuery = useQuery({
    queryKey: ['railStatus', id],
    queryFn: () => api.getRailStatus(id),
    enabled: isPending,
    ...FETCHED_ONCE,
  });
  const description = (
    <>
      <UserLink userId={payment.userId}>{payment.fullName ?? t('common:unnamedUser')}</UserLink> ·{' '}
      <RelativeTime value={transaction.createdAt} />
    </>
  );
  const aside = (
    <>
      <Panel title={t('transaction')}>
        <TransactionFacts transaction={transaction} />
      </Panel>
      {claim && <ClaimPanel {...claim} />}
    </>
  );

  return (
    <Page
      title={`${t(`types.${transaction.type}`)} · ${formatAmount(transaction.amount, transaction.currency)}`}
      description={description}
      parent={parent}
      badges={<TransactionStatusBadge status={transaction.status} />}
    >
      <PanelColumns aside={aside}>
        {isPending && <RailStatusPanel rail={payment.rail} query={railQuery} />}
        <ResolutionPanel payment={payment} railStatus={railQuery.data} />
      </PanelColumns>
    </Page>
  );
}

export function OverduePaymentPage(): ReactNode {
  const { t } = useTranslation('overduePayments');
  const api = useApi();
  const id = useRecordId();
  const query = useQuery({ queryKey: ['overduePayment', id], queryFn: () => api.getOverduePayment(id), ...POLLED });
  const parent = { title: t('title'), path: PATHS.overduePayments };
  return (
    <DetailQueryView query={query} parent={parent}>
      {(payment) => <PaymentContent payment={payment} parent={parent} />}
    </DetailQueryView>
  );
}
