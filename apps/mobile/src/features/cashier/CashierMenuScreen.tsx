import DoorOpen from 'lucide-react-native/icons/door-open';
import Repeat from 'lucide-react-native/icons/repeat';
import WalletIcon from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { useCashierStatus, useOpenOwnWallet } from '../../session/cashier-mode.ts';
import { useSignOut } from '../../session/use-sign-out.ts';
import { Button } from '../../ui/Button.tsx';
import { Menu, MenuLink } from '../../ui/Menu.tsx';
import { ErrorMessage } from '../../ui/messages.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { TodaySalesLink } from '../sales/index.ts';
import { TerminalBadge } from '../terminals/index.ts';
import { useLeaveTerminal } from './use-leave-terminal.ts';

export function CashierMenuScreen({ navigation }: ScreenProps<'CashierMenu'>): ReactNode {
  const { t } = useTranslation();
  const { describeError } = useErrorMessages();
  const { data: status } = useCashierStatus();
  const openWalletMutation = useOpenOwnWallet();
  const { leaveTerminal, error: leaveError } = useLeaveTerminal(() => navigation.goBack());
  const signOut = useSignOut(t('cashier.signOutMessage'));
  const terminal = status?.currentTerminal;
  return (
    <Sheet
      title={terminal?.name ?? t('cashier.title')}
      subtitle={[terminal?.employeeName, terminal?.businessName].filter(Boolean).join(' · ')}
      badge={terminal && <TerminalBadge status={terminal.status} />}
    >
      <Menu>
        {terminal?.status === 'active' && (
          <TodaySalesLink terminalId={terminal.id} onPress={() => navigation.replace('CashierSales', { terminal })} />
        )}
        {terminal && status.terminals.length > 1 && (
          <MenuLink
            icon={Repeat}
            label={t('cashier.switchTerminal')}
            onPress={() => navigation.replace('SwitchTerminal')}
          />
        )}
        <MenuLink icon={WalletIcon} label={t('cashier.openOwnWallet')} onPress={openWalletMutation.mutate} />
        {terminal && <MenuLink icon={DoorOpen} label={t('cashier.leave')} onPress={() => leaveTerminal(terminal)} />}
      </Menu>
      <ErrorMessage message={describeError(openWalletMutation.error ?? leaveError)} />
      <Button variant="secondary" label={t('common.signOut')} onPress={signOut} />
    </Sheet>
  );
}
