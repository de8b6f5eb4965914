import type { ErrorBody } from '@wallet/api';
import {
  lnurlCallbackQuerySchema,
  lnurlInvoiceSchema,
  lnurlParamsSchema,
  lnurlPayRequestSchema,
} from '@wallet/api/schemas';
import { LIGHTNING_ADDRESS_PATH } from '@wallet/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../../context.ts';
import { getIpSubject } from '../../http/rate-limit.ts';
import type { Server } from '../../http/server.ts';
import { createAddressInvoice, getPayRequest } from './pay-requests.ts';

/** LUD-01: a wallet on any web origin can read the response, and recognizes an error by its body alone. */
function formatLnurlResponse(_request: FastifyRequest, reply: FastifyReply, body: unknown): Promise<unknown> {
  reply.header('access-control-allow-origin', '*');
  if (reply.statusCode === 200) {
    return Promise.resolve(body);
  }
  const error = body as ErrorBody;
  return Promise.resolve({ ...error, status: 'ERROR', reason: error.message });
}

export function registerLightningAddressRoutes(server: Server, context: Context): void {
  server.get(`${LIGHTNING_ADDRESS_PATH}:name`, {
    config: { roles: 'public' },
    schema: {
      summary: 'Get the LNURL-pay request of a Lightning address',
      params: lnurlParamsSchema,
      response: { 200: lnurlPayRequestSchema },
    },
    preSerialization: formatLnurlResponse,
    handler: ({ ip, params }) => getPayRequest(context, { ...params, ipSubject: getIpSubject(ip) }),
  });

  server.get(`${LIGHTNING_ADDRESS_PATH}:name/callback`, {
    config: { roles: 'public' },
    schema: {
      summary: 'Create an invoice that pays a Lightning address',
      params: lnurlParamsSchema,
      querystring: lnurlCallbackQuerySchema,
      response: { 200: lnurlInvoiceSchema },
    },
    preSerialization: formatLnurlResponse,
    handler: ({ ip, params, query }) =>
      createAddressInvoice(context, { ...params, ipSubject: getIpSubject(ip) }, query),
  });
}
