import { formatPhone } from '@wallet/domain';
import { CheckCheck, Store, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../api/paging.ts';
import { MissingValue, PersonCell, TextCell } from '../../ui/cells.tsx';
import type { Column } from '../../ui/DataTable.tsx';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { LinkButton } from '../../ui/LinkButton.tsx';
import { Page } from '../../ui/Page.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { QueryTable } from '../../ui/QueryTable.tsx';
import { StatusBadge } from '../../ui/StatusBadge.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { AgeCell } from '../../ui/time.tsx';
import { BUSINESS_QUEUE, KYC_QUEUE, RECOVERY_QUEUE, type ReviewCase, type ReviewQueue } from './queues.ts';

interface QueuePageProps<Case> {
  queue: ReviewQueue<Case>;
  columns: Column<Case>[];
  isFlagged: (reviewCase: Case) => boolean;
}

function QueuePage<Case extends ReviewCase>({ queue, columns, isFlagged }: QueuePageProps<Case>): ReactNode {
  const { t } = useTranslation('reviews');
  const query = usePagedQuery(queue);
  const [oldestCase] = query.data ?? [];
  const title = t(`${queue.name}.title`);
  const flag = (
    <StatusBadge tone="warning" icon={TriangleAlert}>
      {t(`${queue.name}.flag`)}
    </StatusBadge>
  );

  return (
    <Page
      title={title}
      description={t(`${queue.name}.description`)}
      actions={
        oldestCase && <LinkButton path={`${queue.path}/${oldestCase.id}`} label={t('startReviewing')} isPrimary />
      }
    >
      <Panel isFlush>
        <QueryTable
          label={title}
          query={query}
          columns={[
            ...columns,
            { header: t('alerts'), renderCell: (reviewCase) => (isFlagged(reviewCase) ? flag : <MissingValue />) },
            { header: t('submitted'), width: 210, renderCell: ({ submittedAt }) => <AgeCell value={submittedAt} /> },
          ]}
          getRowPath={({ id }) => `${queue.path}/${id}`}
          emptyView={<StatusView icon={CheckCheck} tone="success" {...t('empty', { returnObjects: true })} />}
        />
      </Panel>
    </Page>
  );
}

export function KycQueuePage(): ReactNode {
  const { t } = useTranslation(['reviews', 'common']);
  return (
    <QueuePage
      queue={KYC_QUEUE}
      columns={[
        { header: t('applicant'), width: '38%', renderCell: ({ fullName }) => <PersonCell name={fullName} /> },
        { header: t('common:phone'), renderCell: ({ phone }) => formatPhone(phone) },
      ]}
      isFlagged={({ hasDuplicateNationalId }) => hasDuplicateNationalId}
    />
  );
}

export function RecoveryQueuePage(): ReactNode {
  const { t } = useTranslation('reviews');
  return (
    <QueuePage
      queue={RECOVERY_QUEUE}
      columns={[
        {
          header: t('applicant'),
          width: '38%',
          renderCell: ({ fullName, phone }) => (
            <PersonCell name={fullName} fallbackName={t('recovery.unknownAccount')} caption={formatPhone(phone)} />
          ),
        },
        { header: t('recovery.request'), renderCell: ({ type }) => t(`recovery.types.${type}`) },
      ]}
      isFlagged={({ userId }) => userId === null}
    />
  );
}

export function BusinessQueuePage(): ReactNode {
  const { t } = useTranslation('reviews');
  return (
    <QueuePage
      queue={BUSINESS_QUEUE}
      columns={[
        {
          header: t('business.name'),
          width: '34%',
          renderCell: ({ legalName, tradeName }) => (
            <TextCell icon={<IconCircle icon={Store} />} title={legalName} caption={tradeName} />
          ),
        },
        {
          header: t('business.owner'),
          renderCell: ({ fullName, phone }) => <TextCell title={fullName} caption={formatPhone(phone)} />,
        },
      ]}
      isFlagged={({ hasDuplicateTaxId }) => hasDuplicateTaxId}
    />
  );
}
