import type { TFunction } from 'i18next';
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
  isDollarTransfer,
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

function getSubtitle(transaction: DisplayedTransaction, timeLabel: string, t: TFunction): string {
  const { status, note, currency, counterparty, unconvertedReason } = transaction;
  if (status !== 'completed') {
    return [getStatusLabel(transaction, t), formatConfirmationProgress(transaction, t)].filter(Boolean).join(' · ');
  }
  const isUnconverted = currency === 'BTC' && unconvertedReason !== undefined;
  const detail = isDollarTransfer(transaction) ? counterparty : note;
  return [isUnconverted && t('transactions.keptAsBitcoin'), detail, timeLabel].filter(Boolean).join(' · ');
}

export const TransactionRow = memo(function TransactionRow({ transaction, timeLabel }: TransactionRowProps): ReactNode {
  const { t } = useTranslation();
  const maskAmount = useMaskAmount();
  const openTransaction = useOpenTransaction();
  const { status } = transaction;
  const { amount, sign, secondaryAmount } = getTransactionAmounts(transaction, t);
  const signedAmount = maskAmount(sign + amount);

  return (
    <ListRow
      leading={<TransactionIcon transaction={transaction} />}
      title={getTransactionTitle(transaction, t)}
      subtitle={getSubtitle(transaction, timeLabel, t)}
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
