import type { RateSnapshot } from '@wallet/api';
import { memo, type ReactNode, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineGraph } from 'react-native-graph';
import { useDevice } from '../../device/device-services.ts';
import { useTheme } from '../../ui/theme.ts';

/** A shorter touch scrolls the screen instead. */
const SCRUB_DELAY_MS = 120;

interface PriceChartProps {
  snapshots: RateSnapshot[];
  isStale: boolean;
  /** Receives the snapshot under the finger, and null when the finger lifts. */
  onScrub: (snapshot: RateSnapshot | null) => void;
}

export const PriceChart = memo(function PriceChart({ snapshots, isStale, onScrub }: PriceChartProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const color = useTheme().colors[isStale ? 'textMuted' : 'primary'];
  const points = useMemo(
    () => snapshots.map(({ usdPerBtc, fetchedAt }) => ({ value: usdPerBtc, date: new Date(fetchedAt) })),
    [snapshots],
  );
  // The graph also reports a selected point when its data changes.
  const isScrubbingRef = useRef(false);

  return (
    <View accessible role="img" aria-label={t('home.chart')} style={styles.frame}>
      <LineGraph
        animated
        points={points}
        color={color}
        gradientFillColors={[`${color}40`, `${color}00`]}
        lineThickness={2}
        horizontalPadding={6}
        verticalPadding={8}
        enablePanGesture
        panGestureDelay={SCRUB_DELAY_MS}
        onGestureStart={() => {
          isScrubbingRef.current = true;
          haptics.playFeedback('key');
        }}
        onPointSelected={({ value, date }) =>
          isScrubbingRef.current && onScrub({ usdPerBtc: value, fetchedAt: date.toISOString() })
        }
        onGestureEnd={() => {
          isScrubbingRef.current = false;
          onScrub(null);
        }}
        style={styles.graph}
      />
    </View>
  );
});

const styles = StyleSheet.create({ frame: { flexGrow: 1, flexBasis: 80, height: 64 }, graph: { flex: 1 } });
