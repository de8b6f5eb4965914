import type { AuditEvent } from '@wallet/api/console';
import { formatAmount, toCentsPerBtc } from '@wallet/domain';
import type { TFunction } from 'i18next';
import { formatSignedAmount } from '../../ui/Amount.tsx';

type Details = AuditEvent['details'];

export const DETAIL_NAMESPACES = ['audit', 'common', 'reconciliation', 'reviews', 'treasury', 'users'] as const;
type Translate = TFunction<typeof DETAIL_NAMESPACES>;

/** Returns the translations of the codes that the detail `name` can hold, or undefined if it holds no code. */
function findCodeTexts(t: Translate, details: Details, name: string): Record<string, string> | undefined {
  const options = { returnObjects: true } as const;
  switch (name) {
    case 'action':
    case 'cause':
    case 'isApplied':
    case 'kind':
    case 'queue':
      return t(`codes.${name}`, options);
    case 'currency':
      return t('common:currencies', options);
    case 'matchedBy':
      return t('users:search.fields', options);
    case 'reason':
      // The reason of a rejected case is a code. Any other is the operator's text.
      return details.status === 'rejected' ? t('reviews:rejectionReasons', options) : undefined;
    case 'role':
      return t('common:roles', options);
    case 'source':
      return t('reconciliation:sources', options);
    case 'status':
      return t('reviews:statuses', options);
    case 'type':
      return t('treasury:entries.types', options);
    default:
      return undefined;
  }
}

function formatNumber(details: Details, name: string, value: number): string {
  if (name === 'usdPerBtc') {
    return formatAmount(toCentsPerBtc(value), 'USD');
  }
  if (name === 'amount') {
    // A funding entry stores its currency, and a correction stores its source.
    return formatSignedAmount(value, details.currency === 'BTC' || details.source === 'node' ? 'BTC' : 'USD');
  }
  if (name.endsWith('Cents')) {
    return formatSignedAmount(value, 'USD');
  }
  return name.endsWith('Sats') ? formatSignedAmount(value, 'BTC') : String(value);
}

/** Formats `details[name]` for an operator. A code without a translation is returned as it was stored. */
export function formatDetail(t: Translate, details: Details, name: string): string {
  const value = details[name];
  if (typeof value === 'number') {
    return formatNumber(details, name, value);
  }
  return findCodeTexts(t, details, name)?.[String(value)] ?? String(value);
}
