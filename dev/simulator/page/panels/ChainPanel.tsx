import { Badge, Group, Text, TextInput } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { ActionForm, type FormValues } from '../ActionForm.tsx';
import { Panel } from '../Panel.tsx';
import { parseAmountField } from '../parse-amount-field.ts';
import { PaymentCode } from '../PaymentCode.tsx';
import { sendRequest } from '../requests.ts';
import { useNodeStatus } from '../use-node-status.ts';

async function payAddress({ address, sats }: FormValues): Promise<string> {
  const body = { address, amountSats: parseAmountField(sats, 'BTC') };
  const { txid } = await sendRequest<{ txid: string }>('POST', '/chain/payments', body);
  return `Sent ${txid}. Mine 2 blocks to confirm it.`;
}

export function ChainPanel(): ReactNode {
  const { isOnline = true, blockHeight = 0, unconfirmedTransactionCount = 0 } = useNodeStatus() ?? {};
  const [address, setAddress] = useState<string>();

  async function createAddress(): Promise<void> {
    setAddress((await sendRequest<{ address: string }>('POST', '/chain/addresses')).address);
  }

  return (
    <Panel title="On-chain" description="Blocks are mined only here. Payments complete after 2.">
      <ActionForm label="Pay address" onSubmit={payAddress}>
        <TextInput name="address" label="Address" placeholder="bcrt1…" flex={1} />
        <TextInput name="sats" label="Sats" defaultValue="50,000" w={110} />
      </ActionForm>
      <Group gap="xs">
        <Text size="sm">
          Block {blockHeight}, {unconfirmedTransactionCount} unconfirmed
        </Text>
        {!isOnline && <Badge color="orange">node offline</Badge>}
      </Group>
      <Group gap="xs">
        <ActionForm label="Mine a block" onSubmit={() => sendRequest('POST', '/chain/blocks', { blockCount: 1 })} />
        <ActionForm label="Create address" onSubmit={createAddress} />
        <ActionForm
          label="Reorganize 2 blocks"
          onSubmit={() => sendRequest('POST', '/chain/reorganizations', { blockCount: 2 })}
        />
        <ActionForm
          label={isOnline ? 'Disconnect the node' : 'Reconnect the node'}
          onSubmit={() => sendRequest('PUT', '/node', { isOnline: !isOnline })}
        />
      </Group>
      {address && <PaymentCode text={address} />}
    </Panel>
  );
}
