import type { Context } from '@wallet/server/context.ts';
import { ApiError } from '@wallet/server/http/api-error.ts';

/** Returns the id of the personal wallet of the approved user with `phone`. */
export async function getWalletId({ database }: Context, phone: string): Promise<string> {
  const wallet = await database
    .selectFrom('wallets')
    .innerJoin('users', 'users.id', 'wallets.ownerId')
    .select('wallets.id')
    .where('phone', '=', phone)
    .where('kycStatus', '=', 'approved')
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `no approved user has phone=${phone}`));
  return wallet.id;
}
