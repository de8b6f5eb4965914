import { afterAll, expect, it } from 'vitest';
import { requestDeletion, requestLostPhone, requestPinReset } from '../../../apps/server/test/accounts.ts';
import { signInWithCode } from '../../../apps/server/test/requests.ts';
import { advanceTime, createTestUser, testContext } from '../../../apps/server/test/test-server.ts';
import { generateNationalId } from '../../sample-data/identity.ts';
import { createSimulator } from '../create-simulator.ts';

const simulator = createSimulator(testContext);
afterAll(() => simulator.close());

async function runAutomaticReview(session) {
  await advanceTime({ seconds: 5 });
  await testContext.fakes.recoveryReviewer.reviewDueCases();
  return (await session.api.getRecovery()).recovery;
}

it('approves a recovery automatically', async () => {
  const session = await requestPinReset(await createTestUser());

  expect(await runAutomaticReview(session)).toMatchObject({ status: 'approved' });
});

it('rejects a recovery of an unknown national ID automatically', async () => {
  const session = await requestLostPhone({ nationalId: generateNationalId() });

  expect(await runAutomaticReview(session)).toMatchObject({ status: 'rejected' });
});

it('serves the photo of a recovery', async () => {
  const { recovery } = await requestPinReset(await createTestUser());

  const response = await simulator.inject({ url: `/recoveries/${recovery.id}/photos/selfie` });

  expect(response.headers['content-type']).toBe('image/jpeg');
});

it('erases a user who requested deletion', async () => {
  const user = await createTestUser();
  await requestDeletion(user);

  await simulator.inject({ method: 'POST', url: `/deletions/${user.userId}/erasure` });

  expect(await signInWithCode(user.phone)).toMatchObject({ nextStep: 'identity' });
});
