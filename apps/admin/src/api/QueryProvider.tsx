import { MutationCache, QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { hasErrorCode } from '@wallet/api';
import { type ReactNode, useState } from 'react';
import { useSessionStore } from '../session/SessionProvider.tsx';

function createQueryClient(expireSession: () => void): QueryClient {
  function detectExpiry(error: Error): void {
    if (hasErrorCode(error, 'invalid_session')) {
      expireSession();
    }
  }

  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      // Many reads are audited, so a query repeats in the background only if it opts in.
      queries: { retry: false, refetchOnWindowFocus: false, networkMode: 'always' },
      mutations: { gcTime: 0, networkMode: 'always' },
    },
    queryCache: new QueryCache({ onError: detectExpiry }),
    mutationCache: new MutationCache({
      // The mutation stays pending until the page shows its result.
      onSuccess: () => queryClient.invalidateQueries(),
      onError(error) {
        detectExpiry(error);
        // A rejected request often means that another operator has changed the data.
        void queryClient.invalidateQueries();
      },
    }),
  });
  return queryClient;
}

/** Owns a query cache, which is discarded when the component unmounts. */
export function QueryProvider({ children }: { children: ReactNode }): ReactNode {
  const { expireSession } = useSessionStore();
  const [queryClient] = useState(() => createQueryClient(expireSession));
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
