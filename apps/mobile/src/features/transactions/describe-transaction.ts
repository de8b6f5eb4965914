import {
  formatAmount,
  formatEquivalent,
  getConversionDirection,
  getOtherCurrency,
  isIncomingType,
  toCentsPerBtc,
} from '@wallet/domain';
import type { ColorName } from '@wallet/presentation';
import type { TFunction } from 'i18next';
import type { DisplayedTransaction } from '../payments/index.ts';

export const STATUS_COLORS: Record<DisplayedTransaction['status'], ColorName> = {
  pending: 'warning',
  completed: 'success',
  failed: 'danger',
  expired: 'textMuted',
  canceled: 'textMuted',
  void: 'danger',
};

interface TransactionAmounts {
  amount: string;
  /** Empty for a conversion, and for money that has not moved. */
  sign: '+' | '−' | '';
  /** The other side of a conversion, or the dollar value of sats at the transaction's own rate. */
  secondaryAmount: string | null;
}

/** Returns true if the transaction ended without moving money. */
export function isUnsuccessful({ status }: DisplayedTransaction): boolean {
  return status !== 'completed' && status !== 'pending';
}

export function getStatusLabel({ type, status, returnedSats }: DisplayedTransaction, t: TFunction): string {
  if (status === 'failed' && returnedSats) {
    return t('transactions.returnedAsBitcoin');
  }
  // A failed deposit debited nothing, so no money was returned.
  return t(
    status === 'failed' && isIncomingType(type) ? 'transactions.notReceived' : `transactions.statuses.${status}`,
  );
}

/** Returns text such as "1 of 2 confirmations", or null unless the transaction is pending on the bitcoin network. */
export function formatConfirmationProgress(transaction: DisplayedTransaction, t: TFunction): string | null {
  const { status, txid, confirmationCount = 0, requiredConfirmationCount } = transaction;
  if (status !== 'pending' || !txid || !requiredConfirmationCount) {
    return null;
  }
  return requiredConfirmationCount === 1
    ? t('transactions.awaitingConfirmation')
    : t('transactions.confirmationProgress', { confirmationCount, requiredConfirmationCount });
}

export function formatRate(usdPerBtc: number): string {
  return `1 BTC = ${formatAmount(toCentsPerBtc(usdPerBtc), 'USD')}`;
}

/** Returns true if the other party is a person or a business in this app. */
export function hasNamedCounterparty({ type, rail, counterparty }: DisplayedTransaction): boolean {
  return counterparty !== '' && type !== 'tax' && (rail === 'internal' || rail === 'lightning');
}

/** Returns true if the other party is a bank account or an ATM. */
export function isDollarTransfer({ rail }: DisplayedTransaction): boolean {
  return rail === 'bank' || rail === 'atm';
}

export function isRefund({ type }: DisplayedTransaction): boolean {
  return type === 'refund' || type === 'refundIn';
}

export function getTransactionTitle(transaction: DisplayedTransaction, t: TFunction): string {
  const { type, rail, currency, counterparty: name } = transaction;
  if (type === 'convert') {
    return t(`convert.directions.${getConversionDirection(currency)}`);
  }
  if (hasNamedCounterparty(transaction)) {
    return isRefund(transaction) ? t(isIncomingType(type) ? 'refunds.fromName' : 'refunds.toName', { name }) : name;
  }
  if (rail === 'lightning' && !isRefund(transaction)) {
    return t('transactions.lightningPayment');
  }
  if (rail === 'onchain') {
    return t(isIncomingType(type) ? 'transactions.bitcoinDeposit' : 'transactions.bitcoinPayment');
  }
  return t(`transactions.types.${type}`);
}

function getSign(transaction: DisplayedTransaction): TransactionAmounts['sign'] {
  if (isIncomingType(transaction.type)) {
    return transaction.status === 'completed' ? '+' : '';
  }
  return isUnsuccessful(transaction) ? '' : '−';
}

export function getTransactionAmounts(transaction: DisplayedTransaction, t: TFunction): TransactionAmounts {
  const { currency, outputAmount, counterAmount, rateUsdPerBtc } = transaction;
  const amount = formatAmount(transaction.amount, currency);
  if (outputAmount !== null) {
    return {
      amount: formatAmount(outputAmount, getOtherCurrency(currency)),
      sign: '',
      secondaryAmount: t('transactions.forAmount', { amount }),
    };
  }
  if (counterAmount !== undefined) {
    return {
      amount,
      sign: getSign(transaction),
      secondaryAmount: formatAmount(counterAmount, getOtherCurrency(currency)),
    };
  }
  const hasDollarValue = currency === 'BTC' && rateUsdPerBtc !== null;
  const secondaryAmount = hasDollarValue
    ? formatEquivalent(transaction.amount, currency, toCentsPerBtc(rateUsdPerBtc))
    : null;
  return { amount, sign: getSign(transaction), secondaryAmount };
}
