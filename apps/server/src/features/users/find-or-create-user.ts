import type { DbTransaction } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { createWallet } from '../wallets/index.ts';

/** Returns the id of the user with `phone`. An unknown number gets a new user with an empty wallet. */
export async function findOrCreateUser(dbTransaction: DbTransaction, phone: string, now: Date): Promise<string> {
  const newUser = await dbTransaction
    .insertInto('users')
    .values({ phone, createdAt: now })
    .onConflict((conflict) => conflict.column('phone').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (newUser) {
    await createWallet(dbTransaction, { ownerType: 'user', ownerId: newUser.id, userId: newUser.id });
    return newUser.id;
  }
  const user = await dbTransaction
    .selectFrom('users')
    .select(['id', 'deletionRequestedAt'])
    .where('phone', '=', phone)
    .executeTakeFirstOrThrow();
  if (user.deletionRequestedAt) {
    throw new ApiError('deletion_in_progress', `userId=${user.id} has a deletion request`);
  }
  return user.id;
}
