export { TransactionAmount, TransactionStatusBadge, TransactionSummary } from './cells.tsx';
export { TransactionFacts } from './TransactionFacts.tsx';
