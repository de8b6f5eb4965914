import type { BusinessCaseDetails } from '@wallet/api/console';
import { BUSINESS_REJECTION_REASONS, formatPhone } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/use-api.ts';
import { Fact } from '../../ui/FactList.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { UserLink } from '../../ui/TextLink.tsx';
import { CasePage } from './CasePage.tsx';
import { Evidence, KycPhoto } from './Evidence.tsx';
import { PhotoPanel } from './PhotoPanel.tsx';
import { BUSINESS_QUEUE } from './queues.ts';

function BusinessEvidence(businessCase: BusinessCaseDetails): ReactNode {
  const { id, legalName, tradeName, taxId, userId, fullName, phone, kycCaseId, submittedAt } = businessCase;
  const { t } = useTranslation('reviews');
  const api = useApi();
  const facts = (
    <>
      <Fact label={t('business.legalName')}>{legalName}</Fact>
      <Fact label={t('business.taxId')}>{taxId}</Fact>
      <Fact label={t('business.tradeName')}>{tradeName}</Fact>
      <Fact label={t('business.owner')}>
        <UserLink userId={userId}>{fullName ?? formatPhone(phone)}</UserLink>
      </Fact>
    </>
  );
  return (
    <>
      {businessCase.hasDuplicateTaxId && (
        <Notice tone="warning" title={t('business.flag')}>
          {t('business.flagDescription')}
        </Notice>
      )}
      <Evidence submittedAt={submittedAt} facts={facts}>
        <PhotoPanel
          title={t('photos.taxDocument')}
          photoKey={['business', id]}
          fetchPhoto={() => api.getBusinessPhoto(id)}
        />
        {kycCaseId && <KycPhoto caseId={kycCaseId} kind="idPhoto" title={t('photos.ownerId')} />}
      </Evidence>
    </>
  );
}

export function BusinessCasePage(): ReactNode {
  const api = useApi();
  return (
    <CasePage
      queue={BUSINESS_QUEUE}
      rejectionReasons={BUSINESS_REJECTION_REASONS}
      fetchCase={api.getBusinessCase}
      decideCase={api.decideBusinessCase}
      canApprove={({ hasDuplicateTaxId }) => !hasDuplicateTaxId}
      getTitle={({ legalName }) => legalName}
    >
      {(businessCase) => <BusinessEvidence {...businessCase} />}
    </CasePage>
  );
}
