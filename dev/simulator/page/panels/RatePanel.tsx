import { Badge, Group, Text, TextInput } from '@mantine/core';
import type { LatestRate } from '@wallet/api';
import { formatAmount, toCentsPerBtc, toUsdPerBtc } from '@wallet/domain';
import type { ReactNode } from 'react';
import { ActionForm } from '../ActionForm.tsx';
import { Panel } from '../Panel.tsx';
import { parseAmountField } from '../parse-amount-field.ts';
import { sendRequest, useResource } from '../requests.ts';

export function RatePanel(): ReactNode {
  const rate = useResource<LatestRate & { mode: string }>('/rate');
  return (
    <Panel title="Treasury feed" description="The rate becomes stale 5 minutes after the feed stops.">
      {rate && (
        <Group gap="xs">
          <Text size="xl" fw={700}>
            {formatAmount(toCentsPerBtc(rate.usdPerBtc), 'USD')}
          </Text>
          <Badge variant="light">{rate.mode}</Badge>
          {rate.isStale && <Badge color="orange">stale</Badge>}
        </Group>
      )}
      <ActionForm
        label="Fix the rate"
        onSubmit={({ price }) =>
          sendRequest('PUT', '/rate', { usdPerBtc: toUsdPerBtc(parseAmountField(price, 'USD')) })
        }
      >
        <TextInput name="price" label="Dollars per BTC" defaultValue="50,000" />
      </ActionForm>
      <Group gap="xs">
        <ActionForm label="Follow the market" onSubmit={() => sendRequest('PUT', '/rate/mode', { type: 'market' })} />
        <ActionForm label="Stop the feed" onSubmit={() => sendRequest('PUT', '/rate/mode', { type: 'stopped' })} />
      </Group>
    </Panel>
  );
}
