import type { FastifyInstance } from 'fastify';
import { LNURL_STEPS } from './behaviors.ts';
import type { WithdrawLink } from './links.ts';

type Query = Record<string, string | undefined>;

export interface LinkRequest<Link> {
  link: Link;
  name: string;
  host: string;
  callback: string;
  query: Query;
}

type StepHandlers<Link> = Record<WithdrawLink['failingStep'], (request: LinkRequest<Link>) => object>;

/** Serves both steps of each of `links` below `path`, and applies the link's behavior to its failing step. */
export function registerLinkRoutes<Link extends WithdrawLink>(
  server: FastifyInstance,
  path: string,
  links: Map<string, Link>,
  handlers: StepHandlers<Link>,
): void {
  for (const step of LNURL_STEPS) {
    const route = step === 'request' ? `${path}:name` : `${path}:name/callback`;
    server.get<{ Params: { name: string }; Querystring: Query }>(route, async (request, reply) => {
      const { host, query, params } = request;
      const link = links.get(params.name);
      if (!link) {
        throw new Error('This account does not exist.');
      }
      switch (link.failingStep === step ? link.behavior : 'normal') {
        case 'slow':
          return reply.hijack();
        case 'unreachable':
          request.socket.destroy();
          return reply.hijack();
        case 'malformed':
          return reply.type('text/html').send('<h1>Under maintenance</h1>');
        case 'error':
          throw new Error('This account is temporarily unavailable.');
        case 'normal':
        case 'wrongAmount':
          return handlers[step]({
            ...params,
            link,
            host,
            query,
            callback: `http://${host}${path}${params.name}/callback`,
          });
      }
    });
  }
}
