import { Group } from '@mantine/core';
import type { Currency } from '@wallet/domain';
import { COIN_SYMBOL_PATHS, RING_PATTERN_PATH, RING_PATTERN_SIZE } from '@wallet/presentation';
import type { CSSProperties, ReactNode } from 'react';

interface CoinProps {
  currency: Currency;
  size: number;
  style?: CSSProperties;
}

export function Coin({ currency, size, style }: CoinProps): ReactNode {
  return (
    <svg aria-hidden width={size} height={size} viewBox="0 0 48 48" style={{ flex: 'none', ...style }}>
      <circle cx={24} cy={24} r={24} fill={currency === 'USD' ? 'var(--color-dollar)' : 'var(--color-bitcoin)'} />
      <path
        d={COIN_SYMBOL_PATHS[currency]}
        fill="none"
        stroke="var(--color-black)"
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </svg>
  );
}

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Group gap={0} wrap="nowrap">
      <Coin currency="USD" size={size} />
      <Coin currency="BTC" size={size} style={{ marginLeft: -size / 6 }} />
    </Group>
  );
}

export function RingPattern({ className }: { className?: string }): ReactNode {
  return (
    <svg aria-hidden className={className} viewBox={`0 0 ${RING_PATTERN_SIZE} ${RING_PATTERN_SIZE}`}>
      <path d={RING_PATTERN_PATH} fill="none" stroke="currentColor" vectorEffect="non-scaling-stroke" />
    </svg>
  );
}
