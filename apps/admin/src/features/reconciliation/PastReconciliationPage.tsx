import { useQuery } from '@tanstack/react-query';
import { formatDateTime } from '@wallet/presentation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/use-api.ts';
import { useLanguage } from '../../i18n/language.ts';
import { PATHS } from '../../routes/paths.ts';
import { useRecordId } from '../../routes/use-record-id.ts';
import { Page } from '../../ui/Page.tsx';
import { DetailQueryView } from '../../ui/QueryView.tsx';
import { Report, ReportSkeleton } from './Report.tsx';

export function PastReconciliationPage(): ReactNode {
  const { t } = useTranslation('reconciliation');
  const api = useApi();
  const id = useRecordId();
  const language = useLanguage();
  const query = useQuery({ queryKey: ['reconciliation', id], queryFn: () => api.getReconciliation(id) });
  const parent = { title: t('title'), path: PATHS.reconciliation };
  return (
    <DetailQueryView query={query} parent={parent} contentSkeleton={<ReportSkeleton />}>
      {(reconciliation) => (
        <Page title={formatDateTime(new Date(reconciliation.finishedAt), language)} parent={parent}>
          <Report reconciliation={reconciliation} />
        </Page>
      )}
    </DetailQueryView>
  );
}
