export { HistoryFilterScreen } from './HistoryFilterScreen.tsx';
export { HistoryScreen } from './HistoryScreen.tsx';
