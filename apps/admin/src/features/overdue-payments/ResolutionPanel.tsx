import { Button, Paper, SimpleGrid, Stack, Text } from '@mantine/core';
import { type OverduePayment, type RailStatus, RESOLUTION_ACTIONS, type ResolutionAction } from '@wallet/api/console';
import { formatAmount } from '@wallet/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/Notice.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { ApprovalSteps, type ProposalDecision } from './ApprovalSteps.tsx';
import { ProposalDecisionDialog } from './ProposalDecisionDialog.tsx';
import { ProposalDialog } from './ProposalDialog.tsx';
import { useDescribeEffect } from './use-describe-effect.ts';

interface ResolutionPanelProps {
  payment: OverduePayment;
  /** Undefined until the rail has responded. */
  railStatus: RailStatus | undefined;
}

/** The node has lost its record, so only the recipient's preimage or the expiry of the HTLCs decides the payment. */
function isLostByNode({ payment, railStatus }: ResolutionPanelProps): boolean {
  return (
    payment.rail === 'lightning' && railStatus?.state === 'unknown' && railStatus.allowedActions.includes('settle')
  );
}

function getDisabledReasonKey(props: ResolutionPanelProps): 'awaitingRail' | 'awaitingExpiry' | 'actionNotAllowed' {
  if (!props.railStatus) {
    return 'awaitingRail';
  }
  return isLostByNode(props) ? 'awaitingExpiry' : 'actionNotAllowed';
}

function ActionChoices({
  payment,
  railStatus,
  onChoose,
}: ResolutionPanelProps & { onChoose: (action: ResolutionAction) => void }): ReactNode {
  const { t } = useTranslation('overduePayments');
  const describeEffect = useDescribeEffect(payment);
  return (
    <SimpleGrid cols={{ base: 1, xs: 2 }}>
      {RESOLUTION_ACTIONS.map((action) => {
        const isAllowed = railStatus?.allowedActions.includes(action);
        return (
          <Paper key={action} withBorder radius={12} p="md">
            <Stack gap={4} h="100%" align="start">
              <Text size="md" fw={600}>
                {t(`actions.${action}.title`)}
              </Text>
              <Text c="dimmed" flex={1} mb="sm">
                {describeEffect(action)}
              </Text>
              {!isAllowed && (
                <Text size="xs" c="warning" fw={500} mb={4}>
                  {t(getDisabledReasonKey({ payment, railStatus }))}
                </Text>
              )}
              <Button variant="light" disabled={!isAllowed} onClick={() => onChoose(action)}>
                {t(`actions.${action}.propose`)}
              </Button>
            </Stack>
          </Paper>
        );
      })}
    </SimpleGrid>
  );
}

export function ResolutionPanel({ payment, railStatus }: ResolutionPanelProps): ReactNode {
  const { t } = useTranslation('overduePayments');
  const describeEffect = useDescribeEffect(payment);
  const [proposedAction, setProposedAction] = useState<ResolutionAction | null>(null);
  const [decision, setDecision] = useState<ProposalDecision | null>(null);
  const { transaction, resolution } = payment;
  const isResolvedByRail = transaction.status !== 'pending' && resolution?.status !== 'approved';

  return (
    <Panel title={t('resolution')}>
      {isResolvedByRail && <Notice tone="success">{t('resolvedByRail')}</Notice>}
      {!isResolvedByRail && !resolution && (
        <ActionChoices payment={payment} railStatus={railStatus} onChoose={setProposedAction} />
      )}
      {!isResolvedByRail && resolution && (
        <ApprovalSteps
          resolution={resolution}
          summary={t(`actions.${resolution.action}.summary`, {
            amount: formatAmount(resolution.usdCents ?? transaction.amount, transaction.currency),
          })}
          effect={describeEffect(resolution.action)}
          onDecide={setDecision}
        />
      )}
      {proposedAction && (
        <ProposalDialog
          payment={payment}
          action={proposedAction}
          effect={describeEffect(proposedAction)}
          needsPreimage={proposedAction === 'settle' && isLostByNode({ payment, railStatus })}
          onClose={() => setProposedAction(null)}
        />
      )}
      {decision && <ProposalDecisionDialog {...decision} onClose={() => setDecision(null)} />}
    </Panel>
  );
}
