import type { PhotoKind, RecoveryCase } from '@wallet/api/console';
import { formatPhone, KYC_REJECTION_REASONS } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/use-api.ts';
import { Fact } from '../../ui/FactList.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { UserLink } from '../../ui/TextLink.tsx';
import { CasePage } from './CasePage.tsx';
import { Evidence, KycPhoto } from './Evidence.tsx';
import { PhotoPanel } from './PhotoPanel.tsx';
import { RECOVERY_QUEUE } from './queues.ts';

/** A recovery claims an existing account, so its national ID is never a duplicate. */
const REJECTION_REASONS = KYC_REJECTION_REASONS.filter((reason) => reason !== 'duplicateId');

function RecoveryPhoto({ caseId, kind }: { caseId: string; kind: PhotoKind }): ReactNode {
  const { t } = useTranslation('reviews');
  const api = useApi();
  return (
    <PhotoPanel
      title={t(`photos.submitted.${kind}`)}
      photoKey={['recovery', caseId, kind]}
      fetchPhoto={() => api.getRecoveryPhoto(caseId, kind)}
    />
  );
}

function RecoveryEvidence(recoveryCase: RecoveryCase): ReactNode {
  const { id, type, userId, fullName, phone, accountPhone, kycCaseId, submittedAt } = recoveryCase;
  const { t } = useTranslation('reviews');
  const facts = (
    <>
      <Fact label={t('recovery.account')}>{userId && <UserLink userId={userId}>{fullName}</UserLink>}</Fact>
      <Fact label={t('recovery.request')}>{t(`recovery.types.${type}`)}</Fact>
      <Fact label={t('recovery.accountPhone')}>{accountPhone && formatPhone(accountPhone)}</Fact>
      {type === 'lostPhone' && <Fact label={t('recovery.newPhone')}>{formatPhone(phone)}</Fact>}
    </>
  );
  return (
    <>
      {!userId && (
        <Notice tone="warning" title={t('recovery.flag')}>
          {t('recovery.flagDescription')}
        </Notice>
      )}
      <Evidence submittedAt={submittedAt} facts={facts}>
        <RecoveryPhoto caseId={id} kind="selfie" />
        {kycCaseId && <KycPhoto caseId={kycCaseId} kind="selfie" title={t('photos.stored.selfie')} />}
        {type === 'lostPhone' && <RecoveryPhoto caseId={id} kind="idPhoto" />}
        {kycCaseId && <KycPhoto caseId={kycCaseId} kind="idPhoto" title={t('photos.stored.idPhoto')} />}
      </Evidence>
    </>
  );
}

export function RecoveryCasePage(): ReactNode {
  const { t } = useTranslation('reviews');
  const api = useApi();
  return (
    <CasePage
      queue={RECOVERY_QUEUE}
      rejectionReasons={REJECTION_REASONS}
      fetchCase={api.getRecoveryCase}
      decideCase={api.decideRecoveryCase}
      canApprove={({ userId }) => userId !== null}
      getTitle={({ fullName }) => fullName ?? t('recovery.unknownAccount')}
    >
      {(recoveryCase) => <RecoveryEvidence {...recoveryCase} />}
    </CasePage>
  );
}
