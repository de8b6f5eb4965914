import type { Recipient, Wallet } from '@wallet/api';
import { batchReads, matchRowsToKeys } from '../../database/batching.ts';
import type { Database } from '../../database/create-database.ts';
import { preparedSql } from '../../database/prepared-statements.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Party } from '../../ledger/record-transfer.ts';

export type WalletParty = Party & Pick<Wallet, 'ownerType' | 'receiveAs'>;

/** Has one of the fields. A username can be a former one. */
interface PartyKey {
  walletId?: string;
  username?: string;
  phone?: string;
}

/** Returns the wallet of a key, if it can send and receive in-app payments. */
export const findParty = batchReads<PartyKey, WalletParty | undefined>(async (database, keys) => {
  const { rows } = await preparedSql<WalletParty & { keyIndex: number }>`
    select ordinality - 1 as key_index, id as wallet_id, wallets.username, display_name, owner_type, receive_as
    from unnest(
      ${keys.map((key) => key.walletId)}::uuid[],
      ${keys.map((key) => key.username)}::text[],
      ${keys.map((key) => key.phone)}::text[]
    ) with ordinality as keys (wallet_id, username, phone)
    join wallets on id = coalesce(
      keys.wallet_id,
      (select wallet_id from usernames where username = keys.username),
      (select wallets.id from users join wallets on owner_id = users.id where phone = keys.phone)
    )
    where display_name is not null
  `.execute(database);
  return matchRowsToKeys(rows, keys);
});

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
