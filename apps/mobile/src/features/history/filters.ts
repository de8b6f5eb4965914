import type { TransactionQuery } from '@wallet/api';
import { CURRENCIES, type Language, type TransactionType } from '@wallet/domain';
import type { TFunction } from 'i18next';
import type { HistoryFilters } from '../../routes/transactions.ts';
import { formatPeriod, getDateRange, toTimestampRange } from '../periods/index.ts';

type Filters = Required<HistoryFilters>;

export const FILTER_NAMES = ['currency', 'type', 'period'] as const;

export const FILTER_OPTIONS = {
  currency: CURRENCIES,
  type: ['sent', 'received', 'conversions', 'deposits', 'withdrawals'],
  period: ['today', 'lastSevenDays', 'thisMonth', 'lastMonth'],
} as const satisfies { [Name in keyof Filters]: readonly Filters[Name][] };

const TRANSACTION_TYPES_BY_FILTER: Record<Filters['type'], TransactionType[]> = {
  sent: ['send', 'refund', 'tax'],
  received: ['receive', 'charge', 'refundIn'],
  conversions: ['convert'],
  deposits: ['bankIn', 'atmIn'],
  withdrawals: ['bankOut', 'atmOut'],
};

export function toTransactionQuery({ currency, type, period }: HistoryFilters, now: Date): TransactionQuery {
  return {
    currency,
    type: type && TRANSACTION_TYPES_BY_FILTER[type],
    ...(period && toTimestampRange(getDateRange(period, now))),
  };
}

/** Returns the label of each filter that is applied. */
export function formatFilters(
  { currency, type, period }: HistoryFilters,
  t: TFunction,
  language: Language,
): Record<keyof Filters, string | undefined> {
  return {
    currency: currency && t(`history.filterValues.${currency}`),
    type: type && t(`history.filterValues.${type}`),
    period: period && formatPeriod(period, t, language),
  };
}
