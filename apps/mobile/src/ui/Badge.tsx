import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon.tsx';
import { Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { useTheme } from './theme.ts';
import { SIZES, type Tone, TONES } from './tokens.ts';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactNode {
  const { foreground, background } = TONES[tone];
  return (
    <Row gap={4} style={[styles.badge, { backgroundColor: useTheme().colors[background] }]}>
      {icon && <Icon icon={icon} size={14} color={foreground} />}
      <Text variant="caption" weight="semibold" color={foreground} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ badge: { minHeight: 28, borderRadius: SIZES.pillRadius, paddingHorizontal: 12 } });
