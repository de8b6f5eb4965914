import { Group, Paper, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { ActionForm } from '../ActionForm.tsx';
import { Panel } from '../Panel.tsx';
import { sendRequest, useResource } from '../requests.ts';

interface DeletionCase {
  userId: string;
  fullName: string | null;
  dueAt: string;
  erasedAt: string | null;
  hasBalance: boolean;
}

export function DeletionsPanel(): ReactNode {
  const cases = useResource<{ items: DeletionCase[] }>('/deletions')?.items ?? [];
  return (
    <Panel title="Deletion requests" description="Users who have asked for their data to be deleted.">
      {cases.length === 0 && <Text size="sm">No open requests.</Text>}
      {cases.map(({ userId, fullName, dueAt, erasedAt, hasBalance }) => (
        <Paper key={userId} withBorder p="sm">
          <Text fw={600}>{fullName ?? 'Erased user'}</Text>
          <Text size="sm" c="dimmed">
            {hasBalance ? 'Money has arrived since the request' : `Due on ${new Date(dueAt).toLocaleDateString()}`}
          </Text>
          {!erasedAt && (
            <Group mt="sm">
              <ActionForm label="Erase" onSubmit={() => sendRequest('POST', `/deletions/${userId}/erasure`)} />
              <ActionForm label="Cancel request" onSubmit={() => sendRequest('DELETE', `/deletions/${userId}`)} />
            </Group>
          )}
        </Paper>
      ))}
    </Panel>
  );
}
