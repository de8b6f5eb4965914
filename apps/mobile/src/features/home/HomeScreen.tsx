import type { ReactNode } from 'react';
import { usePullToRefresh } from '../../api/use-pull-to-refresh.ts';
import { GradientHeaderScreen } from '../../ui/GradientHeaderScreen.tsx';
import { CashCodeBanners } from '../atms/index.ts';
import { AssignedTerminals } from '../cashier/index.ts';
import { PriceCard } from '../rates/index.ts';
import { BalanceTiles, HeadlineBalance } from './Balances.tsx';
import { HomeBanner } from './HomeBanner.tsx';
import { MainActions } from './MainActions.tsx';
import { RecentActivity } from './RecentActivity.tsx';
import { Shortcuts } from './Shortcuts.tsx';
import { UserBar } from './UserBar.tsx';

export function HomeScreen(): ReactNode {
  const header = (
    <>
      <UserBar />
      <HomeBanner />
      <HeadlineBalance />
      <BalanceTiles />
      <MainActions />
    </>
  );
  return (
    <GradientHeaderScreen {...usePullToRefresh()} gradient="personal" header={header}>
      <Shortcuts />
      <CashCodeBanners />
      <AssignedTerminals />
      <PriceCard />
      <RecentActivity />
    </GradientHeaderScreen>
  );
}
