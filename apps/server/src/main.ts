import path from 'node:path';
import { setTimeout as waitFor } from 'node:timers/promises';
import closeWithGrace from 'close-with-grace';
import { collectDefaultMetrics, Registry } from 'prom-client';
import { parseEnvironment } from './config/environment.ts';
import { createMonitoringServer } from './create-monitoring-server.ts';
import { createServer } from './create-server.ts';
import { createWorker } from './create-worker.ts';
import { assertDatabaseReachable } from './database/assert-database-reachable.ts';
import { migrateDatabase } from './database/migrate-database.ts';
import { exitWithError } from './exit-with-error.ts';
import { detectRestore } from './features/pauses/index.ts';
import { serveConsoleApp } from './http/console-app.ts';
import type { Server } from './http/server.ts';
import { closeContext, createProductionContext } from './production-context.ts';

const CONSOLE_DIRECTORY = path.join(import.meta.dirname, '../../admin/dist');

const result = parseEnvironment(process.env);
if ('errors' in result) {
  exitWithError(['Invalid configuration; see docs/configuration.md.', ...result.errors].join('\n  '));
}
const { environment } = result;
const context = createProductionContext(environment);
const shutdownController = new AbortController();
const serverOptions = { metricsRegistry: new Registry(), shutdownSignal: shutdownController.signal };

async function startApi(): Promise<Server> {
  // The API pays out cash by itself, so it cannot wait for a worker in another process to detect a restore.
  await detectRestore(context, { isStartup: true });
  const server = await createServer(context, serverOptions);
  await server.register(serveConsoleApp, { directory: CONSOLE_DIRECTORY });
  await server.listen({ host: environment.HOST, port: environment.PORT });
  return server;
}

async function startMonitoring(port: number): Promise<Server> {
  collectDefaultMetrics({ register: serverOptions.metricsRegistry });
  const server = await createMonitoringServer(context, serverOptions);
  const listenTextResolver = (address: string): string => `Monitoring listening at ${address}`;
  await server.listen({ host: environment.MONITORING_HOST, port, listenTextResolver });
  return server;
}

await assertDatabaseReachable(environment.DATABASE_URL);
await migrateDatabase(environment.DATABASE_URL, context.logger);
const worker = environment.PROCESS_ROLE === 'api' ? null : await createWorker(context);
const api = environment.PROCESS_ROLE === 'worker' ? null : await startApi();
const monitoring =
  environment.MONITORING_PORT === undefined ? null : await startMonitoring(environment.MONITORING_PORT);

async function stopApi(): Promise<void> {
  if (api) {
    // A load balancer keeps sending requests until it has seen the readiness check fail.
    await waitFor(environment.SHUTDOWN_DELAY_SECONDS * 1000);
    await api.close();
  }
}

const shutdownTimeoutMs = (environment.SHUTDOWN_DELAY_SECONDS + environment.SHUTDOWN_TIMEOUT_SECONDS) * 1000;
closeWithGrace({ delay: shutdownTimeoutMs, logger: context.logger }, async ({ signal, err }) => {
  context.logger[err ? 'fatal' : 'info']({ signal, err }, 'shutting down');
  shutdownController.abort();
  await Promise.all([stopApi(), worker?.stop()]);
  await monitoring?.close();
  await closeContext(context);
});
