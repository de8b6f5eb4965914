import type { Terminal, TerminalUpdate } from '@wallet/api';
import { formatPhone } from '@wallet/domain';
import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Send from 'lucide-react-native/icons/send';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/use-api.ts';
import { useDevice } from '../../device/device-services.ts';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { Button } from '../../ui/Button.tsx';
import { Column } from '../../ui/layout.tsx';
import { Menu, MenuLink } from '../../ui/Menu.tsx';
import { ErrorMessage } from '../../ui/messages.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { TodaySalesLink } from '../sales/index.ts';
import { useTerminalMutation, useTerminals } from './queries.ts';
import { TerminalBadge } from './TerminalBadge.tsx';

/** Sends one more SMS invite. A second press sends none, since a phone can receive only a few each day. */
function ResendInviteLink({ terminal: { id, employeeName, employeePhone } }: { terminal: Terminal }): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const { mutate, isPending, isSuccess, error } = useTerminalMutation(() =>
    api.updateTerminal(id, { employeePhone, employeeName }),
  );
  return (
    <>
      <MenuLink
        icon={isSuccess ? Check : Send}
        label={t(isSuccess ? 'terminals.inviteSent' : 'terminals.resendInvite')}
        onPress={() => !isPending && !isSuccess && mutate(undefined)}
      />
      <ErrorMessage message={useErrorMessages().describeError(error)} />
    </>
  );
}

export function TerminalActionsScreen({ navigation, route: { params } }: ScreenProps<'TerminalActions'>): ReactNode {
  const { t } = useTranslation();
  const { describeError } = useErrorMessages();
  const api = useApi();
  const { alerts } = useDevice();
  // A removed terminal leaves the list before its sheet has closed.
  const terminal = useTerminals().data?.find(({ id }) => id === params.terminal.id) ?? params.terminal;
  const { id, name, status, employeeName, employeePhone } = terminal;
  const statusMutation = useTerminalMutation((nextStatus: TerminalUpdate['status']) =>
    api.updateTerminal(id, { status: nextStatus }),
  );
  const pendingStatus = statusMutation.isPending ? statusMutation.variables : undefined;
  const isSuspended = status === 'suspended';

  function openAssignment(): void {
    navigation.replace('AssignTerminal', { terminal });
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await alerts.requestConfirmation({
      title: t('terminals.removeTitle', { name }),
      message: t('terminals.removeMessage'),
      confirmLabel: t('terminals.confirmRemove'),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) {
      statusMutation.mutate('removed', { onSuccess: () => navigation.goBack() });
    }
  }

  return (
    <Sheet
      title={name}
      subtitle={[employeeName, employeePhone && formatPhone(employeePhone)].filter(Boolean).join(' · ')}
      badge={<TerminalBadge status={status} />}
    >
      <Menu>
        <TodaySalesLink terminalId={id} onPress={() => navigation.replace('Sales', { terminal: { id, name } })} />
        {status === 'invited' && <ResendInviteLink terminal={terminal} />}
        {status !== 'unassigned' && (
          <MenuLink
            icon={UserRound}
            label={t(employeePhone ? 'terminals.reassign' : 'terminals.assign')}
            onPress={openAssignment}
          />
        )}
        <MenuLink
          icon={Pencil}
          label={t('terminals.rename')}
          onPress={() => navigation.replace('TerminalName', { terminal })}
        />
      </Menu>
      <Column gap={4}>
        <ErrorMessage message={describeError(statusMutation.error)} />
        {status === 'unassigned' ? (
          <Button icon={UserRound} label={t('terminals.assign')} onPress={openAssignment} />
        ) : (
          <Button
            variant={isSuspended ? 'primary' : 'secondary'}
            icon={isSuspended ? Play : Pause}
            label={t(isSuspended ? 'terminals.reactivate' : 'terminals.suspend')}
            onPress={() => statusMutation.mutate(isSuspended ? 'active' : 'suspended')}
            isBusy={pendingStatus === 'active' || pendingStatus === 'suspended'}
          />
        )}
        <Button
          variant="dangerLink"
          label={t('terminals.remove')}
          onPress={() => void confirmRemoval()}
          isBusy={pendingStatus === 'removed'}
        />
      </Column>
    </Sheet>
  );
}
