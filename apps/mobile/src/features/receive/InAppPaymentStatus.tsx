import type { WalletSelector } from '@wallet/api';
import { formatAmount } from '@wallet/domain';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerClock } from '../../api/server-clock.ts';
import { Card } from '../../ui/Card.tsx';
import { Circle } from '../../ui/Circle.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { ZoomInView } from '../../ui/motion.tsx';
import { useTheme } from '../../ui/theme.ts';
import { useAnnouncement } from '../../ui/use-announcement.ts';
import { useHapticFeedback } from '../../ui/use-haptic-feedback.ts';
import type { DisplayedTransaction } from '../payments/index.ts';
import { useOpenTransaction, useTransactions } from '../transactions/index.ts';
import { WaitingStatus } from './WaitingStatus.tsx';

function ReceivedPayment({ transaction }: { transaction: DisplayedTransaction }): ReactNode {
  const { t } = useTranslation();
  const openTransaction = useOpenTransaction();
  const title = t('receive.received', { amount: formatAmount(transaction.amount, transaction.currency) });
  const { counterparty: name, note } = transaction;
  const source = name ? t('receive.fromName', { name }) : t('transactions.lightningPayment');
  useAnnouncement(title);
  useHapticFeedback('success');

  return (
    <Card hasRows style={{ backgroundColor: useTheme().colors.successTint }}>
      <ListRow
        leading={
          <Circle size={44} color="success">
            <Icon icon={Check} size={24} color="background" />
          </Circle>
        }
        title={title}
        subtitle={[source, note].filter(Boolean).join(' · ')}
        trailing={<Icon icon={ChevronRight} color="textMuted" />}
        onPress={() => openTransaction(transaction)}
      />
    </Card>
  );
}

/** Shows the latest in-app or Lightning payment that has arrived since this component mounted. */
export function InAppPaymentStatus({ walletId }: WalletSelector): ReactNode {
  const [openedAt] = useState(useServerClock().getNow);
  const { transactions } = useTransactions({ walletId, type: ['receive'], since: openedAt.toISOString() });
  const payment = transactions?.find(({ rail }) => rail === 'internal' || rail === 'lightning');
  return payment ? (
    <ZoomInView key={payment.id}>
      <ReceivedPayment transaction={payment} />
    </ZoomInView>
  ) : (
    <WaitingStatus />
  );
}
