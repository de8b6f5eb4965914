import MenuIcon from 'lucide-react-native/icons/menu';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { useCashierStatus, useOpenOwnWallet } from '../../session/cashier-mode.ts';
import { Button } from '../../ui/Button.tsx';
import { ErrorMessage } from '../../ui/messages.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { SummarySkeleton } from '../../ui/SummarySkeleton.tsx';
import { TitleBar } from '../../ui/TitleBar.tsx';
import { ChargeFlow } from '../charge/index.ts';
import { OfflineBanner } from '../wallet/index.ts';
import { InactiveTerminal } from './InactiveTerminal.tsx';

/** Bounds how long an idle terminal looks usable after the owner has suspended or removed it. */
const STATUS_POLL_INTERVAL_MS = 2000;

function OwnWalletFooter(): ReactNode {
  const { t } = useTranslation();
  const openWalletMutation = useOpenOwnWallet();
  return (
    <>
      <ErrorMessage message={useErrorMessages().describeError(openWalletMutation.error)} isCentered />
      <Button
        variant="secondary"
        label={t('cashier.openOwnWallet')}
        onPress={openWalletMutation.mutate}
        isBusy={openWalletMutation.isPending}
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
