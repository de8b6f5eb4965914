import { statementQuerySchema } from '@wallet/api/schemas';
import { getSession } from '../../auth/access-control.ts';
import type { Context } from '../../context.ts';
import { getRequestLanguage } from '../../http/request-language.ts';
import type { Server } from '../../http/server.ts';
import { createStatement } from './create-statement.ts';

export function registerStatementRoutes(server: Server, context: Context): void {
  server.get('/statement', {
    config: { roles: ['user'] },
    schema: { summary: 'Download a CSV statement', querystring: statementQuerySchema },
    handler: async (request, reply) => {
      const stream = await createStatement(context, getSession(request), request.query, getRequestLanguage(request));
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', 'attachment; filename="statement.csv"')
        .send(stream);
    },
  });
}
