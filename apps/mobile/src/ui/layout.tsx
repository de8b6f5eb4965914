import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

interface LayoutProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free width of a row, and lets its text wrap. */
  fillsWidth?: boolean;
  /** Takes the free height of a column, and never shrinks below its content. */
  fillsHeight?: boolean;
}

export function Column({ gap, align, justify, fillsWidth, fillsHeight, style, ...props }: LayoutProps): ReactNode {
  const layoutStyle = { gap, alignItems: align, justifyContent: justify };
  return <View {...props} style={[layoutStyle, fillsWidth && { flex: 1 }, fillsHeight && { flexGrow: 1 }, style]} />;
}

interface RowProps extends LayoutProps {
  /** Moves children to the next line when large text leaves no room. */
  wraps?: boolean;
}

export function Row({ align = 'center', wraps, style, ...props }: RowProps): ReactNode {
  return (
    <Column {...props} align={align} style={[{ flexDirection: 'row', flexWrap: wraps ? 'wrap' : 'nowrap' }, style]} />
  );
}
