import type { Recipient, TransferPreviewRequest, WalletSelector } from '@wallet/api';
import type { Currency } from '@wallet/domain';

export type SendRoutes = {
  /** `destination` comes from a link, and is looked up at once. */
  SendRecipient: WalletSelector & { destination?: string };
  Scan: WalletSelector & { currency?: Currency };
  SendAmount: WalletSelector & { recipient: Recipient; currency: Currency };
  SendReview: TransferPreviewRequest;
};
