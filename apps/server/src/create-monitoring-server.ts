import accepts from '@fastify/accepts';
import Fastify, { type FastifyBaseLogger } from 'fastify';
import { serializerCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Context } from './context.ts';
import type { ServerOptions } from './create-server.ts';
import { registerHealthRoutes } from './features/health/index.ts';
import { registerMetricsRoutes } from './features/metrics/index.ts';
import { registerErrorHandlers } from './http/error-handlers.ts';
import { QuietLogController } from './http/request-log.ts';
import type { Server } from './http/server.ts';

/** Builds the server for metrics and health checks. It has no authentication, so it gets a private port. */
export async function createMonitoringServer(
  context: Context,
  { metricsRegistry, shutdownSignal }: Required<ServerOptions>,
): Promise<Server> {
  const logger: FastifyBaseLogger = context.logger;
  const server: Server = Fastify({
    loggerInstance: logger,
    logController: new QuietLogController(),
    forceCloseConnections: true,
  }).withTypeProvider<ZodTypeProvider>();

  server.setSerializerCompiler(serializerCompiler);
  await server.register(accepts);
  registerErrorHandlers(server);
  registerHealthRoutes(server, context, shutdownSignal);
  registerMetricsRoutes(server, context, metricsRegistry);
  return server;
}
