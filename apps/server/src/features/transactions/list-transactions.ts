import type { Page, Transaction, TransactionQuery } from '@wallet/api';
import type { Session } from '../../auth/sessions.ts';
import { selectWallet } from '../../auth/wallet-access.ts';
import type { Context } from '../../context.ts';
import { toTransaction } from '../../ledger/transactions.ts';
import { queryHistory } from './query-history.ts';

const DEFAULT_PAGE_SIZE = 30;

export async function listTransactions(
  { database }: Context,
  session: Session,
  query: TransactionQuery,
): Promise<Page<Transaction>> {
  const walletId = await selectWallet(database, session, query);
  const pageSize = query.limit ?? DEFAULT_PAGE_SIZE;
  // The extra row shows whether another page exists.
  const rows = await queryHistory(database, walletId, query, pageSize + 1);
  const items = rows.slice(0, pageSize).map(toTransaction);
  return { items, nextCursor: rows.length > pageSize ? (items.at(-1)?.id ?? null) : null };
}
