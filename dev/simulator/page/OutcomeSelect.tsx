import { NativeSelect } from '@mantine/core';
import type { ReactNode } from 'react';
import { ORDER_OUTCOMES, type OrderOutcome } from '../../fakes/order-outcomes.ts';

const OUTCOME_LABELS: Record<OrderOutcome, string> = {
  complete: 'Complete payments',
  reject: 'Reject payments',
  delay: 'Keep payments pending',
  dropResponse: 'Execute, then drop the response',
  dropRequest: 'Drop the request',
};

export function OutcomeSelect({ value, onChange }: { value: string; onChange: (outcome: string) => void }): ReactNode {
  return (
    <NativeSelect
      aria-label="Outcome"
      value={value}
      data={ORDER_OUTCOMES.map((outcome) => ({ value: outcome, label: OUTCOME_LABELS[outcome] }))}
      onChange={(event) => onChange(event.currentTarget.value)}
    />
  );
}
