export { ConfirmationProgress } from './ConfirmationProgress.tsx';
export { formatRate, getTransactionAmounts } from './describe-transaction.ts';
export { OutcomeIcon } from './OutcomeIcon.tsx';
export { PaymentResult, PaymentResultScreen } from './PaymentResultScreen.tsx';
export { useTransactions } from './queries.ts';
export { TransactionDetailScreen } from './TransactionDetailScreen.tsx';
export { TransactionRow } from './TransactionRow.tsx';
export { useOpenTransaction } from './use-open-transaction.ts';
