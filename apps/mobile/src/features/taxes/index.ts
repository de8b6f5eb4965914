export { TaxLookupScreen } from './TaxLookupScreen.tsx';
export { TaxPaymentsScreen } from './TaxPaymentsScreen.tsx';
export { TaxReceiptScreen } from './TaxReceiptScreen.tsx';
export { TaxReviewScreen } from './TaxReviewScreen.tsx';
