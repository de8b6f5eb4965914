import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { FETCHED_ONCE } from '../../api/query-options.ts';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import { useApi } from '../../api/use-api.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { ListSkeleton } from '../../ui/Skeleton.tsx';
import { WalletScreen } from '../wallet/index.ts';
import { BusinessForm } from './BusinessForm.tsx';
import { VerificationBanner } from './VerificationBanner.tsx';

export function BusinessSettingsScreen({ navigation, route }: ScreenProps<'BusinessSettings'>): ReactNode {
  const api = useApi();
  const { businessId } = route.params;
  // The tax ID can be a national ID, so this record is never persisted.
  const query = useQuery({
    ...FETCHED_ONCE,
    queryKey: ['businessDetails', businessId],
    queryFn: () => api.getBusiness(businessId),
  });
  const { data: business } = query;
  if (!business) {
    return (
      <WalletScreen>
        <QueryFallback query={query} skeleton={<ListSkeleton rowCount={4} />} />
      </WalletScreen>
    );
  }
  return (
    <BusinessForm business={business} onSaved={() => navigation.goBack()}>
      <VerificationBanner business={business} />
    </BusinessForm>
  );
}
