import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

const PRESSED_STYLE = { opacity: 0.6 };

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** The accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role and a name, and shows that it is pressed. */
export function Touchable({ label, role = 'button', style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable {...props} role={role} aria-label={label} style={({ pressed }) => [style, pressed && PRESSED_STYLE]} />
  );
}
