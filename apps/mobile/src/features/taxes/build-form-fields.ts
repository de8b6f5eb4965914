import type { TaxLookupRequest } from '@wallet/api';
import type { Language } from '@wallet/domain';
import { formatMonth } from '@wallet/presentation';
import type { TFunction } from 'i18next';
import type { Receipt } from '../receipts/index.ts';

/** `taxpayerName` is absent if the lookup failed. */
export type TaxFormIdentity = TaxLookupRequest & { taxpayerName?: string };

export function buildFormFields(form: TaxFormIdentity, t: TFunction, language: Language): Receipt['fields'] {
  return [
    { label: t('taxes.taxpayer'), value: form.taxpayerName ?? '' },
    { label: t('taxes.formNumber'), value: form.formNumber },
    { label: t('taxes.period'), value: formatMonth(form.period, 'month', language) },
  ].filter(({ value }) => value);
}
