import type { Transaction } from '@wallet/api';
import {
  formatAmount,
  getOtherCurrency,
  isIncomingType,
  type PausableFeature,
  type TransactionStatus,
} from '@wallet/domain';
import { ArrowDownLeft, ArrowUpRight, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../ui/Amount.tsx';
import { TextCell } from '../../ui/cells.tsx';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { RAIL_ICONS } from '../../ui/rail-icons.ts';
import { StatusBadge } from '../../ui/StatusBadge.tsx';
import type { Tone } from '../../ui/theme.ts';

const STATUS_TONES: Record<TransactionStatus, Tone> = {
  pending: 'warning',
  completed: 'success',
  failed: 'danger',
  expired: 'neutral',
  canceled: 'neutral',
};

interface TransactionProps {
  transaction: Transaction;
}

/** Conversions and tax payments have no rail of their own in the ledger, but operators think of them as one. */
export function getDisplayedRail({ type, rail }: Transaction): PausableFeature {
  if (type === 'convert') {
    return 'conversion';
  }
  return type === 'tax' ? 'tax' : rail;
}

function getIcon(transaction: Transaction): LucideIcon {
  const rail = getDisplayedRail(transaction);
  if (rail === 'internal') {
    return isIncomingType(transaction.type) ? ArrowDownLeft : ArrowUpRight;
  }
  return RAIL_ICONS[rail];
}

export function TransactionSummary({ transaction }: TransactionProps): ReactNode {
  const { t } = useTranslation(['transactions', 'common']);
  const { type, counterparty, note, outputAmount, currency } = transaction;
  const party =
    outputAmount === null
      ? counterparty || t(`common:rails.${getDisplayedRail(transaction)}`)
      : t('convertedTo', { amount: formatAmount(outputAmount, getOtherCurrency(currency)) });
  return (
    <TextCell
      icon={<IconCircle icon={getIcon(transaction)} tone={isIncomingType(type) ? 'success' : 'primary'} />}
      title={t(`types.${type}`)}
      caption={note ? `${party} · ${note}` : party}
      isTruncated
    />
  );
}

export function TransactionAmount({ transaction: { type, status, amount, currency } }: TransactionProps): ReactNode {
  if (status !== 'completed' && status !== 'pending') {
    return <Amount value={amount} currency={currency} fw={600} c="dimmed" td="line-through" />;
  }
  if (isIncomingType(type) && status === 'completed') {
    return <Amount value={amount} currency={currency} fw={600} c="success" positiveSign="+" />;
  }
  return <Amount value={isIncomingType(type) ? amount : -amount} currency={currency} fw={600} />;
}

export function TransactionStatusBadge({ status }: { status: TransactionStatus }): ReactNode {
  const { t } = useTranslation('transactions');
  return <StatusBadge tone={STATUS_TONES[status]}>{t(`statuses.${status}`)}</StatusBadge>;
}
