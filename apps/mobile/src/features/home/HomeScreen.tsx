import type { ReactNode } from 'react';
import { usePullToRefresh } from '../../api/use-pull-to-refresh.ts';
import { useUser } from '../../session/use-user.ts';
import { GradientHeaderScreen } from '../../ui/GradientHeaderScreen.tsx';
import { CashCodeBanners } from '../atms/index.ts';
import { AssignedTerminals } from '../cashier/index.ts';
import { NotificationsOffer } from '../notifications/index.ts';
import { PriceCard } from '../rates/index.ts';
import { BalanceTiles, HeadlineBalance } from './Balances.tsx';
import { DebtBanner } from './DebtBanner.tsx';
import { HomeBanner } from './HomeBanner.tsx';
import { MainActions } from './MainActions.tsx';
import { RecentActivity } from './RecentActivity.tsx';
import { Shortcuts } from './Shortcuts.tsx';
import { UserBar } from './UserBar.tsx';

export function HomeScreen(): ReactNode {
  const kycStatus = useUser().data?.kycStatus;
  const header = (
    <>
      <UserBar />
      <HomeBanner />
      <DebtBanner />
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
      {kycStatus === 'pending' && <NotificationsOffer topic="kycDecision" />}
      <PriceCard />
      <RecentActivity />
      {kycStatus === 'approved' && <NotificationsOffer topic="payments" />}
    </GradientHeaderScreen>
  );
}
