import { Button, Group, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useQuery } from '@tanstack/react-query';
import type { OverduePayment, RefusedAtmReport } from '@wallet/api/console';
import { formatAmount, isIncomingType } from '@wallet/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/use-api.ts';
import { ReasonDialog } from '../../forms/dialogs.tsx';
import { QueryView } from '../../ui/QueryView.tsx';
import { TextSkeleton } from '../../ui/skeletons.tsx';
import { ApprovalSteps, type ProposalDecision } from './ApprovalSteps.tsx';
import { ProposalDecisionDialog } from './ProposalDecisionDialog.tsx';

interface AtmCorrectionProps {
  report: RefusedAtmReport;
  transactionId: string;
  bookedCents: number;
  closeButton: ReactNode;
}

/** Corrects a finished cash code. Its transaction tells whether the difference credits or debits the user. */
export function AtmCorrection({ report, transactionId, bookedCents, closeButton }: AtmCorrectionProps): ReactNode {
  const { t } = useTranslation(['atmReports', 'transactions']);
  const api = useApi();
  const [isProposing, proposalDialog] = useDisclosure();
  const [decision, setDecision] = useState<ProposalDecision | null>(null);
  const query = useQuery({
    queryKey: ['overduePayment', transactionId],
    queryFn: () => api.getOverduePayment(transactionId),
  });
  const { id, atmName, usdCents, resolution } = report;

  function renderCorrection({ transaction: { type } }: OverduePayment): ReactNode {
    const creditCents = isIncomingType(type) ? usdCents - bookedCents : bookedCents - usdCents;
    const effect = t(creditCents > 0 ? 'creditEffect' : 'debitEffect', {
      type: t(`transactions:types.${type}`),
      atmName,
      amount: formatAmount(Math.abs(creditCents), 'USD'),
    });
    const summary = t('correctionSummary', {
      reported: formatAmount(usdCents, 'USD'),
      booked: formatAmount(bookedCents, 'USD'),
    });
    return (
      <>
        <Stack>
          <Text fw={500}>{effect}</Text>
          {resolution ? (
            <ApprovalSteps resolution={resolution} summary={summary} effect={effect} onDecide={setDecision} />
          ) : (
            <Group gap="xs">
              <Button variant="light" onClick={proposalDialog.open}>
                {t('correction.title')}
              </Button>
              {closeButton}
            </Group>
          )}
        </Stack>
        {isProposing && (
          <ReasonDialog
            texts={t('correction', { returnObjects: true, effect })}
            sendRequest={(request) => api.proposeAtmCorrection(id, request)}
            onClose={proposalDialog.close}
          />
        )}
        {decision && <ProposalDecisionDialog {...decision} onClose={() => setDecision(null)} />}
      </>
    );
  }

  return (
    <QueryView query={query} skeleton={<TextSkeleton lineCount={2} />} isInPanel>
      {renderCorrection}
    </QueryView>
  );
}
