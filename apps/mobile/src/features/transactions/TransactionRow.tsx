import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMaskAmount } from '../../state/use-mask-amount.ts';
import { ListRow } from '../../ui/ListRow.tsx';
import { RowAmount } from '../../ui/RowAmount.tsx';
import type { DisplayedTransaction } from '../payments/index.ts';
import {
  formatConfirmationProgress,
  getStatusLabel,
  getTransactionAmounts,
  getTransactionTitle,
  isUnsuccessful,
  STATUS_COLORS,
} from './describe-transaction.ts';
import { TransactionIcon } from './TransactionIcon.tsx';
import { useOpenTransaction } from './use-open-transaction.ts';

interface TransactionRowProps {
  transaction: DisplayedTransaction;
  /** The time or day, as the surrounding list needs it. */
  timeLabel: string;
}

export const TransactionRow = memo(function TransactionRow({ transaction, timeLabel }: TransactionRowProps): ReactNode {
  const { t } = useTranslation();
  const maskAmount = useMaskAmount();
  const openTransaction = useOpenTransaction();
  const { status, note, currency, unconvertedReason } = transaction;
  const { amount, sign, secondaryAmount } = getTransactionAmounts(transaction, t);
  const signedAmount = maskAmount(sign + amount);
  const isUnconverted = currency === 'BTC' && unconvertedReason !== undefined;
  const subtitleParts =
    status === 'completed'
      ? [isUnconverted && t('transactions.keptAsBitcoin'), note, timeLabel]
      : [getStatusLabel(transaction, t), formatConfirmationProgress(transaction, t)];

  return (
    <ListRow
      leading={<TransactionIcon transaction={transaction} />}
      title={getTransactionTitle(transaction, t)}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      subtitleColor={status === 'completed' ? 'textMuted' : STATUS_COLORS[status]}
      trailingLabel={signedAmount}
      trailing={
        <RowAmount
          amount={signedAmount}
          secondaryAmount={secondaryAmount && maskAmount(secondaryAmount)}
          isIncoming={sign === '+'}
          isStruck={isUnsuccessful(transaction)}
        />
      }
      onPress={() => openTransaction(transaction)}
    />
  );
});
