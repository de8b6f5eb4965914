import { expect, it } from 'vitest';
import { createIndebtedUser, createSupportApi, REASON } from '../../../test/overdue-payments.ts';
import { buildTransferRequest } from '../../../test/requests.ts';
import { createTestUser } from '../../../test/test-server.ts';
import { runWorkerAfter } from '../../../test/worker.ts';

async function getSupportView({ userId }) {
  return (await (await createSupportApi()).getUser(userId)).wallets[0];
}

async function removeFreeze(user) {
  const { freezes } = await getSupportView(user);
  await (await createSupportApi()).removeFreeze(user.walletId, freezes[0].id, REASON);
}

async function payUser(user, usdCents) {
  const sender = await createTestUser({ usdCents });
  await sender.api.createTransfer(buildTransferRequest(user, { amount: usdCents }));
}

it.each([
  { receivedCents: 8000, usdCents: 3000, owedCents: 0 },
  { receivedCents: 2000, usdCents: 0, owedCents: 3000 },
])('collects a debt of 5000 cents from $receivedCents at the unfreeze', async ({ receivedCents, ...expected }) => {
  const user = await createIndebtedUser();
  await payUser(user, receivedCents);

  await removeFreeze(user);

  expect(await getSupportView(user)).toMatchObject(expected);
});

it.each([
  { receivedCents: 8000, usdCents: 3000, owedCents: 0 },
  { receivedCents: 2000, usdCents: 0, owedCents: 3000 },
])('collects a debt of 5000 cents from $receivedCents after the unfreeze', async ({ receivedCents, ...expected }) => {
  const user = await createIndebtedUser();
  await removeFreeze(user);
  await payUser(user, receivedCents);

  await runWorkerAfter({ minutes: 1 });

  expect(await getSupportView(user)).toMatchObject(expected);
});

it('collects nothing while the wallet is frozen', async () => {
  const user = await createIndebtedUser();
  await payUser(user, 8000);

  await runWorkerAfter({ minutes: 1 });

  expect(await getSupportView(user)).toMatchObject({ usdCents: 8000, owedCents: 5000 });
});
