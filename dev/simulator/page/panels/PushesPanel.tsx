import { Notification, ScrollArea, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Panel } from '../Panel.tsx';
import { useResource } from '../requests.ts';

type Push = Record<'id' | 'to' | 'title' | 'body' | 'sentAt', string>;

const VISIBLE_PUSH_COUNT = 20;

export function PushesPanel(): ReactNode {
  const pushes = useResource<{ items: Push[] }>('/pushes')?.items ?? [];
  return (
    <Panel title="Push notifications" description="What the server has sent, newest first. Nothing reaches a phone.">
      {pushes.length === 0 && <Text size="sm">None yet. Allow notifications in the app, then pay that user.</Text>}
      <ScrollArea.Autosize mah={280}>
        {pushes.slice(0, VISIBLE_PUSH_COUNT).map(({ id, to, title, body, sentAt }) => (
          <Notification key={id} title={title} withCloseButton={false} withBorder mb="xs" role="article">
            {body}
            <Text size="xs" truncate>
              {new Date(sentAt).toLocaleTimeString()} · {to}
            </Text>
          </Notification>
        ))}
      </ScrollArea.Autosize>
    </Panel>
  );
}
