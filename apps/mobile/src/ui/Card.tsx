import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createThemedStyles } from './theme.ts';
import { SIZES } from './tokens.ts';

interface CardProps {
  variant?: 'filled' | 'outlined';
  /** True if the children are rows, which bring their own vertical padding. */
  hasRows?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ variant = 'filled', hasRows, style, children }: CardProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, styles[variant], hasRows && styles.withRows, style]}>{children}</View>;
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderRadius: SIZES.cardRadius, paddingHorizontal: 16, paddingVertical: 16, gap: 12 },
  filled: { backgroundColor: colors.surface },
  outlined: { borderWidth: 1, borderColor: colors.border },
  withRows: { paddingVertical: 8, gap: 0 },
  divider: { height: 1, marginVertical: 4, backgroundColor: colors.border },
}));
