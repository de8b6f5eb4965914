import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text.tsx';
import { createThemedStyles } from './theme.ts';
import { SIZES } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

interface SegmentedControlProps<Value extends string> {
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            label={label}
            onPress={() => onChange(value)}
            hitSlop={4}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="segment" color={isSelected ? 'text' : 'textMuted'} align="center" shrinksToFit>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { flexDirection: 'row', padding: 4, borderRadius: SIZES.pillRadius, backgroundColor: colors.surface },
  segment: { flex: 1, minHeight: 40, paddingHorizontal: 8, justifyContent: 'center', borderRadius: SIZES.pillRadius },
  selected: { backgroundColor: colors.raisedSurface, boxShadow: '0 1px 4px rgba(11, 16, 32, 0.16)' },
}));
