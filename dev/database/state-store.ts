import type { Database } from '@wallet/server/database/create-database.ts';
import { sql } from 'kysely';

/** JSON values that let the fakes survive a restart. They live in their own schema, apart from the product's tables. */
export interface StateStore {
  isPersistent: boolean;
  loadState: <State>(key: string, initialState: State) => Promise<State>;
  saveState: (key: string, state: unknown) => Promise<void>;
}

/** Stores nothing, for fakes that live as long as their database. */
export const NULL_STATE_STORE: StateStore = {
  isPersistent: false,
  loadState: (_key, initialState) => Promise.resolve(initialState),
  saveState: () => Promise.resolve(),
};

export async function createStateStore(database: Database): Promise<StateStore> {
  await sql`
    create schema if not exists dev;
    create table if not exists dev.state (key text primary key, value jsonb not null);
  `.execute(database);

  return {
    isPersistent: true,
    async loadState<State>(key: string, initialState: State) {
      const { rows } = await sql<{ value: State }>`select value from dev.state where key = ${key}`.execute(database);
      return rows[0] ? rows[0].value : initialState;
    },
    async saveState(key, state) {
      await sql`
        insert into dev.state values (${key}, ${JSON.stringify(state)})
        on conflict (key) do update set value = excluded.value
      `.execute(database);
    },
  };
}
