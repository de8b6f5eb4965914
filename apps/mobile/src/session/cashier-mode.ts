import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { CashierStatus, SessionStatus } from '@wallet/api';
import { useCallback } from 'react';
import { PERSISTED } from '../api/query-options.ts';
import { useApi } from '../api/use-api.ts';
import { updateSession, useSession, useSessionStore } from './session-store.ts';

const CASHIER_STATUS_KEY = ['cashierStatus'];

export function useIsCashier(): boolean {
  return useSession()?.role === 'cashier';
}

/** Returns the terminals that are assigned to the user's phone, and the session's access to its current one. */
export function useCashierStatus(options?: {
  subscribed?: boolean;
  refetchInterval?: number;
}): UseQueryResult<CashierStatus> {
  return useQuery({ ...PERSISTED, ...options, queryKey: CASHIER_STATUS_KEY, queryFn: useApi().getCashierStatus });
}

export function useRefreshCashierStatus(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(() => queryClient.invalidateQueries({ queryKey: CASHIER_STATUS_KEY }), [queryClient]);
}

/** Switches the session to cashier mode at the terminal whose id is the mutation's variable. */
export function useOpenTerminal(): UseMutationResult<SessionStatus, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  const sessionStore = useSessionStore();
  return useMutation({
    mutationFn: (terminalId) => api.openTerminal({ terminalId }),
    onSuccess(status) {
      // The cached status describes the previous mode or terminal.
      void queryClient.resetQueries({ queryKey: CASHIER_STATUS_KEY });
      return updateSession(sessionStore, status);
    },
  });
}

/** Ends cashier mode. The session continues with the PIN or the sign-up, from which it can return to the terminal. */
export function useOpenOwnWallet(): UseMutationResult<SessionStatus, Error, void> {
  const sessionStore = useSessionStore();
  const previousTerminalId = useCashierStatus().data?.currentTerminal?.id;
  return useMutation({
    mutationFn: useApi().openOwnWallet,
    onSuccess: (status) => updateSession(sessionStore, { ...status, previousTerminalId }),
  });
}
