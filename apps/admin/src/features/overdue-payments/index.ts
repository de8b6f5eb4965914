export { AtmReportsPage } from './AtmReportsPage.tsx';
export { OverduePaymentPage } from './OverduePaymentPage.tsx';
export { OverduePaymentsPage } from './OverduePaymentsPage.tsx';
export { OVERDUE_PAYMENTS, REFUSED_ATM_REPORTS } from './queues.ts';
