import path from 'node:path';
import cors from '@fastify/cors';
import { SERVER_TIME_HEADER } from '@wallet/api';
import { systemClock } from '@wallet/server/clock.ts';
import { createLogger } from '@wallet/server/create-logger.ts';
import { createServer } from '@wallet/server/create-server.ts';
import { createWorker } from '@wallet/server/create-worker.ts';
import { migrateDatabase } from '@wallet/server/database/migrate-database.ts';
import { exitWithError } from '@wallet/server/exit-with-error.ts';
import { serveConsoleApp } from '@wallet/server/http/console-app.ts';
import type { Server } from '@wallet/server/http/server.ts';
import { startInterval } from '@wallet/server/jobs/start-interval.ts';
import pretty from 'pino-pretty';
import { getDatabaseUrl } from './database/database-url.ts';
import { createDatabaseIfAbsent } from './database/manage-databases.ts';
import { loadDemoData } from './demo/load-demo-data.ts';
import { createDemoOperators } from './demo/operators.ts';
import { DEV_CONFIG } from './dev-config.ts';
import { createDevContext, type DevContext } from './dev-context.ts';
import { sendAtmHeartbeats } from './fakes/atm-machines.ts';
import { createSimulator } from './simulator/create-simulator.ts';

const DEFAULT_PORTS = { PORT: 4000, SIMULATOR_PORT: 4001 };
const PRICE_INTERVAL_MS = 30_000;
const REVIEW_INTERVAL_MS = 1000;
const HEARTBEAT_INTERVAL_MS = 60_000;

interface BackendOptions {
  /** LNURLs contain it. */
  lanAddress?: string;
  /** Runs after the demo data has loaded. */
  loadExtraData?: (context: DevContext) => Promise<void>;
}

export interface Backend {
  apiUrl: string;
  simulatorUrl: string;
  databaseUrl: string;
  stop: () => Promise<void>;
}

/** Listens on the port in the environment variable `portVariable`, and returns the server's loopback URL. */
async function startListening(server: Server, host: string, portVariable: keyof typeof DEFAULT_PORTS): Promise<string> {
  const port = Number(process.env[portVariable] ?? DEFAULT_PORTS[portVariable]);
  try {
    return `http://127.0.0.1:${new URL(await server.listen({ host, port })).port}`;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') {
      exitWithError(`Port ${port} is in use. Stop the program that uses it, or set ${portVariable} to another port.`);
    }
    throw error;
  }
}

/** Prepares the database, then starts the fakes, the worker, the simulator and the API. */
export async function startBackend({ lanAddress, loadExtraData }: BackendOptions = {}): Promise<Backend> {
  const databaseUrl = getDatabaseUrl();
  const logger = createLogger(process.env.LOG_LEVEL ?? 'warn', pretty({ ignore: 'pid,hostname', sync: true }));
  await createDatabaseIfAbsent(databaseUrl);
  await migrateDatabase(databaseUrl, logger);

  const config = { ...DEV_CONFIG };
  const context = await createDevContext({ databaseUrl, config, baseClock: systemClock, logger, lanAddress });
  await loadDemoData(context);
  await createDemoOperators(context);
  await context.fakes.treasuryFeed.publishPrice();
  await sendAtmHeartbeats(context);
  await loadExtraData?.(context);
  const stopFunctions = [
    startInterval(context.fakes.treasuryFeed.publishPrice, PRICE_INTERVAL_MS, logger),
    startInterval(context.fakes.kycReviewer.reviewDueCases, REVIEW_INTERVAL_MS, logger),
    startInterval(context.fakes.recoveryReviewer.reviewDueCases, REVIEW_INTERVAL_MS, logger),
    startInterval(() => sendAtmHeartbeats(context), HEARTBEAT_INTERVAL_MS, logger),
  ];
  const worker = await createWorker(context);

  const simulator = createSimulator(context);
  const simulatorUrl = await startListening(simulator, '127.0.0.1', 'SIMULATOR_PORT');

  // The API starts last, so /health succeeds only when everything is ready. A phone reaches it over the LAN.
  const server = await createServer(context);
  await server.register(serveConsoleApp, { directory: path.join(import.meta.dirname, '../apps/admin/dist') });
  await server.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: [SERVER_TIME_HEADER],
  });
  const apiUrl = await startListening(server, '0.0.0.0', 'PORT');
  // With PORT=0, the port is known only now.
  config.lightningAddressUrl = new URL(`http://${lanAddress ?? '127.0.0.1'}:${new URL(apiUrl).port}`);

  async function stopBackend(): Promise<void> {
    await Promise.all([
      server.close(),
      simulator.close(),
      worker.stop(),
      ...stopFunctions.map((stopTask) => stopTask()),
    ]);
    await context.close();
  }
  return { apiUrl, simulatorUrl, databaseUrl, stop: stopBackend };
}
