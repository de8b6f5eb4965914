import { beforeAll, expect, it } from 'vitest';
import { buildTransferRequest } from '../../../test/requests.ts';
import { advanceTime, createTestUser } from '../../../test/test-server.ts';

let user, recipient;
beforeAll(async () => {
  user = await createTestUser({ usdCents: 1000 });
  recipient = await createTestUser({ fullName: 'José Rivas' });
  const otherRecipient = await createTestUser({ fullName: 'Ana Mejía' });
  await user.api.createTransfer(buildTransferRequest(recipient, { amount: 1, note: 'Pupusas 🌮' }));
  await user.api.createTransfer(buildTransferRequest(otherRecipient, { amount: 2, note: '¡Regalo de JOSÉ!' }));
  await user.api.createTransfer(buildTransferRequest(otherRecipient, { amount: 3, note: 'Piñata, 50% d’Ana' }));
});

async function searchAmounts(query, { api } = user) {
  return (await api.listTransactions(query)).items.map(({ amount }) => amount);
}

it.each([
  { search: 'jose', expected: [2, 1] },
  { search: ' JOSÉ ', expected: [2, 1] },
  { search: 'Jose\u0301', expected: [2, 1] },
  { search: 'pina', expected: [3] },
  { search: 'jose regalo', expected: [2] },
  { search: "d'ana piñata", expected: [3] },
  { search: '🌮', expected: [1] },
  { search: '%', expected: [] },
  { search: "\\' | !:*\u0000", expected: [] },
  { search: 'tamales', expected: [] },
])('finds the amounts $expected for $search', async ({ search, expected }) => {
  expect(await searchAmounts({ search })).toEqual(expected);
});

it('finds a username', async () => {
  expect(await searchAmounts({ search: `@${recipient.username}` })).toEqual([1]);
});

it('searches only the caller’s wallet', async () => {
  expect(await searchAmounts({ search: 'regalo' }, recipient)).toEqual([]);
});

it.each([{ currency: 'BTC' }, { type: ['receive'] }, { to: '2027-01-01T00:00:00Z' }])(
  'applies the filter %o to a search',
  async (filter) => {
    expect(await searchAmounts({ search: 'jose', ...filter })).toEqual([]);
  },
);

it('continues a search on the next page', async () => {
  const { nextCursor } = await user.api.listTransactions({ search: 'jose', limit: 1 });

  expect(await searchAmounts({ search: 'jose', limit: 1, cursor: nextCursor })).toEqual([1]);
});

it('orders the matches of different weeks from the newest', async () => {
  const [sender, shop] = [await createTestUser({ usdCents: 100 }), await createTestUser()];
  for (const [amount, days] of [
    [1, 0],
    [2, 1],
    [3, 6],
    [4, 16],
  ]) {
    await advanceTime({ days });
    await sender.api.createTransfer(buildTransferRequest(shop, { amount, note: 'Renta' }));
  }

  expect(await searchAmounts({ search: 'renta' }, sender)).toEqual([4, 3, 2, 1]);
});

it('rejects a search above 100 characters', async () => {
  await expect(searchAmounts({ search: 'a'.repeat(101) })).rejects.toMatchObject({ status: 400 });
});
