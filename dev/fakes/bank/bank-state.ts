import { decryptData, encryptData } from '@wallet/server/crypto/encryption.ts';
import { computeHash, generateDigits } from '@wallet/server/crypto/secrets.ts';
import type { HolderQuery, NetworkAccount, NetworkTransfer } from '@wallet/server/gateways/bank/bank-gateway.ts';
import pLimit from 'p-limit';
import type { StateStore } from '../../database/state-store.ts';
import type { BankOutcome, RejectionReason } from './outcomes.ts';

/** The state shares the product's database, in which no account number or national ID may be readable. */
const STATE_ENCRYPTION_KEY = computeHash('fake bank state key');

export interface FakeBankAccount extends HolderQuery {
  balanceCents: number;
  outcome: BankOutcome;
  /** Applies to the outcome `reject`. */
  reason: RejectionReason;
}

interface BankRecords {
  accounts: FakeBankAccount[];
  transfers: NetworkTransfer[];
}

export interface BankState extends BankRecords {
  saveChanges: () => Promise<void>;
}

export async function loadBankState(stateStore: StateStore): Promise<BankState> {
  const storedState = await stateStore.loadState('bank', '');
  const records: BankRecords = storedState
    ? (JSON.parse(decryptData(STATE_ENCRYPTION_KEY, Buffer.from(storedState, 'base64')).toString()) as BankRecords)
    : { accounts: [], transfers: [] };
  const runSerially = pLimit(1);

  function writeState(): Promise<void> {
    return stateStore.saveState('bank', encryptData(STATE_ENCRYPTION_KEY, JSON.stringify(records)).toString('base64'));
  }
  return { ...records, saveChanges: () => runSerially(writeState) };
}

export function findAccount(state: BankState, query: NetworkAccount): FakeBankAccount | undefined {
  return state.accounts.find(
    ({ bankName, accountNumber, accountType }) =>
      bankName === query.bankName && accountNumber === query.accountNumber && accountType === query.accountType,
  );
}

/** Applies its account's outcome to a pending `transfer`. */
export function advanceTransfer(state: BankState, transfer: NetworkTransfer): void {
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
  }
}
