import {
  type BitcoinDestination,
  type InternalDestination,
  type InternalInvoiceDestination,
  parseDestination,
  resolveParsedDestination,
} from '@wallet/domain';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { assertInvoiceUnpaid } from '../lightning/index.ts';

/** Parses `text`, and throws the reason if it is invalid, already paid, expired or unsupported. */
export async function requireDestination(
  { config, database, gateways, clock }: Context,
  text: string,
): Promise<InternalDestination | InternalInvoiceDestination | BitcoinDestination> {
  const now = clock.getNow();
  const parsed = parseDestination(text, { network: gateways.lnd.network, ownDomain: config.lightningAddressUrl.host });
  if (parsed.type === 'lightningInvoice') {
    // This precedes the checks for expiry and for a pause. After either, a unified URI falls back to its address, where
    // it would be paid again.
    await assertInvoiceUnpaid(database, parsed.paymentHash);
  }
  const destination = resolveParsedDestination(parsed, now);
  if ('reason' in destination) {
    throw new ApiError(destination.reason, `field=destination is ${destination.type}`, { field: 'destination' });
  }
  return destination;
}
