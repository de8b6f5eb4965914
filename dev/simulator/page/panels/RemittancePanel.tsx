import { TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { ActionForm, type FormValues } from '../ActionForm.tsx';
import { Panel } from '../Panel.tsx';
import { parseAmountField } from '../parse-amount-field.ts';
import { sendRequest } from '../requests.ts';

async function payLightningAddress({ address, sats, comment }: FormValues): Promise<string> {
  await sendRequest('POST', '/lnurl/payments', { address, amountSats: parseAmountField(sats, 'BTC'), comment });
  return 'Paid.';
}

export function RemittancePanel(): ReactNode {
  return (
    <Panel title="Remittance" description="Pays the Lightning address of a user or business.">
      <ActionForm label="Send remittance" onSubmit={payLightningAddress}>
        <TextInput name="address" label="Lightning address, LNURL or username" defaultValue="ana" w="100%" />
        <TextInput name="sats" label="Sats to send" defaultValue="50,000" w={110} />
        <TextInput name="comment" label="Comment" flex={1} />
      </ActionForm>
    </Panel>
  );
}
