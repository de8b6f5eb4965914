import type { ColorName } from '@wallet/presentation';
import { memo, type ReactNode } from 'react';
import { Column } from './layout.tsx';
import { useTheme } from './theme.ts';

interface CircleProps {
  size: number;
  color: ColorName;
  children?: ReactNode;
}

export const Circle = memo(function Circle({ size, color, children }: CircleProps): ReactNode {
  const style = { width: size, height: size, borderRadius: size / 2, backgroundColor: useTheme().colors[color] };
  return (
    <Column aria-hidden align="center" justify="center" style={style}>
      {children}
    </Column>
  );
});
