import { describe, expect, it } from 'vitest';
import { createOwner } from '../../../test/businesses.ts';
import { buildTransferRequest, convertAmount } from '../../../test/requests.ts';
import { advanceTime, createTestUser, testContext } from '../../../test/test-server.ts';

const recipient = await createTestUser();

async function sendAmounts(user, amounts, currency = 'USD') {
  for (const amount of amounts) {
    await user.api.createTransfer(buildTransferRequest(recipient, { amount, currency }));
  }
}

async function listAmounts(user, query) {
  return (await user.api.listTransactions(query)).items.map((transaction) => transaction.amount);
}

it('lists transactions with equal timestamps newest first', async () => {
  const user = await createTestUser({ usdCents: 1000 });
  await sendAmounts(user, [1, 2, 3]);

  expect(await listAmounts(user)).toEqual([3, 2, 1, 1000]);
});

describe('isCounterpartyBusiness', () => {
  async function payBusiness() {
    const user = await createTestUser({ usdCents: 1000 });
    const { business } = await createOwner();
    const { id } = await user.api.createTransfer(buildTransferRequest(business, { amount: 1 }));
    return { user, id };
  }

  it('is set only on the payment to a business in the list', async () => {
    const { user } = await payBusiness();
    await sendAmounts(user, [2]);

    const { items } = await user.api.listTransactions();

    expect(items.map((item) => item.isCounterpartyBusiness)).toEqual([undefined, true, undefined]);
  });

  it('is set on the detail of a payment to a business', async () => {
    const { user, id } = await payBusiness();

    expect(await user.api.getTransaction(id)).toMatchObject({ isCounterpartyBusiness: true });
  });
});

it('continues after the cursor when a newer transaction arrives', async () => {
  const user = await createTestUser({ usdCents: 1000 });
  await sendAmounts(user, [1, 2, 3]);
  const { nextCursor } = await user.api.listTransactions({ limit: 2 });
  await sendAmounts(user, [4]);

  const page = await user.api.listTransactions({ limit: 2, cursor: nextCursor });

  expect(page).toMatchObject({ items: [{ amount: 1 }, { amount: 1000 }], nextCursor: null });
});

it.each([
  { query: { currency: 'BTC' }, expected: [7, 500] },
  { query: { currency: 'USD' }, expected: [500, 1, 1000] },
  { query: { type: ['send'] }, expected: [7, 1] },
  { query: { type: ['convert', 'bankIn'] }, expected: [500, 1000] },
  { query: { type: ['send'], currency: 'USD' }, expected: [1] },
])('filters by $query', async ({ query, expected }) => {
  const user = await createTestUser({ usdCents: 1000 });
  await sendAmounts(user, [1]);
  await convertAmount(user, 'usdToBtc', 500);
  await sendAmounts(user, [7], 'BTC');

  expect(await listAmounts(user, query)).toEqual(expected);
});

it.each([
  { parameter: 'from', expected: [2, 1] },
  { parameter: 'to', expected: [1000] },
  { parameter: 'since', expected: [2] },
])('applies the time boundary $parameter', async ({ parameter, expected }) => {
  const user = await createTestUser({ usdCents: 1000 });
  await advanceTime({ seconds: 1 });
  const boundary = testContext.clock.getNow().toISOString();
  await sendAmounts(user, [1]);
  await advanceTime({ seconds: 1 });
  await sendAmounts(user, [2]);

  expect(await listAmounts(user, { [parameter]: boundary })).toEqual(expected);
});

it.each([{ limit: 101 }, { cursor: 'abc' }, { since: 'yesterday' }, { type: ['gift'] }])(
  'rejects the query %j',
  async (query) => {
    await expect(recipient.api.listTransactions(query)).rejects.toMatchObject({ status: 400 });
  },
);

it('hides another user’s transaction', async () => {
  const user = await createTestUser({ usdCents: 1000 });
  const { id } = await user.api.createTransfer(buildTransferRequest(recipient));

  await expect(recipient.api.getTransaction(id)).rejects.toMatchObject({ status: 404 });
});
