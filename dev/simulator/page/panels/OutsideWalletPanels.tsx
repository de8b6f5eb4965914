import { Badge, Group, NativeSelect, Text, TextInput } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { ActionForm, type FormValues, readAmount } from '../ActionForm.tsx';
import { Panel } from '../Panel.tsx';
import { PaymentCode } from '../PaymentCode.tsx';
import { sendRequest, useResource } from '../requests.ts';

interface NodeStatus {
  isOnline: boolean;
  blockHeight: number;
  unconfirmedTransactionCount: number;
  heldPaymentCount: number;
}

const ROUTING_FEE_SATS = 3;

function readOptionalSats(text: string | undefined): number | undefined {
  return text?.trim() ? readAmount(text, 'BTC') : undefined;
}

async function payInvoice({ invoice, sats }: FormValues): Promise<string> {
  await sendRequest('POST', '/lightning/payments', { invoice, amountSats: readOptionalSats(sats) });
  return 'Paid.';
}

async function payAddress({ address, sats }: FormValues): Promise<string> {
  const body = { address, amountSats: readAmount(sats, 'BTC') };
  const { txid } = await sendRequest<{ txid: string }>('POST', '/chain/payments', body);
  return `Sent ${txid}. Mine 2 blocks to confirm it.`;
}

function LightningPanel({ node }: { node: NodeStatus }): ReactNode {
  const [invoice, setInvoice] = useState<string>();

  async function createInvoice({ sats, outcome }: FormValues): Promise<void> {
    const body = { amountMsat: (readOptionalSats(sats) ?? 0) * 1000, outcome, feeSats: ROUTING_FEE_SATS };
    setInvoice((await sendRequest<{ invoice: string }>('POST', '/lightning/invoices', body)).invoice);
  }

  return (
    <Panel
      title="Outside wallet: Lightning"
      description="Pays an invoice from the app, or creates one for the app to pay."
    >
      <ActionForm label="Pay invoice" onSubmit={payInvoice}>
        <TextInput name="invoice" label="Invoice" placeholder="lnbcrt…" flex={1} />
        <TextInput name="sats" label="Sats" placeholder="As invoiced" w={110} />
      </ActionForm>
      <ActionForm label="Create invoice" onSubmit={createInvoice}>
        <TextInput name="sats" label="Sats to request" placeholder="Any" defaultValue="2,100" w={130} />
        <NativeSelect name="outcome" label="Outcome" data={['succeed', 'fail', 'reject', 'hold']} />
      </ActionForm>
      {invoice && <PaymentCode text={invoice} />}
      {node.heldPaymentCount > 0 && (
        <Group gap="xs">
          <Text size="sm">Held payments: {node.heldPaymentCount}</Text>
          <ActionForm
            label="Settle them"
            onSubmit={() => sendRequest('POST', '/lightning/resolutions', { outcome: 'succeed' })}
          />
          <ActionForm
            label="Refuse them"
            onSubmit={() => sendRequest('POST', '/lightning/resolutions', { outcome: 'reject' })}
          />
        </Group>
      )}
    </Panel>
  );
}

function ChainPanel({ node }: { node: NodeStatus }): ReactNode {
  const [address, setAddress] = useState<string>();

  async function createAddress(): Promise<void> {
    setAddress((await sendRequest<{ address: string }>('POST', '/chain/addresses')).address);
  }

  return (
    <Panel title="Outside wallet: on-chain" description="Blocks are mined only here. Payments complete after 2.">
      <ActionForm label="Pay address" onSubmit={payAddress}>
        <TextInput name="address" label="Address" placeholder="bcrt1…" flex={1} />
        <TextInput name="sats" label="Sats" defaultValue="50,000" w={110} />
      </ActionForm>
      <Group gap="xs">
        <Text size="sm">
          Block {node.blockHeight}, {node.unconfirmedTransactionCount} unconfirmed
        </Text>
        {!node.isOnline && <Badge color="orange">node offline</Badge>}
      </Group>
      <Group gap="xs">
        <ActionForm label="Mine a block" onSubmit={() => sendRequest('POST', '/chain/blocks', { blockCount: 1 })} />
        <ActionForm label="Create address" onSubmit={createAddress} />
        <ActionForm
          label="Reorganize 2 blocks"
          onSubmit={() => sendRequest('POST', '/chain/reorganizations', { blockCount: 2 })}
        />
        <ActionForm
          label={node.isOnline ? 'Disconnect the node' : 'Reconnect the node'}
          onSubmit={() => sendRequest('PUT', '/node', { isOnline: !node.isOnline })}
        />
      </Group>
      {address && <PaymentCode text={address} />}
    </Panel>
  );
}

export function OutsideWalletPanels(): ReactNode {
  const node = useResource<NodeStatus>('/node');
  return (
    node && (
      <>
        <LightningPanel node={node} />
        <ChainPanel node={node} />
      </>
    )
  );
}
