export type { Receipt, ReceiptField } from './receipt.ts';
export { ShareButton } from './ShareButton.tsx';
