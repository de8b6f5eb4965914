import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Icon } from './Icon.tsx';
import { Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { useTheme } from './theme.ts';
import { SIZES, type Tone, TONES } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

interface ChipProps {
  label: string;
  /** Names the action if `label` does not. */
  accessibleName?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** `segment` limits the scaling, so that the labels of equally wide chips keep one size. */
  textVariant?: 'label' | 'segment';
  onPress: () => void;
}

export const Chip = memo(function Chip({
  label,
  accessibleName = label,
  icon,
  tone = 'neutral',
  textVariant = 'label',
  onPress,
}: ChipProps): ReactNode {
  const { foreground, background } = TONES[tone];
  // A row that scrolls sideways does not limit the width of its chips.
  const maxWidth = useWindowDimensions().width - 2 * SIZES.screenPadding;
  return (
    <Touchable label={accessibleName} onPress={onPress} style={styles.target}>
      <Row gap={4} justify="center" style={[styles.chip, { maxWidth, backgroundColor: useTheme().colors[background] }]}>
        <Text variant={textVariant} color={foreground} shrinksToFit style={styles.label}>
          {label}
        </Text>
        {icon && <Icon icon={icon} size={16} color={foreground} />}
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: { minHeight: 36, borderRadius: SIZES.pillRadius, paddingHorizontal: 14 },
  label: { flexShrink: 1 },
});
