import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { POLL_INTERVAL_MS } from '../../api/query-options.ts';
import { useApi } from '../../api/use-api.ts';
import { useSession } from '../../session/session-store.ts';
import { useRefreshLedger } from '../wallet/index.ts';
import { useUnconfirmedPayments, useUnconfirmedTransactions } from './unconfirmed-payments.ts';
import { useCacheTransaction } from './use-transaction.ts';

/** Asks the server for the outcome of each unconfirmed payment: at start, on reconnect and at each poll. */
export function UnconfirmedPaymentResolver(): null {
  const api = useApi();
  const unconfirmedPayments = useUnconfirmedPayments();
  const cacheTransaction = useCacheTransaction();
  const refreshLedger = useRefreshLedger();
  const hasPendingPayment = useUnconfirmedTransactions().some(({ status }) => status === 'pending');

  const userId = useSession()?.userId;
  useEffect(() => {
    if (userId) {
      void unconfirmedPayments.setUser(userId);
    }
  }, [unconfirmedPayments, userId]);

  async function resolvePayment(id: string): Promise<void> {
    const { transaction } = await api.resolveTransaction(id);
    if (transaction) {
      cacheTransaction(transaction);
      await unconfirmedPayments.removePayment(id);
    } else {
      await unconfirmedPayments.markVoid(id);
    }
    refreshLedger();
  }

  useQuery({
    queryKey: ['resolveUnconfirmedPayments'],
    queryFn() {
      const { store, inFlightIds } = unconfirmedPayments;
      const lostPayments = store
        .getState()
        .transactions.filter(({ id, status }) => status === 'pending' && !inFlightIds.has(id));
      return Promise.all(lostPayments.map(({ id }) => resolvePayment(id)));
    },
    enabled: hasPendingPayment,
    refetchInterval: POLL_INTERVAL_MS,
    staleTime: 0,
  });
  return null;
}
