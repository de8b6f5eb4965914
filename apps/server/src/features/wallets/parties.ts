import type { Recipient, Wallet } from '@wallet/api';
import type { InternalDestination } from '@wallet/domain';
import type { NotNull, SelectQueryBuilder } from 'kysely';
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

export function getParty(database: Database, walletId: string): Promise<WalletParty> {
  return selectParties(database)
    .where('id', '=', walletId)
    .executeTakeFirstOrThrow(() => new ApiError('recipient_not_found', `walletId=${walletId} accepts no payments`));
}

/** Returns the wallet that receives at `destination`, which can be a former username. */
export function findParty(database: Database, destination: InternalDestination): Promise<WalletParty | undefined> {
  return selectParties(database)
    .where((builder) =>
      destination.type === 'phone'
        ? builder('ownerId', '=', builder.selectFrom('users').select('users.id').where('phone', '=', destination.phone))
        : builder(
            'id',
            '=',
            builder.selectFrom('usernames').select('walletId').where('usernames.username', '=', destination.username),
          ),
    )
    .executeTakeFirst();
}

export function toRecipient(
  { username, displayName, ownerType }: WalletParty,
  { isFirstPayment }: Pick<Recipient, 'isFirstPayment'>,
): Recipient {
  return { username, displayName, isFirstPayment, isBusiness: ownerType === 'business' ? true : undefined };
}
