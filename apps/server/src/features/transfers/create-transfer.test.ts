import { expect, it } from 'vitest';
import { buildTransferRequest, countConcurrentOutcomes } from '../../../test/requests.ts';
import { advanceTime, createTestUser, setRate } from '../../../test/test-server.ts';

it('moves dollars between two wallets with no fee', async () => {
  const sender = await createTestUser({ usdCents: 1000 });
  const recipient = await createTestUser();

  await sender.api.createTransfer(buildTransferRequest(recipient, { amount: 400 }));

  expect(await sender.api.getWallet()).toMatchObject({ usdCents: 600 });
  expect(await recipient.api.getWallet()).toMatchObject({ usdCents: 400 });
});

it('returns the sender’s transaction under the request’s id', async () => {
  const sender = await createTestUser({ usdCents: 1000 });
  const request = buildTransferRequest(await createTestUser({ fullName: 'Carlos Rivas' }));

  const transaction = await sender.api.createTransfer(request);

  expect(transaction).toMatchObject({
    id: request.id,
    type: 'send',
    status: 'completed',
    feeAmount: 0,
    counterparty: 'Carlos R.',
  });
});

it('adds the transfer to the recipient’s history', async () => {
  const sender = await createTestUser({ usdCents: 1000, fullName: 'Ana Mejía' });
  const recipient = await createTestUser();

  await sender.api.createTransfer(buildTransferRequest(recipient, { note: "<b>Pupusas</b> '; 🌮" }));

  const { items } = await recipient.api.listTransactions();
  expect(items).toMatchObject([{ type: 'receive', amount: 100, counterparty: 'Ana M.', note: "<b>Pupusas</b> '; 🌮" }]);
});

it('reaches the same wallet through the national and international forms of its phone number', async () => {
  const sender = await createTestUser({ usdCents: 1000 });
  const recipient = await createTestUser({ phone: '+50370123456' });

  await sender.api.createTransfer(buildTransferRequest(recipient, { destination: '7012-3456' }));
  await sender.api.createTransfer(buildTransferRequest(recipient, { destination: '+503 7012 3456' }));

  expect(await recipient.api.getWallet()).toMatchObject({ usdCents: 200 });
});

it('keeps the rate at which sats were received after the rate changes', async () => {
  const sender = await createTestUser({ btcSats: 200_000 });
  const recipient = await createTestUser();
  await sender.api.createTransfer(buildTransferRequest(recipient, { currency: 'BTC', amount: 200_000 }));

  await setRate(60_000);

  expect((await recipient.api.listTransactions()).items).toMatchObject([{ amount: 200_000, rateUsdPerBtc: 50_000 }]);
});

it('sends sats while the rate is stale', async () => {
  const sender = await createTestUser({ btcSats: 1 });
  const request = buildTransferRequest(await createTestUser(), { currency: 'BTC', amount: 1 });
  await advanceTime({ minutes: 6 });

  expect(await sender.api.createTransfer(request)).toMatchObject({ status: 'completed', rateUsdPerBtc: null });
});

it.each([
  {
    name: 'a zero amount',
    overrides: { amount: 0 },
    status: 400,
    message: 'The amount must be at least 1 cent or 1 sat.',
  },
  {
    name: 'a negative amount',
    overrides: { amount: -100 },
    status: 400,
    message: 'The amount must be at least 1 cent or 1 sat.',
  },
  {
    name: 'a fractional amount',
    overrides: { amount: 1.5 },
    status: 400,
    message: 'The amount can’t include a fraction of a cent or a sat.',
  },
  { name: 'an oversized amount', overrides: { amount: 1e21 }, status: 400, message: 'That amount is too large.' },
  { name: 'an amount in a string', overrides: { amount: '100' }, status: 400, message: 'Enter the amount in digits.' },
  { name: 'an amount above the balance', overrides: { amount: 1001 }, status: 422, message: 'Insufficient balance' },
  {
    name: 'a 141-character note',
    overrides: { note: 'a'.repeat(141) },
    status: 400,
    message: 'A note can have up to 140 characters.',
  },
  {
    name: 'a NUL in the note',
    overrides: { note: 'a\u0000b' },
    status: 400,
    message: expect.stringContaining('hidden character'),
  },
  {
    name: 'a NUL in the destination',
    overrides: { destination: 'an\u0000a' },
    status: 400,
    message: expect.stringContaining('username'),
  },
  {
    name: 'an unknown currency',
    overrides: { currency: 'EUR' },
    status: 400,
    message: 'The field “currency” is missing or not valid.',
  },
  {
    name: 'an unknown recipient',
    overrides: { destination: '@nobody' },
    status: 404,
    message: expect.stringContaining('couldn’t find'),
  },
])('moves nothing for $name', async ({ overrides, status, message }) => {
  const sender = await createTestUser({ usdCents: 1000 });
  const request = buildTransferRequest(await createTestUser(), overrides);

  await expect(sender.api.createTransfer(request)).rejects.toMatchObject({ status, message });
  expect(await sender.api.getWallet()).toMatchObject({ usdCents: 1000 });
});

it.each(['username', 'phone'])('rejects a transfer to the sender’s own %s', async (field) => {
  const user = await createTestUser({ usdCents: 1000 });

  const response = user.api.createTransfer(buildTransferRequest(user, { destination: user[field] }));

  await expect(response).rejects.toMatchObject({
    status: 422,
    message: 'That’s your own wallet. Choose someone else to pay.',
  });
  expect((await user.api.listTransactions({ type: ['send'] })).items).toEqual([]);
});

it('rejects an unapproved recipient', async () => {
  const sender = await createTestUser({ usdCents: 1000 });
  const recipient = await createTestUser({ kycStatus: 'pending' });

  await expect(sender.api.createTransfer(buildTransferRequest(recipient))).rejects.toMatchObject({
    code: 'recipient_not_found',
  });
});

it('rejects another user’s walletId', async () => {
  const owner = await createTestUser({ usdCents: 1000 });
  const otherUser = await createTestUser();

  const response = otherUser.api.createTransfer(buildTransferRequest(otherUser, { walletId: owner.walletId }));

  await expect(response).rejects.toMatchObject({ status: 404 });
});

it('completes exactly 50 of 200 concurrent $1 sends from a $50 balance', async () => {
  const sender = await createTestUser({ usdCents: 5000 });
  const recipient = await createTestUser();

  const counts = await countConcurrentOutcomes(200, () => sender.api.createTransfer(buildTransferRequest(recipient)));

  expect(counts).toEqual({ ok: 50, insufficient_balance: 150 });
  expect(await recipient.api.getWallet()).toMatchObject({ usdCents: 5000 });
});

it('completes opposing concurrent transfers without a deadlock', async () => {
  const users = [await createTestUser({ usdCents: 10_000 }), await createTestUser({ usdCents: 10_000 })];

  const counts = await countConcurrentOutcomes(100, (index) =>
    users[index % 2].api.createTransfer(buildTransferRequest(users[(index + 1) % 2])),
  );

  expect(counts).toEqual({ ok: 100 });
});
