import { type ReactNode, useRef } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

const DIMMED_STYLE = { opacity: 0.6 };
const DOUBLE_TAP_INTERVAL_MS = 400;

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** True if each tap of a quick series counts, as on a keypad. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role and a name, shows that it is pressed, and acts once on a double tap. */
export function Touchable({
  label,
  onPress,
  isRepeatable = false,
  role = 'button',
  style,
  pressedStyle = DIMMED_STYLE,
  ...props
}: TouchableProps): ReactNode {
  const lastPressMsRef = useRef(-Infinity);

  // The touch's own timestamp is correct even if a busy JavaScript thread receives the event late.
  function handlePress({ nativeEvent: { timestamp } }: GestureResponderEvent): void {
    if (!isRepeatable && timestamp - lastPressMsRef.current < DOUBLE_TAP_INTERVAL_MS) {
      return;
    }
    lastPressMsRef.current = timestamp;
    onPress();
  }

  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && pressedStyle]}
    />
  );
}
