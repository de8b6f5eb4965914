import type { Clock } from '@wallet/server/clock.ts';
import type { Database } from '@wallet/server/database/create-database.ts';
import type { StateStore } from '../database/state-store.ts';

/** What a fake outside service receives at its start. */
export interface FakeDependencies {
  clock: Clock;
  /** For state that is too large for `stateStore`. Its tables belong in the schema `dev`. */
  database: Database;
  stateStore: StateStore;
}
