import type { Invoice } from '@wallet/api';
import { POLL_INTERVAL_MS } from './query-options.ts';

export const LONG_POLL_TIMEOUT_SECONDS = POLL_INTERVAL_MS / 1000;
/** The delay between a long poll's response and the next request. */
const LONG_POLL_DELAY_MS = 100;

/** The server holds the request only for an open invoice. An expired one is still polled, since it can become paid. */
export function getPollDelayMs(invoice: Pick<Invoice, 'status'> | undefined, hasFailed: boolean): number | false {
  if (invoice?.status === 'paid') {
    return false;
  }
  return invoice?.status === 'open' && !hasFailed ? LONG_POLL_DELAY_MS : POLL_INTERVAL_MS;
}
