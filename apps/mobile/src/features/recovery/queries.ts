import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Recovery } from '@wallet/api';
import { POLL_INTERVAL_MS } from '../../api/query-options.ts';
import { useApi } from '../../api/use-api.ts';
import { updateSession, useSession, useSessionStore } from '../../session/session-store.ts';

export const RECOVERY_QUERY_KEY = ['recovery'];

/**
 * Returns a function that stores the server's status of the session and resolves with true if the recovery is
 * complete, which a lost response can hide. It also ends cashier mode, in which the server rejects a recovery.
 */
export function useRefreshRecoverySession(): () => Promise<boolean> {
  const api = useApi();
  const sessionStore = useSessionStore();
  return async () => {
    const currentStatus = await api.getSessionStatus();
    const status = currentStatus.role === 'cashier' ? await api.openOwnWallet() : currentStatus;
    const isComplete = status.nextStep === 'home';
    await updateSession(sessionStore, { ...status, ...(isComplete && { recoveryType: undefined }) });
    return isComplete;
  };
}

/** Returns true for a session that has passed the PIN before, from which the server accepts no recovery request. */
export function useIsUnlockedSession(): boolean {
  return useSession()?.nextStep === 'home';
}

/** Returns the session's request, or null before it is submitted. It is polled while it awaits review. */
export function useRecovery(): UseQueryResult<Recovery | null> {
  const api = useApi();
  const refreshSession = useRefreshRecoverySession();
  const isUnlockedSession = useIsUnlockedSession();
  return useQuery({
    queryKey: RECOVERY_QUERY_KEY,
    queryFn: async () => ((await refreshSession()) ? null : (await api.getRecovery()).recovery),
    enabled: useIsFocused() && !isUnlockedSession,
    refetchInterval: ({ state }) => state.data?.status === 'pending' && POLL_INTERVAL_MS,
    gcTime: 0,
  });
}
