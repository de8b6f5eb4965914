import { Group, Image, NativeSelect, Paper, Text } from '@mantine/core';
import type { Recovery } from '@wallet/api';
import { formatPhone, KYC_REJECTION_REASONS } from '@wallet/domain';
import type { ReactNode } from 'react';
import { ActionForm } from '../ActionForm.tsx';
import { Panel } from '../Panel.tsx';
import { sendRequest, useResource } from '../requests.ts';
import { SettingSwitch } from '../SettingSwitch.tsx';

type KycCase = Record<'id' | 'phone' | 'fullName', string>;

interface RecoveryCase extends Pick<Recovery, 'id' | 'type'> {
  phone: string;
  fullName: string | null;
  kycCaseId: string | null;
}

interface CaseCardProps {
  path: string;
  title: string;
  details: string[];
  /** The photos. */
  children: ReactNode;
}

interface ReviewPanelProps<Case> {
  title: string;
  path: string;
  renderCase: (reviewCase: Case) => ReactNode;
}

function Photo(props: { src: string; alt: string }): ReactNode {
  return <Image {...props} title={props.alt} h={96} w="auto" radius="sm" />;
}

function CaseCard({ path, title, details, children }: CaseCardProps): ReactNode {
  const decisionPath = `${path}/decision`;
  return (
    <Paper withBorder p="sm">
      <Text fw={600}>{title}</Text>
      <Text size="sm" c="dimmed">
        {details.join(' · ')}
      </Text>
      <Group my="sm" gap="xs">
        {children}
      </Group>
      <Group justify="space-between">
        <ActionForm label="Approve" onSubmit={() => sendRequest('POST', decisionPath, { status: 'approved' })} />
        <ActionForm
          label="Reject"
          onSubmit={({ reason }) => sendRequest('POST', decisionPath, { status: 'rejected', reason })}
        >
          <NativeSelect name="reason" aria-label="Reason" data={KYC_REJECTION_REASONS} />
        </ActionForm>
      </Group>
    </Paper>
  );
}

function ReviewPanel<Case>({ title, path, renderCase }: ReviewPanelProps<Case>): ReactNode {
  const review = useResource<{ isAutomatic: boolean; items: Case[] }>(path);
  return (
    <Panel title={title} description="Submissions that are waiting for a decision.">
      <SettingSwitch
        label="Approve automatically after a few seconds"
        isOn={review?.isAutomatic}
        saveSetting={(isAutomatic) => sendRequest('PUT', path, { isAutomatic })}
      />
      {review?.items.length === 0 && <Text size="sm">Nobody is waiting.</Text>}
      {review?.items.map(renderCase)}
    </Panel>
  );
}

function renderKycCase({ id, phone, fullName }: KycCase): ReactNode {
  return (
    <CaseCard key={id} path={`/kyc/${id}`} title={fullName} details={[formatPhone(phone)]}>
      <Photo src={`/kyc/${id}/photos/idPhoto`} alt="ID card" />
      <Photo src={`/kyc/${id}/photos/selfie`} alt="Selfie" />
    </CaseCard>
  );
}

function renderRecoveryCase({ id, type, phone, fullName, kycCaseId }: RecoveryCase): ReactNode {
  const details = [type === 'forgotPin' ? 'Forgot PIN' : 'Lost phone number', formatPhone(phone)];
  return (
    <CaseCard
      key={id}
      path={`/recoveries/${id}`}
      title={fullName ?? 'No account has this national ID'}
      details={details}
    >
      {kycCaseId && <Photo src={`/kyc/${kycCaseId}/photos/selfie`} alt="Selfie at sign-up" />}
      <Photo src={`/recoveries/${id}/photos/selfie`} alt="New selfie" />
      {type === 'lostPhone' && <Photo src={`/recoveries/${id}/photos/idPhoto`} alt="ID card" />}
    </CaseCard>
  );
}

export function KycReviewPanel(): ReactNode {
  return <ReviewPanel title="Identity review" path="/kyc" renderCase={renderKycCase} />;
}

export function RecoveryReviewPanel(): ReactNode {
  return <ReviewPanel title="Recovery review" path="/recoveries" renderCase={renderRecoveryCase} />;
}
