export { HistoryDatesScreen } from './HistoryDatesScreen.tsx';
export { HistoryFilterScreen } from './HistoryFilterScreen.tsx';
export { HistoryScreen, WalletHistoryScreen } from './HistoryScreen.tsx';
export { StatementScreen } from './StatementScreen.tsx';
