import { Group, ScrollArea, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Panel } from '../Panel.tsx';
import { useResource } from '../requests.ts';

export function OperatorsPanel(): ReactNode {
  const operators = useResource<{ items: { email: string; totpCode: string }[] }>('/operators')?.items ?? [];
  return (
    <Panel title="Authenticator" description="Each operator’s code for the console. A code works once.">
      <ScrollArea.Autosize mah={280}>
        {operators.map(({ email, totpCode }) => (
          <Group key={email} justify="space-between" py={4}>
            <Text size="sm">{email}</Text>
            <Text ff="monospace" fw={600}>
              {totpCode}
            </Text>
          </Group>
        ))}
      </ScrollArea.Autosize>
    </Panel>
  );
}
