import { BUSINESS_DAILY_WITHDRAWAL_LIMIT_CENTS, formatAmount } from '@wallet/domain';
import Gauge from 'lucide-react-native/icons/gauge';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import type { ScreenProps } from '../../routes/index.ts';
import { Button } from '../../ui/Button.tsx';
import { FactList } from '../../ui/FactList.tsx';
import { SectionLabel } from '../../ui/SectionLabel.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { SummarySkeleton } from '../../ui/SummarySkeleton.tsx';
import { WalletScreen } from '../wallet/index.ts';
import { getVerificationAppearance, useVerification } from './verification.ts';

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
  const showsBenefits = status !== 'rejected';
  const hasWrongDetails = rejectionReason === 'detailsMismatch';
  const footer =
    status === 'none' || status === 'rejected' ? (
      <>
        <Button
          variant={hasWrongDetails ? 'secondary' : 'primary'}
          label={t(`verification.${status}.action`)}
          onPress={() => navigation.navigate('TaxCardPhoto', route.params)}
        />
        {hasWrongDetails && (
          <Button
            label={t('verification.correctDetails')}
            onPress={() => navigation.popTo('BusinessSettings', route.params)}
          />
        )}
      </>
    ) : (
      <Button label={t('common.done')} onPress={() => navigation.goBack()} />
    );
  return (
    <WalletScreen footer={footer}>
      <StatusView
        {...getVerificationAppearance(status)}
        title={t(`verification.${status}.title`)}
        description={t(
          rejectionReason ? `verification.rejectionReasons.${rejectionReason}` : `verification.${status}.description`,
        )}
        hasContentBelow={showsBenefits}
      />
      {status === 'pending' && <SectionLabel label={t('verification.afterApproval')} />}
      {showsBenefits && <VerificationBenefits />}
    </WalletScreen>
  );
}
