import type { FeeOption, Recipient, TransferPreviewRequest, WalletSelector } from '@wallet/api';
import type { Currency } from '@wallet/domain';
import type { PayRequest } from '../lnurl/parse-service-request.ts';

export interface SendReviewParams extends Omit<TransferPreviewRequest, 'currency'> {
  /** The unit of `amount`. Without `amount`, it is only the preferred balance. */
  currency?: Currency;
  /** What the recipient must get, whichever balance pays. */
  fixedSats?: number;
  /** The dollars that were typed for `payRequest`. If the rate has changed, the dollar balance keeps them, not `fixedSats`. */
  fixedCents?: number;
  /** The LNURL-pay service that issues the invoice. `initialNote` is then also its comment. */
  payRequest?: PayRequest;
  initialNote?: string;
  /** From a unified code: replaces `destination` if the user chooses on-chain instead of Lightning. */
  onchainDestination?: string;
}

export type SendRoutes = {
  /** `destination` comes from a link, and is looked up at once. */
  SendRecipient: WalletSelector & { destination?: string };
  Scan: WalletSelector & { currency?: Currency };
  SendAmount: WalletSelector & { recipient: Recipient; currency: Currency };
  SendBitcoinAmount: {
    review: SendReviewParams;
    rail: 'lightning' | 'onchain';
    minimumSats: number;
    /** Replaces `minimumSats` if the user switches a unified code to on-chain. */
    onchainMinimumSats?: number;
    initialSats?: number | null;
  };
  SendReview: SendReviewParams;
  SendComment: { review: SendReviewParams; payRequest: PayRequest };
  SendResult: { review: SendReviewParams; transactionId: string };
  OnchainSpeed: { review: SendReviewParams; currency: Currency; feeOptions: FeeOption[] };
};
