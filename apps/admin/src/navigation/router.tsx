import { createBrowserRouter, type RouteObject } from 'react-router';
import { AtmImportPage, AtmsPage } from '../features/atms/index.ts';
import { AuditLogPage } from '../features/audit/index.ts';
import { DeletionsPage } from '../features/deletions/index.ts';
import { OperatorsPage } from '../features/operators/index.ts';
import { AtmReportsPage, OverduePaymentPage, OverduePaymentsPage } from '../features/overdue-payments/index.ts';
import { PausesPage } from '../features/pauses/index.ts';
import { PastReconciliationPage, ReconciliationPage } from '../features/reconciliation/index.ts';
import {
  BusinessCasePage,
  BusinessQueuePage,
  KycCasePage,
  KycQueuePage,
  RecoveryCasePage,
  RecoveryQueuePage,
} from '../features/reviews/index.ts';
import { ActivationPage } from '../features/sign-in/index.ts';
import { TreasuryPage } from '../features/treasury/index.ts';
import { UserPage, UserSearchPage } from '../features/users/index.ts';
import { PATHS } from '../routes/paths.ts';
import { CrashPage, NotFoundPage } from './error-pages.tsx';
import { HomeRedirect, PublicGate, RoleGate, SessionGate } from './gates.tsx';

const SUPPORT_ROUTES: RouteObject[] = [
  { path: PATHS.kycCases, Component: KycQueuePage },
  { path: `${PATHS.kycCases}/:id`, Component: KycCasePage },
  { path: PATHS.recoveryCases, Component: RecoveryQueuePage },
  { path: `${PATHS.recoveryCases}/:id`, Component: RecoveryCasePage },
  { path: PATHS.businessCases, Component: BusinessQueuePage },
  { path: `${PATHS.businessCases}/:id`, Component: BusinessCasePage },
  { path: PATHS.users, Component: UserSearchPage },
  { path: `${PATHS.users}/:id`, Component: UserPage },
  { path: PATHS.deletions, Component: DeletionsPage },
  { path: PATHS.overduePayments, Component: OverduePaymentsPage },
  { path: `${PATHS.overduePayments}/:id`, Component: OverduePaymentPage },
  { path: PATHS.atmReports, Component: AtmReportsPage },
];

const TREASURY_ROUTES: RouteObject[] = [
  { path: PATHS.treasury, Component: TreasuryPage },
  { path: PATHS.reconciliation, Component: ReconciliationPage },
  { path: `${PATHS.reconciliation}/:id`, Component: PastReconciliationPage },
  { path: PATHS.pauses, Component: PausesPage },
];

const ADMINISTRATOR_ROUTES: RouteObject[] = [
  { path: PATHS.operators, Component: OperatorsPage },
  { path: PATHS.atms, Component: AtmsPage },
  { path: PATHS.atmImport, Component: AtmImportPage },
  { path: PATHS.auditLog, Component: AuditLogPage },
];

const SIGNED_IN_ROUTES: RouteObject[] = [
  { index: true, Component: HomeRedirect },
  { element: <RoleGate role="supportOperator" />, children: SUPPORT_ROUTES },
  { element: <RoleGate role="treasuryOperator" />, children: TREASURY_ROUTES },
  { element: <RoleGate role="administrator" />, children: ADMINISTRATOR_ROUTES },
  { path: '*', Component: NotFoundPage },
];

const ROUTES: RouteObject[] = [
  { Component: PublicGate, children: [{ path: PATHS.activation, Component: ActivationPage }] },
  // The inner boundary keeps the sidebar when a page throws, so the other pages and sign-out stay reachable.
  { Component: SessionGate, children: [{ ErrorBoundary: CrashPage, children: SIGNED_IN_ROUTES }] },
];

export const router = createBrowserRouter([{ ErrorBoundary: CrashPage, children: ROUTES }], {
  basename: import.meta.env.BASE_URL,
});
