import type { BankAccount } from '@wallet/api';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { ListRow } from '../../ui/ListRow.tsx';

interface BankAccountRowProps {
  bankAccount: BankAccount;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function BankAccountRow({ bankAccount, ...rowProps }: BankAccountRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      {...rowProps}
      leading={<IconCircle icon={Landmark} tone="primary" />}
      title={bankAccount.bankName}
      subtitle={`${t(`banks.accountTypes.${bankAccount.accountType}`)} ${bankAccount.accountNumber}`}
    />
  );
}
