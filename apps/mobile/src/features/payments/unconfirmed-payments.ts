import type { Transaction } from '@wallet/api';
import { useStore } from 'zustand';
import { createRequiredContext } from '../../state/create-required-context.ts';
import { type KeyValueStorage, loadPersistedStore, type PersistedStore } from '../../state/load-persisted-store.ts';

/** The phone's own record of a request that has no response yet. `void` means that the server has voided its id. */
export interface UnconfirmedTransaction extends Omit<Transaction, 'status' | 'walletId'> {
  isUnconfirmed: true;
  status: 'pending' | 'void';
  /** As in the request: undefined for the personal wallet. */
  walletId?: string;
}

export type DisplayedTransaction = Transaction | UnconfirmedTransaction;

/** Keeps each payment from before its request until its outcome is known, across restarts. */
export interface UnconfirmedPayments {
  store: PersistedStore<{ transactions: UnconfirmedTransaction[] }>;
  /** The ids whose request is still open. Resolving one of them would void a payment that is about to succeed. */
  inFlightIds: Set<string>;
  addPayment: (transaction: UnconfirmedTransaction) => Promise<void>;
  markVoid: (id: string) => Promise<void>;
  removePayment: (id: string) => Promise<void>;
  removeAll: () => Promise<void>;
}

export async function loadUnconfirmedPayments(storage: KeyValueStorage): Promise<UnconfirmedPayments> {
  const store = await loadPersistedStore(storage, 'unconfirmedPayments', {
    transactions: [] as UnconfirmedTransaction[],
  });

  function updateList(update: (transactions: UnconfirmedTransaction[]) => UnconfirmedTransaction[]): Promise<void> {
    return store.saveState({ transactions: update(store.getState().transactions) });
  }

  return {
    store,
    inFlightIds: new Set(),
    addPayment: (transaction) => updateList((list) => [transaction, ...list]),
    markVoid: (id) => updateList((list) => list.map((item) => (item.id === id ? { ...item, status: 'void' } : item))),
    removePayment: (id) => updateList((list) => list.filter((item) => item.id !== id)),
    removeAll: () => updateList(() => []),
  };
}

export const [UnconfirmedPaymentsContext, useUnconfirmedPayments] =
  createRequiredContext<UnconfirmedPayments>('UnconfirmedPayments');

/** Returns the unconfirmed payments, newest first. */
export function useUnconfirmedTransactions(): UnconfirmedTransaction[] {
  return useStore(useUnconfirmedPayments().store, (state) => state.transactions);
}
