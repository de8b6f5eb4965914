import { useQueryClient } from '@tanstack/react-query';
import type { Recipient, WalletSelector } from '@wallet/api';
import {
  type BitcoinDestination,
  type InternalDestination,
  type InternalInvoiceDestination,
  parseDestination,
  parseInternalDestination,
  type RejectedDestination,
  resolveDestination,
} from '@wallet/domain';
import { useServerClock } from '../../api/server-clock.ts';
import { useApi } from '../../api/use-api.ts';
import { fetchServiceRequest } from '../../lnurl/lnurl-client.ts';
import type { PayRequest, WithdrawRequest } from '../../lnurl/parse-service-request.ts';
import { buildBitcoinStatusQuery, useBitcoinStatus } from './use-bitcoin-status.ts';

type ResolvedDestination =
  BitcoinDestination | InternalInvoiceDestination | PayRequest | WithdrawRequest | RejectedDestination;

export type LookupResult = { type: 'recipient'; recipient: Recipient } | ResolvedDestination;

export function useLookUpDestination({ walletId }: WalletSelector): (text: string) => Promise<LookupResult> {
  const api = useApi();
  const queryClient = useQueryClient();
  const serverClock = useServerClock();
  const cachedStatus = useBitcoinStatus();

  async function resolveExternalDestination(text: string): Promise<ResolvedDestination | InternalDestination> {
    const { network, ownDomain } = cachedStatus ?? (await queryClient.fetchQuery(buildBitcoinStatusQuery(api)));
    const parsed = parseDestination(text, { network, ownDomain });
    if (parsed.type === 'lnurl' || parsed.type === 'lightningAddress') {
      return fetchServiceRequest(parsed, network);
    }
    const destination = resolveDestination(text, { network, ownDomain, now: serverClock.getNow() });
    // A unified code starts on Lightning even after its invoice has expired, because that invoice may have been paid.
    return destination.type === 'onchain' ? parsed : destination;
  }

  return async (text) => {
    // A payment to a username or phone number must not depend on the bitcoin status request.
    const destination = parseInternalDestination(text) ?? (await resolveExternalDestination(text));
    if (destination.type === 'phone' || destination.type === 'username') {
      return { type: 'recipient', recipient: await api.lookUpRecipient({ walletId, destination: text }) };
    }
    return destination;
  };
}
