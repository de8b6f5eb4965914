export { BalanceTiles } from './Balances.tsx';
export { DebtBanner } from './DebtBanner.tsx';
export { HomeBanner } from './HomeBanner.tsx';
export { HomeScreen } from './HomeScreen.tsx';
