import { Group, Paper, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { ActionForm } from '../ActionForm.tsx';
import { Panel } from '../Panel.tsx';
import { sendRequest, useResource } from '../requests.ts';

interface DeletionCase {
  id: string;
  fullName: string | null;
  dueAt: string;
  hasBalance: boolean;
}

export function DeletionsPanel(): ReactNode {
  const cases = useResource<{ items: DeletionCase[] }>('/deletions')?.items ?? [];
  return (
    <Panel title="Deletion requests" description="Users who have asked for their data to be deleted.">
      {cases.length === 0 && <Text size="sm">No open requests.</Text>}
      {cases.map(({ id, fullName, dueAt, hasBalance }) => (
        <Paper key={id} withBorder p="sm">
          <Text fw={600}>{fullName}</Text>
          <Text size="sm" c="dimmed">
            {hasBalance ? 'Money has arrived since the request' : `Due on ${new Date(dueAt).toLocaleDateString()}`}
          </Text>
          <Group mt="sm">
            <ActionForm label="Erase" onSubmit={() => sendRequest('POST', `/deletions/${id}/erasure`)} />
            <ActionForm label="Cancel request" onSubmit={() => sendRequest('DELETE', `/deletions/${id}`)} />
          </Group>
        </Paper>
      ))}
    </Panel>
  );
}
