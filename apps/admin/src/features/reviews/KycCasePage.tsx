import { List } from '@mantine/core';
import type { KycCase, KycCaseDetails } from '@wallet/api/console';
import { formatPhone, KYC_REJECTION_REASONS } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/use-api.ts';
import { Fact } from '../../ui/FactList.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { TextLink, UserLink } from '../../ui/TextLink.tsx';
import { CalendarDate } from '../../ui/time.tsx';
import { CasePage } from './CasePage.tsx';
import { Evidence, KycPhoto } from './Evidence.tsx';
import { KYC_QUEUE } from './queues.ts';

function hasApprovedCase(kycCases: KycCase[]): boolean {
  return kycCases.some(({ status }) => status === 'approved');
}

function DuplicateNotice({ status: caseStatus, duplicates }: KycCaseDetails): ReactNode {
  const { t } = useTranslation('reviews');
  return (
    <Notice tone="warning" title={t('kyc.duplicate', { count: duplicates.length })}>
      <List size="sm" listStyleType="none" p={0}>
        {duplicates.map(({ id, fullName, phone, status }) => (
          <List.Item key={id}>
            <TextLink path={`${KYC_QUEUE.path}/${id}`}>{fullName}</TextLink> · {formatPhone(phone)} ·{' '}
            {t(`statuses.${status}`)}
          </List.Item>
        ))}
      </List>
      {caseStatus === 'pending' && hasApprovedCase(duplicates) && t('kyc.approvedDuplicate')}
    </Notice>
  );
}

function KycEvidence(kycCase: KycCaseDetails): ReactNode {
  const { t } = useTranslation(['reviews', 'common']);
  const facts = (
    <>
      <Fact label={t('common:fullName')}>
        <UserLink userId={kycCase.userId}>{kycCase.fullName}</UserLink>
      </Fact>
      <Fact label={t('common:nationalId')}>{kycCase.nationalId}</Fact>
      <Fact label={t('common:birthDate')}>
        <CalendarDate date={kycCase.birthDate} />
      </Fact>
      <Fact label={t('common:phone')}>{formatPhone(kycCase.phone)}</Fact>
    </>
  );
  return (
    <>
      {kycCase.hasDuplicateNationalId && <DuplicateNotice {...kycCase} />}
      {kycCase.rejectionReason && (
        <Notice tone="neutral" title={t('rejectionReason')}>
          {t(`rejectionReasons.${kycCase.rejectionReason}`)}
        </Notice>
      )}
      <Evidence submittedAt={kycCase.submittedAt} facts={facts}>
        <KycPhoto caseId={kycCase.id} kind="idPhoto" title={t('photos.idPhoto')} />
        <KycPhoto caseId={kycCase.id} kind="selfie" title={t('photos.selfie')} />
      </Evidence>
    </>
  );
}

export function KycCasePage(): ReactNode {
  const api = useApi();
  return (
    <CasePage
      queue={KYC_QUEUE}
      rejectionReasons={KYC_REJECTION_REASONS}
      fetchCase={api.getKycCase}
      decideCase={api.decideKycCase}
      canApprove={({ duplicates }) => !hasApprovedCase(duplicates)}
      getTitle={({ fullName }) => fullName}
    >
      {(kycCase) => <KycEvidence {...kycCase} />}
    </CasePage>
  );
}
