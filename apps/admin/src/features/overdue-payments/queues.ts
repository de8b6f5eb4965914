import type { OverduePayment, RefusedAtmReport } from '@wallet/api/console';
import type { PagedSource } from '../../api/paging.ts';

export const OVERDUE_PAYMENTS: PagedSource<OverduePayment> = {
  queryKey: ['overduePayments'],
  fetchPage: (api, query) => api.listOverduePayments(query),
  isPolled: true,
};

export const REFUSED_ATM_REPORTS: PagedSource<RefusedAtmReport> = {
  queryKey: ['refusedAtmReports'],
  fetchPage: (api, query) => api.listRefusedAtmReports(query),
  isPolled: true,
};
