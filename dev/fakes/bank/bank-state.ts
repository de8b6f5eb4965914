import { generateDigits } from '@wallet/server/crypto/secrets.ts';
import type { HolderQuery, NetworkAccount, NetworkTransfer } from '@wallet/server/gateways/bank/bank-gateway.ts';
import { type EncryptedState, loadEncryptedState } from '../../database/encrypted-state.ts';
import type { FakeDependencies } from '../fake-dependencies.ts';
import type { OrderOutcome } from '../order-outcomes.ts';
import type { RejectionReason } from './outcomes.ts';
import { type FakeStatement, loadStatement } from './statement.ts';

export interface FakeBankAccount extends HolderQuery {
  balanceCents: number;
  outcome: OrderOutcome;
  /** Applies to the outcome `reject`. */
  reason: RejectionReason;
}

interface BankRecords {
  accounts: FakeBankAccount[];
  transfers: NetworkTransfer[];
}

export type BankState = EncryptedState<BankRecords> & { statement: FakeStatement };

export async function loadBankState({
  stateStore,
  clock,
}: Pick<FakeDependencies, 'stateStore' | 'clock'>): Promise<BankState> {
  const records = await loadEncryptedState<BankRecords>(stateStore, 'bank', { accounts: [], transfers: [] });
  return { ...records, statement: await loadStatement({ stateStore, clock }) };
}

export function findAccount(state: BankState, query: NetworkAccount): FakeBankAccount | undefined {
  return state.accounts.find(
    ({ bankName, accountNumber, accountType }) =>
      bankName === query.bankName && accountNumber === query.accountNumber && accountType === query.accountType,
  );
}

/** Applies its account's outcome to a pending `transfer` at once. The promise resolves when the statement is stored. */
export async function advanceTransfer(state: BankState, transfer: NetworkTransfer): Promise<void> {
  const account = findAccount(state, transfer);
  if (transfer.status !== 'pending' || account?.outcome === 'delay') {
    return;
  }
  const changeCents = transfer.type === 'withdraw' ? transfer.usdCents : -transfer.usdCents;
  if (!account || account.outcome === 'reject') {
    Object.assign(transfer, { status: 'failed', reason: account?.reason ?? 'accountClosed' });
  } else if (account.balanceCents + changeCents < 0) {
    Object.assign(transfer, { status: 'failed', reason: 'insufficientFunds' });
  } else {
    account.balanceCents += changeCents;
    Object.assign(transfer, { status: 'completed', reference: `TR${generateDigits(10)}` });
    await state.statement.addEntry({ transferId: transfer.id, usdCents: -changeCents, description: 'Transfer' });
  }
}
