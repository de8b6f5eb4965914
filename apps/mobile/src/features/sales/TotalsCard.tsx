import type { SalesSummary } from '@wallet/api';
import { formatAmount } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider } from '../../ui/Card.tsx';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { Column } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { useIsCompact } from '../../ui/theme.ts';
import { formatNetSales, formatSaleCount } from './describe-sale.ts';
import { HourlySalesChart } from './HourlySalesChart.tsx';

/** The net sales of a period, with the hourly chart if it is one day, and the refunds if it has any. */
export function TotalsCard({ summary }: { summary: SalesSummary }): ReactNode {
  const { t } = useTranslation();
  const showsChart = !useIsCompact() && summary.fromDate === summary.toDate && summary.saleCount > 1;
  return (
    <Card style={{ gap: 8 }}>
      <Column accessible>
        <Text variant="caption" color="textMuted">
          {`${t('transactions.fields.total')} · ${formatSaleCount(summary, t)}`}
        </Text>
        <Text variant="hero" shrinksToFit>
          {formatNetSales(summary)}
        </Text>
      </Column>
      {showsChart && <HourlySalesChart hourlyCents={summary.hourlyGrossCents} />}
      {summary.refundedCents > 0 && (
        <Column style={{ marginBottom: -8 }}>
          <Divider />
          <DetailRow label={t('sales.charged')} value={formatAmount(summary.grossCents, 'USD')} />
          <DetailRow label={t('sales.refunded')} value={`−${formatAmount(summary.refundedCents, 'USD')}`} />
        </Column>
      )}
    </Card>
  );
}
