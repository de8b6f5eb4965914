import type { Wallet, WalletUpdate } from '@wallet/api';
import type { Session } from '../../auth/sessions.ts';
import { selectWallet } from '../../auth/wallet-access.ts';
import type { Context } from '../../context.ts';
import { getWallet } from './get-wallet.ts';

export async function updateWallet(context: Context, session: Session, update: WalletUpdate): Promise<Wallet> {
  const walletId = await selectWallet(context.database, session, update);
  await context.database
    .updateTable('wallets')
    .set({ receiveAs: update.receiveAs })
    .where('id', '=', walletId)
    .execute();
  return getWallet(context, session, { walletId });
}
