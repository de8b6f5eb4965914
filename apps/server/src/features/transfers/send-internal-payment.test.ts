import { expect, it } from 'vitest';
import { buildTransferRequest, countConcurrentOutcomes } from '../../../test/requests.ts';
import { createTestUser } from '../../../test/test-server.ts';

function sendToPhone(user, phone) {
  return user.api.createTransfer(buildTransferRequest({}, { destination: phone, amount: 1 }));
}

it('rejects a registered phone number after 100 unknown ones', async () => {
  const [user, recipient] = [await createTestUser({ usdCents: 100 }), await createTestUser()];

  await countConcurrentOutcomes(100, () => sendToPhone(user, '+12025550123'));

  await expect(sendToPhone(user, recipient.phone)).rejects.toMatchObject({ status: 429 });
});

it('does not count payments to a registered phone number as lookups', async () => {
  const [user, recipient] = [await createTestUser({ usdCents: 60 }), await createTestUser()];

  const outcomes = await countConcurrentOutcomes(110, () => sendToPhone(user, recipient.phone));

  expect(outcomes).toEqual({ ok: 60, insufficient_balance: 50 });
});
