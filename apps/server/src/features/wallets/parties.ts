import type { Recipient, Wallet } from '@wallet/api';
import { type NotNull, type SelectQueryBuilder, sql } from 'kysely';
import { batchReads } from '../../database/batching.ts';
import type { Database } from '../../database/create-database.ts';
import type { Tables } from '../../database/tables/index.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Party } from '../../ledger/record-transfer.ts';

export type WalletParty = Party & Pick<Wallet, 'ownerType' | 'receiveAs'>;

/** Selects the wallets that can send and receive in-app payments. */
export function selectParties(database: Database): SelectQueryBuilder<Tables, 'wallets', WalletParty> {
  return database
    .selectFrom('wallets')
    .select(['id as walletId', 'username', 'displayName', 'ownerType', 'receiveAs'])
    .where('displayName', 'is not', null)
    .$narrowType<{ displayName: NotNull }>();
}

/** Has one of the fields. A username can be a former one. */
interface PartyKey {
  walletId?: string;
  username?: string;
  phone?: string;
}

async function findParties(database: Database, keys: readonly PartyKey[]): Promise<(WalletParty | undefined)[]> {
  const walletIds = sql<{ keyIndex: number; matchId: string }>`(
    select ordinality - 1 as key_index, coalesce(
      keys.wallet_id,
      (select wallet_id from usernames where username = keys.username),
      (select wallets.id from users join wallets on owner_id = users.id where phone = keys.phone)
    ) as match_id
    from unnest(
      ${keys.map((key) => key.walletId)}::uuid[],
      ${keys.map((key) => key.username)}::text[],
      ${keys.map((key) => key.phone)}::text[]
    ) with ordinality as keys (wallet_id, username, phone)
  )`;
  const rows = await selectParties(database)
    .innerJoin(walletIds.as('matches'), 'matches.matchId', 'wallets.id')
    .select('keyIndex')
    .execute();
  const parties = new Map<number, WalletParty>(rows.map((row) => [row.keyIndex, row]));
  return keys.map((_, index) => parties.get(index));
}

export const findParty = batchReads(findParties);

export async function getParty(database: Database, walletId: string): Promise<WalletParty> {
  const party = await findParty(database, { walletId });
  if (!party) {
    throw new ApiError('recipient_not_found', `walletId=${walletId} accepts no payments`);
  }
  return party;
}

export function toRecipient(
  { username, displayName, ownerType }: WalletParty,
  { isFirstPayment }: Pick<Recipient, 'isFirstPayment'>,
): Recipient {
  return { username, displayName, isFirstPayment, isBusiness: ownerType === 'business' ? true : undefined };
}
