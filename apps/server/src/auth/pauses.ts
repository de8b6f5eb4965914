import type { Pause } from '@wallet/api';
import type { PausableFeature } from '@wallet/domain';
import { batchReads } from '../database/batching.ts';
import type { Database } from '../database/create-database.ts';
import type { Tables } from '../database/tables/index.ts';
import { ApiError } from '../http/api-error.ts';

export type PauseRow = Tables['pauses'];

const readPauses = batchReads(async (database, calls: readonly 'all'[]) => {
  const pauses = await database.selectFrom('pauses').selectAll().orderBy('feature').execute();
  return calls.map(() => pauses);
});

/** Returns every current pause. There is at most one for each feature. */
export function listPauses(database: Database): Promise<PauseRow[]> {
  return readPauses(database, 'all');
}

export async function findPause(database: Database, feature: PausableFeature): Promise<PauseRow | undefined> {
  return (await listPauses(database)).find((pause) => pause.feature === feature);
}

function buildPauseError({ feature, reason }: Pause): ApiError {
  const details = { feature, reasonEn: reason.en, reasonEs: reason.es };
  return new ApiError('feature_paused', `feature=${feature} is paused`, details);
}

export async function assertNotPaused(database: Database, feature: PausableFeature): Promise<void> {
  const pause = await findPause(database, feature);
  if (pause) {
    throw buildPauseError(pause);
  }
}
