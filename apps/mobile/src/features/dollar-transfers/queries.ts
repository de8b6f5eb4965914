import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { WithdrawalLimit } from '@wallet/api';
import { useApi } from '../../api/use-api.ts';
import { buildLedgerKey } from '../wallet/index.ts';

export function useWithdrawalLimit(walletId: string | undefined): UseQueryResult<WithdrawalLimit> {
  const api = useApi();
  return useQuery({
    queryKey: buildLedgerKey('withdrawalLimit', { walletId }),
    queryFn: () => api.getWithdrawalLimit({ walletId }),
  });
}
