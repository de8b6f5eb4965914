import {
  conversionRequestSchema,
  fixedOutputQuoteRequestSchema,
  quoteRequestSchema,
  quoteSchema,
  transactionSchema,
} from '@wallet/api/schemas';
import { getSession } from '../../auth/access-control.ts';
import type { Context } from '../../context.ts';
import type { Server } from '../../http/server.ts';
import { createConversion } from './create-conversion.ts';
import { createQuote } from './create-quote.ts';

export function registerConversionRoutes(server: Server, context: Context): void {
  server.post('/quotes', {
    config: { roles: ['user'] },
    schema: { summary: 'Lock a rate for 30 seconds', body: quoteRequestSchema, response: { 200: quoteSchema } },
    handler: (request) => createQuote(context, getSession(request), request.body),
  });

  server.post('/quotes/fixed-output', {
    config: { roles: ['user'] },
    schema: {
      summary: 'Lock a rate for an exact output',
      body: fixedOutputQuoteRequestSchema,
      response: { 200: quoteSchema },
    },
    handler: (request) => createQuote(context, getSession(request), request.body),
  });

  server.post('/conversions', {
    config: { roles: ['user'] },
    schema: { summary: 'Convert at a quote', body: conversionRequestSchema, response: { 200: transactionSchema } },
    handler: (request) => createConversion(context, getSession(request), request.body),
  });
}
