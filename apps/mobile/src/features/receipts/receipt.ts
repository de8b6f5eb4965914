import type { ColorName } from '@wallet/presentation';

export interface ReceiptField {
  label: string;
  value: string;
  valueColor?: ColorName;
}

/** The content of a receipt, on screen and when shared. */
export interface Receipt {
  amount: string;
  secondaryAmount: string | null;
  description: string;
  /** The address that an on-chain payment was sent to. */
  address: ReceiptField | null;
  fields: ReceiptField[];
  /** The last one identifies the receipt. */
  identifiers: ReceiptField[];
}
