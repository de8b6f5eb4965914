import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useDevice } from '../device/device-services.ts';
import { createRequiredContext } from '../state/create-required-context.ts';

const BACKGROUND_TIMEOUT_MS = 2 * 60_000;

/** `unlockedOffline` means that only the device's own check has passed, not the server's. */
type LockStatus = 'locked' | 'unlockedOffline' | 'unlocked';

interface AppLock {
  lockStatus: LockStatus;
  setLockStatus: (lockStatus: LockStatus) => void;
}

const [AppLockContext, useAppLock] = createRequiredContext<AppLock>('AppLock');
export { useAppLock };

/** The status is never stored, so every cold start is locked. */
export function AppLockProvider({ children }: { children: ReactNode }): ReactNode {
  const { clock, lifecycle } = useDevice();
  const [lockStatus, setLockStatus] = useState<LockStatus>('locked');

  useEffect(() => {
    let backgroundStartMs: number | null = null;
    return lifecycle.subscribe((appState) => {
      const nowMs = clock.getNow().getTime();
      if (appState === 'background') {
        backgroundStartMs ??= nowMs;
      } else if (appState === 'active' && backgroundStartMs !== null) {
        const elapsedMs = nowMs - backgroundStartMs;
        backgroundStartMs = null;
        // A negative value means that the phone's clock was set back, so the real duration is unknown.
        if (elapsedMs >= BACKGROUND_TIMEOUT_MS || elapsedMs < 0) {
          setLockStatus('locked');
        }
      }
    });
  }, [clock, lifecycle]);

  const appLock = useMemo(() => ({ lockStatus, setLockStatus }), [lockStatus]);
  return <AppLockContext value={appLock}>{children}</AppLockContext>;
}
