import { afterEach } from 'vitest';
import { createTreasuryApi } from './reconciliation.ts';
import { testContext } from './test-server.ts';

export const PAUSE_REASON = { es: 'Volvemos a las 3.', en: 'Back at 3.' };

afterEach(() => testContext.database.deleteFrom('pauses').execute());

export async function pauseFeature(feature, reason = PAUSE_REASON) {
  return (await createTreasuryApi()).pauseFeature(feature, { reason });
}

export async function resumeFeature(feature, request) {
  return (await createTreasuryApi()).resumeFeature(feature, request);
}
