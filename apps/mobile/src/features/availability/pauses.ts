import { getErrorMessage, type Pause } from '@wallet/api';
import type { PausableFeature } from '@wallet/domain';
import { useLanguage } from '../../i18n/language.ts';
import { usePolledQuery } from '../wallet/index.ts';

/** Returns the operators' pauses among `features`, in that order. They arrive with the session's poll. */
export function usePauses(features: readonly PausableFeature[]): Pause[] {
  const pauses = usePolledQuery().data?.pauses ?? [];
  return features.flatMap((feature) => pauses.filter((pause) => pause.feature === feature));
}

export function usePause(feature: PausableFeature): Pause | undefined {
  return usePauses([feature])[0];
}

/** Returns a function that says what is paused and gives the operator's reason. */
export function useDescribePause(): (pause: Pause) => string {
  const language = useLanguage();
  return ({ feature, reason }) =>
    getErrorMessage('feature_paused', language, { feature, reasonEn: reason.en, reasonEs: reason.es });
}
