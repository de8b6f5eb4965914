import { encodeLnurl } from '@wallet/domain';
import { STUB_API_URL, stubRoute } from './api-stub.ts';
import { INVOICE } from './bitcoin-records.ts';

// The external service shares the stub server's host, which is not the wallet's `ownDomain`.
const REQUEST_PATH = '/.well-known/lnurlp/maria';
export const LIGHTNING_ADDRESS = `maria@${new URL(STUB_API_URL).host}`;
export const SERVICE_URL = STUB_API_URL + REQUEST_PATH;
export const LNURL = encodeLnurl(SERVICE_URL);

export function stubServiceRequest(buildResponse) {
  return stubRoute('GET', REQUEST_PATH, buildResponse);
}

/** Returns the mock of the callback, which always issues `INVOICE`, for 21,000 sats. */
export function stubPayService(overrides) {
  stubServiceRequest(() => ({
    tag: 'payRequest',
    callback: `${STUB_API_URL}/callback?account=7`,
    minSendable: 100_000,
    maxSendable: 30_000_000,
    metadata: '[["text/plain","Tips"],["future/type",{"a":1}]]',
    ...overrides,
  }));
  return stubRoute('GET', '/callback', () => ({ pr: INVOICE, routes: [] }));
}

/** Returns the mock of the callback. */
export function stubWithdrawService(overrides) {
  stubServiceRequest(() => ({
    tag: 'withdrawRequest',
    callback: `${STUB_API_URL}/callback`,
    k1: 'voucher-secret',
    defaultDescription: 'Gift',
    minWithdrawable: 100_000,
    maxWithdrawable: 21_000_000,
    ...overrides,
  }));
  return stubRoute('GET', '/callback', () => ({ status: 'OK' }));
}
