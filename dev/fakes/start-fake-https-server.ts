import { generateToken } from '@wallet/server/crypto/secrets.ts';
import type { HttpsClientConfig } from '@wallet/server/gateways/https-json-client.ts';
import type { Server } from '@wallet/server/http/server.ts';
import Fastify, { type FastifyReply, type FastifyRequest } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { OrderOutcome } from './order-outcomes.ts';
import { generateTlsCertificate } from './tls-certificate.ts';
import { createReliableTransport, type Transport } from './transport.ts';

export interface FakeHttpsServer {
  /** What a production adapter needs to reach this server. */
  clientConfig: HttpsClientConfig;
  /** While false, every request gets 503. */
  isAvailable: boolean;
  transport: Transport;
  stop: () => Promise<void>;
}

/** Closes the connection with no response, if `outcome` calls for that. */
export function applyConnectionOutcome(reply: FastifyReply, outcome: OrderOutcome | undefined): void {
  if (outcome === 'dropRequest' || outcome === 'dropResponse') {
    reply.hijack();
    reply.request.socket.destroy();
  }
}

function getCallName({ method, routeOptions }: FastifyRequest): string {
  return `${method} ${routeOptions.url}`;
}

/** Starts a JSON server on a free loopback port, with a new certificate and a new API key. */
export async function startFakeHttpsServer(registerRoutes: (server: Server) => void): Promise<FakeHttpsServer> {
  const certificate = await generateTlsCertificate();
  const apiKey = generateToken();
  const server: Server = Fastify({
    https: certificate,
    forceCloseConnections: true,
  }).withTypeProvider<ZodTypeProvider>();
  server.setValidatorCompiler(validatorCompiler);
  server.addHook('onRequest', async (request, reply) => {
    if (request.headers.authorization !== `Bearer ${apiKey}`) {
      await reply.status(401).send({});
    } else if (!fakeServer.isAvailable) {
      await reply.status(503).send({});
    }
  });
  const transport = createReliableTransport();
  server.addHook('preHandler', async (request, reply) => {
    if (!(await transport.transmitMessage(getCallName(request), 'request'))) {
      applyConnectionOutcome(reply, 'dropRequest');
    }
  });
  server.addHook('onSend', async (request) => {
    if (!(await transport.transmitMessage(getCallName(request), 'response'))) {
      request.socket.destroy();
    }
  });
  registerRoutes(server);

  const baseUrl = await server.listen({ host: '127.0.0.1', port: 0 });
  const fakeServer: FakeHttpsServer = {
    clientConfig: { baseUrl, apiKey, certificateAuthority: certificate.cert },
    isAvailable: true,
    transport,
    stop: () => server.close(),
  };
  return fakeServer;
}
