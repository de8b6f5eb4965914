import { formatAmount, isIncomingType, type Language } from '@wallet/domain';
import { formatDateTime } from '@wallet/presentation';
import type { TFunction } from 'i18next';
import type { DisplayedTransaction } from '../payments/index.ts';
import type { Receipt, ReceiptField } from '../receipts/index.ts';
import {
  formatRate,
  getStatusLabel,
  getTransactionAmounts,
  getTransactionTitle,
  hasNamedCounterparty,
  isRefund,
  isUnsuccessful,
  STATUS_COLORS,
} from './describe-transaction.ts';

/** The server stops counting at this depth. */
const FINAL_CONFIRMATION_COUNT = 6;

function getDescription(transaction: DisplayedTransaction, t: TFunction): string {
  const { type, status, counterparty: name } = transaction;
  if (!hasNamedCounterparty(transaction) || isRefund(transaction)) {
    return getTransactionTitle(transaction, t);
  }
  if (isIncomingType(type)) {
    return t('transactions.receivedFrom', { name });
  }
  return t(status === 'completed' ? 'transactions.sentTo' : 'send.toName', { name });
}

function getCounterpartyName({ rail, counterparty, counterpartyUsername }: DisplayedTransaction): string {
  if (counterpartyUsername) {
    return `@${counterpartyUsername}`;
  }
  return rail === 'onchain' ? '' : counterparty;
}

function getCounterpartyLabel({ type, rail }: DisplayedTransaction, t: TFunction): string {
  if (rail === 'atm') {
    return t('atms.detailTitle');
  }
  return t(isIncomingType(type) ? 'transactions.fields.from' : 'transactions.fields.to');
}

function buildFeeField(transaction: DisplayedTransaction, t: TFunction): ReceiptField {
  const { rail, status, feeAmount, currency } = transaction;
  const isMaximum = rail === 'lightning' && status === 'pending';
  return {
    label: t(isMaximum ? 'send.feeLabels.lightning' : 'transactions.fields.fee'),
    value: formatAmount(isUnsuccessful(transaction) ? 0 : feeAmount, currency),
  };
}

function formatConfirmationCount({ status, confirmationCount }: DisplayedTransaction): string {
  if (status !== 'completed' || !confirmationCount) {
    return '';
  }
  return confirmationCount >= FINAL_CONFIRMATION_COUNT ? `${confirmationCount}+` : String(confirmationCount);
}

function buildIdentifiers(transaction: DisplayedTransaction, t: TFunction): ReceiptField[] {
  const { id, rail, externalRef, txid = '', preimage = '' } = transaction;
  return [
    {
      label: t(rail === 'lightning' ? 'transactions.fields.paymentHash' : 'transactions.fields.reference'),
      value: rail === 'onchain' ? '' : (externalRef ?? ''),
    },
    { label: t('transactions.fields.preimage'), value: preimage },
    { label: t('transactions.fields.txid'), value: txid },
    { label: t('transactions.fields.id'), value: id },
  ];
}

export function buildReceipt(transaction: DisplayedTransaction, t: TFunction, language: Language): Receipt {
  const { type, rail, status, counterparty, rateUsdPerBtc, returnedSats } = transaction;
  const fields = [
    {
      label: t('transactions.fields.status'),
      value: getStatusLabel(transaction, t),
      valueColor: STATUS_COLORS[status],
    },
    { label: t('transactions.fields.confirmations'), value: formatConfirmationCount(transaction) },
    { label: t('transactions.fields.date'), value: formatDateTime(new Date(transaction.createdAt), language) },
    { label: getCounterpartyLabel(transaction, t), value: getCounterpartyName(transaction) },
    { label: t('transactions.fields.note'), value: transaction.note },
    { label: t('transactions.fields.rate'), value: rateUsdPerBtc === null ? '' : formatRate(rateUsdPerBtc) },
    buildFeeField(transaction, t),
    { label: t('transactions.fields.returned'), value: returnedSats ? formatAmount(returnedSats, 'BTC') : '' },
  ];
  const hasAddress = rail === 'onchain' && type === 'send' && counterparty !== '';
  const { amount, secondaryAmount } = getTransactionAmounts(transaction, t);
  return {
    amount,
    secondaryAmount,
    description: getDescription(transaction, t),
    address: hasAddress ? { label: t('send.destinationTitles.onchain'), value: counterparty } : null,
    fields: fields.filter(({ value }) => value),
    identifiers: buildIdentifiers(transaction, t).filter(({ value }) => value),
  };
}
