import { featureParamsSchema, pauseDetailSchema, pauseRequestSchema, resumeRequestSchema } from '@wallet/api/console';
import { buildPageSchema, emptyResponseSchema } from '@wallet/api/schemas';
import { getOperator } from '../../auth/access-control.ts';
import { listPauses } from '../../auth/pauses.ts';
import type { Context } from '../../context.ts';
import type { Server } from '../../http/server.ts';
import { pauseFeature, toPauseDetail } from './pause-feature.ts';
import { resumeFeature } from './resume-feature.ts';

export function registerPauseRoutes(server: Server, context: Context): void {
  const config = { roles: ['treasuryOperator'] } as const;

  server.get('/pauses', {
    config,
    schema: { summary: 'List the paused features', response: { 200: buildPageSchema(pauseDetailSchema) } },
    handler: async () => ({ items: (await listPauses(context.database)).map(toPauseDetail), nextCursor: null }),
  });

  server.put('/pauses/:feature', {
    config,
    schema: {
      summary: 'Pause a rail or conversions',
      params: featureParamsSchema,
      body: pauseRequestSchema,
      response: { 200: pauseDetailSchema },
    },
    handler: (request) => pauseFeature(context, getOperator(request), request.params.feature, request.body),
  });

  server.post('/pauses/:feature/resume', {
    config,
    schema: {
      summary: 'Resume a rail or conversions',
      params: featureParamsSchema,
      body: resumeRequestSchema,
      response: { 200: emptyResponseSchema },
    },
    handler: async (request) => {
      await resumeFeature(context, getOperator(request), request.params.feature, request.body);
      return {};
    },
  });
}
