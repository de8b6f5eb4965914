import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import type { DbTransaction } from '../../database/create-database.ts';
import { type Actor, COMMAND_ACTOR, executeAudited } from '../audit/index.ts';
import { deleteVerification } from '../businesses/index.ts';
import { releasePhone } from '../users/index.ts';
import { assertWalletsEmpty, listWalletIds } from './deletion-blocker.ts';
import { lockDeletionRequest } from './review-deletions.ts';

/** Deletes every photo. Only the approved name, national ID and birth date stay, to identify the financial records. */
async function eraseIdentity(dbTransaction: DbTransaction, userId: string): Promise<void> {
  await dbTransaction.deleteFrom('recoveries').where('userId', '=', userId).execute();
  await dbTransaction
    .deleteFrom('kycSubmissions')
    .where('userId', '=', userId)
    .where('status', '<>', 'approved')
    .execute();
  await dbTransaction
    .updateTable('kycSubmissions')
    .set({ encryptedIdPhoto: null, encryptedSelfie: null })
    .where('userId', '=', userId)
    .execute();
}

async function unassignTerminals(dbTransaction: DbTransaction, employeePhone: string): Promise<void> {
  await dbTransaction
    .updateTable('terminals')
    .set({
      employeePhone: null,
      employeeName: null,
      isAccepted: false,
      status: sql`case status when 'removed' then status else 'unassigned' end`,
    })
    .where('employeePhone', '=', employeePhone)
    .execute();
}

async function unverifyBusiness(dbTransaction: DbTransaction, ownerUserId: string): Promise<void> {
  const business = await dbTransaction
    .updateTable('businesses')
    .set({ verifiedAt: null })
    .where('ownerUserId', '=', ownerUserId)
    .returning('id')
    .executeTakeFirst();
  if (business) {
    await deleteVerification(dbTransaction, business.id);
  }
}

/** Executes a deletion request. It frees the phone number, national ID and tax ID, and changes no financial record. */
export async function eraseUser(context: Context, userId: string, actor: Actor = COMMAND_ACTOR): Promise<void> {
  await executeAudited(context, actor, { action: 'deletion.erase', targetId: userId }, async (dbTransaction) => {
    const { phone } = await lockDeletionRequest(dbTransaction, userId);
    await assertWalletsEmpty(dbTransaction, await listWalletIds(dbTransaction, userId));

    await eraseIdentity(dbTransaction, userId);
    await unassignTerminals(dbTransaction, phone);
    await releasePhone(dbTransaction, userId);
    await unverifyBusiness(dbTransaction, userId);
    await dbTransaction
      .updateTable('users')
      .set({
        fullName: null,
        nationalIdHash: null,
        pinHash: null,
        kycStatus: 'none',
        kycRejectionReason: null,
        erasedAt: context.clock.getNow(),
      })
      .where('id', '=', userId)
      .execute();
  });
}
