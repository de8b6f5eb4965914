import type { Recipient, Wallet } from '@wallet/api';
import type { NotNull, SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/create-database.ts';
import type { Tables } from '../../database/tables/index.ts';
import type { Party } from '../../ledger/record-transfer.ts';

export type WalletParty = Party & Pick<Wallet, 'ownerType'>;

/** Selects the wallets that can send and receive in-app payments. */
export function selectParties(database: Database): SelectQueryBuilder<Tables, 'wallets', WalletParty> {
  return database
    .selectFrom('wallets')
    .select(['id as walletId', 'username', 'displayName', 'ownerType'])
    .where('displayName', 'is not', null)
    .$narrowType<{ displayName: NotNull }>();
}

export function getParty(database: Database, walletId: string): Promise<WalletParty> {
  return selectParties(database).where('id', '=', walletId).executeTakeFirstOrThrow();
}

export function toRecipient(
  { username, displayName, ownerType }: WalletParty,
  { isFirstPayment }: Pick<Recipient, 'isFirstPayment'>,
): Recipient {
  return { username, displayName, isFirstPayment, isBusiness: ownerType === 'business' ? true : undefined };
}
