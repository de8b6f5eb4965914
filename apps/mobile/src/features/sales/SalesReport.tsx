import type { Sale, SalesFilter, SalesTotals } from '@wallet/api';
import { formatAmount } from '@wallet/domain';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import { Card, Divider } from '../../ui/Card.tsx';
import { DatedList } from '../../ui/DatedList.tsx';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { Text } from '../../ui/Text.tsx';
import { WalletScreen } from '../wallet/index.ts';
import { formatNetSales, formatSaleCount } from './describe-sale.ts';
import { useSales, useSalesSummary } from './queries.ts';
import { SaleRow } from './SaleRow.tsx';

function TotalsCard({ totals }: { totals: SalesTotals }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={{ gap: 4 }}>
      <Column accessible>
        <Text
          variant="caption"
          color="textMuted"
        >{`${t('transactions.fields.total')} · ${formatSaleCount(totals, t)}`}</Text>
        <Text variant="hero" shrinksToFit>
          {formatNetSales(totals)}
        </Text>
      </Column>
      {totals.refundedCents > 0 && (
        <Column style={{ marginBottom: -8 }}>
          <Divider />
          <DetailRow label={t('sales.charged')} value={formatAmount(totals.grossCents, 'USD')} />
          <DetailRow label={t('sales.refunded')} value={`−${formatAmount(totals.refundedCents, 'USD')}`} />
        </Column>
      )}
    </Card>
  );
}

interface SalesReportProps {
  filter: SalesFilter;
  onOpenSale: (sale: Sale) => void;
  /** Stays above the list. */
  children?: ReactNode;
}

function getPaidAt({ paidAt }: Sale): string {
  return paidAt;
}

/** The screen with the totals and the list of the sales that match `filter`. */
export function SalesReport({ filter, onOpenSale, children }: SalesReportProps): ReactNode {
  const { t } = useTranslation();
  const { sales, query } = useSales(filter);
  const summaryQuery = useSalesSummary(filter);
  const { data: summary } = summaryQuery;

  function renderContent(): ReactNode {
    if (!sales || !summary) {
      return <QueryFallback query={sales ? summaryQuery : query} skeleton={<ListSkeleton rowCount={7} />} />;
    }
    if (sales.length === 0) {
      return (
        <>
          {summary.refundedCents > 0 && <TotalsCard totals={summary} />}
          <StatusView icon={ReceiptText} title={t('sales.emptyTitle')} description={t('sales.emptyDescription')} />
        </>
      );
    }
    return (
      <DatedList
        items={sales}
        query={query}
        getTimestamp={getPaidAt}
        header={<TotalsCard totals={summary} />}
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
