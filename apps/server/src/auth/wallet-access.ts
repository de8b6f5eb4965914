import type { WalletSelector } from '@wallet/api';
import type { Database } from '../database/create-database.ts';
import { ApiError } from '../http/api-error.ts';
import type { Session } from './sessions.ts';

/** Returns the id of the selected wallet, by default the personal one. Throws `not_found` for another user's. */
export async function selectWallet(
  database: Database,
  session: Session,
  { walletId }: WalletSelector,
): Promise<string> {
  if (walletId === undefined || walletId === session.personalWalletId) {
    return session.personalWalletId;
  }
  const wallet = await database
    .selectFrom('wallets')
    .select('id')
    .where('id', '=', walletId)
    .where('userId', '=', session.userId)
    .executeTakeFirst();
  if (!wallet) {
    throw new ApiError('not_found', `walletId=${walletId} does not belong to userId=${session.userId}`);
  }
  return wallet.id;
}

/** `selectWallet` for money features, which stay closed until KYC is approved. */
export async function selectApprovedWallet(
  database: Database,
  session: Session,
  selector: WalletSelector,
): Promise<string> {
  if (session.kycStatus !== 'approved') {
    throw new ApiError('kyc_not_approved', `userId=${session.userId} has kycStatus=${session.kycStatus}`);
  }
  return selectWallet(database, session, selector);
}
