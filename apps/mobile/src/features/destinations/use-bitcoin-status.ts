import { type FetchQueryOptions, useQuery } from '@tanstack/react-query';
import type { ApiClient, BitcoinStatus } from '@wallet/api';
import { PERSISTED, POLL_INTERVAL_MS } from '../../api/query-options.ts';
import { useApi } from '../../api/use-api.ts';

export function buildBitcoinStatusQuery(api: ApiClient): FetchQueryOptions<BitcoinStatus> {
  return { ...PERSISTED, queryKey: ['bitcoinStatus'], queryFn: api.getBitcoinStatus };
}

/** Returns the server's bitcoin network and the availability of its node, and polls during an outage. */
export function useBitcoinStatus(): BitcoinStatus | undefined {
  return useQuery({
    ...buildBitcoinStatusQuery(useApi()),
    refetchInterval: ({ state }) => (state.data?.isAvailable ? false : POLL_INTERVAL_MS),
  }).data;
}
