import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useDevice } from '../device/device-services.ts';
import { Text } from './Text.tsx';
import { createThemedStyles } from './theme.ts';
import { MOTION_DURATION_MS, SIZES } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

/** The raised pill that slides behind the selected segment. */
function SelectionIndicator({ index, segmentCount }: { index: number; segmentCount: number }): ReactNode {
  const widthPercent = 100 / segmentCount;
  const positionStyle = useAnimatedStyle(() => ({
    left: withTiming(`${index * widthPercent}%` as const, { duration: MOTION_DURATION_MS }),
  }));
  return <Animated.View style={[useStyles().indicator, { width: `${widthPercent}%` }, positionStyle]} />;
}

interface SegmentOption<Value extends string> {
  value: Value;
  label: string;
  /** A second line below `label`. */
  detail?: string;
}

function SegmentLabel({ text, isSelected }: { text: string; isSelected: boolean }): ReactNode {
  return (
    <Text variant="segment" color={isSelected ? 'text' : 'textMuted'} align="center" shrinksToFit>
      {text}
    </Text>
  );
}

interface SegmentedControlProps<Value extends string> {
  options: SegmentOption<Value>[];
  /** No segment is selected if no option has this value. */
  selectedValue: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const { haptics } = useDevice();
  const selectedIndex = options.findIndex(({ value }) => value === selectedValue);

  function selectValue(value: Value): void {
    haptics.playFeedback('key');
    onChange(value);
  }

  return (
    <View style={styles.track}>
      <View role="radiogroup" style={styles.segments}>
        {selectedIndex >= 0 && <SelectionIndicator index={selectedIndex} segmentCount={options.length} />}
        {options.map(({ value, label, detail }, index) => (
          <Touchable
            key={value}
            role="radio"
            aria-checked={index === selectedIndex}
            label={detail ? `${label} · ${detail}` : label}
            onPress={() => selectValue(value)}
            style={styles.segment}
          >
            <SegmentLabel text={label} isSelected={index === selectedIndex} />
            {detail !== undefined && <SegmentLabel text={detail} isSelected={index === selectedIndex} />}
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { paddingHorizontal: 4, borderRadius: SIZES.pillRadius, backgroundColor: colors.surface },
  segments: { flexDirection: 'row' },
  segment: { flex: 1, minHeight: SIZES.touchTarget, padding: 8, justifyContent: 'center' },
  indicator: {
    position: 'absolute',
    top: 4,
    bottom: 4,
    borderRadius: SIZES.pillRadius,
    backgroundColor: colors.raisedSurface,
    boxShadow: '0 1px 4px rgba(11, 16, 32, 0.16)',
  },
}));
