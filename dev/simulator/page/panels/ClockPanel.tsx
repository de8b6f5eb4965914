import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { ActionForm } from '../ActionForm.tsx';
import { Panel } from '../Panel.tsx';
import { sendRequest, useResource } from '../requests.ts';

const STEP_SECONDS = { '+31 seconds': 31, '+6 minutes': 360, '+31 minutes': 1860, '+1 day': 86_400 };

export function ClockPanel(): ReactNode {
  const clock = useResource<{ now: string }>('/clock');
  return (
    <Panel title="Clock" description="Advances the server and the fakes, then runs expiry. It never moves backwards.">
      <Text size="xl" fw={700}>
        {clock && new Date(clock.now).toLocaleString()}
      </Text>
      <Group gap="xs">
        {Object.entries(STEP_SECONDS).map(([label, advanceSeconds]) => (
          <ActionForm key={label} label={label} onSubmit={() => sendRequest('POST', '/clock', { advanceSeconds })} />
        ))}
      </Group>
    </Panel>
  );
}
