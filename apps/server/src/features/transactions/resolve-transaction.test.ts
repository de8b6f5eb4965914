import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { countConcurrentOutcomes } from '../../../test/requests.ts';
import { createTestUser } from '../../../test/test-server.ts';

it('requires an approved identity', async () => {
  const user = await createTestUser({ kycStatus: 'pending' });

  await expect(user.api.resolveTransaction(randomUUID())).rejects.toMatchObject({ code: 'kyc_not_approved' });
});

it('limits a user to 300 resolutions an hour', async () => {
  const user = await createTestUser();

  const outcomes = await countConcurrentOutcomes(301, () => user.api.resolveTransaction(randomUUID()));

  expect(outcomes).toEqual({ ok: 300, rate_limited: 1 });
});
