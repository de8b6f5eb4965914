import { type QueryKey, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { BusinessSummary, BusinessVerification } from '@wallet/api';
import { BUSINESS_DAILY_WITHDRAWAL_LIMIT_CENTS, formatAmount } from '@wallet/domain';
import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Gauge from 'lucide-react-native/icons/gauge';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { POLL_INTERVAL_MS } from '../../api/query-options.ts';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import { useApi } from '../../api/use-api.ts';
import { type ScreenProps, useAppNavigation } from '../../routes/index.ts';
import { BUSINESS_QUERY_KEY } from '../../session/use-business.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { FactList } from '../../ui/FactList.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { SummarySkeleton } from '../../ui/SummarySkeleton.tsx';
import type { Tone } from '../../ui/tokens.ts';
import { KYC_APPEARANCES, LastPhotoStep } from '../identity/index.ts';
import { WalletScreen } from '../wallet/index.ts';

function buildVerificationKey(businessId: string): QueryKey {
  return [...BUSINESS_QUERY_KEY, 'verification', businessId];
}

/** Returns the state of a business's verification, and polls while an operator's decision is outstanding. */
function useVerification(businessId: string): UseQueryResult<BusinessVerification> {
  const api = useApi();
  return useQuery({
    queryKey: buildVerificationKey(businessId),
    queryFn: () => api.getBusinessVerification(businessId),
    refetchInterval: ({ state }) => state.data?.status === 'pending' && POLL_INTERVAL_MS,
  });
}

function getAppearance(status: BusinessVerification['status']): { icon: LucideIcon; tone: Tone } {
  const { icon, tone } = KYC_APPEARANCES[status];
  return status === 'none' ? { icon: BadgeCheck, tone: 'primary' } : { icon, tone };
}

/** The state of the verification, which opens its screen until the business is verified. */
export function VerificationBanner({ business }: { business: BusinessSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const status = useVerification(business.id).data?.status ?? (business.isVerified ? 'approved' : 'none');
  return (
    <Banner
      {...getAppearance(status)}
      message={t(`verification.${status}.banner`)}
      onPress={
        status === 'approved'
          ? undefined
          : () => navigation.navigate('BusinessVerification', { businessId: business.id })
      }
    />
  );
}

function VerificationBenefits(): ReactNode {
  const { t } = useTranslation();
  const limit = formatAmount(BUSINESS_DAILY_WITHDRAWAL_LIMIT_CENTS, 'USD');
  return (
    <FactList
      facts={[
        {
          icon: Gauge,
          title: t('verification.limitTitle'),
          description: t('verification.limitDescription', { limit }),
        },
        { icon: Landmark, title: t('verification.bankTitle'), description: t('verification.bankDescription') },
      ]}
    />
  );
}

export function BusinessVerificationScreen({ navigation, route }: ScreenProps<'BusinessVerification'>): ReactNode {
  const { t } = useTranslation();
  const query = useVerification(route.params.businessId);
  if (!query.data) {
    return (
      <WalletScreen>
        <QueryFallback query={query} skeleton={<SummarySkeleton />} />
      </WalletScreen>
    );
  }

  const { status, rejectionReason } = query.data;
  const showsBenefits = status === 'none' || status === 'approved';
  const footer =
    status === 'none' || status === 'rejected' ? (
      <Button
        label={t(`verification.${status}.action`)}
        onPress={() => navigation.navigate('TaxCardPhoto', route.params)}
      />
    ) : (
      <Button label={t('common.done')} onPress={() => navigation.goBack()} />
    );
  return (
    <WalletScreen footer={footer}>
      <StatusView
        {...getAppearance(status)}
        title={t(`verification.${status}.title`)}
        description={t(
          rejectionReason ? `verification.rejectionReasons.${rejectionReason}` : `verification.${status}.description`,
        )}
        hasContentBelow={showsBenefits}
      />
      {showsBenefits && <VerificationBenefits />}
    </WalletScreen>
  );
}

export function TaxCardPhotoScreen({ navigation, route }: ScreenProps<'TaxCardPhoto'>): ReactNode {
  const api = useApi();
  const queryClient = useQueryClient();
  const { businessId } = route.params;

  async function requestVerification(documentPhoto: string): Promise<void> {
    try {
      await api.requestBusinessVerification(businessId, { documentPhoto });
    } finally {
      // A request whose response was lost may have succeeded.
      await queryClient.invalidateQueries({ queryKey: buildVerificationKey(businessId) });
    }
    navigation.goBack();
  }
  return <LastPhotoStep kind="taxCard" onSubmit={requestVerification} />;
}
