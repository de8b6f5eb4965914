import { auditEventSchema, auditQuerySchema } from '@wallet/api/console';
import { buildPageSchema } from '@wallet/api/schemas';
import type { Context } from '../../context.ts';
import type { Server } from '../../http/server.ts';
import { listAuditEvents } from './list-audit-events.ts';

export function registerAuditRoutes(server: Server, context: Context): void {
  server.get('/audit-events', {
    config: { roles: ['administrator'] },
    schema: {
      summary: 'Search the audit log',
      querystring: auditQuerySchema,
      response: { 200: buildPageSchema(auditEventSchema) },
    },
    handler: (request) => listAuditEvents(context.database, request.query),
  });
}
