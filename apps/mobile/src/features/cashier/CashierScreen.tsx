import type { CashierStatus } from '@wallet/api';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import MenuIcon from 'lucide-react-native/icons/menu';
import Pause from 'lucide-react-native/icons/pause';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { useCashierStatus, useOpenOwnWallet } from '../../session/cashier-mode.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { ErrorMessage } from '../../ui/messages.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { SummarySkeleton } from '../../ui/SummarySkeleton.tsx';
import { TitleBar } from '../../ui/TitleBar.tsx';
import { ChargeFlow } from '../charge/index.ts';
import { OfflineBanner } from '../wallet/index.ts';
import { TerminalPicker } from './TerminalPicker.tsx';

/** Bounds how long an idle terminal looks usable after the owner has suspended or removed it. */
const STATUS_POLL_INTERVAL_MS = 2000;

function InactiveTerminal({ status: { access, terminals } }: { status: CashierStatus }): ReactNode {
  const { t } = useTranslation();
  if (access === 'suspended') {
    return (
      <StatusView
        icon={Pause}
        tone="warning"
        title={t('cashier.suspendedTitle')}
        description={t('cashier.suspendedDescription')}
      />
    );
  }
  if (terminals.length > 0) {
    return (
      <>
        {access === 'removed' && <Banner icon={CircleSlash} tone="danger" message={t('cashier.removedTitle')} />}
        <TerminalPicker />
      </>
    );
  }
  return access === 'removed' ? (
    <StatusView
      icon={CircleSlash}
      tone="danger"
      title={t('cashier.removedTitle')}
      description={t('cashier.removedDescription')}
    />
  ) : (
    <StatusView
      icon={Smartphone}
      title={t('cashier.noTerminalTitle')}
      description={t('cashier.noTerminalDescription')}
    />
  );
}

function OwnWalletFooter(): ReactNode {
  const { t } = useTranslation();
  const opening = useOpenOwnWallet();
  return (
    <>
      <ErrorMessage message={useErrorMessages().describeError(opening.error)} isCentered />
      <Button
        variant="secondary"
        label={t('cashier.openOwnWallet')}
        onPress={opening.mutate}
        isBusy={opening.isPending}
      />
    </>
  );
}

/** The root of cashier mode: Charge while the terminal is active, and otherwise the reason why it is not. */
export function CashierScreen({ navigation }: ScreenProps<'Cashier'>): ReactNode {
  const { t } = useTranslation();
  const query = useCashierStatus({ refetchInterval: STATUS_POLL_INTERVAL_MS });
  const { data: status } = query;
  const terminal = status?.currentTerminal;
  const isRevoked = status?.access === 'suspended' || status?.access === 'removed';
  useEffect(() => {
    if (isRevoked) {
      navigation.popTo('Cashier');
    }
  }, [isRevoked, navigation]);

  const titleBar = (
    <TitleBar
      title={terminal?.businessName ?? t('cashier.title')}
      subtitle={[terminal?.name, terminal?.employeeName].filter(Boolean).join(' · ')}
      rightButton={{ icon: MenuIcon, label: t('cashier.menu'), onPress: () => navigation.navigate('CashierMenu') }}
    />
  );

  if (terminal && status.access === 'active') {
    const seller = {
      businessName: terminal.businessName,
      terminalName: terminal.name,
      cashierName: terminal.employeeName,
    };
    return (
      <ChargeFlow
        key={terminal.id}
        terminalId={terminal.id}
        seller={seller}
        settlementCurrency={terminal.settlementCurrency}
        titleBar={titleBar}
      />
    );
  }
  return (
    <Screen hasHeader={false} footer={status && <OwnWalletFooter />}>
      {titleBar}
      <OfflineBanner />
      {status ? <InactiveTerminal status={status} /> : <QueryFallback query={query} skeleton={<SummarySkeleton />} />}
    </Screen>
  );
}
