import type { UserSummary } from '@wallet/api/console';
import { sql } from 'kysely';
import type { Database } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';

const IS_FROZEN = sql<boolean>`exists (
  select from wallets as own_wallets join wallet_freezes on wallet_id = own_wallets.id where own_wallets.user_id = users.id
)`;

export async function getUserSummary(database: Database, userId: string): Promise<UserSummary> {
  const user = await database
    .selectFrom('users')
    .innerJoin('wallets', 'wallets.ownerId', 'users.id')
    .select(['users.id', 'phone', 'fullName', 'username', 'kycStatus', 'deletionRequestedAt', 'erasedAt', 'createdAt'])
    .select(IS_FROZEN.as('isFrozen'))
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `userId=${userId} does not exist`));
  return {
    ...user,
    // `releasePhone` leaves a placeholder in the column.
    phone: user.phone.startsWith('+') ? user.phone : null,
    deletionRequestedAt: user.deletionRequestedAt?.toISOString() ?? null,
    erasedAt: user.erasedAt?.toISOString() ?? null,
    createdAt: user.createdAt.toISOString(),
  };
}

export async function getWalletUserId(database: Database, walletId: string): Promise<string> {
  const { userId } = await database
    .selectFrom('wallets')
    .select('userId')
    .where('id', '=', walletId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `walletId=${walletId} does not exist`));
  return userId;
}
