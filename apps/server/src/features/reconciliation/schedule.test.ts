import { expect, it, onTestFinished } from 'vitest';
import { testContext } from '../../../test/test-server.ts';
import { waitUntil } from '../../../test/wait-until.ts';
import { createWorker } from '../../create-worker.ts';
import { findLatestReconciliation } from './index.ts';

it('stores the result of the worker’s job with no operator', async () => {
  const worker = await createWorker(testContext);
  onTestFinished(worker.stop);

  await worker.addJob('runReconciliation');

  await waitUntil(async () => {
    expect(await findLatestReconciliation(testContext.database)).toMatchObject({
      status: 'matched',
      operatorName: null,
    });
  });
});
