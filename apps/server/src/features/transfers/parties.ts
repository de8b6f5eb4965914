import type { InternalDestination } from '@wallet/domain';
import type { NotNull, SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/create-database.ts';
import type { Tables } from '../../database/tables/index.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Party } from '../../ledger/record-transfer.ts';

/** Selects the wallets that can send and receive in-app payments. */
export function selectParties(database: Database): SelectQueryBuilder<Tables, 'wallets', Party> {
  return database
    .selectFrom('wallets')
    .select(['id as walletId', 'username', 'displayName'])
    .where('displayName', 'is not', null)
    .$narrowType<{ displayName: NotNull }>();
}

export function getSender(database: Database, walletId: string): Promise<Party> {
  return selectParties(database).where('id', '=', walletId).executeTakeFirstOrThrow();
}

/** Returns the wallet at `destination`. An unknown recipient and an unapproved one get the same error. */
export async function getRecipient(
  database: Database,
  senderWalletId: string,
  destination: InternalDestination,
): Promise<Party> {
  const recipient = await selectParties(database)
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
  if (!recipient) {
    throw new ApiError('recipient_not_found', `no approved wallet matches the destination of type=${destination.type}`);
  }
  if (recipient.walletId === senderWalletId) {
    throw new ApiError('self_transfer', `walletId=${senderWalletId} is both sender and recipient`);
  }
  return recipient;
}
