export { AtmCard } from './AtmCard.tsx';
export { AtmDetailScreen } from './AtmDetailScreen.tsx';
export { AtmsScreen } from './AtmsScreen.tsx';
export { useCacheCashCode } from './cash-code-queries.ts';
export { CashCodeBanners } from './CashCodeBanners.tsx';
export { CashCodeScreen } from './CashCodeScreen.tsx';
export { OfflineAtmData } from './OfflineAtmData.tsx';
export { useEraseCashCodesAtSignOut } from './stored-cash-codes.ts';
