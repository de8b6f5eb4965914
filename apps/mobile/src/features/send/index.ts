export { ScanScreen } from './ScanScreen.tsx';
export { SendAmountScreen } from './SendAmountScreen.tsx';
export { SendRecipientScreen } from './SendRecipientScreen.tsx';
export { SendReviewScreen } from './SendReviewScreen.tsx';
