import { Button, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useAction } from './requests.ts';

export type FormValues = Partial<Record<string, string>>;

interface ActionFormProps {
  label: string;
  /** Receives the named inputs among `children`. A string result is shown below the form. */
  onSubmit: (values: FormValues) => Promise<unknown>;
  children?: ReactNode;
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
        <Text role="status" size="sm" mt="xs" c={action.error ? 'red' : 'teal'} style={{ overflowWrap: 'anywhere' }}>
          {message}
        </Text>
      )}
    </form>
  );
}
