import { Group, NativeSelect, Text, TextInput } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { ActionForm, type FormValues } from '../ActionForm.tsx';
import { Panel } from '../Panel.tsx';
import { parseAmountField } from '../parse-amount-field.ts';
import { PaymentCode } from '../PaymentCode.tsx';
import { sendRequest } from '../requests.ts';
import { useNodeStatus } from '../use-node-status.ts';

const ROUTING_FEE_SATS = 3;

const OUTCOME_OPTIONS = [
  { value: 'succeed', label: 'Succeeds' },
  { value: 'fail', label: 'Finds no route' },
  { value: 'reject', label: 'Is rejected' },
  { value: 'hold', label: 'Is held' },
];

function parseOptionalSats(text: string | undefined): number | undefined {
  return text?.trim() ? parseAmountField(text, 'BTC') : undefined;
}

async function payInvoice({ invoice, sats, lostSats }: FormValues): Promise<string> {
  const body = { invoice, amountSats: parseOptionalSats(sats), lostSats: parseOptionalSats(lostSats) };
  await sendRequest('POST', '/lightning/payments', body);
  return body.lostSats ? 'Partly paid. The console lists it under Reconciliation.' : 'Paid.';
}

function resolveHeldPayments(outcome: 'succeed' | 'reject'): Promise<unknown> {
  return sendRequest('POST', '/lightning/resolutions', { outcome });
}

function HeldPayments(): ReactNode {
  const heldPaymentCount = useNodeStatus()?.heldPaymentCount ?? 0;
  const [preimages, setPreimages] = useState<string[]>([]);

  async function deleteRecords(): Promise<void> {
    setPreimages((await sendRequest<{ preimages: string[] }>('DELETE', '/lightning/held-payments')).preimages);
  }

  return (
    <>
      {heldPaymentCount > 0 && (
        <Group gap="xs">
          <Text size="sm">Held payments: {heldPaymentCount}</Text>
          <ActionForm label="Settle" onSubmit={() => resolveHeldPayments('succeed')} />
          <ActionForm label="Refuse" onSubmit={() => resolveHeldPayments('reject')} />
          <ActionForm label="Lose the records" onSubmit={deleteRecords} />
        </Group>
      )}
      {preimages.map((preimage) => (
        <Text key={preimage} size="sm" style={{ overflowWrap: 'anywhere' }}>
          Once the payment is overdue, the console settles it with this preimage: {preimage}
        </Text>
      ))}
    </>
  );
}

export function LightningPanel(): ReactNode {
  const [invoice, setInvoice] = useState<string>();

  async function createInvoice({ sats, outcome }: FormValues): Promise<void> {
    const body = { amountMsat: (parseOptionalSats(sats) ?? 0) * 1000, outcome, feeSats: ROUTING_FEE_SATS };
    setInvoice((await sendRequest<{ invoice: string }>('POST', '/lightning/invoices', body)).invoice);
  }

  return (
    <Panel title="Lightning" description="Pays an invoice from the app, or creates one for the app to pay.">
      <ActionForm label="Pay invoice" onSubmit={payInvoice}>
        <TextInput name="invoice" label="Invoice" placeholder="lnbcrt…" flex={1} />
        <TextInput name="sats" label="Sats" placeholder="As invoiced" w={110} />
        <TextInput name="lostSats" label="Sats lost" placeholder="None" w={84} />
      </ActionForm>
      <ActionForm label="Create invoice" onSubmit={createInvoice}>
        <TextInput name="sats" label="Sats to request" placeholder="Any" defaultValue="2,100" w={130} />
        <NativeSelect name="outcome" label="Its payment" data={OUTCOME_OPTIONS} />
      </ActionForm>
      {invoice && <PaymentCode text={invoice} />}
      <HeldPayments />
    </Panel>
  );
}
