import { Group, Paper, Text } from '@mantine/core';
import { formatAmount } from '@wallet/domain';
import type { ReactNode } from 'react';
import { ActionForm } from '../ActionForm.tsx';
import { Panel } from '../Panel.tsx';
import { sendRequest, useResource } from '../requests.ts';

type Charge = Record<'id' | 'rail' | 'businessName' | 'note', string> & { usdCents: number };

function ChargeCard({ id, rail, businessName, note, usdCents }: Charge): ReactNode {
  return (
    <Paper withBorder p="sm">
      <Group justify="space-between">
        <div>
          <Text fw={600}>{formatAmount(usdCents, 'USD')}</Text>
          <Text size="sm" c="dimmed">
            {[businessName, rail === 'lightning' ? 'Lightning' : 'Dollars', note].filter(Boolean).join(' · ')}
          </Text>
        </div>
        <ActionForm label="Pay" onSubmit={() => sendRequest('POST', `/charges/${id}/payments`, {})} />
      </Group>
    </Paper>
  );
}

export function ChargesPanel(): ReactNode {
  const charges = useResource<{ items: Charge[] }>('/charges');
  return (
    <Panel title="Open charges" description="The outside wallet pays by Lightning, and a new user pays in dollars.">
      {charges?.items.length === 0 && <Text size="sm">No business is waiting for a payment.</Text>}
      {charges?.items.map((charge) => (
        <ChargeCard key={charge.id} {...charge} />
      ))}
    </Panel>
  );
}
