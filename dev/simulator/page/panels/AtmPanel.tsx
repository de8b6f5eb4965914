import { NativeSelect, TextInput } from '@mantine/core';
import type { Atm, AtmClaim } from '@wallet/api';
import { formatAmount } from '@wallet/domain';
import { type ReactNode, useState } from 'react';
import { ActionForm, type FormValues } from '../ActionForm.tsx';
import { Panel } from '../Panel.tsx';
import { parseAmountField } from '../parse-amount-field.ts';
import { sendRequest, useResource } from '../requests.ts';
import { SettingSwitch } from '../SettingSwitch.tsx';

const RESULT_OPTIONS = [
  { value: 'full', label: 'The full amount' },
  { value: 'partial', label: 'Another amount' },
  { value: 'failure', label: 'Nothing' },
  { value: 'unreported', label: 'Never reports' },
];

function getReportedCents({ result, amount }: FormValues): number | null | undefined {
  switch (result) {
    case 'partial':
      return parseAmountField(amount, 'USD');
    case 'failure':
      return 0;
    case 'unreported':
      return null;
    default:
      return undefined;
  }
}

async function redeemCode(atmId: string, values: FormValues): Promise<string> {
  const body = { phone: values.phone, code: values.code, usdCents: getReportedCents(values) };
  const { type, usdCents, reportedCents } = await sendRequest<AtmClaim>('POST', `/atms/${atmId}/redemptions`, body);
  if (reportedCents === null) {
    return 'Claimed, with no report.';
  }
  const verb = type === 'withdraw' ? 'Dispensed' : 'Counted';
  return `${verb} ${formatAmount(reportedCents, 'USD')} of ${formatAmount(usdCents, 'USD')}.`;
}

function AtmControls({ atm }: { atm: Atm }): ReactNode {
  const [result, setResult] = useState('full');
  return (
    <>
      <SettingSwitch
        label="Has cash"
        isOn={atm.cashAvailable}
        saveSetting={(cashAvailable) => sendRequest('PATCH', `/atms/${atm.id}`, { cashAvailable })}
      />
      <ActionForm label="Redeem" onSubmit={(values) => redeemCode(atm.id, values)}>
        <TextInput name="phone" label="Phone" defaultValue="7000 0001" w={130} />
        <TextInput name="code" label="Cash code" w={100} />
        <NativeSelect
          name="result"
          label="Dispenses or counts"
          data={RESULT_OPTIONS}
          value={result}
          onChange={(event) => setResult(event.currentTarget.value)}
        />
        {result === 'partial' && <TextInput name="amount" label="Dollars" defaultValue="20" w={80} />}
      </ActionForm>
    </>
  );
}

export function AtmPanel(): ReactNode {
  const atms = useResource<{ items: Atm[] }>('/atms')?.items ?? [];
  const [selectedId, setSelectedId] = useState<string>();
  const atm = atms.find(({ id }) => id === selectedId) ?? atms[0];
  return (
    <Panel title="ATM" description="Redeems a cash code. Choose the machine that the code was made for.">
      <NativeSelect
        label="Machine"
        data={atms.map(({ id, name }) => ({ value: id, label: name }))}
        value={atm?.id ?? ''}
        onChange={(event) => setSelectedId(event.currentTarget.value)}
      />
      {atm && <AtmControls atm={atm} />}
    </Panel>
  );
}
