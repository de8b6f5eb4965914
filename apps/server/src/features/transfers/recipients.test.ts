import { expect, it } from 'vitest';
import { buildTransferRequest, countConcurrentOutcomes } from '../../../test/requests.ts';
import { createTestUser } from '../../../test/test-server.ts';

it('reveals only the username and partial name in a lookup', async () => {
  const user = await createTestUser();
  const recipient = await createTestUser({ fullName: 'Carlos Rivas' });

  const result = await user.api.lookUpRecipient({ destination: recipient.phone });

  expect(result).toEqual({ username: recipient.username, displayName: 'Carlos R.', isFirstPayment: true });
});

it('previews a first payment to a username that resembles an earlier recipient’s', async () => {
  const user = await createTestUser({ usdCents: 1000 });
  await user.api.createTransfer(
    buildTransferRequest(await createTestUser({ username: 'marta', fullName: 'Marta López' })),
  );
  await createTestUser({ username: 'marta_', fullName: 'Mario Zelaya' });

  const preview = await user.api.previewTransfer({ destination: '@marta_', currency: 'USD', amount: 400 });

  expect(preview).toMatchObject({
    rail: 'internal',
    amount: 400,
    feeAmount: 0,
    recipient: { displayName: 'Mario Z.', isFirstPayment: true },
  });
});

it('recognizes a recipient who was paid before', async () => {
  const user = await createTestUser({ usdCents: 1000 });
  const recipient = await createTestUser();
  await user.api.createTransfer(buildTransferRequest(recipient));

  expect(await user.api.lookUpRecipient({ destination: recipient.phone })).toMatchObject({ isFirstPayment: false });
});

it('limits lookups to 100 an hour', async () => {
  const user = await createTestUser();

  const counts = await countConcurrentOutcomes(101, () => user.api.lookUpRecipient({ destination: '@nobody' }));

  expect(counts).toEqual({ recipient_not_found: 100, rate_limited: 1 });
});

it('lists each recent recipient once, most recent first', async () => {
  const user = await createTestUser({ usdCents: 1000 });
  const [first, second] = [await createTestUser(), await createTestUser()];
  for (const recipient of [first, second, first]) {
    await user.api.createTransfer(buildTransferRequest(recipient));
  }

  const { items } = await user.api.listRecentRecipients();

  expect(items).toMatchObject([{ username: first.username }, { username: second.username }]);
});
