import type { Recovery } from '@wallet/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusView } from '../../ui/StatusView.tsx';
import { Timeline, type TimelineStep } from '../../ui/Timeline.tsx';
import { KYC_APPEARANCES } from './kyc-appearance.ts';

const STEP_STATUSES = { pending: 'pending', approved: 'completed', rejected: 'failed' } as const;

interface ReviewProgressProps extends Pick<Recovery, 'status' | 'rejectionReason'> {
  title: string;
  /** A rejection's reason replaces it. */
  description: string;
  /** Lists what the user sent. */
  submissionDescription: string;
  /** What an approval leads to. */
  lastStep: TimelineStep;
}

/** The state of an operator's review of identity photos, for a sign-up or a recovery. */
export function ReviewProgress({
  status,
  rejectionReason,
  title,
  description,
  submissionDescription,
  lastStep,
}: ReviewProgressProps): ReactNode {
  const { t } = useTranslation();
  const { icon, tone } = KYC_APPEARANCES[status];
  const reviewStep: TimelineStep = {
    status: STEP_STATUSES[status],
    title: t(`identity.review.${status}.title`),
    description: t(
      rejectionReason ? `identity.rejectionAdvice.${rejectionReason}` : `identity.review.${status}.description`,
    ),
  };
  return (
    <>
      <StatusView
        icon={icon}
        tone={tone}
        title={title}
        description={rejectionReason ? t(`identity.rejectionReasons.${rejectionReason}`) : description}
        hasContentBelow
      />
      <Timeline
        steps={[
          { status: 'completed', title: t('identity.review.submitted'), description: submissionDescription },
          reviewStep,
          lastStep,
        ]}
      />
    </>
  );
}
