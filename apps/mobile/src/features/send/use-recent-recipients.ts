import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Recipient } from '@wallet/api';
import { PERSISTED } from '../../api/query-options.ts';
import { useApi } from '../../api/use-api.ts';
import { buildLedgerKey } from '../wallet/index.ts';

export function useRecentRecipients(walletId?: string): UseQueryResult<Recipient[]> {
  const api = useApi();
  return useQuery({
    ...PERSISTED,
    queryKey: buildLedgerKey('recentRecipients', { walletId }),
    queryFn: async () => (await api.listRecentRecipients({ walletId })).items,
  });
}
