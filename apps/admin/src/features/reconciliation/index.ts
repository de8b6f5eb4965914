export { fetchLatestReconciliation } from './fetch-latest-reconciliation.ts';
export { OPEN_DIFFERENCES } from './open-differences.ts';
export { PastReconciliationPage } from './PastReconciliationPage.tsx';
export { ReconciliationPage } from './ReconciliationPage.tsx';
export { SourceFacts } from './source-results.tsx';
