import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Circle } from './Circle.tsx';
import { Icon } from './Icon.tsx';
import { SIZES, type Tone, TONES } from './tokens.ts';

export interface IconCircleProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = 'neutral', size = SIZES.avatar }: IconCircleProps): ReactNode {
  return (
    <Circle size={size} color={TONES[tone].background}>
      <Icon icon={icon} size={Math.round(size * 0.46)} color={TONES[tone].foreground} />
    </Circle>
  );
}
