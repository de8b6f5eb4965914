import type { TaxPayment } from '@wallet/api';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import { DatedList } from '../../ui/DatedList.tsx';
import { SafetyNote } from '../../ui/SafetyNote.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { WalletScreen } from '../wallet/index.ts';
import { useTaxPayments } from './queries.ts';
import { TaxPaymentRow } from './TaxPaymentRow.tsx';

function getCreatedAt({ transaction }: TaxPayment): string {
  return transaction.createdAt;
}

export function TaxPaymentsScreen(): ReactNode {
  const { t } = useTranslation();
  const { taxPayments, query } = useTaxPayments();
  if (!taxPayments?.length) {
    return (
      <WalletScreen>
        {taxPayments ? (
          <StatusView icon={Landmark} title={t('taxes.emptyTitle')} description={t('taxes.receiptsNote')} />
        ) : (
          <QueryFallback query={query} skeleton={<ListSkeleton rowCount={5} />} />
        )}
      </WalletScreen>
    );
  }
  return (
    <WalletScreen isScrollable={false}>
      <DatedList
        items={taxPayments}
        query={query}
        getTimestamp={getCreatedAt}
        header={<SafetyNote message={t('taxes.receiptsNote')} />}
        renderRow={(taxPayment) => <TaxPaymentRow taxPayment={taxPayment} />}
      />
    </WalletScreen>
  );
}
