import type { Context } from '@wallet/server/context.ts';
import { decideKyc, listPendingKycCases } from '@wallet/server/features/kyc/index.ts';
import { ApiError } from '@wallet/server/http/api-error.ts';
import { differenceInSeconds } from 'date-fns';

const REVIEW_DELAY_SECONDS = 5;

/** Stands in for the operator who reviews identities. */
export interface FakeKycReviewer {
  isAutomatic: boolean;
  /** If `isAutomatic`, decides each case that has waited a few seconds. */
  reviewDueCases: () => Promise<void>;
}

async function approveUnlessDuplicate(context: Context, submissionId: string): Promise<void> {
  try {
    await decideKyc(context, submissionId, { status: 'approved' });
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'national_id_in_use')) {
      throw error;
    }
    await decideKyc(context, submissionId, { status: 'rejected', reason: 'duplicateId' });
  }
}

export function createFakeKycReviewer(context: Context): FakeKycReviewer {
  const reviewer: FakeKycReviewer = {
    isAutomatic: true,
    async reviewDueCases() {
      for (const { id, submittedAt } of reviewer.isAutomatic ? await listPendingKycCases(context) : []) {
        if (differenceInSeconds(context.clock.getNow(), submittedAt) >= REVIEW_DELAY_SECONDS) {
          await approveUnlessDuplicate(context, id);
        }
      }
    },
  };
  return reviewer;
}
