import type { InternalDestination } from '@wallet/domain';
import type { Database } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { findParty, type WalletParty } from '../wallets/index.ts';

/** Returns the wallet at `destination`. An unknown recipient and an unapproved one get the same error. */
export async function getRecipient(
  database: Database,
  senderWalletId: string,
  destination: InternalDestination,
): Promise<WalletParty> {
  const recipient = await findParty(database, destination);
  if (!recipient) {
    throw new ApiError('recipient_not_found', `no approved wallet matches the destination of type=${destination.type}`);
  }
  if (recipient.walletId === senderWalletId) {
    throw new ApiError('self_transfer', `walletId=${senderWalletId} is both sender and recipient`);
  }
  return recipient;
}
