import { Button, Divider, Group } from '@mantine/core';
import type { RefusedAtmReport } from '@wallet/api/console';
import { formatAmount } from '@wallet/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/use-api.ts';
import { ReasonDialog } from '../../forms/dialogs.tsx';
import { Amount } from '../../ui/Amount.tsx';
import { Identifier } from '../../ui/copying.tsx';
import { Fact, FactRow } from '../../ui/FactList.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { UserLink } from '../../ui/TextLink.tsx';
import { RelativeTime } from '../../ui/time.tsx';
import { ApprovalSteps, type ProposalDecision, ProposalDecisionDialog } from './ApprovalSteps.tsx';
import { ProgressBadge } from './ProgressBadge.tsx';

function ReportFacts({
  usdCents,
  bookedCents,
  userId,
  claimId,
  transactionId,
  receivedAt,
}: RefusedAtmReport): ReactNode {
  const { t } = useTranslation(['atmReports', 'overduePayments', 'common']);
  const unbookedText = t(transactionId ? 'stillPending' : 'unknownClaim');
  return (
    <FactRow>
      <Fact label={t('reported')}>{formatAmount(usdCents, 'USD')}</Fact>
      <Fact label={t('booked')}>{bookedCents === null ? unbookedText : formatAmount(bookedCents, 'USD')}</Fact>
      <Fact label={t('difference')}>
        {bookedCents === null ? null : <Amount value={usdCents - bookedCents} currency="USD" positiveSign="+" />}
      </Fact>
      <Fact label={t('received')}>
        <RelativeTime value={receivedAt} />
      </Fact>
      <Fact label={t('common:user')}>{userId && <UserLink userId={userId}>{t('openAccount')}</UserLink>}</Fact>
      <Fact label={t('overduePayments:claim.id')}>
        <Identifier value={claimId} />
      </Fact>
    </FactRow>
  );
}

export function AtmReportPanel({ report }: { report: RefusedAtmReport }): ReactNode {
  const { t } = useTranslation('atmReports');
  const api = useApi();
  const [action, setAction] = useState<'correction' | 'closure' | null>(null);
  const [decision, setDecision] = useState<ProposalDecision | null>(null);
  const { id, usdCents, bookedCents, resolution } = report;
  const amounts = { reported: formatAmount(usdCents, 'USD'), booked: formatAmount(bookedCents ?? 0, 'USD') };
  const sendAction = action === 'correction' ? api.proposeAtmCorrection : api.closeRefusedAtmReport;

  return (
    <Panel title={report.atmName} actions={<ProgressBadge resolution={resolution} />}>
      <ReportFacts {...report} />
      <Divider my="lg" />
      {resolution ? (
        <ApprovalSteps
          resolution={resolution}
          summary={t('correctionSummary', amounts)}
          effect={t('correctionEffect')}
          onDecide={setDecision}
        />
      ) : (
        <Group gap="xs">
          {bookedCents !== null && bookedCents !== usdCents && (
            <Button variant="light" onClick={() => setAction('correction')}>
              {t('correction.title')}
            </Button>
          )}
          <Button variant="default" onClick={() => setAction('closure')}>
            {t('closure.submit')}
          </Button>
        </Group>
      )}
      {action && (
        <ReasonDialog
          texts={t(action, { returnObjects: true, ...amounts })}
          sendRequest={(request) => sendAction(id, request)}
          onClose={() => setAction(null)}
        />
      )}
      {decision && <ProposalDecisionDialog {...decision} onClose={() => setDecision(null)} />}
    </Panel>
  );
}
