import type { Page } from '@wallet/api';
import type { Context } from '@wallet/server/context.ts';
import { decideKyc, listKycCases } from '@wallet/server/features/kyc/index.ts';
import { decideRecovery, listRecoveryCases } from '@wallet/server/features/recovery/index.ts';
import { ApiError } from '@wallet/server/http/api-error.ts';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';

const REVIEW_DELAY_SECONDS = 5;
const MAX_CASE_AGE_SECONDS = 60 * 60;

/** Stands in for the operator who reviews one kind of case. */
export interface FakeReviewer {
  isAutomatic: boolean;
  /** If `isAutomatic`, decides each case that has waited a few seconds. It leaves the console's backdated samples. */
  reviewDueCases: () => Promise<void>;
}

function createFakeReviewer<Case extends { submittedAt: string }>(
  context: Context,
  listCases: (context: Context) => Promise<Page<Case>>,
  decideCase: (reviewCase: Case) => Promise<void>,
): FakeReviewer {
  const reviewer: FakeReviewer = {
    isAutomatic: true,
    async reviewDueCases() {
      for (const reviewCase of reviewer.isAutomatic ? (await listCases(context)).items : []) {
        const ageSeconds = differenceInSeconds(context.clock.getNow(), reviewCase.submittedAt);
        if (ageSeconds >= REVIEW_DELAY_SECONDS && ageSeconds < MAX_CASE_AGE_SECONDS) {
          await decideCase(reviewCase);
        }
      }
    },
  };
  return reviewer;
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

export function createFakeKycReviewer(context: Context): FakeReviewer {
  return createFakeReviewer(context, listKycCases, ({ id }) => approveUnlessDuplicate(context, id));
}

/** Approves each request that matches an account. */
export function createFakeRecoveryReviewer(context: Context): FakeReviewer {
  return createFakeReviewer(context, listRecoveryCases, ({ id, userId }) =>
    decideRecovery(context, id, userId ? { status: 'approved' } : { status: 'rejected', reason: 'detailsMismatch' }),
  );
}
