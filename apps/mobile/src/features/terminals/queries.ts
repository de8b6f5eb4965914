import { useIsFocused } from '@react-navigation/native';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Terminal } from '@wallet/api';
import { PERSISTED, POLL_INTERVAL_MS } from '../../api/query-options.ts';
import { useApi } from '../../api/use-api.ts';

const TERMINALS_KEY = ['terminals'];

/** Returns the business's terminals. A focused screen polls them, because employees accept and leave at any time. */
export function useTerminals(): UseQueryResult<Terminal[]> {
  const api = useApi();
  return useQuery({
    ...PERSISTED,
    queryKey: TERMINALS_KEY,
    queryFn: async () => (await api.listTerminals()).items,
    refetchInterval: useIsFocused() && POLL_INTERVAL_MS,
  });
}

/** Runs `sendRequest` and refetches the terminals. A failure refetches too: an invite can fail after the assignment. */
export function useTerminalMutation<Variables>(
  sendRequest: (variables: Variables) => Promise<Terminal>,
): UseMutationResult<Terminal, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendRequest,
    onSettled: () => queryClient.invalidateQueries({ queryKey: TERMINALS_KEY }),
  });
}
