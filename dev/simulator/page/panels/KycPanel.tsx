import { Group, Image, NativeSelect, Paper, Switch, Text } from '@mantine/core';
import { formatPhone, KYC_REJECTION_REASONS } from '@wallet/domain';
import type { ReactNode } from 'react';
import { ActionForm } from '../ActionForm.tsx';
import { Panel } from '../Panel.tsx';
import { sendRequest, useAction, useResource } from '../requests.ts';

type KycCase = Record<'id' | 'phone' | 'fullName' | 'nationalId' | 'birthDate', string>;

function KycCaseCard({ id, phone, fullName, nationalId, birthDate }: KycCase): ReactNode {
  const decisionPath = `/kyc/${id}/decision`;
  return (
    <Paper withBorder p="sm">
      <Text fw={600}>{fullName}</Text>
      <Text size="sm" c="dimmed">
        {formatPhone(phone)} · {nationalId} · born {birthDate}
      </Text>
      <Group my="sm" gap="xs">
        <Image src={`/kyc/${id}/photos/idPhoto`} alt="ID card" h={96} w="auto" radius="sm" />
        <Image src={`/kyc/${id}/photos/selfie`} alt="Selfie" h={96} w="auto" radius="sm" />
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

export function KycPanel(): ReactNode {
  const review = useResource<{ isAutomatic: boolean; items: KycCase[] }>('/kyc');
  const modeChange = useAction((isAutomatic: boolean) => sendRequest('PUT', '/kyc', { isAutomatic }));
  return (
    <Panel title="Identity review" description="Submissions that are waiting for a decision.">
      <Switch
        label="Approve automatically after a few seconds"
        checked={review?.isAutomatic ?? true}
        onChange={(event) => modeChange.mutate(event.currentTarget.checked)}
      />
      {review?.items.length === 0 && <Text size="sm">Nobody is waiting.</Text>}
      {review?.items.map((kycCase) => (
        <KycCaseCard key={kycCase.id} {...kycCase} />
      ))}
    </Panel>
  );
}
