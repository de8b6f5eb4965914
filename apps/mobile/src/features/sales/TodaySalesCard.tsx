import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../routes/index.ts';
import { useMaskAmount } from '../../state/use-mask-amount.ts';
import { Card } from '../../ui/Card.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Skeleton } from '../../ui/Skeleton.tsx';
import { Text } from '../../ui/Text.tsx';
import { Touchable } from '../../ui/Touchable.tsx';
import { formatNetSales, formatSaleCount } from './describe-sale.ts';
import { HourlySalesChart } from './HourlySalesChart.tsx';
import { useTodaySummary } from './queries.ts';

/** Today's net sales and their chart, on the dashboard. It opens the list of sales. */
export function TodaySalesCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const maskAmount = useMaskAmount();
  const { data: summary, isPaused, isError } = useTodaySummary();
  const amount = summary && maskAmount(formatNetSales(summary));
  const saleCount = summary && formatSaleCount(summary, t);
  const fallback =
    isPaused || isError ? (
      <Text color="textMuted">{t(isPaused ? 'common.offlineDescription' : 'common.loadFailed')}</Text>
    ) : (
      <>
        <Skeleton width={120} height={28} />
        <Skeleton width="100%" height={86} />
      </>
    );
  return (
    <Touchable
      label={[t('sales.today'), amount, saleCount].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Sales', {})}
    >
      <Card style={{ gap: 8 }}>
        <Column>
          <Row wraps justify="space-between" style={{ columnGap: 12 }}>
            <Text variant="caption" color="textMuted">
              {t('sales.today')}
            </Text>
            <Row>
              <Text variant="label" color="primary">
                {saleCount}
              </Text>
              <Icon icon={ChevronRight} size={16} color="primary" />
            </Row>
          </Row>
          {summary && (
            <Text variant="title" shrinksToFit>
              {amount}
            </Text>
          )}
        </Column>
        {summary ? <HourlySalesChart hourlyCents={summary.hourlyGrossCents} /> : fallback}
      </Card>
    </Touchable>
  );
}
