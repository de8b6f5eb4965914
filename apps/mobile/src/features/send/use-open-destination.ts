import { useMutation } from '@tanstack/react-query';
import type { WalletSelector } from '@wallet/api';
import { type Currency, isRejectedDestination, parseDestination, type RejectedDestination } from '@wallet/domain';
import { useState } from 'react';
import { useApi } from '../../api/use-api.ts';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import { useAppNavigation } from '../../routes/index.ts';

interface DestinationOpener {
  openDestination: (text: string) => void;
  clearError: () => void;
  errorMessage: string | null;
  isPending: boolean;
}

/** Validates a destination and opens the next step of Send. Typed, pasted, scanned and linked text all pass through it. */
export function useOpenDestination({ walletId, currency }: WalletSelector & { currency: Currency }): DestinationOpener {
  const api = useApi();
  const navigation = useAppNavigation();
  const { describeCode, describeError } = useErrorMessages();
  const [invalidReason, setInvalidReason] = useState<RejectedDestination['reason'] | null>(null);
  const lookup = useMutation({ mutationFn: (destination: string) => api.lookUpRecipient({ walletId, destination }) });

  function clearError(): void {
    setInvalidReason(null);
    lookup.reset();
  }

  function openDestination(text: string): void {
    clearError();
    const destination = parseDestination(text, { network: 'regtest' });
    if (isRejectedDestination(destination)) {
      setInvalidReason(destination.reason);
      return;
    }
    lookup.mutate(text, {
      onSuccess: (recipient) => navigation.navigate('SendAmount', { walletId, currency, recipient }),
    });
  }

  const errorMessage = invalidReason ? describeCode(invalidReason) : describeError(lookup.error);
  return { openDestination, clearError, errorMessage, isPending: lookup.isPending };
}
