import { generateDigits } from '@wallet/server/crypto/secrets.ts';
import type { FormQuery, TaxOrder, TaxOrderResult } from '@wallet/server/gateways/tax/tax-gateway.ts';
import type { EncryptedState } from '../../database/encrypted-state.ts';
import type { OrderOutcome } from '../order-outcomes.ts';

export interface FakeTaxForm extends FormQuery {
  amountDueCents: number;
  isPaid: boolean;
  outcome: OrderOutcome;
}

export interface TaxRecords {
  forms: FakeTaxForm[];
  payments: { order: TaxOrder; result: TaxOrderResult }[];
}

export type TaxState = EncryptedState<TaxRecords>;

export function findForm({ forms }: TaxState, query: FormQuery): FakeTaxForm | undefined {
  return forms.find(
    ({ taxId, formNumber, period }) =>
      taxId === query.taxId && formNumber === query.formNumber && period === query.period,
  );
}

function decideOrder(state: TaxState, order: TaxOrder): TaxOrderResult {
  const form = findForm(state, order);
  if (!form) {
    return { status: 'failed', reason: 'formNotFound' };
  }
  if (form.outcome === 'delay') {
    return { status: 'pending' };
  }
  if (form.isPaid || form.amountDueCents !== order.amountCents) {
    return { status: 'failed', reason: form.isPaid ? 'alreadyPaid' : 'amountChanged' };
  }
  if (form.outcome === 'reject') {
    return { status: 'failed', reason: 'other' };
  }
  form.isPaid = true;
  return { status: 'completed', reference: `RP${generateDigits(10)}` };
}

/** Applies each form's outcome to its pending payments, and stores the state. */
export function advancePayments(state: TaxState): Promise<void> {
  for (const payment of state.payments.filter(({ result }) => result.status === 'pending')) {
    payment.result = decideOrder(state, payment.order);
  }
  return state.saveChanges();
}
