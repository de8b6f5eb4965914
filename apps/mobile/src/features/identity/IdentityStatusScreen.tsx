import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import type { ScreenProps } from '../../routes/index.ts';
import { useUser } from '../../session/use-user.ts';
import { Button } from '../../ui/Button.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { SummarySkeleton } from '../../ui/SummarySkeleton.tsx';
import { WalletScreen } from '../wallet/index.ts';
import { KYC_APPEARANCES } from './kyc-appearance.ts';

export function IdentityStatusScreen({ navigation }: ScreenProps<'IdentityStatus'>): ReactNode {
  const { t } = useTranslation();
  const userQuery = useUser();
  if (!userQuery.data) {
    return (
      <WalletScreen>
        <QueryFallback query={userQuery} skeleton={<SummarySkeleton />} />
      </WalletScreen>
    );
  }

  const { kycStatus, kycRejectionReason } = userQuery.data;
  const { icon, tone, textKey } = KYC_APPEARANCES[kycStatus];
  const description = t(
    kycRejectionReason ? `identity.rejectionReasons.${kycRejectionReason}` : `identity.status.${textKey}.description`,
  );
  const footer =
    kycStatus === 'rejected' ? (
      <Button label={t('identity.resubmit')} onPress={() => navigation.navigate('IdentityDetails')} />
    ) : (
      <Button label={t('common.done')} onPress={() => navigation.goBack()} />
    );
  return (
    <WalletScreen footer={footer}>
      <StatusView icon={icon} tone={tone} title={t(`identity.status.${textKey}.title`)} description={description} />
    </WalletScreen>
  );
}
