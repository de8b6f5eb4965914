import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { Recipient, WalletSelector } from '@wallet/api';
import {
  type BitcoinDestination,
  buildChargeLink,
  type Currency,
  getDustLimitSats,
  type InternalInvoiceDestination,
  parseDestination,
  parseInternalDestination,
  type RejectedDestination,
  resolveDestination,
} from '@wallet/domain';
import { useServerClock } from '../../api/server-clock.ts';
import { useApi } from '../../api/use-api.ts';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import { useAppNavigation } from '../../routes/index.ts';
import { buildBitcoinReview } from './build-bitcoin-review.ts';
import { buildBitcoinStatusQuery, useBitcoinStatus } from './queries.ts';

type LookupResult =
  { type: 'recipient'; recipient: Recipient } | BitcoinDestination | InternalInvoiceDestination | RejectedDestination;

interface DestinationOpener {
  openDestination: (text: string) => void;
  clearError: () => void;
  errorMessage: string | null;
  isPending: boolean;
}

function useLookUpDestination({ walletId }: WalletSelector): (text: string) => Promise<LookupResult> {
  const api = useApi();
  const queryClient = useQueryClient();
  const serverClock = useServerClock();
  const cachedStatus = useBitcoinStatus();

  async function resolveExternalDestination(text: string): Promise<ReturnType<typeof resolveDestination>> {
    const { network } = cachedStatus ?? (await queryClient.fetchQuery(buildBitcoinStatusQuery(api)));
    const destination = resolveDestination(text, { network, now: serverClock.getNow() });
    // A unified code starts on Lightning even after its invoice has expired, because that invoice may have been paid.
    const parsed = destination.type === 'onchain' ? parseDestination(text, { network }) : null;
    return parsed?.type === 'lightningInvoice' ? parsed : destination;
  }

  return async (text) => {
    // An in-app payment must not depend on the bitcoin status request.
    const destination = parseInternalDestination(text) ?? (await resolveExternalDestination(text));
    if (destination.type === 'phone' || destination.type === 'username') {
      return { type: 'recipient', recipient: await api.lookUpRecipient({ walletId, destination: text }) };
    }
    return destination;
  };
}

/** Validates a destination and opens the next step of Send. Typed, pasted, scanned and linked text all pass through it. */
export function useOpenDestination({ walletId, currency }: WalletSelector & { currency: Currency }): DestinationOpener {
  const navigation = useAppNavigation();
  const { describeCode, describeError } = useErrorMessages();
  const lookup = useMutation({ mutationFn: useLookUpDestination({ walletId }) });

  function openBitcoinDestination(destination: BitcoinDestination): void {
    const review = { walletId, ...buildBitcoinReview(destination) };
    if (review.amount !== undefined) {
      navigation.navigate('SendReview', review);
    } else if (destination.type === 'onchain') {
      const minimumSats = getDustLimitSats(destination.addressType);
      navigation.navigate('SendBitcoinAmount', { review, rail: 'onchain', minimumSats });
    } else {
      navigation.navigate('SendBitcoinAmount', { review, rail: 'lightning', minimumSats: 1 });
    }
  }

  function openNextStep(result: LookupResult): void {
    if (result.type === 'recipient') {
      navigation.navigate('SendAmount', { walletId, currency, recipient: result.recipient });
    } else if (result.type === 'internalInvoice') {
      navigation.navigate('SendReview', { walletId, destination: buildChargeLink(result.invoiceId), currency: 'USD' });
    } else if (result.type === 'onchain' || result.type === 'lightningInvoice') {
      openBitcoinDestination(result);
    }
  }

  return {
    openDestination: (text) => lookup.mutate(text, { onSuccess: openNextStep }),
    clearError: lookup.reset,
    errorMessage:
      lookup.data && 'reason' in lookup.data ? describeCode(lookup.data.reason) : describeError(lookup.error),
    isPending: lookup.isPending,
  };
}
