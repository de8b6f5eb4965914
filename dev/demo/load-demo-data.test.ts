import { systemClock } from '@wallet/server/clock.ts';
import { createLogger } from '@wallet/server/create-logger.ts';
import { findLatestReconciliation, runReconciliation } from '@wallet/server/features/reconciliation/index.ts';
import { afterAll, expect, inject, it } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../database/manage-databases.ts';
import { DEV_CONFIG } from '../dev-config.ts';
import { createDevContext } from '../dev-context.ts';
import { createSimulator } from '../simulator/create-simulator.ts';
import { loadDemoData } from './load-demo-data.ts';

const databaseUrl = await createTemporaryDatabase(inject('templateUrl'));
const context = await createDevContext({
  databaseUrl,
  config: DEV_CONFIG,
  baseClock: systemClock,
  logger: createLogger('silent'),
});
await loadDemoData(context);
const firstReconciliation = await findLatestReconciliation(context.database);

afterAll(async () => {
  await context.close();
  await dropDatabase(databaseUrl);
});

it('leaves the ledger in agreement with the fakes', () => {
  expect(firstReconciliation.status).toBe('matched');
});

it('reports a statement entry from the simulator as a difference', async () => {
  await createSimulator(context).inject({ method: 'POST', url: '/bank/statement-entries', body: { usdCents: -2500 } });

  expect((await runReconciliation(context)).sources).toMatchObject([
    { status: 'matched' },
    { source: 'bank', differenceAmount: -2500 },
    { status: 'matched' },
  ]);
});
