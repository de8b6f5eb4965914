import { run, type Runner } from 'graphile-worker';
import { deleteExpiredSessions } from './auth/sessions.ts';
import type { Context } from './context.ts';
import { createWorkerLogger } from './database/worker-logger.ts';
import { expireQuotes } from './features/conversions/index.ts';
import { deleteAbandonedKycDrafts } from './features/kyc/index.ts';
import { deleteExpiredSignInCodes } from './features/sign-in/index.ts';
import { deleteExpiredRateLimits } from './http/rate-limit.ts';

const WORKER_CONCURRENCY = 8;

/** Moves expired items to `expired` and deletes expired credentials. Use cases also check each expiry themselves. */
export async function runExpiry(context: Context): Promise<void> {
  await expireQuotes(context);
  await deleteExpiredSignInCodes(context);
  await deleteExpiredSessions(context);
  await deleteAbandonedKycDrafts(context);
  await deleteExpiredRateLimits(context);
}

/** Starts the background worker. Any number of workers can share one database. */
export function createWorker(context: Context, databaseUrl: string): Promise<Runner> {
  return run({
    connectionString: databaseUrl,
    concurrency: WORKER_CONCURRENCY,
    noHandleSignals: true,
    logger: createWorkerLogger(context.logger),
    taskList: { runExpiry: () => runExpiry(context) },
    crontab: '* * * * * runExpiry ?max=1',
  });
}
