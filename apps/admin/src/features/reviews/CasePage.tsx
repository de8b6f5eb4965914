import { Button } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { Check, X } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, Navigate } from 'react-router';
import { usePagedQuery } from '../../api/paging.ts';
import { FETCHED_ONCE } from '../../api/query-options.ts';
import { useRecordId } from '../../routes/use-record-id.ts';
import { LinkButton } from '../../ui/LinkButton.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Page } from '../../ui/Page.tsx';
import { DetailQueryView } from '../../ui/QueryView.tsx';
import { StatusBadge } from '../../ui/StatusBadge.tsx';
import { type Conflict, type Decision, DecisionDialog, type RejectionReason } from './DecisionDialog.tsx';
import { EvidenceSkeleton } from './Evidence.tsx';
import { findNextCase, type ReviewCase, type ReviewQueue } from './queues.ts';

const STATUS_TONES = { pending: 'warning', approved: 'success', rejected: 'danger', closed: 'neutral' } as const;

interface CasePageProps<Case, Reason> {
  queue: ReviewQueue;
  rejectionReasons: readonly Reason[];
  fetchCase: (id: string) => Promise<Case>;
  decideCase: (id: string, decision: Decision<Reason>) => Promise<void>;
  getTitle: (reviewCase: Case) => string;
  /** False if the server would refuse an approval. The evidence says why. */
  canApprove: (reviewCase: Case) => boolean;
  /** Renders the evidence. */
  children: (reviewCase: Case) => ReactNode;
}

function DecisionButtons({
  skipPath,
  isApprovable,
  onChoose,
}: {
  skipPath?: string;
  isApprovable: boolean;
  onChoose: (status: 'approved' | 'rejected') => void;
}): ReactNode {
  const { t } = useTranslation('reviews');
  return (
    <>
      {skipPath && (
        <Button component={Link} to={skipPath} variant="subtle" color="neutral">
          {t('skip')}
        </Button>
      )}
      <Button variant="default" leftSection={<X size={16} />} onClick={() => onChoose('rejected')}>
        {t('decisions.rejected.submit')}
      </Button>
      <Button leftSection={<Check size={16} />} disabled={!isApprovable} onClick={() => onChoose('approved')}>
        {t('decisions.approved.submit')}
      </Button>
    </>
  );
}

/** Loads the case in the address, takes its decision, and continues with the next case of `queue`. */
export function CasePage<Case extends ReviewCase, Reason extends RejectionReason>(
  props: CasePageProps<Case, Reason>,
): ReactNode {
  const { queue, rejectionReasons, fetchCase, decideCase, getTitle, canApprove, children } = props;
  const { t } = useTranslation('reviews');
  const id = useRecordId();
  const caseQuery = useQuery({ queryKey: ['case', queue.name, id], queryFn: () => fetchCase(id), ...FETCHED_ONCE });
  const { data: pendingCases = [] } = usePagedQuery(queue);
  const [step, setStep] = useState<'reviewing' | 'approved' | 'rejected' | 'decided' | Conflict>('reviewing');
  const parent = { title: t(`${queue.name}.title`), path: queue.path };
  const hasConflict = step === 'conflict' || step === 'uncertainConflict';

  function showConflict(conflict: Conflict): void {
    setStep(conflict);
    void caseQuery.refetch();
  }

  function renderCase(reviewCase: Case): ReactNode {
    const nextCase = findNextCase(pendingCases, reviewCase);
    const nextPath = nextCase && `${queue.path}/${nextCase.id}`;
    const status = hasConflict && reviewCase.status === 'pending' ? 'closed' : reviewCase.status;
    const nextButton = nextPath && <LinkButton path={nextPath} label={t('nextCase')} isPrimary />;
    return (
      <Page
        title={getTitle(reviewCase)}
        description={status === 'pending' && t(`${queue.name}.instructions`)}
        parent={parent}
        badges={<StatusBadge tone={STATUS_TONES[status]}>{t(`statuses.${status}`)}</StatusBadge>}
        actions={
          status === 'pending' ? (
            <DecisionButtons skipPath={nextPath} isApprovable={canApprove(reviewCase)} onChoose={setStep} />
          ) : (
            nextButton
          )
        }
      >
        {hasConflict && (
          <Notice tone="primary" title={t(`${step}.title`)}>
            {t(`${step}.description`)}
          </Notice>
        )}
        {children(reviewCase)}
        {(step === 'approved' || step === 'rejected') && (
          <DecisionDialog
            status={step}
            queueName={queue.name}
            caseTitle={getTitle(reviewCase)}
            rejectionReasons={rejectionReasons}
            sendDecision={(decision) => decideCase(id, decision)}
            onDecided={() => setStep('decided')}
            onConflict={showConflict}
            onClose={() => setStep('reviewing')}
          />
        )}
        {step === 'decided' && <Navigate to={nextPath ?? queue.path} replace />}
      </Page>
    );
  }

  return (
    <DetailQueryView query={caseQuery} parent={parent} contentSkeleton={<EvidenceSkeleton />}>
      {renderCase}
    </DetailQueryView>
  );
}
