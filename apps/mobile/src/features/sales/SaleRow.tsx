import type { Sale } from '@wallet/api';
import { formatAmount } from '@wallet/domain';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { RowAmount } from '../../ui/RowAmount.tsx';
import { getSaleStatus } from './describe-sale.ts';

interface SaleRowProps {
  sale: Sale;
  timeLabel: string;
  onPress: () => void;
}

export function SaleRow({ sale, timeLabel, onPress }: SaleRowProps): ReactNode {
  const { t } = useTranslation();
  const { note, customerName, terminalName, paidSats } = sale;
  const status = getSaleStatus(sale);
  const isRefunded = status === 'refunded';
  const amount = (isRefunded ? '' : '+') + formatAmount(sale.usdCents, 'USD');
  const source = status === 'paid' ? (terminalName ?? t('sales.owner')) : t(`sales.statuses.${status}`);
  const defaultTitle = t(paidSats === null ? 'transactions.types.charge' : 'transactions.lightningPayment');
  return (
    <ListRow
      leading={
        paidSats === null ? <IconCircle icon={ReceiptText} tone="success" /> : <IconCircle icon={Zap} tone="warning" />
      }
      title={note || (customerName ?? defaultTitle)}
      subtitle={`${source} · ${timeLabel}`}
      subtitleColor={status === 'paid' ? 'textMuted' : 'warning'}
      trailing={
        <RowAmount
          amount={amount}
          secondaryAmount={paidSats === null ? null : formatAmount(paidSats, 'BTC')}
          isIncoming
          isStruck={isRefunded}
        />
      }
      trailingLabel={amount}
      onPress={onPress}
    />
  );
}
