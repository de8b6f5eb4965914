import type { KycStatus } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/Badge.tsx';
import { KYC_APPEARANCES } from './kyc-appearance.ts';

export function KycBadge({ kycStatus }: { kycStatus: KycStatus }): ReactNode {
  const { t } = useTranslation();
  const { icon, tone, reviewStatus } = KYC_APPEARANCES[kycStatus];
  return <Badge icon={icon} tone={tone} label={t(`identity.status.${reviewStatus}.badge`)} />;
}
