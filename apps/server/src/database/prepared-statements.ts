import { type RawBuilder, sql } from 'kysely';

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

/** Returns a name only for the statements of `preparedSql`. pg prepares those that have one. */
export function getStatementName(text: string): string | undefined {
  if (text.startsWith(PREPARED_MARKER) && !statementNames.has(text)) {
    statementNames.set(text, `statement_${statementNames.size}`);
  }
  return statementNames.get(text);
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
  const arrays = columns.map((column) => {
    const values = rows.map((row) => row[column] ?? null);
    // `unnest` pads a shorter array with nulls, so a column without values need not be serialized.
    const hasValue = values.some((value) => value !== null);
    return sql`${hasValue ? values : []}::${sql.raw(columnTypes[column])}[]`;
  });
  return sql`
    insert into ${sql.table(table)} (${sql.join(columns.map((column) => sql.id(column)))})
    select * from unnest(${sql.join(arrays)})
  `;
}
