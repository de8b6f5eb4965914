export { fetchLatestReconciliation } from './fetch-latest-reconciliation.ts';
export { PastReconciliationPage, ReconciliationPage } from './pages.tsx';
export { SourceFacts } from './source-results.tsx';
