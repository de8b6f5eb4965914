import { hash } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { fakeLnd, parseRegtestDestination, previewBitcoin } from '../../../test/bitcoin.ts';
import { createOwner, payFromOutside } from '../../../test/businesses.ts';
import { createDollarRecipient, payAtQuote } from '../../../test/either-balance.ts';
import { advanceTime, createTestUser, testApiUrl, testContext } from '../../../test/test-server.ts';
import { changeUsername } from '../wallets/index.ts';

let user, wallet;
beforeEach(async () => {
  testContext.config.lightningAddressUrl = new URL(testApiUrl);
  user = await createDollarRecipient();
  wallet = await user.api.getWallet();
});

async function getPayRequest(address = wallet.lightningAddress) {
  return (await fetch(parseRegtestDestination(address).url)).json();
}

async function requestInvoice(query, address) {
  const { callback } = await getPayRequest(address);
  return (await fetch(`${callback}?${new URLSearchParams({ amount: 20_000_000, ...query })}`)).json();
}

async function payAddress(query, address) {
  await payFromOutside({ bolt11: (await requestInvoice(query, address)).pr });
}

it('credits an outside payment as dollars, with its rate and comment', async () => {
  await payAddress({ comment: 'Para la luz ❤️ & más' });

  expect((await user.api.listTransactions()).items).toMatchObject([
    { type: 'receive', currency: 'USD', amount: 1000, rateUsdPerBtc: 50_000, note: 'Para la luz ❤️ & más' },
  ]);
});

it('describes the recipient by the address alone', async () => {
  expect(await getPayRequest()).toEqual({
    tag: 'payRequest',
    callback: `${testApiUrl}/.well-known/lnurlp/${user.username}/callback`,
    minSendable: 1000,
    maxSendable: 1_000_000_000_000,
    metadata: `[["text/plain","${wallet.lightningAddress}"],["text/identifier","${wallet.lightningAddress}"]]`,
    commentAllowed: 140,
  });
});

it('issues an invoice that commits to the metadata and the exact millisatoshis', async () => {
  const { metadata } = await getPayRequest();

  const { pr } = await requestInvoice({ amount: 1500 });

  expect(parseRegtestDestination(pr)).toMatchObject({ amountMsat: 1500n, descriptionHash: hash('sha256', metadata) });
});

it('lets an outside wallet pay a business’s QR code', async () => {
  const owner = await createOwner();

  await payAddress({}, `lightning:${(await owner.getBusinessWallet()).lnurl}`);

  expect(await owner.getBusinessWallet()).toMatchObject({ btcSats: 20_000 });
});

it('keeps receiving at a former username', async () => {
  await changeUsername(testContext, wallet.id, 'renamed_user');

  await payAddress();

  expect(await user.api.getWallet()).toMatchObject({ usdCents: 1000 });
});

it.each(['lightningAddress', 'lnurl'])('settles an in-app payment to the %s in the ledger', async (field) => {
  const transaction = await payAtQuote(await createTestUser({ usdCents: 500 }), wallet[field], { amount: 500 });

  expect(transaction).toMatchObject({ rail: 'internal', feeAmount: 0, counterpartyUsername: user.username });
});

it('leaves an outside address to the phone', async () => {
  const { address } = testContext.fakes.lnurl.createPayLink();

  await expect(previewBitcoin(user, address, { amount: 100 })).rejects.toMatchObject({ code: 'unsupported_lnurl' });
});

it.each(['nobody_here', 'a', '%00', '70123456'])(
  'returns an LNURL error, to any origin, for the name %s',
  async (name) => {
    const response = await fetch(`${testApiUrl}/.well-known/lnurlp/${name}`);

    expect([response.status, response.headers.get('access-control-allow-origin')]).toEqual([404, '*']);
    expect(await response.json()).toMatchObject({ status: 'ERROR', reason: expect.any(String) });
  },
);

it.each([
  ['lnurl_amount_out_of_range', { amount: 999 }],
  ['lnurl_amount_out_of_range', { amount: 1_000_000_000_001 }],
  ['invalid_request', { amount: -1000 }],
  ['invalid_request', { amount: '1e4' }],
  ['note_too_long', { comment: 'a'.repeat(141) }],
])('returns the error %s for an invalid callback', async (code, query) => {
  expect(await requestInvoice(query)).toMatchObject({ status: 'ERROR', code });
});

it('returns an error while the node is offline', async () => {
  await fakeLnd.setOnline(false);

  expect(await requestInvoice()).toMatchObject({ status: 'ERROR', code: 'bitcoin_unavailable' });
});

it('limits the requests of one IP address', async () => {
  await advanceTime({ hours: 1 });
  testContext.config.hourlyLnurlLimitPerIp = 1;
  await getPayRequest();

  expect(await getPayRequest()).toMatchObject({ status: 'ERROR', code: 'rate_limited' });
});

it('issues one caller at most 60 invoices for an address', async () => {
  const responses = await Promise.all(Array.from({ length: 61 }, () => requestInvoice()));

  expect(responses.filter(({ pr }) => !pr)).toMatchObject([{ code: 'rate_limited' }]);
});
