import { Button, Divider } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { RefusedAtmReport } from '@wallet/api/console';
import { formatAmount } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/use-api.ts';
import { ReasonDialog } from '../../forms/dialogs.tsx';
import { PATHS } from '../../routes/paths.ts';
import { Amount } from '../../ui/Amount.tsx';
import { Fact, FactRow } from '../../ui/FactList.tsx';
import { Identifier } from '../../ui/Identifier.tsx';
import { LinkButton } from '../../ui/LinkButton.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { UserLink } from '../../ui/TextLink.tsx';
import { RelativeTime } from '../../ui/time.tsx';
import { AtmCorrection } from './AtmCorrection.tsx';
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
  const [isClosing, closureDialog] = useDisclosure();
  const { id, atmName, usdCents, bookedCents, transactionId, resolution } = report;

  function renderActions(): ReactNode {
    const closeButton = (
      <Button variant="default" onClick={closureDialog.open}>
        {t('closure.submit')}
      </Button>
    );
    if (transactionId === null || bookedCents === usdCents) {
      return closeButton;
    }
    if (bookedCents === null) {
      return <LinkButton path={`${PATHS.overduePayments}/${transactionId}`} label={t('openPayment')} />;
    }
    return (
      <AtmCorrection
        report={report}
        transactionId={transactionId}
        bookedCents={bookedCents}
        closeButton={closeButton}
      />
    );
  }

  return (
    <Panel title={atmName} actions={resolution && <ProgressBadge resolution={resolution} />}>
      <ReportFacts {...report} />
      <Divider my="lg" />
      {renderActions()}
      {isClosing && (
        <ReasonDialog
          texts={t('closure', { returnObjects: true, atmName })}
          sendRequest={(request) => api.closeRefusedAtmReport(id, request)}
          onClose={closureDialog.close}
        />
      )}
    </Panel>
  );
}
