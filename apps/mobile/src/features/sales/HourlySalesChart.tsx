import { formatHour } from '@wallet/presentation';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLanguage } from '../../i18n/language.ts';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { createThemedStyles } from '../../ui/theme.ts';

/** The hours that the chart always covers. It extends to include any sale outside them. */
const DEFAULT_START_HOUR = 6;
const DEFAULT_END_HOUR = 18;
const CHART_HEIGHT = 64;
const MIN_BAR_HEIGHT = 8;

/** Both ends are even, so that the middle label falls on a whole hour. */
function getHourRange(hourlyCents: number[]): { startHour: number; endHour: number } {
  const saleHours = hourlyCents.flatMap((cents, hour) => (cents > 0 ? [hour] : []));
  return {
    startHour: 2 * Math.floor(Math.min(DEFAULT_START_HOUR, ...saleHours) / 2),
    endHour: 2 * Math.ceil(Math.max(DEFAULT_END_HOUR, ...saleHours.map((hour) => hour + 1)) / 2),
  };
}

/** A bar for each hour. The index of `hourlyCents` is the local hour. */
export function HourlySalesChart({ hourlyCents }: { hourlyCents: number[] }): ReactNode {
  const styles = useStyles();
  const language = useLanguage();
  const { startHour, endHour } = getHourRange(hourlyCents);
  const maxCents = Math.max(...hourlyCents);
  return (
    <Column aria-hidden gap={6}>
      <Row align="flex-end" gap={endHour - startHour > 16 ? 3 : 6} style={{ height: maxCents > 0 ? CHART_HEIGHT : 16 }}>
        {hourlyCents.slice(startHour, endHour).map((cents, index) => (
          <View
            key={startHour + index}
            style={
              cents > 0
                ? [styles.bar, { height: Math.max(MIN_BAR_HEIGHT, (CHART_HEIGHT * cents) / maxCents) }]
                : styles.emptyBar
            }
          />
        ))}
      </Row>
      <Row justify="space-between">
        {[startHour, (startHour + endHour) / 2, endHour].map((hour) => (
          <Text key={hour} variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
            {formatHour(hour, language)}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flex: 1, borderRadius: 5, backgroundColor: colors.primary },
  emptyBar: { flex: 1, height: 4, borderRadius: 2, backgroundColor: colors.border },
}));
