import type { ColorName } from '@wallet/presentation';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { Column, Row } from './layout.tsx';
import { useTheme } from './theme.ts';
import { SIZES } from './tokens.ts';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width: DimensionValue;
  height: number;
  color?: ColorName;
}

/** A placeholder in the shape of content that is loading. Reanimated skips the pulse under reduced motion. */
export function Skeleton({ width, height, color = 'border' }: SkeletonProps): ReactNode {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true)), [opacity]);

  const borderRadius = Math.min(height / 2, SIZES.avatar / 2);
  return (
    <Animated.View style={[{ width, height, borderRadius, backgroundColor: useTheme().colors[color] }, pulseStyle]} />
  );
}

/** The skeleton of one `ListRow`. */
export function RowSkeleton({ hasAmount = false }: { hasAmount?: boolean }): ReactNode {
  return (
    <Row gap={12} style={{ height: SIZES.rowHeight }}>
      <Skeleton width={SIZES.avatar} height={SIZES.avatar} />
      <Column fillsWidth gap={8}>
        <Skeleton width="60%" height={14} />
        <Skeleton width="35%" height={10} />
      </Column>
      {hasAmount && <Skeleton width={56} height={14} />}
    </Row>
  );
}

/** The skeleton of a list of `ListRow`s. */
export function ListSkeleton({ rowCount }: { rowCount: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column accessible aria-busy aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <RowSkeleton key={index} hasAmount />
      ))}
    </Column>
  );
}
