import { useMutation } from '@tanstack/react-query';
import type { AssignedTerminal } from '@wallet/api';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pause from 'lucide-react-native/icons/pause';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/use-api.ts';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import { useCashierStatus, useOpenTerminal, useRefreshCashierStatus } from '../../session/cashier-mode.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { ErrorMessage } from '../../ui/messages.tsx';
import { useLeaveTerminal } from './use-leave-terminal.ts';

/** An invite also arrives by SMS, and returning to the app refetches at once. */
const INVITE_POLL_INTERVAL_MS = 60_000;

function InviteCard({ terminal }: { terminal: AssignedTerminal }): ReactNode {
  const { t } = useTranslation();
  const acceptMutation = useMutation({ mutationFn: useApi().acceptInvite, onSettled: useRefreshCashierStatus() });
  const { leaveTerminal, error } = useLeaveTerminal();
  return (
    <Card variant="outlined" style={{ paddingTop: 8, gap: 8 }}>
      <ListRow
        leading={<IconCircle icon={Store} tone="primary" />}
        title={t('cashier.inviteTitle', { businessName: terminal.businessName })}
        subtitle={t('cashier.inviteDescription', { name: terminal.name })}
      />
      <ErrorMessage message={useErrorMessages().describeError(acceptMutation.error ?? error)} />
      <Row gap={12}>
        <Button fillsWidth variant="secondary" label={t('cashier.decline')} onPress={() => leaveTerminal(terminal)} />
        <Button
          fillsWidth
          label={t('cashier.accept')}
          onPress={() => acceptMutation.mutate(terminal.id)}
          isBusy={acceptMutation.isPending}
        />
      </Row>
    </Card>
  );
}

function TerminalCard({ terminal }: { terminal: AssignedTerminal }): ReactNode {
  const { t } = useTranslation();
  const openMutation = useOpenTerminal();
  const errorMessage = useErrorMessages().describeError(openMutation.error);
  const isSuspended = terminal.status === 'suspended';
  return (
    <Card variant="outlined" hasRows style={{ paddingVertical: 2 }}>
      <ListRow
        leading={isSuspended ? <IconCircle icon={Pause} tone="warning" /> : <IconCircle icon={Store} tone="primary" />}
        title={t(isSuspended ? 'cashier.suspendedTitle' : 'cashier.openTerminal')}
        subtitle={errorMessage ?? `${terminal.businessName} · ${terminal.name}`}
        subtitleColor={errorMessage ? 'danger' : 'textMuted'}
        trailing={!isSuspended && <Icon icon={ChevronRight} color="textMuted" />}
        onPress={isSuspended ? undefined : () => openMutation.mutate(terminal.id)}
      />
    </Card>
  );
}

/** The cards on Home for the terminals that are assigned to the user's phone. */
export function AssignedTerminals(): ReactNode {
  const { data: status } = useCashierStatus({ refetchInterval: INVITE_POLL_INTERVAL_MS });
  return status?.terminals.map((terminal) =>
    terminal.status === 'invited' ? (
      <InviteCard key={terminal.id} terminal={terminal} />
    ) : (
      <TerminalCard key={terminal.id} terminal={terminal} />
    ),
  );
}
