import { Button, Group, Text } from '@mantine/core';
import { getErrorMessage } from '@wallet/api';
import { type Currency, parseAmount } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useAction } from './requests.ts';

export type FormValues = Partial<Record<string, string>>;

interface ActionFormProps {
  label: string;
  /** Receives the named inputs among `children`. A string result is shown below the form. */
  onSubmit: (values: FormValues) => Promise<unknown>;
  children?: ReactNode;
}

/** Parses an amount field into cents or sats, and throws the cause if it is invalid. */
export function readAmount(text: string | undefined, currency: Currency): number {
  const result = parseAmount(text ?? '', currency);
  if ('reason' in result) {
    throw new Error(getErrorMessage(result.reason, 'en'));
  }
  return result.amount;
}

/** A row of inputs with one button, followed by the result or error of the last submission. */
export function ActionForm({ label, onSubmit, children }: ActionFormProps): ReactNode {
  const action = useAction(onSubmit);
  const message = action.error?.message ?? (typeof action.data === 'string' ? action.data : null);
  return (
    <form
      onSubmit={(event) => {
        event.preventDefault();
        action.mutate(Object.fromEntries(new FormData(event.currentTarget)) as FormValues);
      }}
    >
      <Group align="end" gap="xs">
        {children}
        <Button type="submit" variant={children ? 'filled' : 'light'} loading={action.isPending}>
          {label}
        </Button>
      </Group>
      {message && (
        <Text
          role="status"
          size="sm"
          mt="xs"
          c={action.error ? 'red.8' : 'teal.8'}
          style={{ overflowWrap: 'anywhere' }}
        >
          {message}
        </Text>
      )}
    </form>
  );
}
