import { sql } from 'kysely';
import { afterAll, expect, it } from 'vitest';
import { testContext } from '../../test/test-server.ts';
import { createDatabase } from './create-database.ts';
import { isDatabaseOutage } from './errors.ts';
import { preparedSql } from './prepared-statements.ts';

const databaseWithTimeout = createDatabase(testContext.databaseUrl, testContext.logger, 500);
afterAll(() => databaseWithTimeout.destroy());

function acquireLock(dbTransaction) {
  return sql`select pg_advisory_xact_lock(1)`.execute(dbTransaction);
}

it('reports an unanswered query as an outage', async () => {
  const error = await testContext.database.transaction().execute(async (dbTransaction) => {
    await acquireLock(dbTransaction);
    return databaseWithTimeout
      .transaction()
      .execute(acquireLock)
      .catch((reason) => reason);
  });

  expect(isDatabaseOutage(error)).toBe(true);
});

it('prepares a statement once per connection', async () => {
  const { rows } = await testContext.database.connection().execute(async (connection) => {
    for (const value of [1, 2]) {
      await preparedSql`select ${value}::integer as sample_value`.execute(connection);
    }
    return sql`select from pg_prepared_statements where statement like '%sample_value'`.execute(connection);
  });

  expect(rows).toHaveLength(1);
});
