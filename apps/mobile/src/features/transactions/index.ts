export { formatRate } from './describe-transaction.ts';
export { PaymentResultScreen } from './PaymentResultScreen.tsx';
export { useTransactions } from './queries.ts';
export { TransactionDetailScreen } from './TransactionDetailScreen.tsx';
export { TransactionRow } from './TransactionRow.tsx';
export { useOpenTransaction } from './use-open-transaction.ts';
