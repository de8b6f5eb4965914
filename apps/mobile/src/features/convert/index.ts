export { ConvertAmountScreen } from './ConvertAmountScreen.tsx';
export { ConvertQuoteScreen } from './ConvertQuoteScreen.tsx';
