import { buildKycRequest } from '@wallet/dev/sample-data/identity.ts';
import { expect, it } from 'vitest';
import { signInWithCode } from '../test/requests.ts';
import { advanceTime, createTestUser, testContext } from '../test/test-server.ts';
import { createWorker } from './create-worker.ts';

const { database } = testContext;

async function runExpiryJob() {
  const worker = await createWorker(testContext);
  // The crontab can complete another job first.
  const completion = new Promise((resolve) => {
    worker.events.on('job:success', ({ job }) => job.task_identifier === 'runExpiry' && resolve());
  });
  await Promise.all([completion, worker.addJob('runExpiry')]);
  await worker.stop();
}

it('marks an overdue quote as expired', async () => {
  const user = await createTestUser();
  const { id } = await user.api.createQuote({ direction: 'usdToBtc', inputAmount: 100 });
  await advanceTime({ seconds: 31 });

  await runExpiryJob();

  expect(await database.selectFrom('quotes').select('status').where('id', '=', id).execute()).toEqual([
    { status: 'expired' },
  ]);
});

it('deletes the photos of a sign-up whose session expired', async () => {
  const { api, userId } = await signInWithCode();
  await api.submitKyc(buildKycRequest());
  await advanceTime({ days: 30 });

  await runExpiryJob();

  expect(await database.selectFrom('kycSubmissions').select('id').where('userId', '=', userId).execute()).toEqual([]);
});
