import { revokeUserSessions } from '../../auth/sessions.ts';
import type { DbTransaction } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';

/** Frees the user's number for another account. The unique placeholder is not a number, so no input matches it. */
export async function releasePhone(dbTransaction: DbTransaction, userId: string): Promise<void> {
  await dbTransaction
    .updateTable('users')
    .set({ phone: `released:${userId}` })
    .where('id', '=', userId)
    .execute();
  await revokeUserSessions(dbTransaction, userId);
}

/** Moves the user to `phone`, whose code the caller has checked. Throws `phone_in_use` if it has an account with a PIN. */
export async function assignPhone(dbTransaction: DbTransaction, userId: string, phone: string): Promise<void> {
  const holder = await dbTransaction
    .selectFrom('users')
    .select(['id', 'pinHash'])
    .where('phone', '=', phone)
    .forUpdate()
    .executeTakeFirst();
  if (holder?.pinHash) {
    throw new ApiError('phone_in_use', `the phone belongs to userId=${holder.id}`, { field: 'phone' });
  }
  if (holder) {
    await releasePhone(dbTransaction, holder.id);
  }

  // A terminal opens with a code alone, so it must not stay with the former number's next holder.
  await dbTransaction
    .updateTable('terminals')
    .set({ employeePhone: phone })
    .where('employeePhone', '=', dbTransaction.selectFrom('users').select('phone').where('id', '=', userId))
    .where('isAccepted', '=', true)
    .where('status', '<>', 'removed')
    .execute();
  await dbTransaction.updateTable('users').set({ phone }).where('id', '=', userId).execute();
}
