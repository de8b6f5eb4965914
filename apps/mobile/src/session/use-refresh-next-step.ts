import { useCallback } from 'react';
import { useApi } from '../api/use-api.ts';
import { updateSession, useSessionStore } from './session-store.ts';

/**
 * Returns a function that asks the server for the session's next step. A lost response can leave the stored step
 * behind the server's. If this request fails too, the stored step remains.
 */
export function useRefreshNextStep(): () => void {
  const api = useApi();
  const sessionStore = useSessionStore();
  return useCallback(() => {
    api.getSessionStatus().then(
      (status) => updateSession(sessionStore, status),
      () => undefined,
    );
  }, [api, sessionStore]);
}
