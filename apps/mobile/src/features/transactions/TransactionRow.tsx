import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMaskAmount } from '../../state/use-mask-amount.ts';
import { Column } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Text } from '../../ui/Text.tsx';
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
  const { status, note } = transaction;
  const { amount, sign, secondaryAmount } = getTransactionAmounts(transaction, t);
  const signedAmount = maskAmount(sign + amount);
  const isStruck = isUnsuccessful(transaction);
  const neutralColor = isStruck ? 'textMuted' : 'text';
  const subtitleParts =
    status === 'completed'
      ? [note, timeLabel]
      : [getStatusLabel(transaction, t), formatConfirmationProgress(transaction, t)];

  return (
    <ListRow
      leading={<TransactionIcon transaction={transaction} />}
      title={getTransactionTitle(transaction, t)}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      subtitleColor={status === 'completed' ? 'textMuted' : STATUS_COLORS[status]}
      trailingLabel={signedAmount}
      trailing={
        <Column style={styles.amounts}>
          <Text
            weight="semibold"
            color={sign === '+' ? 'success' : neutralColor}
            align="right"
            isTabular
            shrinksToFit
            style={isStruck && styles.struck}
          >
            {signedAmount}
          </Text>
          {secondaryAmount !== null && (
            <Text variant="caption" color="textMuted" align="right" isTabular shrinksToFit>
              {maskAmount(secondaryAmount)}
            </Text>
          )}
        </Column>
      }
      onPress={() => openTransaction(transaction)}
    />
  );
});

const styles = StyleSheet.create({ amounts: { maxWidth: '36%' }, struck: { textDecorationLine: 'line-through' } });
