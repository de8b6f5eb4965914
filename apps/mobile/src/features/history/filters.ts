import type { TransactionQuery } from '@wallet/api';
import { CURRENCIES, getStartOfLocalDay, getStartOfLocalMonth, type TransactionType } from '@wallet/domain';
import { subHours } from 'date-fns/subHours';
import type { HistoryFilters } from '../../routes/transactions.ts';

type Filters = Required<HistoryFilters>;

export const FILTER_NAMES = ['currency', 'type', 'period'] as const;

export const FILTER_OPTIONS: { [Name in keyof Filters]: readonly Filters[Name][] } = {
  currency: CURRENCIES,
  type: ['sent', 'received', 'conversions', 'deposits', 'withdrawals'],
  period: ['today', 'lastSevenDays', 'thisMonth', 'lastMonth'],
};

const TRANSACTION_TYPES_BY_FILTER: Record<Filters['type'], TransactionType[]> = {
  sent: ['send', 'refund', 'tax'],
  received: ['receive', 'charge', 'refundIn'],
  conversions: ['convert'],
  deposits: ['bankIn', 'atmIn'],
  withdrawals: ['bankOut', 'atmOut'],
};

function getPeriodRange(period: Filters['period'], now: Date): { from: Date; to?: Date } {
  const monthStart = getStartOfLocalMonth(now);
  switch (period) {
    case 'today':
      return { from: getStartOfLocalDay(now) };
    case 'lastSevenDays':
      return { from: getStartOfLocalDay(subHours(now, 6 * 24)) };
    case 'thisMonth':
      return { from: monthStart };
    case 'lastMonth':
      return { from: getStartOfLocalMonth(subHours(monthStart, 1)), to: monthStart };
  }
}

export function toTransactionQuery({ currency, type, period }: HistoryFilters, now: Date): TransactionQuery {
  const range = period && getPeriodRange(period, now);
  return {
    currency,
    type: type && TRANSACTION_TYPES_BY_FILTER[type],
    from: range?.from.toISOString(),
    to: range?.to?.toISOString(),
  };
}
