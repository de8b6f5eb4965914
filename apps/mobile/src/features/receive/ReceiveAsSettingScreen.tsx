import { useMutation } from '@tanstack/react-query';
import type { Currency } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/use-api.ts';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { ErrorMessage, FooterNote } from '../../ui/messages.tsx';
import { useWallet } from '../wallet/index.ts';
import { ReceiveAsSheet } from './ReceiveAsSheet.tsx';

/** Changes a wallet's "Receive bitcoin as" setting on the server. */
export function ReceiveAsSettingScreen({ navigation, route }: ScreenProps<'ReceiveAsSetting'>): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const { walletId } = route.params;
  const walletQuery = useWallet(walletId);
  const settingUpdate = useMutation({
    mutationFn: (receiveAs: Currency) => api.updateWallet({ walletId, receiveAs }),
    onSuccess: () => walletQuery.refetch(),
  });
  const errorMessage = useErrorMessages().describeError(settingUpdate.error);
  const scopeNote = t(walletId ? 'receive.receiveAs.businessScope' : 'receive.receiveAs.settingScope');

  function saveCurrency(currency: Currency): void {
    if (!settingUpdate.isPending) {
      settingUpdate.mutate(currency, { onSuccess: () => navigation.goBack() });
    }
  }

  return (
    <ReceiveAsSheet
      selectedCurrency={settingUpdate.isPending ? settingUpdate.variables : walletQuery.data?.receiveAs}
      onSelect={saveCurrency}
    >
      <ErrorMessage message={errorMessage} isCentered />
      <FooterNote message={errorMessage ? null : scopeNote} />
    </ReceiveAsSheet>
  );
}
