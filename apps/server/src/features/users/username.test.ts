import { expect, it } from 'vitest';
import { buildTransferRequest } from '../../../test/requests.ts';
import { createTestUser } from '../../../test/test-server.ts';

it('generates a username that contains no part of the legal name', async () => {
  const user = await createTestUser({ fullName: 'Beatriz Henríquez' });

  expect(user.username).toMatch(/^(?!beatriz|henriquez)[a-z]+\d{4,}$/);
});

it('keeps receiving at a former username', async () => {
  const sender = await createTestUser({ usdCents: 100 });
  const recipient = await createTestUser();
  await recipient.api.changeUsername({ username: '@Renamed' });

  expect(await sender.api.createTransfer(buildTransferRequest(recipient))).toMatchObject({
    counterpartyUsername: 'renamed',
  });
});

it('never reassigns a former username', async () => {
  const [user, otherUser] = [await createTestUser(), await createTestUser()];
  await user.api.changeUsername({ username: 'moved_on' });

  await expect(otherUser.api.changeUsername({ username: user.username })).rejects.toMatchObject({
    code: 'username_taken',
  });
});
