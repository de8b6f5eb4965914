import { Paper, ScrollArea, Stack, Text } from '@mantine/core';
import { formatPhone } from '@wallet/domain';
import type { ReactNode } from 'react';
import type { SentMessage } from '../../../fakes/sms-gateway.ts';
import { Panel } from '../Panel.tsx';
import { useResource } from '../requests.ts';

const VISIBLE_MESSAGE_COUNT = 20;

export function MessagesPanel(): ReactNode {
  const messages = useResource<{ items: SentMessage[] }>('/messages')?.items ?? [];
  return (
    <Panel title="SMS messages" description="Every message that the server has sent, newest first.">
      {messages.length === 0 && <Text size="sm">No messages yet. Enter a phone number in the app to get a code.</Text>}
      <ScrollArea.Autosize mah={280}>
        <Stack gap="xs">
          {messages.slice(0, VISIBLE_MESSAGE_COUNT).map(({ phone, text, sentAt }) => (
            <Paper key={sentAt + phone} withBorder p="sm">
              <Text size="xs" c="dimmed">
                {formatPhone(phone)} · {new Date(sentAt).toLocaleTimeString()}
              </Text>
              <Text>{text}</Text>
            </Paper>
          ))}
        </Stack>
      </ScrollArea.Autosize>
    </Panel>
  );
}
