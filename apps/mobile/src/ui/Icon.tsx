import type { ColorName } from '@wallet/presentation';
import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from './theme.ts';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

/** A decorative icon. The control or row around it carries the accessible name. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  strokeWidth = 2,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
});
