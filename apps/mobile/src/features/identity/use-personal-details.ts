import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PersonalDetails } from '@wallet/api';
import { useApi } from '../../api/use-api.ts';
import { USER_QUERY_KEY } from '../../session/use-user.ts';

/** The national ID and birth date stay out of the offline cache, and out of memory once the caller unmounts. */
export function usePersonalDetails(): UseQueryResult<PersonalDetails> {
  return useQuery({ queryKey: [...USER_QUERY_KEY, 'details'], queryFn: useApi().getPersonalDetails, gcTime: 0 });
}
