import { getPartialName } from '@wallet/domain';
import { type NotNull, sql } from 'kysely';
import type { Context } from '../../context.ts';
import type { DbTransaction } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { getDisplayName } from '../businesses/index.ts';
import { getErasureDeadline } from './request-deletion.ts';

const MAX_CASE_COUNT = 50;

/** Builds the ids of `getWalletAccount`, because `accounts` has no index on its wallet. */
const HAS_BALANCE = sql<boolean>`exists (
  select from wallets join accounts on accounts.id in (wallets.id || ':available:USD', wallets.id || ':available:BTC')
  where wallets.user_id = users.id and balance > 0
)`;

interface DeletionCase {
  userId: string;
  /** Null after the erasure. */
  fullName: string | null;
  requestedAt: Date;
  dueAt: Date;
  erasedAt: Date | null;
  /** Whether money, such as an on-chain deposit, has arrived since the request. */
  hasBalance: boolean;
}

/** Returns the oldest open requests, followed by the erased accounts that have since received money. */
export async function listDeletionCases({ database }: Context): Promise<DeletionCase[]> {
  const rows = await database
    .selectFrom('users')
    .select([
      'id as userId',
      'fullName',
      'deletionRequestedAt as requestedAt',
      'erasedAt',
      HAS_BALANCE.as('hasBalance'),
    ])
    .where('deletionRequestedAt', 'is not', null)
    .where((builder) => builder.or([builder('erasedAt', 'is', null), HAS_BALANCE]))
    .orderBy('erasedAt', (order) => order.desc().nullsFirst())
    .orderBy('deletionRequestedAt')
    .limit(MAX_CASE_COUNT)
    .$narrowType<{ requestedAt: NotNull }>()
    .execute();
  return rows.map((row) => ({ ...row, dueAt: getErasureDeadline(row.requestedAt) }));
}

/** Locks the user of an open request. Throws `not_found` if there is none. */
export function lockDeletionRequest(
  dbTransaction: DbTransaction,
  userId: string,
): Promise<{ phone: string; fullName: string | null; kycStatus: string }> {
  return dbTransaction
    .selectFrom('users')
    .select(['phone', 'fullName', 'kycStatus'])
    .where('id', '=', userId)
    .where('deletionRequestedAt', 'is not', null)
    .where('erasedAt', 'is', null)
    .forUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `userId=${userId} has no open deletion request`));
}

/** Withdraws an open request, so that the user can sign in and receive again. Removed terminals stay removed. */
export async function cancelDeletion({ database }: Context, userId: string): Promise<void> {
  await database.transaction().execute(async (dbTransaction) => {
    const { fullName, kycStatus } = await lockDeletionRequest(dbTransaction, userId);
    await dbTransaction.updateTable('users').set({ deletionRequestedAt: null }).where('id', '=', userId).execute();

    if (fullName && kycStatus === 'approved') {
      await dbTransaction
        .updateTable('wallets')
        .set({ displayName: getPartialName(fullName) })
        .where('ownerId', '=', userId)
        .execute();
    }
    const business = await dbTransaction
      .selectFrom('businesses')
      .selectAll()
      .where('ownerUserId', '=', userId)
      .executeTakeFirst();
    if (business) {
      await dbTransaction
        .updateTable('wallets')
        .set({ displayName: getDisplayName(business) })
        .where('id', '=', business.walletId)
        .execute();
    }
  });
}
