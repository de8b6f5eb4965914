import type { Page, Transaction, TransactionQuery } from '@wallet/api';
import type { Session } from '../../auth/sessions.ts';
import { selectWallet } from '../../auth/wallet-access.ts';
import type { Context } from '../../context.ts';
import { buildPage, DEFAULT_PAGE_SIZE } from '../../http/build-page.ts';
import { toTransaction } from '../../ledger/transactions.ts';
import { flagBusinessCounterparties } from './flag-business-counterparties.ts';
import { queryHistory } from './query-history.ts';
import { searchHistory } from './search-history.ts';

export async function listTransactions(
  { database }: Context,
  session: Session,
  query: TransactionQuery,
): Promise<Page<Transaction>> {
  const walletId = await selectWallet(database, session, query);
  const pageSize = query.limit ?? DEFAULT_PAGE_SIZE;
  const readRows = query.search ? searchHistory : queryHistory;
  const rows = await readRows(database, walletId, query, pageSize + 1);
  return buildPage(await flagBusinessCounterparties(database, rows.map(toTransaction)), pageSize);
}
