export { ReceiveAmountScreen } from './ReceiveAmountScreen.tsx';
export { ReceiveScreen } from './ReceiveScreen.tsx';
