export { TaxLookupScreen } from './TaxLookupScreen.tsx';
export { TaxPaymentsScreen } from './TaxPaymentsScreen.tsx';
export { TaxReceiptScreen } from './TaxReceiptScreen.tsx';
export { TaxResultScreen } from './TaxResultScreen.tsx';
export { TaxReviewScreen } from './TaxReviewScreen.tsx';
