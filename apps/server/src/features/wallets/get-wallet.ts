import type { Wallet, WalletSelector } from '@wallet/api';
import type { Session } from '../../auth/sessions.ts';
import { selectWallet } from '../../auth/wallet-access.ts';
import type { Context } from '../../context.ts';
import { getWalletBalances } from '../../ledger/accounts.ts';

export async function getWallet({ database }: Context, session: Session, selector: WalletSelector): Promise<Wallet> {
  const walletId = await selectWallet(database, session, selector);
  const wallet = await database
    .selectFrom('wallets')
    .select(['id', 'ownerType', 'ownerId'])
    .select((builder) =>
      builder
        .selectFrom('transactions')
        .select(({ fn }) => fn.max('updatedAt').as('updatedAt'))
        .where('walletId', '=', walletId)
        .as('lastActivityAt'),
    )
    .where('id', '=', walletId)
    .executeTakeFirstOrThrow();
  const balances = await getWalletBalances(database, walletId);
  return { ...wallet, ...balances, lastActivityAt: wallet.lastActivityAt?.toISOString() ?? null };
}
