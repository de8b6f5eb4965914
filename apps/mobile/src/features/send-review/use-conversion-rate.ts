import { usePause } from '../availability/index.ts';
import { useRate } from '../rates/index.ts';

/** Returns the cents per BTC at which dollars can pay for bitcoin, or null if the rate is stale or conversions are paused. */
export function useConversionRate(): number | null {
  const { centsPerBtc } = useRate();
  return usePause('conversion') ? null : centsPerBtc;
}
