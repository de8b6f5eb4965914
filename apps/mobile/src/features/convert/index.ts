export { ConvertAmountScreen } from './ConvertAmountScreen.tsx';
export { ConvertQuoteScreen } from './ConvertQuoteScreen.tsx';
export { ExpiredQuoteFooter, useIsQuoteExpired } from './ExpiredQuoteFooter.tsx';
export { LockedRateNote } from './LockedRateNote.tsx';
export { QuotedPaymentFooter } from './QuotedPaymentFooter.tsx';
