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
import { type ScreenProps, useAppNavigation } from '../../routes/index.ts';
import { Button } from '../../ui/Button.tsx';
import { Column } from '../../ui/layout.tsx';
import { Menu, MenuLink } from '../../ui/Menu.tsx';
import { ErrorMessage } from '../../ui/messages.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { TodaySalesLink } from '../sales/index.ts';
import { useTerminalMutation, useTerminals } from './queries.ts';
import { TerminalBadge } from './TerminalRow.tsx';

function TerminalActions({ terminal }: { terminal: Terminal }): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const { alerts } = useDevice();
  const navigation = useAppNavigation();
  const { id, name, status, employeeName, employeePhone } = terminal;
  const update = useTerminalMutation((changes: TerminalUpdate) => api.updateTerminal(id, changes));
  const pendingStatus = update.isPending ? update.variables.status : undefined;
  const isInviteResent = update.isSuccess && 'employeePhone' in update.variables;
  const isSuspended = status === 'suspended';

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await alerts.requestConfirmation({
      title: t('terminals.removeTitle', { name }),
      message: t('terminals.removeMessage'),
      confirmLabel: t('terminals.confirmRemove'),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) {
      update.mutate({ status: 'removed' }, { onSuccess: () => navigation.goBack() });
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
        {status === 'invited' && (
          <MenuLink
            icon={isInviteResent ? Check : Send}
            label={t(isInviteResent ? 'terminals.inviteSent' : 'terminals.resendInvite')}
            onPress={() => update.mutate({ employeePhone, employeeName })}
          />
        )}
        <MenuLink
          icon={UserRound}
          label={t(employeePhone ? 'terminals.reassign' : 'terminals.assign')}
          onPress={() => navigation.replace('AssignTerminal', { terminal })}
        />
        <MenuLink
          icon={Pencil}
          label={t('terminals.rename')}
          onPress={() => navigation.replace('TerminalName', { terminal })}
        />
      </Menu>
      <Column gap={4}>
        <ErrorMessage message={useErrorMessages().describeError(update.error)} />
        <Button
          variant={isSuspended ? 'primary' : 'secondary'}
          icon={isSuspended ? Play : Pause}
          label={t(isSuspended ? 'terminals.reactivate' : 'terminals.suspend')}
          onPress={() => update.mutate({ status: isSuspended ? 'active' : 'suspended' })}
          isBusy={pendingStatus === 'active' || pendingStatus === 'suspended'}
        />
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

export function TerminalActionsScreen({ route }: ScreenProps<'TerminalActions'>): ReactNode {
  const { terminal } = route.params;
  // A removed terminal leaves the list before its sheet has closed.
  return <TerminalActions terminal={useTerminals().data?.find(({ id }) => id === terminal.id) ?? terminal} />;
}
