import type { Pause } from '@wallet/api';
import type { ChargeRail, Currency } from '@wallet/domain';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import { useDescribePause, usePause, usePauses } from '../availability/index.ts';
import { useRate } from '../rates/index.ts';
import { useIsOffline } from '../wallet/index.ts';

/** Returns the pause that stops each rail. A Lightning sale that is kept as dollars is also a conversion. */
export function useRailPauses(settlementCurrency: Currency): Record<ChargeRail, Pause | undefined> {
  const [lightningPause] = usePauses(settlementCurrency === 'USD' ? ['lightning', 'conversion'] : ['lightning']);
  return { internal: usePause('internal'), lightning: lightningPause };
}

/** Returns the reason to show beside the disabled Charge button, or null. */
export function useChargeRestriction(rail: ChargeRail, settlementCurrency: Currency): string | null {
  const { t } = useTranslation();
  const { describeCode } = useErrorMessages();
  const describePause = useDescribePause();
  const { isUnavailable: isRateUnavailable } = useRate();
  const pauses = useRailPauses(settlementCurrency);
  if (useIsOffline()) {
    return t('charge.offline');
  }

  const pause = pauses[rail];
  if (pause) {
    const otherRail = rail === 'internal' ? 'lightning' : 'internal';
    const hasAlternative = !pauses[otherRail] && (otherRail === 'internal' || !isRateUnavailable);
    return hasAlternative ? `${describePause(pause)} ${t(`pauses.chargeInstead.${otherRail}`)}` : describePause(pause);
  }
  return rail === 'lightning' && isRateUnavailable ? describeCode('lightning_charge_unavailable') : null;
}
