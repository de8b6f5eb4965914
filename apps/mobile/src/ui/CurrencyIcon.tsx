import type { Currency } from '@wallet/domain';
import { COIN_SYMBOL_PATHS } from '@wallet/presentation';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { Circle } from './Circle.tsx';
import { useTheme } from './theme.ts';

export function CurrencyIcon({ currency, size }: { currency: Currency; size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Circle size={size} color={currency === 'USD' ? 'dollar' : 'bitcoin'}>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Path
          d={COIN_SYMBOL_PATHS[currency]}
          fill="none"
          stroke={colors.black}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </Circle>
  );
}
