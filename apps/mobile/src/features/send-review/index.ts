export { OnchainSpeedScreen } from './OnchainSpeedScreen.tsx';
export { PreviewFailure } from './PreviewFailure.tsx';
export { PreviewFailureFooter } from './PreviewFailureFooter.tsx';
export { selectBalance } from './select-balance.ts';
export { SendCommentScreen } from './SendCommentScreen.tsx';
export { SendReviewScreen } from './SendReviewScreen.tsx';
export { useConversionRate } from './use-conversion-rate.ts';
