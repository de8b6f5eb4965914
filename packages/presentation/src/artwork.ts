import type { Currency } from '@wallet/domain';

const RING_COUNT = 22;
const POINT_COUNT = 180;

export const RING_PATTERN_SIZE = 680;

function buildRingPath(ringIndex: number): string {
  const center = RING_PATTERN_SIZE / 2;
  const points = Array.from({ length: POINT_COUNT }, (_, pointIndex) => {
    const angle = (2 * Math.PI * pointIndex) / POINT_COUNT;
    const deviation = 0.05 * Math.sin(7 * angle + ringIndex * 0.3) + 0.014 * Math.sin(13 * angle - ringIndex * 0.4);
    const radius = (104 + ringIndex * 9.5) * (1 + deviation);
    return `${(center + radius * Math.cos(angle)).toFixed(1)} ${(center + radius * Math.sin(angle)).toFixed(1)}`;
  });
  return `M${points.join('L')}Z`;
}

/** SVG path data of the concentric wavy rings, in a square whose side is `RING_PATTERN_SIZE`. */
export const RING_PATTERN_PATH = Array.from({ length: RING_COUNT }, (_, ringIndex) => buildRingPath(ringIndex)).join(
  '',
);

/** SVG path data of each coin's symbol, stroked in a square of side 48. */
export const COIN_SYMBOL_PATHS: Record<Currency, string> = {
  USD: 'M24 12v24M31 17h-10.5a3.5 3.5 0 0 0 0 7h7a3.5 3.5 0 0 1 0 7H17',
  BTC: 'M17.5 15h9a4.5 4.5 0 0 1 0 9h-9h10a4.5 4.5 0 0 1 0 9h-10zM21.5 11.5V15M26.5 11.5V15M21.5 33v3.5M26.5 33v3.5',
};
