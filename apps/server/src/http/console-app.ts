import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import helmet, { type FastifyHelmetOptions } from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply } from 'fastify';

/** The console's `index.html` has this text where the nonce for its generated `<style>` elements belongs. */
const STYLE_NONCE_PLACEHOLDER = 'STYLE_NONCE';

const ROUTE_OPTIONS = { config: { roles: 'public' }, schema: { hide: true } } as const;

const HELMET_OPTIONS: FastifyHelmetOptions = {
  enableCSPNonces: true,
  xFrameOptions: { action: 'deny' },
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      scriptSrc: ["'self'"],
      styleSrc: ["'self'"],
      fontSrc: ["'self'"],
      imgSrc: ["'self'", 'data:'],
      connectSrc: ["'self'"],
      baseUri: ["'none'"],
      formAction: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
};

interface WildcardRoute {
  Params: { '*': string };
}

async function sendPage(reply: FastifyReply, directory: string): Promise<FastifyReply> {
  const pagePath = path.join(directory, 'index.html');
  if (!existsSync(pagePath)) {
    return reply.status(503).send('The operator console is not built. Run `npm run build:console`.');
  }
  const page = await readFile(pagePath, 'utf8');
  return reply.type('text/html; charset=utf-8').send(page.replace(STYLE_NONCE_PLACEHOLDER, reply.cspNonce.style));
}

/** A Fastify plugin that serves the operator console's build output in `directory` at `/console/`. */
export async function serveConsoleApp(server: FastifyInstance, { directory }: { directory: string }): Promise<void> {
  await server.register(helmet, HELMET_OPTIONS);
  await server.register(fastifyStatic, { root: path.join(directory, 'assets'), serve: false, suppressWarning: true });

  server.get<WildcardRoute>(
    '/console/assets/*',
    {
      ...ROUTE_OPTIONS,
      // Replaces the API's `no-store`. An asset's name contains the hash of its content.
      onSend(_request, reply, _payload, done) {
        if (reply.statusCode < 400) {
          reply.header('cache-control', 'public, max-age=31536000, immutable');
        }
        done();
      },
    },
    (request, reply) => reply.sendFile(request.params['*']),
  );

  server.get('/console', ROUTE_OPTIONS, (_request, reply) => reply.redirect('/console/'));

  // The browser resolves the path, so every deep link receives the same page.
  server.get<WildcardRoute>('/console/*', ROUTE_OPTIONS, (request, reply) =>
    request.params['*'].startsWith('api/') ? reply.callNotFound() : sendPage(reply, directory),
  );
}
