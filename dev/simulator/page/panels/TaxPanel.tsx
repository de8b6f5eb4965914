import { Group, Paper, Text, TextInput } from '@mantine/core';
import { formatAmount } from '@wallet/domain';
import type { ReactNode } from 'react';
import { DEMO_BUSINESS } from '../../../demo/users.ts';
import { ActionForm } from '../ActionForm.tsx';
import { OutcomeSelect } from '../OutcomeSelect.tsx';
import { Panel } from '../Panel.tsx';
import { parseAmountField } from '../parse-amount-field.ts';
import { sendRequest, useAction, useResource } from '../requests.ts';
import { SettingSwitch } from '../SettingSwitch.tsx';

const LATE_FEE_CENTS = 500;

type TaxForm = Record<'taxId' | 'formNumber' | 'period' | 'outcome', string> & {
  amountDueCents: number;
  isPaid: boolean;
};

function TaxFormCard({ taxId, formNumber, period, outcome, amountDueCents, isPaid }: TaxForm): ReactNode {
  const update = useAction((changes: object) => sendRequest('PATCH', '/tax/forms', { formNumber, ...changes }));
  return (
    <Paper withBorder p="sm">
      <Text fw={600}>
        {formNumber} · {period}
      </Text>
      <Text size="sm" c="dimmed">
        {taxId} · {formatAmount(amountDueCents, 'USD')} · {isPaid ? 'paid' : 'unpaid'}
      </Text>
      {!isPaid && (
        <Group gap="xs" mt="xs">
          <OutcomeSelect value={outcome} onChange={(value) => update.mutate({ outcome: value })} />
          <ActionForm
            label="Add a late fee"
            onSubmit={() => update.mutateAsync({ amountDueCents: amountDueCents + LATE_FEE_CENTS })}
          />
        </Group>
      )}
    </Paper>
  );
}

export function TaxPanel(): ReactNode {
  const authority = useResource<{ isAvailable: boolean; forms: TaxForm[] }>('/tax');
  return (
    <Panel title="Tax authority" description="Enter a form’s number and period under Pay taxes in the app.">
      <SettingSwitch
        label="The tax authority responds"
        isOn={authority?.isAvailable}
        saveSetting={(isAvailable) => sendRequest('PUT', '/tax', { isAvailable })}
      />
      <ActionForm
        label="Issue form"
        onSubmit={async ({ taxId, amount }) =>
          sendRequest('POST', '/tax/forms', { taxId, amountDueCents: parseAmountField(amount, 'USD') })
        }
      >
        <TextInput name="taxId" label="Tax ID" defaultValue={DEMO_BUSINESS.taxId} w={180} />
        <TextInput name="amount" label="Due ($)" defaultValue="100" w={100} />
      </ActionForm>
      {authority?.forms.map((form) => (
        <TaxFormCard key={form.formNumber} {...form} />
      ))}
    </Panel>
  );
}
