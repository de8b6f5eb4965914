import {
  buildPageSchema,
  recipientLookupRequestSchema,
  recipientSchema,
  transactionSchema,
  transferPreviewRequestSchema,
  transferPreviewSchema,
  transferRequestSchema,
  walletSelectorSchema,
} from '@wallet/api/schemas';
import { getSession } from '../../auth/access-control.ts';
import type { Context } from '../../context.ts';
import type { Server } from '../../http/server.ts';
import { createTransfer } from './create-transfer.ts';
import { listRecentRecipients } from './list-recent-recipients.ts';
import { lookUpRecipient } from './look-up-recipient.ts';
import { previewTransfer } from './preview-transfer.ts';

export function registerTransferRoutes(server: Server, context: Context): void {
  server.post('/recipients/lookup', {
    config: { roles: ['user'] },
    schema: {
      summary: 'Find an in-app recipient',
      body: recipientLookupRequestSchema,
      response: { 200: recipientSchema },
    },
    handler: (request) => lookUpRecipient(context, getSession(request), request.body),
  });

  server.get('/recipients/recent', {
    config: { roles: ['user'] },
    schema: {
      summary: 'List the most recently paid recipients',
      querystring: walletSelectorSchema,
      response: { 200: buildPageSchema(recipientSchema) },
    },
    handler: (request) => listRecentRecipients(context, getSession(request), request.query),
  });

  server.post('/transfers/preview', {
    config: { roles: ['user'] },
    schema: {
      summary: 'Get the rail and fee of a transfer',
      body: transferPreviewRequestSchema,
      response: { 200: transferPreviewSchema },
    },
    handler: (request) => previewTransfer(context, getSession(request), request.body),
  });

  server.post('/transfers', {
    config: { roles: ['user'] },
    schema: { summary: 'Send money', body: transferRequestSchema, response: { 200: transactionSchema } },
    handler: (request) => createTransfer(context, getSession(request), request.body),
  });
}
