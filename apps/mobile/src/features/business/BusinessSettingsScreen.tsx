import { useQuery } from '@tanstack/react-query';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FETCHED_ONCE } from '../../api/query-options.ts';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import { useApi } from '../../api/use-api.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { Banner } from '../../ui/Banner.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';
import { WalletScreen } from '../wallet/index.ts';
import { BusinessForm } from './BusinessForm.tsx';

export function BusinessSettingsScreen({ navigation, route }: ScreenProps<'BusinessSettings'>): ReactNode {
  const { t } = useTranslation();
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
      {business.isVerified ? (
        <Banner icon={BadgeCheck} tone="success" message={t('business.verified')} />
      ) : (
        <Banner icon={Info} tone="primary" message={t('business.unverified')} />
      )}
    </BusinessForm>
  );
}
