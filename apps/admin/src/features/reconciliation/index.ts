export { fetchLatestReconciliation } from './fetch-latest-reconciliation.ts';
export { OPEN_DIFFERENCES } from './open-differences.ts';
export { PastReconciliationPage, ReconciliationPage } from './pages.tsx';
export { SourceFacts } from './source-results.tsx';
