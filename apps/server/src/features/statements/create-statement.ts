import { Readable } from 'node:stream';
import type { StatementQuery } from '@wallet/api';
import type { Balances, Language } from '@wallet/domain';
import { type Options, stringify } from 'csv-stringify/sync';
import type { Session } from '../../auth/sessions.ts';
import { selectWallet } from '../../auth/wallet-access.ts';
import type { Context } from '../../context.ts';
import { enforceRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { buildBalanceRecord, buildTransactionRecord, type StatementRecord } from './statement-records.ts';
import { getOpeningBalances, readStatementRows, type StatementRow } from './statement-rows.ts';
import { STATEMENT_TEXTS } from './texts.ts';

const STATEMENT_LIMIT: RateLimit = { name: 'statement', maxRequestCount: 30, windowSeconds: 3600 };
const BUSINESS_COLUMNS = ['terminal', 'cashier'];

interface Statement {
  openingBalances: Balances;
  batches: AsyncIterable<StatementRow[]>;
  isBusiness: boolean;
}

async function* generateCsv(
  { openingBalances, batches, isBusiness }: Statement,
  language: Language,
): AsyncGenerator<string> {
  const texts = STATEMENT_TEXTS[language];
  const columns = Object.entries(texts.headers)
    .filter(([key]) => isBusiness || !BUSINESS_COLUMNS.includes(key))
    .map(([key, header]) => ({ key, header }));
  const options: Options = { columns, record_delimiter: 'windows', quoted_match: /[\r\n]/ };
  const balances = { ...openingBalances };

  // Excel reads the file as UTF-8 only if it has a byte order mark.
  yield stringify([buildBalanceRecord(texts.openingBalance, balances)], { ...options, bom: true, header: true });
  for await (const rows of batches) {
    const records: StatementRecord[] = [];
    for (const row of rows) {
      balances.usdCents += row.changeCents;
      balances.btcSats += row.changeSats;
      records.push(buildTransactionRecord(row, balances, texts));
    }
    yield stringify(records, options);
  }
  yield stringify([buildBalanceRecord(texts.closingBalance, balances)], options);
}

/** Returns a wallet's CSV statement as a stream that reads the next batch only when the client has taken the last. */
export async function createStatement(
  context: Context,
  session: Session,
  query: StatementQuery,
  language: Language,
): Promise<Readable> {
  const { database } = context;
  const walletId = await selectWallet(database, session, query);
  await enforceRateLimit(context, STATEMENT_LIMIT, session.userId);

  const statement = {
    openingBalances: await getOpeningBalances(database, walletId, query),
    batches: readStatementRows(database, walletId, query),
    isBusiness: walletId !== session.personalWalletId,
  };
  return Readable.from(generateCsv(statement, language), { objectMode: false });
}
