import type { Sale, SalesTotals } from '@wallet/api';
import { formatAmount, type Language } from '@wallet/domain';
import { formatDateTime } from '@wallet/presentation';
import type { TFunction } from 'i18next';
import type { SaleReceipt } from '../../routes/business.ts';
import type { Receipt } from '../receipts/index.ts';

/** Net sales are negative on a day whose refunds exceed its sales. */
export function formatNetSales({ netCents }: SalesTotals): string {
  return (netCents < 0 ? '−' : '') + formatAmount(Math.abs(netCents), 'USD');
}

export function formatSaleCount({ saleCount }: SalesTotals, t: TFunction): string {
  return saleCount === 1 ? t('sales.oneSale') : t('sales.saleCount', { saleCount });
}

/** Returns an empty string while `paidSats` is unknown. */
export function describePaymentMethod({ paidSats }: Pick<SaleReceipt, 'paidSats'>, t: TFunction): string {
  if (paidSats === undefined) {
    return '';
  }
  return paidSats === null ? t('sales.inDollars') : t('sales.byLightning', { amount: formatAmount(paidSats, 'BTC') });
}

export function getSaleStatus({
  usdCents,
  refundableCents,
}: Pick<Sale, 'usdCents' | 'refundableCents'>): 'paid' | 'partlyRefunded' | 'refunded' {
  if (refundableCents === usdCents) {
    return 'paid';
  }
  return refundableCents === 0 ? 'refunded' : 'partlyRefunded';
}

export function buildSaleReceipt(sale: SaleReceipt, t: TFunction, language: Language): Receipt {
  const status = getSaleStatus(sale);
  const fields: Receipt['fields'] = [
    {
      label: t('transactions.fields.status'),
      value: t(`sales.statuses.${status}`),
      valueColor: status === 'paid' ? 'success' : 'warning',
    },
    {
      label: t('sales.refunded'),
      value: status === 'partlyRefunded' ? formatAmount(sale.usdCents - sale.refundableCents, 'USD') : '',
    },
    { label: t('transactions.fields.date'), value: formatDateTime(new Date(sale.paidAt), language) },
    { label: t('sales.payment'), value: describePaymentMethod(sale, t) },
    { label: t('transactions.fields.note'), value: sale.note },
    { label: t('sales.filterNames.terminal'), value: sale.terminalName ?? '' },
    { label: t('sales.filterNames.cashier'), value: sale.cashierName ?? '' },
  ];
  return {
    amount: formatAmount(sale.usdCents, 'USD'),
    secondaryAmount: null,
    description: sale.businessName,
    address: null,
    fields: fields.filter(({ value }) => value),
    identifiers: [{ label: t('sales.id'), value: sale.id }],
  };
}
