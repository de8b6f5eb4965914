import { useQueryClient } from '@tanstack/react-query';
import type { User } from '@wallet/api';
import { USER_QUERY_KEY } from '../../session/use-user.ts';

/** Returns a function that shows a changed user at once, and refetches the data that can derive from it. */
export function useCacheChangedUser(): (user: User) => void {
  const queryClient = useQueryClient();
  return (user) => {
    queryClient.setQueryData(USER_QUERY_KEY, user);
    void queryClient.invalidateQueries();
  };
}
