export { fetchLatestReconciliation } from './fetch-latest-reconciliation.ts';
export { PastReconciliationPage } from './PastReconciliationPage.tsx';
export { OPEN_DIFFERENCES, PARTIAL_INVOICES } from './queues.ts';
export { ReconciliationPage } from './ReconciliationPage.tsx';
export { SourceFacts } from './source-results.tsx';
