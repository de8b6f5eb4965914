import { getErrorStatus } from '@wallet/api';
import { ApiError } from '@wallet/server/http/api-error.ts';
import type { Server } from '@wallet/server/http/server.ts';
import Fastify, { type FastifyBaseLogger, type FastifyError } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { DevContext } from '../dev-context.ts';
import { registerAtmRoutes } from './routes/atms.ts';
import { registerBankRoutes } from './routes/bank.ts';
import { registerBusinessRoutes } from './routes/businesses.ts';
import { registerChainRoutes } from './routes/chain.ts';
import { registerClockRoutes } from './routes/clock.ts';
import { registerDeletionRoutes } from './routes/deletions.ts';
import { registerLightningRoutes } from './routes/lightning.ts';
import { registerLnurlRoutes } from './routes/lnurl.ts';
import { registerMessageRoutes } from './routes/messages.ts';
import { registerNodeRoutes } from './routes/node.ts';
import { registerOperatorRoutes } from './routes/operators.ts';
import { registerPageRoutes } from './routes/page.ts';
import { registerPauseRoutes } from './routes/pauses.ts';
import { registerPushRoutes } from './routes/pushes.ts';
import { registerRateRoutes } from './routes/rate.ts';
import { registerReviewRoutes } from './routes/reviews.ts';
import { registerTaxRoutes } from './routes/taxes.ts';
import { registerUserRoutes } from './routes/users.ts';

/** Builds the HTTP API and web page that control the fakes. It has no authentication, so it listens on loopback only. */
export function createSimulator(context: DevContext): Server {
  const logger: FastifyBaseLogger = context.logger;
  const simulator = Fastify({
    loggerInstance: logger,
    forceCloseConnections: true,
  }).withTypeProvider<ZodTypeProvider>();
  simulator.setValidatorCompiler(validatorCompiler);
  simulator.setErrorHandler<FastifyError | ApiError>((error, _request, reply) => {
    const status = error instanceof ApiError ? getErrorStatus(error.code) : (error.statusCode ?? 500);
    return reply.status(status).send({ code: error.code, message: error.message });
  });

  registerAtmRoutes(simulator, context);
  registerBankRoutes(simulator, context);
  registerBusinessRoutes(simulator, context);
  registerChainRoutes(simulator, context);
  registerClockRoutes(simulator, context);
  registerDeletionRoutes(simulator, context);
  registerLightningRoutes(simulator, context);
  registerLnurlRoutes(simulator, context);
  registerMessageRoutes(simulator, context);
  registerNodeRoutes(simulator, context);
  registerOperatorRoutes(simulator, context);
  registerPageRoutes(simulator);
  registerPauseRoutes(simulator, context);
  registerPushRoutes(simulator, context);
  registerRateRoutes(simulator, context);
  registerReviewRoutes(simulator, context);
  registerTaxRoutes(simulator, context);
  registerUserRoutes(simulator, context);
  return simulator;
}
