import { randomUUID } from 'node:crypto';
import accepts from '@fastify/accepts';
import Fastify, { type FastifyBaseLogger } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { Registry } from 'prom-client';
import { registerAccessControl } from './auth/access-control.ts';
import type { Context } from './context.ts';
import { registerAccountRoutes } from './features/account/index.ts';
import { registerAtmMachineRoutes, registerAtmRoutes } from './features/atms/index.ts';
import { registerBankRoutes } from './features/banks/index.ts';
import { registerBitcoinRoutes } from './features/bitcoin/index.ts';
import { registerBusinessRoutes } from './features/businesses/index.ts';
import { registerChargeRoutes } from './features/charges/index.ts';
import { registerConversionRoutes } from './features/conversions/index.ts';
import { registerDeletionRoutes } from './features/deletion/index.ts';
import { registerDeviceRoutes } from './features/devices/index.ts';
import { registerWithdrawalLimitRoutes } from './features/dollar-transfers/index.ts';
import { registerHealthRoutes } from './features/health/index.ts';
import { registerInvoiceRoutes } from './features/invoices/index.ts';
import { registerKycRoutes } from './features/kyc/index.ts';
import { registerLightningAddressRoutes } from './features/lightning-addresses/index.ts';
import { registerRequestMetrics } from './features/metrics/index.ts';
import { registerRateRoutes } from './features/rates/index.ts';
import { registerRecoveryRoutes } from './features/recovery/index.ts';
import { registerRefundRoutes } from './features/refunds/index.ts';
import { registerSalesRoutes } from './features/sales/index.ts';
import { registerSignInRoutes } from './features/sign-in/index.ts';
import { registerStatementRoutes } from './features/statements/index.ts';
import { registerTaxRoutes } from './features/taxes/index.ts';
import { registerTerminalRoutes } from './features/terminals/index.ts';
import { registerTransactionRoutes } from './features/transactions/index.ts';
import { registerTransferRoutes } from './features/transfers/index.ts';
import { registerTreasuryRoutes } from './features/treasury/index.ts';
import { registerUserRoutes } from './features/users/index.ts';
import { registerWalletRoutes } from './features/wallets/index.ts';
import { registerAdmissionControl } from './http/admission-control.ts';
import { registerErrorHandlers } from './http/error-handlers.ts';
import { registerOpenApi } from './http/openapi.ts';
import { QuietLogController, registerRequestLog } from './http/request-log.ts';
import { registerDenialCounts, registerRequestRateLimit } from './http/request-rate-limit.ts';
import { registerResponseHeaders } from './http/response-headers.ts';
import type { Server } from './http/server.ts';
import { registerUploadLimits } from './http/upload-limits.ts';
import { registerConsole } from './register-console.ts';

const BODY_LIMIT_BYTES = 64 * 1024;
const MAX_CONNECTION_COUNT = 10_000;
/** For a connection with a request in progress that sends and receives nothing. */
const INACTIVITY_TIMEOUT_MS = 60_000;
/** For receiving a whole request. It exceeds the duration that an upload may have. */
const REQUEST_TIMEOUT_MS = 150_000;

export interface ServerOptions {
  /** Receives the request metrics. */
  metricsRegistry?: Registry;
  /** Once it is aborted, the readiness check fails while the other routes still work. */
  shutdownSignal?: AbortSignal;
}

function registerRoutes(server: Server, context: Context): void {
  registerAccountRoutes(server, context);
  registerAtmMachineRoutes(server, context);
  registerAtmRoutes(server, context);
  registerBankRoutes(server, context);
  registerBusinessRoutes(server, context);
  registerChargeRoutes(server, context);
  registerConversionRoutes(server, context);
  registerDeletionRoutes(server, context);
  registerDeviceRoutes(server, context);
  registerBitcoinRoutes(server, context);
  registerInvoiceRoutes(server, context);
  registerKycRoutes(server, context);
  registerLightningAddressRoutes(server, context);
  registerRateRoutes(server, context);
  registerRecoveryRoutes(server, context);
  registerRefundRoutes(server, context);
  registerSalesRoutes(server, context);
  registerSignInRoutes(server, context);
  registerStatementRoutes(server, context);
  registerTaxRoutes(server, context);
  registerTerminalRoutes(server, context);
  registerTransactionRoutes(server, context);
  registerTransferRoutes(server, context);
  registerTreasuryRoutes(server, context);
  registerUserRoutes(server, context);
  registerWalletRoutes(server, context);
  registerWithdrawalLimitRoutes(server, context);
}

/** Builds the HTTP API. The caller starts it with `listen`. */
export async function createServer(
  context: Context,
  { metricsRegistry = new Registry(), shutdownSignal }: ServerOptions = {},
): Promise<Server> {
  const logger: FastifyBaseLogger = context.logger;
  const server: Server = Fastify({
    https: context.config.tls,
    loggerInstance: logger,
    logController: new QuietLogController({ requestIdLogLabel: 'requestId' }),
    genReqId: () => randomUUID(),
    trustProxy: context.config.trustedProxies,
    bodyLimit: BODY_LIMIT_BYTES,
    connectionTimeout: INACTIVITY_TIMEOUT_MS,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // A request on an open connection is served during a shutdown. Fastify's own 503 lacks the API's error format.
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();
  server.server.maxConnections = MAX_CONNECTION_COUNT;

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  await server.register(accepts);
  registerErrorHandlers(server);

  // Hooks of one kind run in the order of these calls.
  registerAccessControl(server, context);
  const isThrottled = registerDenialCounts(server, context);
  const requestCounts = registerAdmissionControl(server, isThrottled);
  registerRequestRateLimit(server, context);
  registerUploadLimits(server);
  registerResponseHeaders(server, context.clock);
  registerRequestLog(server);
  registerRequestMetrics(server, metricsRegistry, requestCounts);

  await registerOpenApi(server);
  registerHealthRoutes(server, context, shutdownSignal);
  registerRoutes(server, context);
  await registerConsole(server, context);
  return server;
}
