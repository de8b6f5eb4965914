import { type PostgresPool, type PostgresPoolClient, type RawBuilder, sql } from 'kysely';
import type pg from 'pg';

/** Kysely passes only a statement's text and parameters to the driver, so the text carries this marker. */
const PREPARED_MARKER = '/* prepared */';

const statementNames = new Map<string, string>();

/**
 * `sql` for a statement that most requests run. Each connection parses and plans it once.
 * Its text must be constant. It must list its result columns, because a migration could change those of `*`.
 */
export function preparedSql<Row>(fragments: TemplateStringsArray, ...parameters: unknown[]): RawBuilder<Row> {
  return sql`${sql.raw(PREPARED_MARKER)}${sql(fragments, ...parameters)}`;
}

function getStatementName(text: string): string | undefined {
  if (text.startsWith(PREPARED_MARKER) && !statementNames.has(text)) {
    statementNames.set(text, `statement_${statementNames.size}`);
  }
  return statementNames.get(text);
}

/** Adapts `pool` so that the statements of `preparedSql` have a name, which makes pg prepare them. */
export function enablePreparedStatements(pool: pg.Pool): PostgresPool {
  return {
    options: pool.options,
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      return {
        query: (text: string, values: unknown[]) => client.query({ name: getStatementName(text), text, values }),
        release: (shouldDestroy?: boolean) => client.release(shouldDestroy),
      } as unknown as PostgresPoolClient;
    },
  };
}

/**
 * Builds an insert of `rows` with one array parameter per column, so that its text is the same for any number of rows.
 * `columnTypes` has the PostgreSQL type of each column. An absent value becomes null, not the column's default.
 */
export function buildBulkInsert<Row>(
  table: string,
  columnTypes: Record<keyof Row & string, string>,
  rows: Row[],
): RawBuilder<unknown> {
  const columns = Object.keys(columnTypes) as (keyof Row & string)[];
  const arrays = columns.map((column) => sql`${rows.map((row) => row[column])}::${sql.raw(columnTypes[column])}[]`);
  return sql`
    insert into ${sql.table(table)} (${sql.join(columns.map((column) => sql.id(column)))})
    select * from unnest(${sql.join(arrays)})
  `;
}
