import type { BusinessSummary } from '@wallet/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../routes/index.ts';
import { Banner } from '../../ui/Banner.tsx';
import { getVerificationAppearance, useVerification } from './verification.ts';

/** The state of the verification, which opens its screen. */
export function VerificationBanner({ business }: { business: BusinessSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const status = useVerification(business.id).data?.status ?? (business.isVerified ? 'approved' : 'none');
  return (
    <Banner
      {...getVerificationAppearance(status)}
      message={t(`verification.${status}.banner`)}
      onPress={() => navigation.navigate('BusinessVerification', { businessId: business.id })}
    />
  );
}
