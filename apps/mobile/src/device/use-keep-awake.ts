import { useEffect, useId } from 'react';
import { useDevice } from './device-services.ts';

/** Keeps the display from dimming while the calling component is mounted. */
export function useKeepAwake(): void {
  const { wakeLock } = useDevice();
  const tag = useId();
  useEffect(() => {
    // Android rejects both calls while the app has no activity, and then there is no display to keep on.
    wakeLock.acquireLock(tag).catch(() => undefined);
    return () => void wakeLock.releaseLock(tag).catch(() => undefined);
  }, [tag, wakeLock]);
}
