import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { sendSimulatorRequest } from '../send-simulator-request.ts';

const POLL_INTERVAL_MS = 1500;

export function sendRequest<Result>(method: string, path: string, body?: object): Promise<Result> {
  return sendSimulatorRequest(window.location.origin, method, path, body);
}

function usePolledQuery<Resource>(path: string): UseQueryResult<Resource> {
  return useQuery({
    queryKey: [path],
    queryFn: () => sendRequest<Resource>('GET', path),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

/** Polls the simulator route at `path`. */
export function useResource<Resource>(path: string): UseQueryResult<Resource>['data'] {
  return usePolledQuery<Resource>(path).data;
}

export function useIsReachable(): boolean {
  return !usePolledQuery('/clock').isError;
}

/** Wraps `runAction` in a mutation that refreshes every panel afterwards. */
export function useAction<Input, Result>(
  runAction: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn: runAction, onSettled: () => queryClient.invalidateQueries() });
}
