export { BalanceTiles } from './Balances.tsx';
export { HomeBanner } from './HomeBanner.tsx';
export { HomeScreen } from './HomeScreen.tsx';
