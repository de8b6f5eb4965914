import type { FeeOption, Recipient, TransferPreviewRequest, WalletSelector } from '@wallet/api';
import type { Currency } from '@wallet/domain';

export interface SendReviewParams extends TransferPreviewRequest {
  initialNote?: string;
  /** From a unified code: the fields that change if the user chooses on-chain instead of Lightning. */
  onchainAlternative?: Pick<TransferPreviewRequest, 'destination' | 'amount'>;
}

export type SendRoutes = {
  /** `destination` comes from a link, and is looked up at once. */
  SendRecipient: WalletSelector & { destination?: string };
  Scan: WalletSelector & { currency?: Currency };
  SendAmount: WalletSelector & { recipient: Recipient; currency: Currency };
  SendBitcoinAmount: { review: SendReviewParams; rail: 'lightning' | 'onchain'; minimumSats: number };
  SendReview: SendReviewParams;
  SendResult: { review: SendReviewParams; transactionId: string };
  OnchainSpeed: { review: SendReviewParams; feeOptions: FeeOption[] };
};
