import type { Insertable } from 'kysely';
import { batchReads } from '../database/batching.ts';
import type { Database, DbTransaction } from '../database/create-database.ts';
import { preparedSql } from '../database/prepared-statements.ts';
import type { Tables } from '../database/tables/index.ts';
import { ApiError } from '../http/api-error.ts';

/** Blocks the wallet's payments until this freeze, and every other one, is removed. The wallet still receives. */
export async function freezeWallet(
  dbTransaction: DbTransaction,
  freeze: Insertable<Tables['walletFreezes']>,
): Promise<void> {
  await dbTransaction.insertInto('walletFreezes').values(freeze).execute();
}

/** Returns false if the wallet has no such freeze. */
export async function removeFreeze(
  dbTransaction: DbTransaction,
  walletId: string,
  operationId: string,
): Promise<boolean> {
  const { numDeletedRows } = await dbTransaction
    .deleteFrom('walletFreezes')
    .where('walletId', '=', walletId)
    .where('operationId', '=', operationId)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0n;
}

export const findFreeze = batchReads(async (database, walletIds: readonly string[]) => {
  const { rows: freezes } = await preparedSql<{ walletId: string; operationId: string }>`
    select wallet_id, operation_id from wallet_freezes where wallet_id = any(${walletIds})
  `.execute(database);
  return walletIds.map((walletId) => freezes.find((freeze) => freeze.walletId === walletId));
});

export async function assertWalletNotFrozen(database: Database, walletId: string): Promise<void> {
  const freeze = await findFreeze(database, walletId);
  if (freeze) {
    throw new ApiError('wallet_frozen', `walletId=${walletId} is frozen by operationId=${freeze.operationId}`);
  }
}
