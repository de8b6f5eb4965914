import { skipToken, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { Invoice, InvoiceRequest } from '@wallet/api';
import { useEffect, useId } from 'react';
import { getPollDelayMs, LONG_POLL_TIMEOUT_SECONDS } from '../../api/long-poll.ts';
import { useApi } from '../../api/use-api.ts';
import { usePause } from '../availability/index.ts';
import { useRefreshLedger } from '../wallet/index.ts';

export interface TrackedInvoice {
  /** The latest known state. Undefined until the invoice has been created. */
  invoice: Invoice | undefined;
  creation: UseQueryResult<Invoice>;
  /** Creates another invoice for the same request. */
  renewInvoice: () => void;
}

/** Follows the status of `createdInvoice`, and refreshes the balances when it is paid. */
export function useInvoiceUpdates(createdInvoice: Invoice | undefined, isEnabled: boolean): Invoice | undefined {
  const api = useApi();
  const refreshLedger = useRefreshLedger();
  const id = createdInvoice?.id;
  const { data: invoice = createdInvoice } = useQuery({
    queryKey: ['invoice', id],
    queryFn: id ? () => api.getInvoice(id, { timeoutSeconds: LONG_POLL_TIMEOUT_SECONDS }) : skipToken,
    enabled: isEnabled,
    refetchInterval: ({ state }) => getPollDelayMs(state.data, state.status === 'error'),
  });

  const transaction = invoice?.transaction;
  useEffect(() => {
    if (transaction) {
      refreshLedger();
    }
  }, [refreshLedger, transaction]);
  return invoice;
}

/**
 * Creates an invoice when `isEnabled` is first true, and follows its status. The invoice is discarded when `request`
 * changes or the caller unmounts, so that an earlier payment never appears as the payment of a new request.
 */
export function useInvoice(request: InvoiceRequest, { isEnabled }: { isEnabled: boolean }): TrackedInvoice {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = ['createdInvoice', useId(), request];
  const isPaused = usePause(request.rail) !== undefined;
  const creation = useQuery({
    queryKey,
    queryFn: () => api.createInvoice(request),
    enabled: isEnabled && !isPaused,
    staleTime: Infinity,
    gcTime: 0,
  });
  return {
    invoice: useInvoiceUpdates(creation.data, isEnabled),
    creation,
    renewInvoice: () => void queryClient.resetQueries({ queryKey }),
  };
}
