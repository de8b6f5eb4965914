import { emptyResponseSchema } from '@wallet/api/schemas';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { batchReads } from '../../database/batching.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Server } from '../../http/server.ts';

/** The health routes are public and unlimited, so concurrent checks share a query. */
const isStandby = batchReads(async (database, checks: readonly 'readiness'[]) => {
  const { isInRecovery } = await database
    .selectNoFrom(sql<boolean>`pg_is_in_recovery()`.as('isInRecovery'))
    .executeTakeFirstOrThrow();
  return checks.map(() => isInRecovery);
});

async function assertReady({ database }: Context, shutdownSignal?: AbortSignal): Promise<void> {
  if (shutdownSignal?.aborted) {
    throw new ApiError('service_unavailable', 'the process is shutting down');
  }
  if (await isStandby(database, 'readiness')) {
    throw new ApiError('service_unavailable', 'the database is a standby');
  }
}

export function registerHealthRoutes(server: Server, context: Context, shutdownSignal?: AbortSignal): void {
  server.get('/health/live', {
    config: { roles: 'public' },
    schema: { summary: 'Check that the process responds', response: { 200: emptyResponseSchema } },
    handler: () => ({}),
  });

  for (const url of ['/health', '/health/ready']) {
    server.get(url, {
      config: { roles: 'public' },
      schema: { summary: 'Check that the process can take requests', response: { 200: emptyResponseSchema } },
      handler: async () => {
        await assertReady(context, shutdownSignal);
        return {};
      },
    });
  }
}
