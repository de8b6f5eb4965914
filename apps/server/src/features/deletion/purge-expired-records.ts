import { subYears } from 'date-fns/subYears';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { encryptData } from '../../crypto/encryption.ts';
import { processEach } from '../../jobs/process-each.ts';
import { findDeletionBlocker, listWalletIds } from './deletion-blocker.ts';

/** Replaces a keyed hash with the row's id, which keeps the unique indexes valid. */
const BLANK_HASH = sql<Buffer>`uuid_send(id)`;

async function purgeRecords({ config, database, clock }: Context, userId: string): Promise<void> {
  const walletIds = await listWalletIds(database, userId);
  // Money that arrived after the erasure needs its owner's identity.
  if (await findDeletionBlocker(database, walletIds)) {
    return;
  }
  const encryptedBlank = encryptData(config.encryptionKey, '');
  const blankTaxId = { taxIdHash: BLANK_HASH, encryptedTaxId: encryptedBlank };

  await database.transaction().execute(async (dbTransaction) => {
    const businessIds = dbTransaction.selectFrom('businesses').select('id').where('ownerUserId', '=', userId);
    await dbTransaction.updateTable('users').set({ purgedAt: clock.getNow() }).where('id', '=', userId).execute();
    await dbTransaction.deleteFrom('kycSubmissions').where('userId', '=', userId).execute();
    await dbTransaction
      .updateTable('transactions')
      .set({ counterparty: '', counterpartyUsername: null, note: '' })
      .where('walletId', 'in', walletIds)
      .execute();
    await dbTransaction
      .updateTable('bankAccounts')
      .set({ maskedAccountNumber: '', accountNumberHash: BLANK_HASH, encryptedAccountNumber: encryptedBlank })
      .where('walletId', 'in', walletIds)
      .execute();
    await dbTransaction
      .updateTable('businesses')
      .set({ ...blankTaxId, legalName: '', tradeName: null })
      .where('ownerUserId', '=', userId)
      .execute();
    await dbTransaction
      .updateTable('taxPayments')
      .set({ ...blankTaxId, taxpayerName: '' })
      .where('businessId', 'in', businessIds)
      .execute();
    await dbTransaction
      .updateTable('terminals')
      .set({ employeePhone: null, employeeName: null })
      .where('businessId', 'in', businessIds)
      .execute();
  });
}

/** Deletes what identifies the financial records of erased users, once the retention period has ended. */
export async function purgeExpiredRecords(context: Context): Promise<void> {
  const users = await context.database
    .selectFrom('users')
    .select('id')
    .where('erasedAt', '<=', subYears(context.clock.getNow(), context.config.recordRetentionYears))
    .where('purgedAt', 'is', null)
    .execute();
  await processEach(users, ({ id }) => purgeRecords(context, id));
}
