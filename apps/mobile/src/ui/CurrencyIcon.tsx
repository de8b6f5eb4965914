import type { Currency } from '@wallet/domain';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { Circle } from './Circle.tsx';
import { useTheme } from './theme.ts';

const SYMBOL_PATHS: Record<Currency, string> = {
  USD: 'M24 12v24M31 17h-10.5a3.5 3.5 0 0 0 0 7h7a3.5 3.5 0 0 1 0 7H17',
  BTC: 'M17.5 15h9a4.5 4.5 0 0 1 0 9h-9h10a4.5 4.5 0 0 1 0 9h-10zM21.5 11.5V15M26.5 11.5V15M21.5 33v3.5M26.5 33v3.5',
};

export function CurrencyIcon({ currency, size }: { currency: Currency; size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Circle size={size} color={currency === 'USD' ? 'dollar' : 'bitcoin'}>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Path
          d={SYMBOL_PATHS[currency]}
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
