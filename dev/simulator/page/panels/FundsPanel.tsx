import { NativeSelect, TextInput } from '@mantine/core';
import { formatAmount } from '@wallet/domain';
import type { ReactNode } from 'react';
import { ActionForm, type FormValues } from '../ActionForm.tsx';
import { Panel } from '../Panel.tsx';
import { parseAmountField } from '../parse-amount-field.ts';
import { sendRequest } from '../requests.ts';

async function addFunds(values: FormValues): Promise<string> {
  const currency = values.unit === 'sats' ? 'BTC' : 'USD';
  const amount = parseAmountField(values.amount, currency);
  await sendRequest('POST', '/funds', { phone: values.phone, [currency === 'USD' ? 'usdCents' : 'btcSats']: amount });
  return `Added ${formatAmount(amount, currency)}.`;
}

export function FundsPanel(): ReactNode {
  return (
    <Panel title="Add money" description="Credits an approved user’s wallet.">
      <ActionForm label="Add" onSubmit={addFunds}>
        <TextInput name="phone" label="Phone" defaultValue="7000 0001" w={130} />
        <TextInput name="amount" label="Amount" defaultValue="100" w={110} />
        <NativeSelect name="unit" label="Unit" data={['dollars', 'sats']} />
      </ActionForm>
    </Panel>
  );
}
