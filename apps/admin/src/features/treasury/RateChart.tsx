import { Group, Stack, Text } from '@mantine/core';
import type { RateSnapshot } from '@wallet/api';
import { type ReactNode, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPrice } from './format-price.ts';

/** Maps `values` linearly to the range from 0 to 100. Equal values map to the middle. */
function scaleValues(values: number[]): number[] {
  const minimum = Math.min(...values);
  const range = Math.max(...values) - minimum;
  return values.map((value) => (range === 0 ? 50 : (100 * (value - minimum)) / range));
}

export function RateChart({ history }: { history: RateSnapshot[] }): ReactNode {
  const { t } = useTranslation('treasury');
  const gradientId = useId();
  const prices = history.map(({ usdPerBtc }) => usdPerBtc);
  const xValues = scaleValues(history.map(({ fetchedAt }) => Date.parse(fetchedAt)));
  const points = scaleValues(prices)
    .map((height, index) => `${xValues[index]},${100 - height}`)
    .join(' ');
  return (
    <Stack gap={8}>
      <svg
        aria-hidden
        width="100%"
        height={132}
        viewBox="0 -4 100 120"
        preserveAspectRatio="none"
        color="var(--color-primary)"
      >
        <linearGradient id={gradientId} x2={0} y2={1}>
          <stop stopColor="currentColor" stopOpacity={0.2} />
          <stop offset={1} stopColor="currentColor" stopOpacity={0} />
        </linearGradient>
        <polygon points={`0,116 ${points} 100,116`} fill={`url(#${gradientId})`} />
        <polyline
          points={points}
          fill="none"
          stroke="currentColor"
          strokeWidth={2}
          strokeLinejoin="round"
          vectorEffect="non-scaling-stroke"
        />
      </svg>
      <Group justify="space-between" c="dimmed">
        <Text size="xs">{t('rate.chartPeriod')}</Text>
        <Text size="xs">
          {t('rate.range', { low: formatPrice(Math.min(...prices)), high: formatPrice(Math.max(...prices)) })}
        </Text>
      </Group>
    </Stack>
  );
}
