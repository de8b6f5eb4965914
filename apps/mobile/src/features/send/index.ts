export { OnchainSpeedScreen } from './OnchainSpeedScreen.tsx';
export { PreviewFailureFooter, PreviewFailure } from './PreviewFailure.tsx';
export { SendAmountScreen } from './SendAmountScreen.tsx';
export { SendBitcoinAmountScreen } from './SendBitcoinAmountScreen.tsx';
export { SendCommentScreen } from './SendCommentScreen.tsx';
export { SendRecipientScreen } from './SendRecipientScreen.tsx';
export { SendResultScreen } from './SendResultScreen.tsx';
export { SendReviewScreen } from './SendReviewScreen.tsx';
export { useOpenDestination } from './use-open-destination.ts';
