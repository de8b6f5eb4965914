import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { CashCode } from '@wallet/api';
import { OPEN_CASH_CODE_STATUSES } from '@wallet/domain';
import { POLL_INTERVAL_MS } from '../../api/query-options.ts';
import { useApi } from '../../api/use-api.ts';
import { buildLedgerKey } from '../wallet/index.ts';
import { useStoredCashCodes } from './stored-cash-codes.ts';

const OPEN_CODES_KEY = buildLedgerKey('openCashCodes');

function isOpen({ status }: CashCode): boolean {
  return OPEN_CASH_CODE_STATUSES.includes(status);
}

/** Returns the active and claimed codes. Until the server responds, these are the stored ones. */
export function useOpenCashCodes(): CashCode[] | undefined {
  const api = useApi();
  const storedCodes = useStoredCashCodes();
  const query = useQuery({
    queryKey: OPEN_CODES_KEY,
    queryFn: async () => (await api.listOpenCashCodes()).items,
    refetchInterval: ({ state }) => (state.status === 'error' ? POLL_INTERVAL_MS : false),
  });
  return query.data ?? storedCodes;
}

/** Returns a function that applies a code's latest state to its screen and to the list of open codes. */
export function useCacheCashCode(): (cashCode: CashCode) => void {
  const queryClient = useQueryClient();
  const storedCodes = useStoredCashCodes();
  return (cashCode) => {
    queryClient.setQueryData(buildLedgerKey('cashCode', cashCode.id), cashCode);
    queryClient.setQueryData<CashCode[]>(OPEN_CODES_KEY, (openCodes = storedCodes ?? []) =>
      [cashCode, ...openCodes.filter(({ id }) => id !== cashCode.id)].filter(isOpen),
    );
  };
}

/** Returns one code, which is polled while it is open. */
export function useCashCode(
  id: string,
  { isEnabled }: { isEnabled: boolean },
): { cashCode: CashCode | undefined; query: UseQueryResult<CashCode> } {
  const api = useApi();
  const cacheCashCode = useCacheCashCode();
  const listedCode = useOpenCashCodes()?.find((cashCode) => cashCode.id === id);
  const query = useQuery({
    queryKey: buildLedgerKey('cashCode', id),
    async queryFn({ signal }) {
      const cashCode = await api.getCashCode(id);
      // A response that arrives after a sign-out or a newer request must not enter the cache.
      if (signal.aborted) {
        return cashCode;
      }
      cacheCashCode(cashCode);
      return cashCode;
    },
    enabled: isEnabled,
    refetchInterval: ({ state }) => (!state.data || isOpen(state.data) ? POLL_INTERVAL_MS : false),
  });
  return { cashCode: query.data ?? listedCode, query };
}
