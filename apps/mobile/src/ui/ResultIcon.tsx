import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Circle } from './Circle.tsx';
import { Icon } from './Icon.tsx';
import { ZoomInView } from './motion.tsx';
import { useIsCompact } from './theme.ts';
import { type Tone, TONES } from './tokens.ts';

const APPEARANCES = {
  success: { icon: Check, tone: 'success' },
  pending: { icon: Hourglass, tone: 'warning' },
  failure: { icon: X, tone: 'danger' },
} satisfies Record<string, { icon: LucideIcon; tone: Tone }>;

interface ResultIconProps {
  result: keyof typeof APPEARANCES;
  /** Replaces the symbol of `result`. */
  icon?: LucideIcon;
}

/** The large icon that opens a result screen. It zooms in when `result` changes. */
export function ResultIcon({ result, icon = APPEARANCES[result].icon }: ResultIconProps): ReactNode {
  const { foreground, background } = TONES[APPEARANCES[result].tone];
  const size = useIsCompact() ? 56 : 72;
  // Only a final result has a solid circle.
  const isFinal = result !== 'pending';
  return (
    <Circle size={size * 1.44} color={background}>
      <ZoomInView key={result}>
        <Circle size={size} color={isFinal ? foreground : background}>
          <Icon icon={icon} size={size / 2} color={isFinal ? 'background' : foreground} strokeWidth={2.5} />
        </Circle>
      </ZoomInView>
    </Circle>
  );
}
