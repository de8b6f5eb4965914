import { EventEmitter } from 'node:events';
import { run, type Runner, type RunnerOptions, type WorkerEvents, type WorkerPool } from 'graphile-worker';
import pg from 'pg';
import type { Context } from '../context.ts';
import { createWorkerLogger } from '../database/worker-logger.ts';
import { startInterval } from './start-interval.ts';

const RESTART_INTERVAL_MS = 1000;
/** With these, a connection to a host that died silently fails and is replaced within about a minute. */
const POOL_OPTIONS: pg.PoolConfig = {
  connectionTimeoutMillis: 10_000,
  query_timeout: 30_000,
  maxLifetimeSeconds: 60,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
};

export type JobRunner = Pick<Runner, 'addJob' | 'events' | 'stop'>;

/** Runs graphile-worker, which stops itself if it cannot record a job's result, and restarts it whenever it does. */
export async function startJobRunner(
  { databaseUrl, logger }: Context,
  options: Pick<RunnerOptions, 'concurrency' | 'crontab' | 'taskList'>,
): Promise<JobRunner> {
  const pgPool = new pg.Pool({ ...POOL_OPTIONS, connectionString: databaseUrl });
  const logFailure = (err: Error): void => logger.warn({ err }, 'a connection of the job runner failed');
  pgPool.on('error', logFailure).on('connect', (client) => client.on('error', logFailure));

  const events: WorkerEvents = new EventEmitter();
  const runnerOptions: RunnerOptions = {
    ...options,
    pgPool,
    events,
    noHandleSignals: true,
    logger: createWorkerLogger(logger),
    // Without batching, a failure to record a result is an unhandled rejection, which terminates the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
  let firstPollStatus: 'pending' | 'succeeded' | 'failed' = 'pending';
  events.on('worker:getJob:empty', () => (firstPollStatus = 'succeeded'));
  events.on('job:start', () => (firstPollStatus = 'succeeded'));
  events.on('worker:getJob:error', () => {
    if (firstPollStatus === 'pending') {
      firstPollStatus = 'failed';
    }
  });
  // A failed runner's shutdown can hang forever, so its start is the signal. A replaced runner's events are ignored.
  let currentPool: WorkerPool | undefined;
  let isRunning = false;
  events.on('pool:create', ({ workerPool }) => {
    currentPool = workerPool;
    firstPollStatus = 'pending';
    isRunning = true;
  });
  events.on('pool:gracefulShutdown', ({ workerPool }) => {
    if (workerPool === currentPool) {
      isRunning = false;
    }
  });
  let runner = await run({ ...runnerOptions });

  /** Ends the runner's crontab without waiting for its jobs. `stop` rejects if the runner has stopped itself. */
  function discardRunner(): void {
    isRunning = false;
    runner.stop().catch(() => undefined);
  }

  async function restartIfFailed(): Promise<void> {
    // The first poll registers the task names. If it fails, as on a standby, that error is cached for every later poll.
    if (!isRunning || firstPollStatus === 'failed') {
      discardRunner();
      // The copy keeps the new runner from sharing the caches that are keyed by the options object.
      runner = await run({ ...runnerOptions });
    }
  }
  const stopRestarting = startInterval(restartIfFailed, RESTART_INTERVAL_MS, logger);

  return {
    addJob: (...parameters) => runner.addJob(...parameters),
    events,
    async stop() {
      await stopRestarting();
      if (isRunning) {
        await runner.stop();
      } else {
        discardRunner();
      }
      await pgPool.end();
    },
  };
}
