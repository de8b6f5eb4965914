import type { Wallet, WalletSelector } from '@wallet/api';
import { type Balances, CURRENCIES, TRANSACTION_TYPES } from '@wallet/domain';
import { listPauses } from '../../auth/pauses.ts';
import type { Session } from '../../auth/sessions.ts';
import { selectWallet } from '../../auth/wallet-access.ts';
import type { Context } from '../../context.ts';
import { batchReads } from '../../database/batching.ts';
import { preparedSql } from '../../database/prepared-statements.ts';
import { getWalletBalances } from '../../ledger/accounts.ts';
import { buildLightningAddress } from './lightning-address.ts';

interface WalletRow extends Pick<Wallet, 'id' | 'ownerType' | 'ownerId' | 'receiveAs' | 'isFrozen'> {
  username: string;
  debt: Balances | null;
  lastActivityAt: Date | null;
}

const getWalletRow = batchReads(async (database, walletIds: readonly string[]) => {
  // The history index has the newest row of each type and currency, and a partial index has the updated rows.
  const { rows } = await preparedSql<WalletRow>`
    select id, owner_type, owner_id, username, receive_as,
      (select true from wallet_freezes where wallet_id = wallets.id limit 1) is not null as is_frozen,
      (
        select json_build_object(
          'usdCents', coalesce(sum(amount) filter (where currency = 'USD'), 0),
          'btcSats', coalesce(sum(amount) filter (where currency = 'BTC'), 0)
        )
        from receivables where wallet_id = wallets.id having count(*) > 0
      ) as debt,
      greatest(
        (select max(updated_at) from transactions where wallet_id = wallets.id and updated_at > created_at),
        (
          select max((
            select max(created_at) from transactions
            where wallet_id = wallets.id and type = types.name and currency = currencies.code
          ))
          from unnest(${TRANSACTION_TYPES}::text[]) as types (name), unnest(${CURRENCIES}::text[]) as currencies (code)
        )
      ) as last_activity_at
    from wallets
    where id = any(${walletIds})
  `.execute(database);
  return walletIds.map((walletId) => rows.find((row) => row.id === walletId) as WalletRow);
});

/** Every open app polls this, so each of its reads is batched. */
export async function getWallet(
  { config, database }: Context,
  session: Session,
  selector: WalletSelector,
): Promise<Wallet> {
  const walletId = await selectWallet(database, session, selector);
  const [{ username, ...wallet }, balances, pauses] = await Promise.all([
    getWalletRow(database, walletId),
    getWalletBalances(database, walletId),
    listPauses(database),
  ]);
  return {
    ...wallet,
    ...balances,
    ...buildLightningAddress(config, username),
    pauses,
    debt: wallet.debt ?? undefined,
    lastActivityAt: wallet.lastActivityAt?.toISOString() ?? null,
  };
}
