import type { Pause } from '@wallet/api';
import type { PausableFeature } from '@wallet/domain';
import { usePolledQuery } from '../wallet/index.ts';

/** Returns the operators' pauses among `features`, in that order. They arrive with the session's poll. */
export function usePauses(features: readonly PausableFeature[]): Pause[] {
  const pauses = usePolledQuery().data?.pauses ?? [];
  return features.flatMap((feature) => pauses.filter((pause) => pause.feature === feature));
}

export function usePause(feature: PausableFeature): Pause | undefined {
  return usePauses([feature])[0];
}
