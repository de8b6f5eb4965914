import { type Currency, getOtherCurrency, type PausableFeature } from '@wallet/domain';
import { useTranslation } from 'react-i18next';
import { usePauses } from '../availability/index.ts';
import type { RailChoice } from './RailSelector.tsx';

/** The button that makes the same payment from the other balance or on the other rail. */
export interface Alternative {
  label: string;
  onPress: () => void;
}

interface PaymentChoices {
  currency: Currency;
  /** Undefined if the amount was entered for one balance. */
  onSwitchBalance: (() => void) | undefined;
  /** Undefined unless the destination is a unified code. */
  railChoice: RailChoice | undefined;
}

/** Returns the alternative that does not need `unavailableFeature`, if there is one. */
export function useAlternative(
  unavailableFeature: PausableFeature | undefined,
  { currency, onSwitchBalance, railChoice }: PaymentChoices,
): Alternative | undefined {
  const { t } = useTranslation();
  const otherRail = railChoice?.rail === 'onchain' ? 'lightning' : 'onchain';
  const isOtherRailPaused = usePauses([otherRail]).length > 0;

  if (unavailableFeature === 'conversion' && onSwitchBalance) {
    const label = t(getOtherCurrency(currency) === 'BTC' ? 'send.payWithBitcoin' : 'send.payWithDollars');
    return { label, onPress: onSwitchBalance };
  }
  if (railChoice && unavailableFeature === railChoice.rail && !isOtherRailPaused) {
    const label = t(otherRail === 'onchain' ? 'pauses.payOnchain' : 'send.payByLightning');
    return { label, onPress: () => railChoice.onChange(otherRail) };
  }
  return undefined;
}
