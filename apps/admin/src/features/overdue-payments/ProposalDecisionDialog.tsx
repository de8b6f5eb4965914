import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/use-api.ts';
import { ConfirmDialog, ReasonDialog } from '../../forms/dialogs.tsx';
import type { ProposalDecision } from './ApprovalSteps.tsx';

export function ProposalDecisionDialog(props: ProposalDecision & { onClose: () => void }): ReactNode {
  const { type, resolution, summary, effect, onClose } = props;
  const { t } = useTranslation('overduePayments');
  const api = useApi();
  const texts = t(type, { returnObjects: true, summary, effect });
  return type === 'approval' ? (
    <ConfirmDialog texts={texts} sendRequest={() => api.approveResolution(resolution.id)} onClose={onClose} />
  ) : (
    <ReasonDialog
      texts={texts}
      sendRequest={(request) => api.rejectResolution(resolution.id, request)}
      onClose={onClose}
    />
  );
}
