export { HistoryFilterScreen } from './HistoryFilterScreen.tsx';
export { HistoryScreen, WalletHistoryScreen } from './HistoryScreen.tsx';
