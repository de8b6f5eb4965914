import type { Wallet, WalletSelector } from '@wallet/api';
import { sql } from 'kysely';
import { listPauses } from '../../auth/pauses.ts';
import type { Session } from '../../auth/sessions.ts';
import { selectWallet } from '../../auth/wallet-access.ts';
import type { Context } from '../../context.ts';
import { getWalletBalances } from '../../ledger/accounts.ts';
import { buildLightningAddress } from './lightning-address.ts';

export async function getWallet(
  { config, database }: Context,
  session: Session,
  selector: WalletSelector,
): Promise<Wallet> {
  const walletId = await selectWallet(database, session, selector);
  const { username, ...wallet } = await database
    .selectFrom('wallets')
    .select(['id', 'ownerType', 'ownerId', 'username', 'receiveAs'])
    .select((builder) =>
      builder
        .selectFrom('transactions')
        .select(({ fn }) => fn.max('updatedAt').as('updatedAt'))
        .where('walletId', '=', walletId)
        .as('lastActivityAt'),
    )
    .select(sql<boolean>`exists (select from wallet_freezes where wallet_id = wallets.id)`.as('isFrozen'))
    .where('id', '=', walletId)
    .executeTakeFirstOrThrow();
  const [balances, pauses] = await Promise.all([getWalletBalances(database, walletId), listPauses(database)]);
  return {
    ...wallet,
    ...balances,
    ...buildLightningAddress(config, username),
    pauses,
    lastActivityAt: wallet.lastActivityAt?.toISOString() ?? null,
  };
}
