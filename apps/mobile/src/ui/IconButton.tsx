import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconCircle, type IconCircleProps } from './IconCircle.tsx';
import { SIZES } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

export interface IconButtonProps extends IconCircleProps {
  label: string;
  onPress: () => void;
}

export function IconButton({ label, onPress, ...circleProps }: IconButtonProps): ReactNode {
  return (
    <Touchable label={label} onPress={onPress} style={styles.target}>
      <IconCircle {...circleProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
