import { buildKycRequest } from '@wallet/dev/sample-data/identity.ts';
import { expect, it } from 'vitest';
import { countConcurrentOutcomes, signInWithCode } from '../../../test/requests.ts';
import { createTestUser } from '../../../test/test-server.ts';

async function startWithIdentity(phone) {
  const session = await signInWithCode(phone);
  await session.api.submitKyc(buildKycRequest());
  return session;
}

it('starts a new user at Identity', async () => {
  expect(await signInWithCode()).toMatchObject({ nextStep: 'identity' });
});

it('starts a known user at the PIN', async () => {
  expect(await signInWithCode((await createTestUser()).phone)).toMatchObject({ nextStep: 'unlock' });
});

it('resumes at Set PIN after Identity', async () => {
  const { api } = await startWithIdentity();

  expect(await api.getSessionStatus()).toMatchObject({ nextStep: 'setPin' });
});

it('keeps KYC out of review until the PIN is set', async () => {
  const { api } = await startWithIdentity();

  expect(await api.getUser()).toMatchObject({ kycStatus: 'none' });
});

it('sends KYC to review when the PIN is set', async () => {
  const { api } = await startWithIdentity();

  await api.setPin({ pin: '802461' });

  expect(await api.getUser()).toMatchObject({ kycStatus: 'pending' });
});

it('does not let another session set the PIN for a submitted identity', async () => {
  const otherSession = await signInWithCode((await startWithIdentity()).phone);

  await expect(otherSession.api.setPin({ pin: '802461' })).rejects.toMatchObject({ code: 'identity_required' });
});

it('accepts the PIN of one of two concurrent sessions', async () => {
  const firstSession = await startWithIdentity();
  const sessions = [firstSession, await startWithIdentity(firstSession.phone)];

  const outcomes = await countConcurrentOutcomes(2, (index) => sessions[index].api.setPin({ pin: '802461' }));

  expect(outcomes.ok).toBe(1);
});

it('does not let a sign-in code replace an existing PIN', async () => {
  const { api } = await signInWithCode((await createTestUser()).phone);

  await expect(api.setPin({ pin: '802461' })).rejects.toMatchObject({ status: 403 });
});

it.each([
  { pin: '111111', code: 'weak_pin' },
  { pin: '123456', code: 'weak_pin' },
  { pin: '80246', code: 'invalid_pin' },
  { pin: '80246a', code: 'invalid_pin' },
])('rejects the PIN $pin with $code', async ({ pin, code }) => {
  const { api } = await startWithIdentity();

  await expect(api.setPin({ pin })).rejects.toMatchObject({ code });
});
