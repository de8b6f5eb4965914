import type { BankAccount, WalletSelector } from '@wallet/api';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../routes/index.ts';
import { Card } from '../../ui/Card.tsx';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';
import { useBankAccounts } from './queries.ts';

interface BankAccountListProps extends WalletSelector {
  renderRow: (bankAccount: BankAccount) => ReactNode;
}

/** A card with a wallet's linked accounts, and a last row that links another. */
export function BankAccountList({ walletId, renderRow }: BankAccountListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: bankAccounts, isLoading, refetch } = useBankAccounts(walletId);
  return (
    <Card variant="outlined" hasRows>
      {isLoading && <ListSkeleton rowCount={1} />}
      {!isLoading && !bankAccounts && (
        <ListRow
          leading={<IconCircle icon={CircleAlert} tone="warning" />}
          title={t('banks.loadFailed')}
          subtitle={t('common.retry')}
          subtitleColor="primary"
          onPress={() => void refetch()}
        />
      )}
      {bankAccounts?.map((bankAccount) => (
        <Fragment key={bankAccount.id}>{renderRow(bankAccount)}</Fragment>
      ))}
      <ListRow
        leading={<IconCircle icon={Plus} />}
        title={t('banks.link')}
        subtitle={bankAccounts?.length === 0 ? t('banks.linkDescription') : undefined}
        onPress={() => navigation.navigate('BankPicker', { walletId })}
      />
    </Card>
  );
}
