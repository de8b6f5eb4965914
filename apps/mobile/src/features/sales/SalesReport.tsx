import type { Sale, SalesFilter } from '@wallet/api';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import { DatedList } from '../../ui/DatedList.tsx';
import { ListSkeleton, Skeleton } from '../../ui/Skeleton.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { WalletScreen } from '../wallet/index.ts';
import { useSales, useSalesSummary } from './queries.ts';
import { SaleRow } from './SaleRow.tsx';
import { TotalsCard } from './TotalsCard.tsx';

interface SalesReportProps {
  filter: SalesFilter;
  /** Says what to do if no sale matches `filter`. */
  emptyDescription: string;
  onOpenSale: (sale: Sale) => void;
  /** Stays above the list. */
  children?: ReactNode;
}

function getPaidAt({ paidAt }: Sale): string {
  return paidAt;
}

function ReportSkeleton(): ReactNode {
  return (
    <>
      <Skeleton width="100%" height={96} color="surface" />
      <ListSkeleton rowCount={4} />
    </>
  );
}

/** The screen with the totals and the list of the sales that match `filter`. */
export function SalesReport({ filter, emptyDescription, onOpenSale, children }: SalesReportProps): ReactNode {
  const { t } = useTranslation();
  const { sales, query: salesQuery } = useSales(filter);
  const summaryQuery = useSalesSummary(filter);
  const { data: summary } = summaryQuery;

  function refetchReport(): Promise<unknown> {
    return Promise.all([salesQuery.refetch(), summaryQuery.refetch()]);
  }

  function renderContent(): ReactNode {
    if (!sales || !summary) {
      const { error, isPaused } = sales ? summaryQuery : salesQuery;
      return <QueryFallback query={{ error, isPaused, refetch: refetchReport }} skeleton={<ReportSkeleton />} />;
    }
    if (sales.length === 0) {
      return (
        <>
          {summary.refundedCents > 0 && <TotalsCard summary={summary} />}
          <StatusView icon={ReceiptText} title={t('sales.emptyTitle')} description={emptyDescription} />
        </>
      );
    }
    return (
      <DatedList
        items={sales}
        query={salesQuery}
        getTimestamp={getPaidAt}
        header={<TotalsCard summary={summary} />}
        renderRow={(sale, timeLabel) => <SaleRow sale={sale} timeLabel={timeLabel} onPress={() => onOpenSale(sale)} />}
      />
    );
  }

  return (
    <WalletScreen isScrollable={!summary || !sales?.length}>
      {children}
      {renderContent()}
    </WalletScreen>
  );
}
