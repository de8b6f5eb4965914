import { once } from 'node:events';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { testContext } from '../../test/test-server.ts';
import { startJobRunner } from './job-runner.ts';

const { database } = testContext;

function addJob() {
  return sql`select graphile_worker.add_job('runTask')`.execute(database);
}

async function countLockWaits() {
  const query = sql`select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'`;
  return (await query.execute(database)).rows.length;
}

it('runs later jobs after it failed to record a job’s result', async () => {
  const runner = await startJobRunner(testContext, { crontab: '', taskList: { runTask: () => undefined } });
  onTestFinished(() => runner.stop());
  await sql`
    create function raise_error() returns trigger language plpgsql as $$ begin raise 'simulated outage'; end $$;
    create trigger outage before delete on graphile_worker._private_jobs for each row execute function raise_error();
  `.execute(database);
  await Promise.all([once(runner.events, 'stop'), addJob()]);
  await sql`drop function raise_error cascade`.execute(database);

  const [[{ job }]] = await Promise.all([once(runner.events, 'job:success'), addJob()]);

  expect(job.task_identifier).toBe('runTask');
});

it('runs later jobs after two concurrent failures to record a result', async () => {
  const runner = await startJobRunner(testContext, {
    concurrency: 2,
    crontab: '',
    taskList: { runTask: () => undefined },
  });
  onTestFinished(() => runner.stop());
  await sql`
    create function raise_error() returns trigger language plpgsql as $$
    begin perform pg_advisory_xact_lock(1); raise 'simulated outage'; end $$;
    create trigger outage before delete on graphile_worker._private_jobs for each row execute function raise_error();
  `.execute(database);
  const shutdownStart = once(runner.events, 'pool:gracefulShutdown');
  await database.transaction().execute(async (dbTransaction) => {
    await sql`select pg_advisory_xact_lock(1)`.execute(dbTransaction);
    for (const expectedCount of [1, 2]) {
      await addJob();
      await expect.poll(countLockWaits, { timeout: 30_000 }).toBe(expectedCount);
    }
  });
  await shutdownStart;
  await sql`drop function raise_error cascade`.execute(database);

  const [[{ job }]] = await Promise.all([once(runner.events, 'job:success'), addJob()]);

  expect(job.task_identifier).toBe('runTask');
});

it('runs jobs after it started on a database that rejected writes', async () => {
  await sql`
    create function raise_error() returns trigger language plpgsql as $$ begin raise 'simulated standby'; end $$;
    create trigger outage before insert on graphile_worker._private_tasks execute function raise_error();
  `.execute(database);
  const runner = await startJobRunner(testContext, {
    crontab: '',
    taskList: { runTask: () => undefined, runNewTask: () => undefined },
  });
  onTestFinished(() => runner.stop());
  await once(runner.events, 'worker:getJob:error');
  await sql`drop function raise_error cascade`.execute(database);

  const [[{ job }]] = await Promise.all([once(runner.events, 'job:success'), addJob()]);

  expect(job.task_identifier).toBe('runTask');
});

it('finishes a job in progress before it stops', async () => {
  const { promise: taskEnd, resolve: endTask } = Promise.withResolvers();
  const runner = await startJobRunner(testContext, { crontab: '', taskList: { runTask: () => taskEnd } });
  const [[{ job }]] = await Promise.all([once(runner.events, 'job:start'), addJob()]);
  runner.events.once('pool:gracefulShutdown', () => endTask());

  await runner.stop();

  expect((await sql`select from graphile_worker.jobs where id = ${job.id}`.execute(database)).rows).toEqual([]);
});
