import { millisecondsInHour } from 'date-fns/constants';

const MEAN_CENTS_PER_BTC = 6_700_000;

/** The amplitudes sum to less than half of the largest plausible step, so any two prices are a plausible step apart. */
const WAVES = [
  { periodHours: 131, amplitude: 0.02 },
  { periodHours: 37, amplitude: 0.009 },
  { periodHours: 8.3, amplitude: 0.003 },
  { periodHours: 3.1, amplitude: 0.0016 },
  { periodHours: 1.3, amplitude: 0.0005 },
];

/** Returns a simulated price. It depends only on `time`, so the chart is continuous across restarts. */
export function getMarketCentsPerBtc(time: Date): number {
  const hours = time.getTime() / millisecondsInHour;
  const deviation = WAVES.reduce(
    (sum, wave) => sum + wave.amplitude * Math.sin((2 * Math.PI * hours) / wave.periodHours),
    0,
  );
  return Math.round(MEAN_CENTS_PER_BTC * (1 + deviation));
}
