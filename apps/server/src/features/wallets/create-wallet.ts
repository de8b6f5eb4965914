import { randomUUID } from 'node:crypto';
import type { Wallet } from '@wallet/api';
import type { DbTransaction } from '../../database/create-database.ts';
import { createWalletAccounts } from '../../ledger/accounts.ts';
import { claimGeneratedUsername } from './usernames.ts';

interface WalletOwner extends Pick<Wallet, 'ownerType' | 'ownerId'> {
  userId: string;
}

/** Creates an empty wallet with a generated username, and returns its id. */
export async function createWallet(dbTransaction: DbTransaction, owner: WalletOwner): Promise<string> {
  const id = randomUUID();
  const username = await claimGeneratedUsername(dbTransaction, id);
  await dbTransaction
    .insertInto('wallets')
    .values({ ...owner, id, username })
    .execute();
  await createWalletAccounts(dbTransaction, [id]);
  return id;
}
