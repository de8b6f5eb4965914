export type { Receipt, ReceiptField } from './receipt.ts';
export { ReceiptDetails } from './ReceiptDetails.tsx';
export { ShareReceiptButton } from './ShareReceiptButton.tsx';
