import {
  refundPreviewRequestSchema,
  refundPreviewSchema,
  refundRequestSchema,
  refundSchema,
} from '@wallet/api/schemas';
import { getSession } from '../../auth/access-control.ts';
import type { Context } from '../../context.ts';
import type { Server } from '../../http/server.ts';
import { createRefund } from './create-refund.ts';
import { previewRefund } from './preview-refund.ts';

export function registerRefundRoutes(server: Server, context: Context): void {
  server.post('/refunds/preview', {
    config: { roles: ['user'] },
    schema: {
      summary: 'Get the amount, fee and quote of a refund',
      body: refundPreviewRequestSchema,
      response: { 200: refundPreviewSchema },
    },
    handler: (request) => previewRefund(context, getSession(request), request.body),
  });

  server.post('/refunds', {
    config: { roles: ['user'] },
    schema: { summary: 'Refund all or part of a sale', body: refundRequestSchema, response: { 200: refundSchema } },
    handler: (request) => createRefund(context, getSession(request), request.body),
  });
}
