import type { TaxPayment } from '@wallet/api';
import { formatAmount } from '@wallet/domain';
import { formatMonth } from '@wallet/presentation';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language.ts';
import { useAppNavigation } from '../../routes/index.ts';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { RowAmount } from '../../ui/RowAmount.tsx';

const STATUS_TONES = { pending: 'warning', completed: 'primary', failed: 'danger' } as const;

export function TaxPaymentIcon({ status, size }: Pick<TaxPayment, 'status'> & { size?: number }): ReactNode {
  return <IconCircle icon={Landmark} tone={STATUS_TONES[status]} size={size} />;
}

export function TaxPaymentRow({ taxPayment }: { taxPayment: TaxPayment }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, status, formNumber, period, amountDueCents } = taxPayment;
  const amount = (status === 'failed' ? '' : '−') + formatAmount(amountDueCents, 'USD');
  return (
    <ListRow
      leading={<TaxPaymentIcon status={status} />}
      title={formatMonth(period, 'shortMonth', useLanguage())}
      subtitle={`${t(`taxes.statuses.${status}`)} · ${t('taxes.shortFormNumber', { suffix: formNumber.slice(-4) })}`}
      subtitleColor={status === 'completed' ? 'textMuted' : STATUS_TONES[status]}
      trailing={<RowAmount amount={amount} isStruck={status === 'failed'} />}
      trailingLabel={amount}
      onPress={() => navigation.navigate('TaxReceipt', { taxPaymentId: id })}
    />
  );
}
