import { emptyResponseSchema } from '@wallet/api/schemas';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import type { Server } from '../../http/server.ts';

export function registerHealthRoutes(server: Server, { database }: Context): void {
  server.get('/health', {
    config: { roles: 'public' },
    schema: { summary: 'Check that the server can reach its database', response: { 200: emptyResponseSchema } },
    handler: async () => {
      await sql`select 1`.execute(database);
      return {};
    },
  });
}
