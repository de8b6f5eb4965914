/** Relative to `/console`. The page of one record is at its list's path, followed by its id. */
export const PATHS = {
  activation: '/activate',
  kycCases: '/reviews/identity',
  recoveryCases: '/reviews/recovery',
  businessCases: '/reviews/business',
  users: '/users',
  deletions: '/deletions',
  overduePayments: '/overdue-payments',
  atmReports: '/atm-reports',
  treasury: '/treasury',
  reconciliation: '/reconciliation',
  pauses: '/pauses',
  atms: '/atms',
  atmImport: '/atms/import',
  operators: '/operators',
  auditLog: '/audit-log',
};
