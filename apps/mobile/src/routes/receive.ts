import type { InvoiceRequest } from '@wallet/api';

export type LightningInvoiceFields = Pick<InvoiceRequest, 'amountSats' | 'note'>;

export type ReceiveRoutes = {
  Receive: LightningInvoiceFields | undefined;
  ReceiveAmount: LightningInvoiceFields;
};
