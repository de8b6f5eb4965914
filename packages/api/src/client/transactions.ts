import type { Page, Resolution, Transaction, TransactionQuery } from '../schemas/index.ts';
import type { SendRequest } from './send-request.ts';

export interface TransactionsClient {
  listTransactions: (query?: TransactionQuery) => Promise<Page<Transaction>>;
  getTransaction: (id: string) => Promise<Transaction>;
  resolveTransaction: (id: string) => Promise<Resolution>;
}

export function createTransactionsClient(sendRequest: SendRequest): TransactionsClient {
  return {
    listTransactions: (query) => sendRequest('GET', '/transactions', { query }),
    getTransaction: (id) => sendRequest('GET', `/transactions/${id}`),
    resolveTransaction: (id) => sendRequest('POST', `/transactions/${id}/resolve`),
  };
}
