export { AmountDisplay } from './AmountDisplay.tsx';
export { AmountEntry } from './AmountEntry.tsx';
export { AmountKeypad } from './AmountKeypad.tsx';
export { BalanceOption } from './BalanceOption.tsx';
export { BitcoinOutageView } from './BitcoinOutageView.tsx';
export { NoteField } from './NoteField.tsx';
export { TypedAmount } from './TypedAmount.tsx';
export {
  type DisplayedTransaction,
  loadUnconfirmedPayments,
  type UnconfirmedPayments,
  UnconfirmedPaymentsContext,
  useUnconfirmedPayments,
  useUnconfirmedTransactions,
} from './unconfirmed-payments.ts';
export { UnconfirmedPaymentResolver } from './UnconfirmedPaymentResolver.tsx';
export { useAmountInput } from './use-amount-input.ts';
export { useDefaultCurrency } from './use-default-currency.ts';
export { useDollarValue } from './use-dollar-value.ts';
export { useSatsRange } from './use-sats-range.ts';
export { useShowPaymentResult } from './use-show-payment-result.ts';
export { useSubmitPayment } from './use-submit-payment.ts';
export { useCacheTransaction, useTransaction } from './use-transaction.ts';
