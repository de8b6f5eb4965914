import type { User } from '@wallet/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import { useAppNavigation } from '../../routes/index.ts';
import { useSetRecoveryType } from '../../session/session-store.ts';
import { useUser } from '../../session/use-user.ts';
import { Button } from '../../ui/Button.tsx';
import { SummarySkeleton } from '../../ui/SummarySkeleton.tsx';
import { GetHelpButton, useHelpHeaderButton } from '../support/index.ts';
import { WalletScreen } from '../wallet/index.ts';
import { KYC_APPEARANCES } from './kyc-appearance.ts';
import { ReviewProgress } from './ReviewProgress.tsx';
import { usePersonalDetails } from './use-personal-details.ts';

/** Opens the form with the rejected details. If they have not loaded, it opens empty. */
function ResubmitButton({ variant }: { variant?: 'link' }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: details } = usePersonalDetails();
  return (
    <Button
      variant={variant}
      label={t('identity.resubmit')}
      onPress={() => navigation.navigate('IdentityDetails', details)}
    />
  );
}

/** The usual cause of a duplicate ID is a person who lost their number and signed up again with a new one. */
function DuplicateIdFooter(): ReactNode {
  const { t } = useTranslation();
  const setRecoveryType = useSetRecoveryType();
  useHelpHeaderButton();
  return (
    <>
      <Button label={t('recovery.lostPhone.action')} onPress={() => setRecoveryType('lostPhone')} />
      <ResubmitButton variant="link" />
    </>
  );
}

function RejectionFooter({ reason }: { reason: User['kycRejectionReason'] }): ReactNode {
  if (reason === 'duplicateId') {
    return <DuplicateIdFooter />;
  }
  return (
    <>
      <ResubmitButton />
      <GetHelpButton />
    </>
  );
}

function IdentityStatus({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const status = KYC_APPEARANCES[user.kycStatus].reviewStatus;
  const footer =
    status === 'rejected' ? (
      <RejectionFooter reason={user.kycRejectionReason} />
    ) : (
      <Button label={t('common.done')} onPress={() => navigation.goBack()} />
    );
  return (
    <WalletScreen footer={footer}>
      <ReviewProgress
        status={status}
        rejectionReason={user.kycRejectionReason}
        title={t(`identity.status.${status}.title`)}
        description={t(`identity.status.${status}.description`)}
        submissionDescription={t('identity.submission')}
        lastStep={{
          ...t('identity.lastStep', { returnObjects: true }),
          status: status === 'approved' ? 'completed' : 'upcoming',
        }}
      />
    </WalletScreen>
  );
}

export function IdentityStatusScreen(): ReactNode {
  const userQuery = useUser();
  if (!userQuery.data) {
    return (
      <WalletScreen>
        <QueryFallback query={userQuery} skeleton={<SummarySkeleton />} />
      </WalletScreen>
    );
  }
  return <IdentityStatus user={userQuery.data} />;
}
