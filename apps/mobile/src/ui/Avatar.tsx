import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { Circle } from './Circle.tsx';
import { IconCircle } from './IconCircle.tsx';
import { Text } from './Text.tsx';
import { SIZES, type Tone, TONES } from './tokens.ts';

const AVATAR_TONES: Tone[] = ['primary', 'warning', 'success'];

interface AvatarProps {
  name: string;
  isBusiness?: boolean;
  size?: number;
  /** By default it derives from the initials, so one person has one color everywhere. */
  tone?: Tone;
}

export function Avatar({ name, isBusiness, size = SIZES.avatar, tone }: AvatarProps): ReactNode {
  if (isBusiness) {
    return <IconCircle icon={Store} size={size} tone="primary" />;
  }
  const initials = name
    .split(' ')
    .flatMap((word) => /\p{L}/u.exec(word.toUpperCase())?.[0] ?? [])
    .slice(0, 2);
  const codeSum = initials.reduce((sum, initial) => 2 * sum + initial.charCodeAt(0), 0);
  const avatarTone = tone ?? AVATAR_TONES[codeSum % AVATAR_TONES.length] ?? 'primary';
  if (initials.length === 0) {
    return <IconCircle icon={UserRound} size={size} tone={tone} />;
  }
  return (
    <Circle size={size} color={TONES[avatarTone].background}>
      <Text
        weight="semibold"
        color={TONES[avatarTone].foreground}
        allowFontScaling={false}
        style={{ fontSize: 5 + size / 4.4, lineHeight: size / 2 }}
      >
        {initials.join('')}
      </Text>
    </Circle>
  );
}
