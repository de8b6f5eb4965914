import type { Pause } from '@wallet/api';
import type { ChargeRail, Currency } from '@wallet/domain';
import { usePause, usePauses } from '../availability/index.ts';

/** Returns the pause that stops each rail. A Lightning sale that is kept as dollars is also a conversion. */
export function useRailPauses(settlementCurrency: Currency): Record<ChargeRail, Pause | undefined> {
  const [lightningPause] = usePauses(settlementCurrency === 'USD' ? ['lightning', 'conversion'] : ['lightning']);
  return { internal: usePause('internal'), lightning: lightningPause };
}
