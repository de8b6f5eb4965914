export { SendAmountScreen } from './SendAmountScreen.tsx';
export { SendBitcoinAmountScreen } from './SendBitcoinAmountScreen.tsx';
export { SendRecipientScreen } from './SendRecipientScreen.tsx';
export { SendResultScreen } from './SendResultScreen.tsx';
