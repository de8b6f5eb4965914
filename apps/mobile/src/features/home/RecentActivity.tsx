import { formatTimeOrDay } from '@wallet/presentation';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerClock } from '../../api/server-clock.ts';
import { useLanguage } from '../../i18n/language.ts';
import { useAppNavigation } from '../../routes/index.ts';
import { Card } from '../../ui/Card.tsx';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { LoadFailureCard } from '../../ui/LoadFailureCard.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { TransactionRow, useTransactions } from '../transactions/index.ts';

const RECENT_TRANSACTION_COUNT = 5;

function RecentTransactions(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useServerClock().getNow();
  const { transactions, query } = useTransactions();

  if (!transactions && (query.isError || query.isPaused)) {
    return <LoadFailureCard onRetry={() => void query.refetch()} />;
  }
  if (!transactions) {
    return <ListSkeleton rowCount={3} />;
  }
  if (transactions.length === 0) {
    return (
      <Card variant="outlined" hasRows>
        <ListRow
          leading={<IconCircle icon={ReceiptText} tone="primary" />}
          title={t('history.emptyTitle')}
          subtitle={t('home.emptyDescription')}
        />
      </Card>
    );
  }
  return transactions
    .slice(0, RECENT_TRANSACTION_COUNT)
    .map((transaction) => (
      <TransactionRow
        key={transaction.id}
        transaction={transaction}
        timeLabel={formatTimeOrDay(new Date(transaction.createdAt), now, language)}
      />
    ));
}

export function RecentActivity(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Column style={{ marginTop: -8 }}>
      <SectionHeader title={t('home.recentActivity')}>
        <TextButton
          label={t('home.seeAll')}
          onPress={() => navigation.navigate('Tabs', { screen: 'History', params: {} })}
        />
      </SectionHeader>
      <RecentTransactions />
    </Column>
  );
}
