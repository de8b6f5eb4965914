import { formatAmount, isIncomingType, type Language } from '@wallet/domain';
import type { TFunction } from 'i18next';
import { formatDateTime } from '../../i18n/format-date.ts';
import type { ColorName } from '../../ui/tokens.ts';
import type { DisplayedTransaction } from '../payments/index.ts';
import { formatRate, getTransactionAmounts, getTransactionTitle, STATUS_COLORS } from './describe-transaction.ts';

interface ReceiptField {
  label: string;
  value: string;
  valueColor?: ColorName;
}

/** The content of a receipt, on screen and when shared. */
interface Receipt {
  amount: string;
  secondaryAmount: string | null;
  description: string;
  fields: ReceiptField[];
  identifiers: ReceiptField[];
}

function getDescription(transaction: DisplayedTransaction, t: TFunction): string {
  const { type, rail, status, counterparty: name } = transaction;
  if (rail !== 'internal' || type === 'convert') {
    return getTransactionTitle(transaction, t);
  }
  if (isIncomingType(type)) {
    return t('transactions.receivedFrom', { name });
  }
  return t(status === 'completed' ? 'transactions.sentTo' : 'send.toName', { name });
}

export function buildReceipt(transaction: DisplayedTransaction, t: TFunction, language: Language): Receipt {
  const { type, status, counterpartyUsername, rateUsdPerBtc } = transaction;
  const fields = [
    {
      label: t('transactions.fields.status'),
      value: t(`transactions.statuses.${status}`),
      valueColor: STATUS_COLORS[status],
    },
    { label: t('transactions.fields.date'), value: formatDateTime(new Date(transaction.createdAt), language) },
    {
      label: t(isIncomingType(type) ? 'transactions.fields.from' : 'transactions.fields.to'),
      value: counterpartyUsername ? `@${counterpartyUsername}` : transaction.counterparty,
    },
    { label: t('transactions.fields.note'), value: transaction.note },
    { label: t('transactions.fields.rate'), value: rateUsdPerBtc === null ? '' : formatRate(rateUsdPerBtc) },
    { label: t('transactions.fields.fee'), value: formatAmount(transaction.feeAmount, transaction.currency) },
  ];
  const identifiers = [
    { label: t('transactions.fields.reference'), value: transaction.externalRef ?? '' },
    { label: t('transactions.fields.id'), value: transaction.id },
  ];
  return {
    ...getTransactionAmounts(transaction, t),
    description: getDescription(transaction, t),
    fields: fields.filter(({ value }) => value),
    identifiers: identifiers.filter(({ value }) => value),
  };
}

export function formatReceiptText(receipt: Receipt, t: TFunction): string {
  const amountLine = receipt.secondaryAmount ? `${receipt.amount} (${receipt.secondaryAmount})` : receipt.amount;
  const fieldLines = [...receipt.fields, ...receipt.identifiers].map(({ label, value }) => `${label}: ${value}`);
  return [t('transactions.receiptHeading'), '', amountLine, receipt.description, '', ...fieldLines].join('\n');
}
