import { Group, NativeSelect, Paper, Text, TextInput } from '@mantine/core';
import { formatAmount } from '@wallet/domain';
import type { ReactNode } from 'react';
import { REJECTION_REASONS } from '../../../fakes/bank/outcomes.ts';
import { ActionForm, type FormValues } from '../ActionForm.tsx';
import { OutcomeSelect } from '../OutcomeSelect.tsx';
import { Panel } from '../Panel.tsx';
import { parseAmountField } from '../parse-amount-field.ts';
import { sendRequest, useAction, useResource } from '../requests.ts';
import { SettingSwitch } from '../SettingSwitch.tsx';

type Account = Record<'bankName' | 'accountNumber' | 'accountType' | 'outcome' | 'reason', string> & {
  balanceCents: number;
};

function AccountCard({ bankName, accountNumber, accountType, balanceCents, outcome, reason }: Account): ReactNode {
  const update = useAction((changes: object) => sendRequest('PATCH', '/bank/accounts', { accountNumber, ...changes }));
  return (
    <Paper withBorder p="sm">
      <Text fw={600}>{accountNumber}</Text>
      <Text size="sm" c="dimmed">
        {bankName} · {accountType} · {formatAmount(balanceCents, 'USD')}
      </Text>
      <Group gap="xs" mt="xs" grow>
        <OutcomeSelect value={outcome} onChange={(value) => update.mutate({ outcome: value })} />
        <NativeSelect
          aria-label="Rejection reason"
          value={reason}
          data={REJECTION_REASONS.map((value) => ({ value, label: `If rejected: ${value}` }))}
          onChange={(event) => update.mutate({ reason: event.currentTarget.value })}
        />
      </Group>
    </Paper>
  );
}

async function addStatementEntry({ direction, amount, description }: FormValues): Promise<string> {
  const usdCents = parseAmountField(amount, 'USD') * (direction === 'Debit' ? -1 : 1);
  await sendRequest('POST', '/bank/statement-entries', { usdCents, description });
  return 'The next reconciliation in the console shows it as a difference.';
}

export function BankPanel(): ReactNode {
  const bank = useResource<{ isAvailable: boolean; balanceCents: number; accounts: Account[] }>('/bank');
  return (
    <Panel title="Bank" description="Open an account for a user, link it in the app, and decide its transfers.">
      <SettingSwitch
        label="The bank network responds"
        isOn={bank?.isAvailable}
        saveSetting={(isAvailable) => sendRequest('PUT', '/bank', { isAvailable })}
      />
      {bank && <Text size="sm">The wallet’s own account holds {formatAmount(bank.balanceCents, 'USD')}.</Text>}
      <ActionForm label="Add to statement" onSubmit={addStatementEntry}>
        <NativeSelect name="direction" label="Entry" data={['Debit', 'Credit']} />
        <TextInput name="amount" label="Entry in USD" defaultValue="25.00" w={100} />
        <TextInput name="description" label="Statement text" defaultValue="Monthly fee" flex={1} />
      </ActionForm>
      <ActionForm label="Open account" onSubmit={(values) => sendRequest('POST', '/bank/accounts', values)}>
        <TextInput name="holderPhone" label="Holder’s phone" defaultValue="7000 0001" w={130} />
      </ActionForm>
      {bank?.accounts.map((account) => (
        <AccountCard key={account.accountNumber} {...account} />
      ))}
    </Panel>
  );
}
