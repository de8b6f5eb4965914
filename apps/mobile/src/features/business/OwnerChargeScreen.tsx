import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../routes/index.ts';
import { TitleBar } from '../../ui/TitleBar.tsx';
import { ChargeFlow } from '../charge/index.ts';

/** The owner charges without a terminal. */
export function OwnerChargeScreen({ navigation, route }: ScreenProps<'OwnerCharge'>): ReactNode {
  const { t } = useTranslation();
  const { walletId, displayName, settlementCurrency } = route.params.business;
  return (
    <ChargeFlow
      walletId={walletId}
      seller={{ businessName: displayName, terminalName: null, cashierName: null }}
      settlementCurrency={settlementCurrency}
      onClose={() => navigation.goBack()}
      titleBar={
        <TitleBar
          title={displayName}
          leftButton={{ icon: X, label: t('common.close'), onPress: () => navigation.goBack() }}
        />
      }
    />
  );
}
