export { RedeemAmountScreen } from './RedeemAmountScreen.tsx';
export { RedeemScreen } from './RedeemScreen.tsx';
