import { Button, Group, Text, Timeline } from '@mantine/core';
import type { ManualResolution } from '@wallet/api/console';
import { Check, UserRound } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOperator } from '../../session/SessionProvider.tsx';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { Inset } from '../../ui/Panel.tsx';
import { DateTime } from '../../ui/time.tsx';

interface Proposal {
  resolution: ManualResolution;
  /** The action and its amount. */
  summary: string;
  /** What the approval does to the user's money. */
  effect: string;
}

/** It holds the proposal as displayed, so a later proposal for the same payment cannot replace it. */
export interface ProposalDecision extends Proposal {
  type: 'approval' | 'rejection' | 'withdrawal';
}

interface ApprovalStepsProps extends Proposal {
  onDecide: (decision: ProposalDecision) => void;
}

function DecisionButtons({ onDecide, ...proposal }: ApprovalStepsProps): ReactNode {
  const { t } = useTranslation('overduePayments');
  const isOwnProposal = useOperator().id === proposal.resolution.proposerId;
  const rejectionType = isOwnProposal ? 'withdrawal' : 'rejection';
  return (
    <>
      <Text size="xs" c="dimmed">
        {t(isOwnProposal ? 'steps.ownProposal' : 'steps.otherProposal')}
      </Text>
      <Group gap="xs" mt="sm">
        {!isOwnProposal && (
          <Button onClick={() => onDecide({ ...proposal, type: 'approval' })}>{t('approval.submit')}</Button>
        )}
        <Button variant="default" onClick={() => onDecide({ ...proposal, type: rejectionType })}>
          {t(`${rejectionType}.submit`)}
        </Button>
      </Group>
    </>
  );
}

/** Shows a proposal and its second approval, with the actions that the signed-in operator has. */
export function ApprovalSteps(props: ApprovalStepsProps): ReactNode {
  const { t } = useTranslation('overduePayments');
  const { proposerName, proposedAt, reason, deciderName, decidedAt } = props.resolution;
  const completedBullet = <IconCircle icon={Check} tone="success" size={32} />;
  return (
    <Timeline bulletSize={32} lineWidth={2} styles={{ itemBullet: { border: 0 } }}>
      <Timeline.Item bullet={completedBullet}>
        <Text fw={600}>{t('steps.proposed', { name: proposerName })}</Text>
        <Text size="xs" c="dimmed" mb="sm">
          <DateTime value={proposedAt} />
        </Text>
        <Inset>
          <Text size="md" fw={600}>
            {props.summary}
          </Text>
          <Text mt={2}>{reason}</Text>
        </Inset>
      </Timeline.Item>
      {decidedAt ? (
        <Timeline.Item bullet={completedBullet}>
          <Text fw={600}>{t('steps.approved', { name: deciderName })}</Text>
          <Text size="xs" c="dimmed">
            <DateTime value={decidedAt} />
          </Text>
        </Timeline.Item>
      ) : (
        <Timeline.Item bullet={<IconCircle icon={UserRound} size={32} />}>
          <Text fw={600}>{t('steps.awaitingApproval')}</Text>
          <DecisionButtons {...props} />
        </Timeline.Item>
      )}
    </Timeline>
  );
}
