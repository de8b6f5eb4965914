import type { Transaction } from '@wallet/api';
import { useStore } from 'zustand';
import { useSession } from '../../session/session-store.ts';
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

interface StoredPayments {
  /** The user who made `transactions`. */
  userId: string | null;
  transactions: UnconfirmedTransaction[];
}

const NO_TRANSACTIONS: UnconfirmedTransaction[] = [];

/** Keeps each payment from before its request until its outcome is known, across restarts and sessions. */
export interface UnconfirmedPayments {
  store: PersistedStore<StoredPayments>;
  /** The ids whose request is still open. Resolving one of them would void a payment that is about to succeed. */
  inFlightIds: Set<string>;
  addPayment: (transaction: UnconfirmedTransaction) => Promise<void>;
  markVoid: (id: string) => Promise<void>;
  removePayment: (id: string) => Promise<void>;
  removeVoidPayments: () => Promise<void>;
  /** Assigns the store to `userId`, and erases the payments of any other user. */
  setUser: (userId: string) => Promise<void>;
}

export async function loadUnconfirmedPayments(storage: KeyValueStorage): Promise<UnconfirmedPayments> {
  const store = await loadPersistedStore<StoredPayments>(storage, 'unconfirmedPayments', {
    userId: null,
    transactions: [],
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
    removeVoidPayments: () => updateList((list) => list.filter((item) => item.status !== 'void')),
    async setUser(userId) {
      if (store.getState().userId !== userId) {
        await store.saveState({ userId, transactions: [] });
      }
    },
  };
}

export const [UnconfirmedPaymentsContext, useUnconfirmedPayments] =
  createRequiredContext<UnconfirmedPayments>('UnconfirmedPayments');

/** Returns the signed-in user's unconfirmed payments, newest first. */
export function useUnconfirmedTransactions(): UnconfirmedTransaction[] {
  const userId = useSession()?.userId;
  const { store } = useUnconfirmedPayments();
  return useStore(store, (state) => (state.userId === userId ? state.transactions : NO_TRANSACTIONS));
}
