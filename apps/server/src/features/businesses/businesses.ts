import type { Business } from '@wallet/api';
import type { Session } from '../../auth/sessions.ts';
import { selectApprovedWallet } from '../../auth/wallet-access.ts';
import type { ServerConfig } from '../../config/server-config.ts';
import type { Context } from '../../context.ts';
import { decryptData, encryptData } from '../../crypto/encryption.ts';
import { computeHmac } from '../../crypto/secrets.ts';
import type { Database, DbTransaction } from '../../database/create-database.ts';
import type { Tables } from '../../database/tables/index.ts';
import { ApiError } from '../../http/api-error.ts';

export type BusinessRow = Tables['businesses'];
type TaxIdColumns = Pick<BusinessRow, 'taxIdHash' | 'encryptedTaxId'>;

export function computeTaxIdHash(hashKey: Buffer, taxId: string): Buffer {
  return computeHmac(hashKey, `taxId:${taxId}`);
}

/** A sole trader's tax ID is a national ID, so every tax ID is stored like one. */
export function buildTaxIdColumns({ hashKey, encryptionKey }: ServerConfig, taxId: string): TaxIdColumns {
  return { taxIdHash: computeTaxIdHash(hashKey, taxId), encryptedTaxId: encryptData(encryptionKey, taxId) };
}

export function readTaxId({ encryptionKey }: ServerConfig, { encryptedTaxId }: { encryptedTaxId: Buffer }): string {
  return decryptData(encryptionKey, encryptedTaxId).toString();
}

export function getDisplayName({ tradeName, legalName }: Pick<BusinessRow, 'tradeName' | 'legalName'>): string {
  return tradeName ?? legalName;
}

/** Makes the business wallet payable, under the business's current name. */
export async function publishDisplayName(dbTransaction: DbTransaction, business: BusinessRow): Promise<void> {
  await dbTransaction
    .updateTable('wallets')
    .set({ displayName: getDisplayName(business) })
    .where('id', '=', business.walletId)
    .execute();
}

export async function loadBusiness({ database, config }: Context, row: BusinessRow): Promise<Business> {
  const { id, ownerUserId, walletId, legalName, tradeName, settlementCurrency } = row;
  const { username } = await database
    .selectFrom('wallets')
    .select('username')
    .where('id', '=', walletId)
    .executeTakeFirstOrThrow();
  return {
    id,
    ownerUserId,
    walletId,
    username,
    legalName,
    tradeName,
    displayName: getDisplayName(row),
    taxId: readTaxId(config, row),
    settlementCurrency,
    isVerified: row.verifiedAt !== null,
  };
}

export function findBusiness(database: Database, { userId }: Session): Promise<BusinessRow | undefined> {
  return database.selectFrom('businesses').selectAll().where('ownerUserId', '=', userId).executeTakeFirst();
}

/** Returns the business that the session's approved user owns. */
export async function requireBusiness(database: Database, session: Session): Promise<BusinessRow> {
  await selectApprovedWallet(database, session, {});
  const business = await findBusiness(database, session);
  if (!business) {
    throw new ApiError('business_required', `userId=${session.userId} has no business`);
  }
  return business;
}

export async function requireBusinessById(database: Database, session: Session, id: string): Promise<BusinessRow> {
  const business = await findBusiness(database, session);
  if (business?.id !== id) {
    throw new ApiError('not_found', `userId=${session.userId} has no businessId=${id}`);
  }
  return business;
}

export function lockBusiness(dbTransaction: DbTransaction, id: string): Promise<BusinessRow> {
  return dbTransaction
    .selectFrom('businesses')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}
