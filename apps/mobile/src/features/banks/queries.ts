import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { Bank, BankAccount } from '@wallet/api';
import { PERSISTED } from '../../api/query-options.ts';
import { useApi } from '../../api/use-api.ts';

const BANK_ACCOUNTS_KEY = 'bankAccounts';

export function useBanks(): UseQueryResult<Bank[]> {
  const api = useApi();
  return useQuery({ queryKey: ['banks'], queryFn: async () => (await api.listBanks()).items });
}

/** The server sends only masked numbers, so the list can be cached offline. */
export function useBankAccounts(walletId?: string): UseQueryResult<BankAccount[]> {
  const api = useApi();
  return useQuery({
    ...PERSISTED,
    queryKey: [BANK_ACCOUNTS_KEY, { walletId }],
    queryFn: async () => (await api.listBankAccounts({ walletId })).items,
  });
}

export function useRefreshBankAccounts(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [BANK_ACCOUNTS_KEY] });
}
