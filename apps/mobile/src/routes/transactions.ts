import type { Currency } from '@wallet/domain';

export interface HistoryFilters {
  currency?: Currency;
  type?: 'sent' | 'received' | 'conversions' | 'deposits' | 'withdrawals';
  period?: 'today' | 'lastSevenDays' | 'thisMonth' | 'lastMonth';
}

export type TransactionRoutes = {
  HistoryFilter: { name: keyof HistoryFilters; filters: HistoryFilters };
  TransactionDetail: { transactionId: string };
  PaymentResult: { transactionId: string };
};
