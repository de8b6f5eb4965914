import { useMutation } from '@tanstack/react-query';
import type { WalletSelector } from '@wallet/api';
import {
  type BitcoinDestination,
  buildChargeLink,
  type Currency,
  getDustLimitSats,
  getFixedAmountSats,
} from '@wallet/domain';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import type { PayRequest } from '../../lnurl/parse-service-request.ts';
import { useLnurlErrorMessage } from '../../lnurl/use-lnurl-error-message.ts';
import { useAppNavigation } from '../../routes/index.ts';
import { useHapticFeedback } from '../../ui/use-haptic-feedback.ts';
import { useDefaultCurrency } from '../payments/index.ts';
import { buildBitcoinReview } from './build-bitcoin-review.ts';
import { type LookupResult, useLookUpDestination } from './use-look-up-destination.ts';

interface DestinationOpener {
  openDestination: (text: string) => void;
  clearError: () => void;
  errorMessage: string | null;
  isPending: boolean;
}

/**
 * Validates a destination and opens the next step of Send. Typed, pasted, scanned and linked text all pass through it.
 * `currency` is the balance that the user has selected, if any.
 */
export function useOpenDestination({
  walletId,
  currency,
}: WalletSelector & { currency?: Currency }): DestinationOpener {
  const navigation = useAppNavigation();
  const { describeCode } = useErrorMessages();
  const defaultCurrency = useDefaultCurrency(walletId);
  const lookup = useMutation({ mutationFn: useLookUpDestination({ walletId }) });
  const failureMessage = useLnurlErrorMessage(lookup.error);

  function openBitcoinDestination(destination: BitcoinDestination): void {
    const review = { walletId, currency, ...buildBitcoinReview(destination) };
    if (review.fixedSats !== undefined) {
      navigation.navigate('SendReview', review);
    } else if (destination.type === 'onchain') {
      const minimumSats = getDustLimitSats(destination.addressType);
      navigation.navigate('SendBitcoinAmount', { review, rail: 'onchain', minimumSats });
    } else {
      const { onchainAlternative } = destination;
      const onchainParams = onchainAlternative && {
        initialSats: getFixedAmountSats(onchainAlternative),
        onchainMinimumSats: getDustLimitSats(onchainAlternative.addressType),
      };
      navigation.navigate('SendBitcoinAmount', { review, rail: 'lightning', minimumSats: 1, ...onchainParams });
    }
  }

  function openPayRequest(payRequest: PayRequest): void {
    const { name, minimumSats, maximumSats } = payRequest;
    const review = { walletId, currency, destination: name, payRequest };
    if (minimumSats === maximumSats) {
      navigation.navigate('SendReview', { ...review, fixedSats: minimumSats });
    } else {
      navigation.navigate('SendBitcoinAmount', { review, rail: 'lightning', minimumSats });
    }
  }

  function openNextStep(result: LookupResult): void {
    if (result.type === 'recipient') {
      navigation.navigate('SendAmount', {
        walletId,
        currency: currency ?? defaultCurrency,
        recipient: result.recipient,
      });
    } else if (result.type === 'internalInvoice') {
      navigation.navigate('SendReview', { walletId, destination: buildChargeLink(result.invoiceId), currency: 'USD' });
    } else if (result.type === 'onchain' || result.type === 'lightningInvoice') {
      openBitcoinDestination(result);
    } else if (result.type === 'payRequest') {
      openPayRequest(result);
    } else if (result.type === 'withdrawRequest') {
      navigation.navigate('Redeem', { walletId, withdrawRequest: result, amountSats: result.maximumSats });
    }
  }

  const errorMessage = lookup.data && 'reason' in lookup.data ? describeCode(lookup.data.reason) : failureMessage;
  useHapticFeedback(errorMessage ? 'failure' : undefined);
  return {
    openDestination: (text) => lookup.mutate(text, { onSuccess: openNextStep }),
    clearError: lookup.reset,
    errorMessage,
    isPending: lookup.isPending,
  };
}
