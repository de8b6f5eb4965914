import { useMutation } from '@tanstack/react-query';
import type { BankAccount } from '@wallet/api';
import Landmark from 'lucide-react-native/icons/landmark';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useApi } from '../../api/use-api.ts';
import { useDevice } from '../../device/device-services.ts';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { Button } from '../../ui/Button.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { ErrorMessage } from '../../ui/messages.tsx';
import { SafetyNote } from '../../ui/SafetyNote.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { useTheme } from '../../ui/theme.ts';
import { SIZES } from '../../ui/tokens.ts';
import { useIsOffline, WalletScreen } from '../wallet/index.ts';
import { BankAccountList } from './BankAccountList.tsx';
import { BankAccountRow } from './BankAccountRow.tsx';
import { useBankAccounts, useRefreshBankAccounts } from './queries.ts';

export function BankAccountsScreen({ navigation, route }: ScreenProps<'BankAccounts'>): ReactNode {
  const { t } = useTranslation();
  const { describeError } = useErrorMessages();
  const api = useApi();
  const { alerts } = useDevice();
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const { walletId } = route.params;
  const { data: bankAccounts } = useBankAccounts(walletId);
  const removal = useMutation({ mutationFn: api.removeBankAccount, onSuccess: useRefreshBankAccounts() });

  async function confirmRemoval({ id, bankName, accountNumber }: BankAccount): Promise<void> {
    const isConfirmed = await alerts.requestConfirmation({
      title: t('banks.removeTitle', { bankName, accountNumber }),
      message: t('banks.removeMessage'),
      confirmLabel: t('banks.remove'),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) {
      removal.mutate(id);
    }
  }

  function renderRow(bankAccount: BankAccount): ReactNode {
    if (removal.isPending && removal.variables === bankAccount.id) {
      const spinner = <ActivityIndicator color={colors.textMuted} style={{ width: SIZES.touchTarget }} />;
      return <BankAccountRow bankAccount={bankAccount} trailing={spinner} />;
    }
    const label = `${t('banks.remove')} ${bankAccount.bankName} ${bankAccount.accountNumber}`;
    const removeButton = (
      <IconButton icon={Trash} size={40} label={label} onPress={() => void confirmRemoval(bankAccount)} />
    );
    return <BankAccountRow bankAccount={bankAccount} trailing={!isOffline && removeButton} />;
  }

  if (bankAccounts?.length === 0) {
    return (
      <WalletScreen
        footer={<Button label={t('banks.link')} onPress={() => navigation.navigate('BankPicker', { walletId })} />}
      >
        <StatusView icon={Landmark} title={t('banks.emptyTitle')} description={t('banks.emptyDescription')} />
      </WalletScreen>
    );
  }
  return (
    <WalletScreen>
      <ErrorMessage message={describeError(removal.error)} />
      <BankAccountList walletId={walletId} renderRow={renderRow} />
      <SafetyNote message={t(walletId ? 'business.holderRule' : 'banks.holderRule')} />
    </WalletScreen>
  );
}
