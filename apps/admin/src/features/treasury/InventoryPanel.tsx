import { Divider, Progress, Stack, Text } from '@mantine/core';
import type { TreasuryOverview } from '@wallet/api/console';
import { formatAmount, formatEquivalent, toCentsPerBtc } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BalanceMetric } from '../../ui/Metric.tsx';
import { Panel } from '../../ui/Panel.tsx';

const WARNING_PERCENT = 80;

export function InventoryPanel(overview: Omit<TreasuryOverview, 'refusedInput'>): ReactNode {
  const { rate, inventory, overdraft, hourlyNetCents, hourlyNetLimitCents } = overview;
  const { t } = useTranslation('treasury');
  const usedPercent = (100 * Math.abs(hourlyNetCents)) / hourlyNetLimitCents;
  const bitcoinValue =
    rate && inventory.btcSats > 0
      ? formatEquivalent(inventory.btcSats, 'BTC', toCentsPerBtc(rate.usdPerBtc))
      : undefined;
  return (
    <Panel title={t('inventory.title')}>
      <Stack>
        <BalanceMetric currency="USD" balance={inventory.usdCents} debt={overdraft.usdCents} />
        <BalanceMetric currency="BTC" balance={inventory.btcSats} debt={overdraft.btcSats} caption={bitcoinValue} />
        <Divider />
        <Stack gap={6}>
          <Text c="dimmed" fw={500}>
            {t(hourlyNetCents < 0 ? 'inventory.netSales' : 'inventory.netPurchases')}
          </Text>
          <Progress
            value={usedPercent}
            color={usedPercent < WARNING_PERCENT ? 'primary' : 'warning'}
            size={6}
            aria-hidden
          />
          <Text size="xs" c="dimmed">
            {t('inventory.limitUsage', {
              amount: formatAmount(Math.abs(hourlyNetCents), 'USD'),
              limit: formatAmount(hourlyNetLimitCents, 'USD'),
            })}
          </Text>
        </Stack>
      </Stack>
    </Panel>
  );
}
