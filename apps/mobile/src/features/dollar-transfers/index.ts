export { DollarAmountScreen } from './DollarAmountScreen.tsx';
export { DollarMethodScreen } from './DollarMethodScreen.tsx';
export { DollarReviewScreen } from './DollarReviewScreen.tsx';
