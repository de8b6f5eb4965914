import type { WalletSelector } from '@wallet/api';
import type { Currency } from '@wallet/domain';
import type { Period } from './periods.ts';

export interface HistoryFilters {
  currency?: Currency;
  type?: 'sent' | 'received' | 'conversions' | 'deposits' | 'withdrawals';
  period?: Period;
}

export type TransactionRoutes = {
  WalletHistory: Required<WalletSelector> & HistoryFilters;
  HistoryFilter: WalletSelector & { name: keyof HistoryFilters; filters: HistoryFilters };
  HistoryDates: WalletSelector & { filters: HistoryFilters };
  Statement: WalletSelector & { period?: Period };
  TransactionDetail: { transactionId: string };
  PaymentResult: { transactionId: string };
};
