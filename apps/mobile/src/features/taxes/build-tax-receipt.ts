import type { TaxForm, TaxPayment } from '@wallet/api';
import { formatAmount, type Language } from '@wallet/domain';
import { formatDateTime, formatMonth } from '@wallet/presentation';
import type { TFunction } from 'i18next';
import type { Receipt } from '../receipts/index.ts';
import { formatRate } from '../transactions/index.ts';

export function buildFormFields(form: TaxForm, t: TFunction, language: Language): Receipt['fields'] {
  return [
    { label: t('taxes.taxpayer'), value: form.taxpayerName },
    { label: t('taxes.formNumber'), value: form.formNumber },
    { label: t('taxes.period'), value: formatMonth(form.period, 'month', language) },
  ];
}

export function buildTaxReceipt(taxPayment: TaxPayment, t: TFunction, language: Language): Receipt {
  const { id, status, reference, convertedSats, transaction } = taxPayment;
  const rate = convertedSats === null ? null : transaction.rateUsdPerBtc;
  const fields = [
    { label: t('taxes.reference'), value: reference ?? '' },
    ...buildFormFields(taxPayment, t, language),
    { label: t('transactions.fields.date'), value: formatDateTime(new Date(transaction.createdAt), language) },
    { label: t('transactions.fields.rate'), value: rate === null ? '' : formatRate(rate) },
  ];
  return {
    amount: formatAmount(taxPayment.amountDueCents, 'USD'),
    secondaryAmount:
      convertedSats === null ? null : t('taxes.convertedFrom', { amount: formatAmount(convertedSats, 'BTC') }),
    description: t(`taxes.outcomes.${status}`),
    address: null,
    fields: fields.filter(({ value }) => value),
    identifiers: [{ label: t('transactions.fields.id'), value: id }],
  };
}
