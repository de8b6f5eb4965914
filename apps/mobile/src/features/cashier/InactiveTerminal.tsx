import type { CashierStatus } from '@wallet/api';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Pause from 'lucide-react-native/icons/pause';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/Banner.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { TerminalPicker } from './TerminalPicker.tsx';

/** Explains why the cashier cannot charge, or lists the terminals at which they can. */
export function InactiveTerminal({ status: { access, terminals } }: { status: CashierStatus }): ReactNode {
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
        {access === 'removed' && <Banner icon={CircleSlash} message={t('cashier.removedTitle')} />}
        <TerminalPicker />
      </>
    );
  }
  return access === 'removed' ? (
    <StatusView
      icon={CircleSlash}
      tone="warning"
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
