import type { DbTransaction } from '../../database/create-database.ts';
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
    .select('id')
    .where('phone', '=', phone)
    .executeTakeFirstOrThrow();
  return user.id;
}
