import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { RateSnapshot } from '@wallet/api';
import { isRateExpired, toCentsPerBtc } from '@wallet/domain';
import { useApiServices } from '../../api/api-services.ts';
import { useTimeValue } from '../../api/countdown.ts';
import { hasQueryFailed } from '../../api/has-query-failed.ts';
import { PERSISTED, POLL_INTERVAL_MS } from '../../api/query-options.ts';

const RATE_INTERVAL_MS = 15_000;
const HISTORY_INTERVAL_MS = 5 * 60_000;

interface Rate {
  /** The last known price, fresh or stale. */
  snapshot: RateSnapshot | undefined;
  /** Null unless the price is fresh. */
  centsPerBtc: number | null;
  /** True if the price is stale or its request failed. False while the first request is in flight. */
  isUnavailable: boolean;
}

export function useRate(): Rate {
  const { rateSource } = useApiServices();
  const query = useQuery({
    ...PERSISTED,
    queryKey: ['rate', 'latest'],
    queryFn: rateSource.getLatestRate,
    refetchInterval: ({ state }) => (state.status === 'error' ? POLL_INTERVAL_MS : RATE_INTERVAL_MS),
  });
  const snapshot = query.data;
  const isExpired = useTimeValue((now) => snapshot !== undefined && isRateExpired(new Date(snapshot.fetchedAt), now));

  // A cached price is old at most starts. Warning about it during its refetch would flash a banner each time.
  const isUnavailable = hasQueryFailed(query) || snapshot?.isStale === true || (isExpired && !query.isFetching);
  return {
    snapshot,
    isUnavailable,
    centsPerBtc: snapshot && !isUnavailable && !isExpired ? toCentsPerBtc(snapshot.usdPerBtc) : null,
  };
}

export function useRateHistory(): UseQueryResult<RateSnapshot[]> {
  const { rateSource } = useApiServices();
  return useQuery({
    ...PERSISTED,
    queryKey: ['rate', 'history'],
    queryFn: rateSource.getRateHistory,
    refetchInterval: HISTORY_INTERVAL_MS,
  });
}
