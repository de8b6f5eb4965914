import { type BitcoinDestination, type InternalDestination, resolveDestination } from '@wallet/domain';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';

/** Parses `text`, and throws the reason if it is invalid, expired or unsupported. */
export function requireDestination(
  { gateways, clock }: Context,
  text: string,
): InternalDestination | BitcoinDestination {
  const destination = resolveDestination(text, { network: gateways.lnd.network, now: clock.getNow() });
  if ('reason' in destination) {
    throw new ApiError(destination.reason, `field=destination is ${destination.type}`, { field: 'destination' });
  }
  return destination;
}
