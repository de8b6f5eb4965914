import type { Database } from '@wallet/server/database/create-database.ts';
import { type RawBuilder, sql } from 'kysely';
import pLimit from 'p-limit';

export interface PersistentMap<Value> {
  get: (key: string) => Value | undefined;
  listValues: () => Value[];
  /** Takes effect at once. The promise resolves when the change is stored. */
  set: (key: string, value: Value) => Promise<void>;
  delete: (key: string) => Promise<void>;
}

type LoadMap = <Value>(mapName: string) => Promise<PersistentMap<Value>>;

/**
 * The maps are in the ledger's own database, so the two stay consistent across restarts and resets.
 * With no `database`, they are only in memory.
 */
export async function createMapLoader(database: Database | null): Promise<LoadMap> {
  const runSerially = pLimit(1);

  async function executeQuery<Row>(query: RawBuilder<Row>): Promise<Row[]> {
    return database ? (await runSerially(() => query.execute(database))).rows : [];
  }

  await executeQuery(sql`
    create table if not exists dev.lnd_records (map_name text, key text, value jsonb not null, primary key (map_name, key))`);

  return async <Value>(mapName: string): Promise<PersistentMap<Value>> => {
    const rows = await executeQuery<{ key: string; value: Value }>(
      sql`select key, value from dev.lnd_records where map_name = ${mapName}`,
    );
    const values = new Map(rows.map(({ key, value }) => [key, value]));
    return {
      get: (key) => values.get(key),
      listValues: () => [...values.values()],
      async set(key, value) {
        values.set(key, value);
        await executeQuery(sql`
          insert into dev.lnd_records values (${mapName}, ${key}, ${JSON.stringify(value)})
          on conflict (map_name, key) do update set value = excluded.value`);
      },
      async delete(key) {
        values.delete(key);
        await executeQuery(sql`delete from dev.lnd_records where map_name = ${mapName} and key = ${key}`);
      },
    };
  };
}
