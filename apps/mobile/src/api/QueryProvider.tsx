import { focusManager, onlineManager, QueryClient, useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { isDefiniteRejection } from '@wallet/api';
import { type ReactNode, useEffect, useState } from 'react';
import { useDevice } from '../device/device-services.ts';
import { useIsCashier } from '../session/cashier-mode.ts';
import { useSession } from '../session/session-store.ts';
import { createPersistOptions, type PersistOptions } from './persisted-cache.ts';

/** Lets the components of one screen share a response. */
const STALE_TIME_MS = 1000;

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) => failureCount < 1 && !isDefiniteRejection(error),
      },
      // The default mode would queue a mutation while offline and send it later. Its variables can include a PIN.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Renders `children` once the cache is restored, and erases the wallet's data when the session loses access to it. */
function RestoredCache({
  persistOptions,
  children,
}: {
  persistOptions: PersistOptions;
  children: ReactNode;
}): ReactNode {
  const queryClient = useQueryClient();
  const isRestoring = useIsRestoring();
  const session = useSession();
  const isSignedOut = session === null;

  useEffect(() => {
    if (isSignedOut && !isRestoring) {
      queryClient.clear();
      void persistOptions.persister.removeClient();
    }
  }, [isRestoring, isSignedOut, persistOptions, queryClient]);

  // Other people handle a phone in cashier mode, and another wallet replaces that of a canceled sign-up.
  // No wallet screen is mounted in either case, so every wallet query is inactive.
  const isCashier = useIsCashier();
  const hasNoWallet = isCashier || session?.nextStep === 'identity';
  useEffect(() => {
    if (hasNoWallet && !isRestoring) {
      void persistOptions.persister.removeClient();
      queryClient.removeQueries({ type: 'inactive' });
    }
  }, [hasNoWallet, isCashier, isRestoring, persistOptions, queryClient]);

  return isRestoring ? null : children;
}

export function QueryProvider({ children }: { children: ReactNode }): ReactNode {
  const { lifecycle, network, storage } = useDevice();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(storage));

  useEffect(() => network.subscribe((isOnline) => onlineManager.setOnline(isOnline)), [network]);
  useEffect(() => lifecycle.subscribe((appState) => focusManager.setFocused(appState === 'active')), [lifecycle]);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <RestoredCache persistOptions={persistOptions}>{children}</RestoredCache>
    </PersistQueryClientProvider>
  );
}
