import type { StatementQuery } from '@wallet/api';
import { type Balances, CURRENCIES, type Currency, TRANSACTION_TYPES } from '@wallet/domain';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/create-database.ts';
import { getWalletAccount } from '../../ledger/accounts.ts';
import { selectBalanceChange } from '../../ledger/balance-change.ts';
import type { TransactionRow } from '../../ledger/transactions.ts';
import { selectHistory } from '../transactions/index.ts';

const BATCH_ROW_COUNT = 500;

export interface StatementRow extends TransactionRow {
  changeCents: number;
  changeSats: number;
  terminalName: string | null;
  cashierName: string | null;
}

/** Returns the ledger's balances less every change since `from`, read in one snapshot. */
export async function getOpeningBalances(
  database: Database,
  walletId: string,
  { from }: StatementQuery,
): Promise<Balances> {
  if (!from) {
    return { usdCents: 0, btcSats: 0 };
  }
  const selectBalance = (currency: Currency): RawBuilder<number> => sql`
    (select balance from accounts where id = ${getWalletAccount(walletId, currency).id})
      - coalesce(sum(${selectBalanceChange(currency)}), 0)::bigint`;

  // Listing every type and currency lets the history index apply the bound on `createdAt`.
  return database
    .selectFrom('transactions as history')
    .select([selectBalance('USD').as('usdCents'), selectBalance('BTC').as('btcSats')])
    .where('walletId', '=', walletId)
    .where('type', 'in', TRANSACTION_TYPES)
    .where('currency', 'in', CURRENCIES)
    .where('createdAt', '>=', new Date(from))
    .executeTakeFirstOrThrow();
}

/** Yields the range's rows in batches, oldest first. No connection is held between batches, however slow the reader. */
export async function* readStatementRows(
  database: Database,
  walletId: string,
  { from, to }: StatementQuery,
): AsyncGenerator<StatementRow[]> {
  let cursor: string | undefined;
  do {
    const { rows } = await sql<StatementRow>`
      select history.*, ${selectBalanceChange('USD')} as change_cents, ${selectBalanceChange('BTC')} as change_sats, seller.*
      from (${selectHistory(walletId, { from, to, cursor }, BATCH_ROW_COUNT, 'asc')}) as history
      left join lateral (
        select terminals.name as terminal_name, charges.cashier_name
        from charges left join terminals on terminals.id = charges.terminal_id
        where charges.id = case history.type
          when 'charge' then (select id from sales where transaction_id = history.id)
          when 'refund' then (select sale_id from refunds where id = history.id)
        end
        limit 1
      ) as seller on true
      order by history.created_at, history.sequence_number
    `.execute(database);
    yield rows;
    cursor = rows.at(BATCH_ROW_COUNT - 1)?.id;
  } while (cursor);
}
