import type { TaxPayment } from '@wallet/api';
import { formatAmount, type Language } from '@wallet/domain';
import { formatDateTime } from '@wallet/presentation';
import type { TFunction } from 'i18next';
import type { Receipt } from '../receipts/index.ts';
import { formatRate } from '../transactions/index.ts';
import { buildFormFields } from './build-form-fields.ts';

export function buildTaxReceipt(taxPayment: TaxPayment, t: TFunction, language: Language): Receipt {
  const { id, status, reference, convertedSats, transaction } = taxPayment;
  const rate = convertedSats === null ? null : transaction.rateUsdPerBtc;
  const fields = [
    { label: t('taxes.reference'), value: reference ?? '' },
    ...buildFormFields(taxPayment, t, language),
    { label: t('transactions.fields.date'), value: formatDateTime(new Date(transaction.createdAt), language) },
    { label: t('taxes.convertedFrom'), value: convertedSats === null ? '' : formatAmount(convertedSats, 'BTC') },
    { label: t('transactions.fields.rate'), value: rate === null ? '' : formatRate(rate) },
  ];
  return {
    amount: formatAmount(taxPayment.amountDueCents, 'USD'),
    secondaryAmount: null,
    description: t(`taxes.outcomes.${status}`),
    address: null,
    fields: fields.filter(({ value }) => value),
    identifiers: [{ label: t('transactions.fields.id'), value: id }],
  };
}
