import { Group, Stack, Text } from '@mantine/core';
import { type Currency, formatAmount } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatSignedAmount } from './Amount.tsx';
import { Coin } from './artwork.tsx';

interface MetricProps {
  label: string;
  icon?: ReactNode;
  caption?: ReactNode;
  fontSize?: number;
  children: ReactNode;
}

export function Metric({ label, icon, caption, fontSize = 26, children }: MetricProps): ReactNode {
  return (
    <Stack gap={4} role="group" aria-label={label}>
      <Group gap={8} wrap="nowrap">
        {icon}
        <Text c="dimmed" fw={500}>
          {label}
        </Text>
      </Group>
      <Text fz={fontSize} fw={700} lh={1.25} lts="-0.025em">
        {children}
      </Text>
      {caption && (
        <Text c="dimmed" size="xs">
          {caption}
        </Text>
      )}
    </Stack>
  );
}

interface BalanceMetricProps {
  currency: Currency;
  balance: number;
  debt: number;
  caption?: string;
}

export function BalanceMetric({ currency, balance, debt, caption }: BalanceMetricProps): ReactNode {
  const { t } = useTranslation();
  const debtCaption = (
    <Text span inherit c="danger" fw={600}>
      {t('debt', { amount: formatAmount(debt, currency) })}
    </Text>
  );
  return (
    <Metric
      label={t(`currencies.${currency}`)}
      icon={<Coin currency={currency} size={22} />}
      caption={debt > 0 ? debtCaption : caption}
    >
      {formatSignedAmount(balance, currency)}
    </Metric>
  );
}
