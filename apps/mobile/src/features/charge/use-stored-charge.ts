import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { Charge } from '@wallet/api';
import { useCallback, useMemo } from 'react';
import { PERSISTED } from '../../api/query-options.ts';

/** Keeps the open charge of a terminal, or of the owner, in the persisted cache, so that a restart resumes it. */
export function useStoredCharge(terminalId: string | undefined): [Charge | null, (charge: Charge | null) => void] {
  const queryClient = useQueryClient();
  const queryKey = useMemo(() => ['openCharge', { terminalId }], [terminalId]);
  // A static query is never fetched, and its observer keeps it active, so entering cashier mode does not erase it.
  const { data } = useQuery<Charge | null>({
    ...PERSISTED,
    queryKey,
    queryFn: () => null,
    initialData: null,
    staleTime: 'static',
  });
  const storeCharge = useCallback(
    (charge: Charge | null) => void queryClient.setQueryData(queryKey, charge),
    [queryClient, queryKey],
  );
  return [data, storeCharge];
}
