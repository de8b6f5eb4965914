import { Registry } from 'prom-client';
import type { Context } from '../../context.ts';
import type { Server } from '../../http/server.ts';
import { readLedgerMetrics } from './ledger-metrics.ts';

/** For the monitoring server only. `processRegistry` has the metrics that this process keeps in memory. */
export function registerMetricsRoutes(server: Server, context: Context, processRegistry: Registry): void {
  server.get('/metrics', async (_request, reply) => {
    const registry = Registry.merge([processRegistry, await readLedgerMetrics(context)]);
    return reply.type(registry.contentType).send(await registry.metrics());
  });
}
