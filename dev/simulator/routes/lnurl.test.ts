import { afterAll, expect, it } from 'vitest';
import { createRecipient, getSats, parseRegtestDestination, sendBitcoin } from '../../../apps/server/test/bitcoin.ts';
import { createTestUser, testContext } from '../../../apps/server/test/test-server.ts';
import { createSimulator } from '../create-simulator.ts';

const simulator = createSimulator(testContext);
afterAll(() => simulator.close());

async function sendRequest(url, body = {}) {
  return (await simulator.inject({ method: 'POST', url, body })).json();
}

async function fetchJson(url, query, options) {
  return (await fetch(`${url}?${new URLSearchParams(query)}`, options)).json();
}

async function requestInvoice(linkOptions, query) {
  const { address } = await sendRequest('/lnurl/pay-links', linkOptions);
  const { callback } = await fetchJson(parseRegtestDestination(address).url);
  return fetchJson(callback, { amount: 100_000, ...query });
}

it('pays a user’s Lightning address before it responds', async () => {
  const user = await createTestUser();

  await sendRequest('/lnurl/payments', { address: (await user.api.getWallet()).lightningAddress, amountSats: 1000 });

  expect(await getSats(user)).toBe(1000);
});

it('issues an invoice that a user can pay', async () => {
  const { pr } = await requestInvoice();

  const transaction = await sendBitcoin(await createTestUser({ btcSats: 100 }), pr, {
    counterparty: 'luis@shop.example',
  });

  expect(transaction).toMatchObject({ status: 'completed', amount: 100, counterparty: 'luis@shop.example' });
});

it.each([
  [{ minSats: 101 }, {}],
  [{ maxSats: 99 }, {}],
  [{ commentAllowed: 3 }, { comment: 'Hola' }],
  [{ behavior: 'error', failingStep: 'callback' }, {}],
])('rejects the callback of a link with %o', async (linkOptions, query) => {
  expect(await requestInvoice(linkOptions, query)).toMatchObject({ status: 'ERROR' });
});

it('doubles the amount with the behavior wrongAmount', async () => {
  const { pr } = await requestInvoice({ behavior: 'wrongAmount' });

  expect(parseRegtestDestination(pr).amountMsat).toBe(200_000n);
});

it.each([
  ['malformed', 'SyntaxError', 30_000],
  ['unreachable', 'TypeError', 30_000],
  ['slow', 'TimeoutError', 200],
])('makes the request of a %s link fail with a %s', async (behavior, name, timeoutMs) => {
  const { url } = await sendRequest('/lnurl/pay-links', { behavior });

  await expect(fetchJson(url, {}, { signal: AbortSignal.timeout(timeoutMs) })).rejects.toMatchObject({ name });
});

it('redeems a withdraw link once', async () => {
  const { callback, k1 } = await fetchJson((await sendRequest('/lnurl/withdraw-links')).url);

  async function redeemLink() {
    const { invoice } = await createRecipient({ rail: 'lightning', amountSats: 1000 });
    return (await fetchJson(callback, { k1, pr: invoice.bolt11 })).status;
  }

  expect([await redeemLink(), await redeemLink()]).toEqual(['OK', 'ERROR']);
});
