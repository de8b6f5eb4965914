import type { BusinessSummary, InvoiceRequest, WalletSelector } from '@wallet/api';
import type { Currency } from '@wallet/domain';
import type { WithdrawRequest } from '../lnurl/parse-service-request.ts';

export type LightningInvoiceFields = Pick<InvoiceRequest, 'amountSats' | 'note'>;

export type ReceiveRoutes = {
  Receive: (LightningInvoiceFields & Pick<InvoiceRequest, 'receiveAs'>) | undefined;
  ReceiveAmount: LightningInvoiceFields;
  ReceiveAsSetting: WalletSelector;
  ReceiveAsOverride: { receiveAs: Currency };
  BusinessCode: { business: BusinessSummary };
  Redeem: WalletSelector & { withdrawRequest: WithdrawRequest; amountSats: number };
  RedeemAmount: WalletSelector & { withdrawRequest: WithdrawRequest };
};
