import accepts from '@fastify/accepts';
import { SERVER_TIME_HEADER } from '@wallet/api';
import Fastify, { type FastifyBaseLogger } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { registerAccessControl } from './auth/access-control.ts';
import type { Context } from './context.ts';
import { registerAccountRoutes } from './features/account/index.ts';
import { registerAtmMachineRoutes, registerAtmRoutes } from './features/atms/index.ts';
import { registerBankRoutes } from './features/banks/index.ts';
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
import { registerErrorHandlers } from './http/error-handlers.ts';
import { registerOpenApi } from './http/openapi.ts';
import type { Server } from './http/server.ts';

const BODY_LIMIT_BYTES = 64 * 1024;

/** Builds the HTTP API. The caller starts it with `listen`. */
export async function createServer(context: Context): Promise<Server> {
  const logger: FastifyBaseLogger = context.logger;
  const server: Server = Fastify({
    https: context.config.tls,
    loggerInstance: logger,
    trustProxy: context.config.trustedProxies,
    bodyLimit: BODY_LIMIT_BYTES,
  }).withTypeProvider<ZodTypeProvider>();

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, context.clock.getNow().toISOString());
    reply.header('cache-control', 'no-store');
    done();
  });
  await server.register(accepts);
  registerErrorHandlers(server);
  registerAccessControl(server, context);
  await registerOpenApi(server);

  registerAccountRoutes(server, context);
  registerAtmMachineRoutes(server, context);
  registerAtmRoutes(server, context);
  registerBankRoutes(server, context);
  registerBusinessRoutes(server, context);
  registerChargeRoutes(server, context);
  registerConversionRoutes(server, context);
  registerDeletionRoutes(server, context);
  registerDeviceRoutes(server, context);
  registerHealthRoutes(server, context);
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
  return server;
}
