import type { BusinessCase, KycCase, RecoveryCase } from '@wallet/api/console';
import type { PagedSource } from '../../api/paging.ts';
import { PATHS } from '../../routes/paths.ts';

export type ReviewCase = Pick<KycCase, 'id' | 'status' | 'submittedAt'>;

export interface ReviewQueue<Case = ReviewCase> extends PagedSource<Case> {
  name: 'kyc' | 'recovery' | 'business';
  path: string;
}

export const KYC_QUEUE: ReviewQueue<KycCase> = {
  name: 'kyc',
  path: PATHS.kycCases,
  queryKey: ['kycCases'],
  fetchPage: (api, query) => api.listKycCases(query),
  isPolled: true,
};

export const RECOVERY_QUEUE: ReviewQueue<RecoveryCase> = {
  name: 'recovery',
  path: PATHS.recoveryCases,
  queryKey: ['recoveryCases'],
  fetchPage: (api, query) => api.listRecoveryCases(query),
  isPolled: true,
};

export const BUSINESS_QUEUE: ReviewQueue<BusinessCase> = {
  name: 'business',
  path: PATHS.businessCases,
  queryKey: ['businessCases'],
  fetchPage: (api, query) => api.listBusinessCases(query),
  isPolled: true,
};

/** Returns the pending case that was submitted after `currentCase`, or else the oldest other one. */
export function findNextCase(pendingCases: ReviewCase[], currentCase: ReviewCase): ReviewCase | undefined {
  const otherCases = pendingCases.filter(({ id }) => id !== currentCase.id);
  return otherCases.find(({ submittedAt }) => submittedAt > currentCase.submittedAt) ?? otherCases[0];
}
