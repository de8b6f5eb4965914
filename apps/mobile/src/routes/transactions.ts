import type { WalletSelector } from '@wallet/api';
import type { Currency } from '@wallet/domain';

export interface HistoryFilters {
  currency?: Currency;
  type?: 'sent' | 'received' | 'conversions' | 'deposits' | 'withdrawals';
  period?: 'today' | 'lastSevenDays' | 'thisMonth' | 'lastMonth';
}

export type TransactionRoutes = {
  WalletHistory: Required<WalletSelector> & HistoryFilters;
  HistoryFilter: WalletSelector & { name: keyof HistoryFilters; filters: HistoryFilters };
  TransactionDetail: { transactionId: string };
  PaymentResult: { transactionId: string };
};
