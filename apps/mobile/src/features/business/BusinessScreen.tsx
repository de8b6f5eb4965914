import type { ReactNode } from 'react';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import { useBusiness } from '../../session/use-business.ts';
import { WalletScreen } from '../wallet/index.ts';
import { BusinessIntroduction } from './BusinessIntroduction.tsx';
import { Dashboard } from './Dashboard.tsx';
import { DashboardSkeleton } from './DashboardSkeleton.tsx';

/** The Business tab. */
export function BusinessScreen(): ReactNode {
  const query = useBusiness();
  const { data: business } = query;
  if (business === undefined) {
    return (
      <WalletScreen hasHeader={false}>
        <QueryFallback query={query} skeleton={<DashboardSkeleton />} />
      </WalletScreen>
    );
  }
  return business ? <Dashboard business={business} /> : <BusinessIntroduction />;
}
