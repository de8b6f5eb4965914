import { type ApiClient, createApiClient, SERVER_TIME_HEADER } from '@wallet/api';
import { useMemo } from 'react';
import { useLanguage } from '../i18n/language.ts';
import { useSession, useSessionStore } from '../session/session-store.ts';
import { useApiServices } from './api-services.ts';
import { useServerClock } from './server-clock.ts';

/** Returns the API client for the current session and language. A 401 response signs the user out. */
export function useApi(): ApiClient {
  const { apiUrl } = useApiServices();
  const serverClock = useServerClock();
  const sessionStore = useSessionStore();
  const token = useSession()?.token;
  const language = useLanguage();

  return useMemo(() => {
    function handleResponse(response: Response): void {
      // A proxy's own error response has no such header.
      const serverTime = response.headers.get(SERVER_TIME_HEADER);
      if (serverTime) {
        serverClock.synchronizeTime(new Date(serverTime));
      }
      // A late response to an earlier session must not end the current one.
      if (response.status === 401 && sessionStore.getState().session?.token === token) {
        void sessionStore.saveState({ session: null });
      }
    }
    return createApiClient({ baseUrl: apiUrl, token, language, onResponse: handleResponse });
  }, [apiUrl, language, serverClock, sessionStore, token]);
}
