import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { User } from '@wallet/api';
import { PERSISTED, POLL_INTERVAL_MS } from '../api/query-options.ts';
import { useApi } from '../api/use-api.ts';

export const USER_QUERY_KEY = ['user'];

/** Returns the signed-in user, and polls while a KYC decision or the first response is outstanding. */
export function useUser(): UseQueryResult<User> {
  const api = useApi();
  return useQuery({
    ...PERSISTED,
    queryKey: USER_QUERY_KEY,
    queryFn: api.getUser,
    refetchInterval: ({ state }) => (!state.data || state.data.kycStatus === 'pending' ? POLL_INTERVAL_MS : false),
  });
}

/** Returns true once the user is known not to be approved. */
export function useIsKycIncomplete(): boolean {
  const { data: user } = useUser();
  return user !== undefined && user.kycStatus !== 'approved';
}
