import { once } from 'node:events';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { testContext } from '../../test/test-server.ts';
import { startJobRunner } from './job-runner.ts';

const { database } = testContext;

function addJob() {
  return sql`select graphile_worker.add_job('runTask')`.execute(database);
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

it('runs jobs after it started on a database that refused writes', async () => {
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
