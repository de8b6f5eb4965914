import { type ConsoleClient, createConsoleClient } from '@wallet/api/console';
import { useMemo } from 'react';
import { useLanguage } from '../i18n/language.ts';
import { useSessionStore } from '../session/SessionProvider.tsx';
import { synchronizeClock } from './server-clock.ts';

export function useApi(): ConsoleClient {
  const token = useSessionStore().session?.token ?? undefined;
  const language = useLanguage();
  return useMemo(
    () => createConsoleClient({ baseUrl: location.origin, token, language, onResponse: synchronizeClock }),
    [token, language],
  );
}
