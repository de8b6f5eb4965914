import { dropConnection } from '../../test/api-stub.ts';
import { INVOICE, INVOICE_WITHOUT_AMOUNT } from '../../test/bitcoin-records.ts';
import { SERVICE_URL, stubPayService, stubServiceRequest } from '../../test/lnurl-stubs.ts';
import { fetchPayInvoice, fetchServiceRequest } from './lnurl-client.ts';

function fetchRequest(network = 'regtest') {
  return fetchServiceRequest({ type: 'lnurl', url: SERVICE_URL }, network);
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('fetchServiceRequest', () => {
  it('rounds the limits inward to whole sats', async () => {
    stubPayService({ minSendable: 1001, maxSendable: 9999 });

    expect(await fetchRequest()).toMatchObject({ minimumSats: 2, maximumSats: 9 });
  });

  it('names the service by its host, whatever its metadata claims', async () => {
    stubPayService({ metadata: '[["text/identifier","tax@government.example"]]' });

    expect(await fetchRequest()).toMatchObject({ name: '127.0.0.1:59999' });
  });

  it('turns a description into a valid note', async () => {
    stubPayService({ metadata: JSON.stringify([['text/plain', `a\u0000\n\u202E${'b'.repeat(200)}`]]) });

    expect(await fetchRequest()).toMatchObject({ description: `a ${'b'.repeat(137)}…` });
  });

  it.each([
    { tag: 'unknown' },
    { callback: undefined },
    { callback: 'ftp://service.example' },
    { minSendable: 2000, maxSendable: 1000 },
    { maxSendable: 'many' },
    { metadata: 'not JSON' },
  ])('rejects a pay request with %j', async (overrides) => {
    stubPayService(overrides);

    await expect(fetchRequest()).rejects.toMatchObject({ code: 'lnurl_invalid_response' });
  });

  it('rejects a plain HTTP callback on mainnet', async () => {
    stubPayService();

    await expect(fetchRequest('mainnet')).rejects.toMatchObject({ code: 'lnurl_invalid_response' });
  });

  it.each(['<h1>Maintenance</h1>', 'null', ''])('rejects the body %j', async (body) => {
    stubServiceRequest(() => new Response(body));

    await expect(fetchRequest()).rejects.toMatchObject({ code: 'lnurl_invalid_response' });
  });

  it.each([200, 404])('reads the reason of an error with HTTP status %i', async (status) => {
    stubServiceRequest(() => Response.json({ status: 'ERROR', reason: 'No such user' }, { status }));

    await expect(fetchRequest()).rejects.toMatchObject({ code: 'lnurl_service_error', reason: 'No such user' });
  });

  it('reports an unreachable service', async () => {
    stubServiceRequest(dropConnection);

    await expect(fetchRequest()).rejects.toMatchObject({ code: 'lnurl_unreachable' });
  });

  it('times out after 15 seconds', async () => {
    stubServiceRequest(() => new Promise(() => {}));
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

    const request = fetchRequest();
    jest.advanceTimersByTime(15_000);

    await expect(request).rejects.toMatchObject({ code: 'lnurl_timeout' });
  });
});

describe('fetchPayInvoice', () => {
  it('appends its parameters to the query of the callback', async () => {
    const callback = stubPayService({ commentAllowed: 50 });

    await fetchPayInvoice(await fetchRequest(), 21_000, 'Café &amount=1');

    expect(callback.mock.lastCall[0].query).toEqual({ account: '7', amount: '21000000', comment: 'Café &amount=1' });
  });

  it.each([
    { name: 'a larger amount', pr: INVOICE, amountSats: 20_999, code: 'lnurl_amount_mismatch' },
    { name: 'a smaller amount', pr: INVOICE, amountSats: 21_001, code: 'lnurl_amount_mismatch' },
    { name: 'no amount', pr: INVOICE_WITHOUT_AMOUNT, amountSats: 21_000, code: 'lnurl_amount_mismatch' },
    { name: 'a username', pr: '@carlos', amountSats: 21_000, code: 'lnurl_invalid_response' },
  ])('rejects a response with $name', async ({ pr, amountSats, code }) => {
    stubPayService().mockReturnValue({ pr });

    await expect(fetchPayInvoice(await fetchRequest(), amountSats)).rejects.toMatchObject({ code });
  });
});
