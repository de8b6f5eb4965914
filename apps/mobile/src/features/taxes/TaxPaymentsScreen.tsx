import type { TaxPayment } from '@wallet/api';
import { formatAmount } from '@wallet/domain';
import { formatMonth } from '@wallet/presentation';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import { useLanguage } from '../../i18n/language.ts';
import { useAppNavigation } from '../../routes/index.ts';
import { DatedList } from '../../ui/DatedList.tsx';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { RowAmount } from '../../ui/RowAmount.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { WalletScreen } from '../wallet/index.ts';
import { useTaxPayments } from './queries.ts';

const STATUS_TONES = { pending: 'warning', completed: 'primary', failed: 'danger' } as const;

function TaxPaymentRow({ taxPayment }: { taxPayment: TaxPayment }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, status, formNumber, period, amountDueCents } = taxPayment;
  const amount = (status === 'failed' ? '' : '−') + formatAmount(amountDueCents, 'USD');
  return (
    <ListRow
      leading={<IconCircle icon={Landmark} tone={STATUS_TONES[status]} />}
      title={formatMonth(period, 'shortMonth', useLanguage())}
      subtitle={`${t(`taxes.statuses.${status}`)} · ${t('taxes.formEnding', { ending: formNumber.slice(-4) })}`}
      subtitleColor={status === 'completed' ? 'textMuted' : STATUS_TONES[status]}
      trailing={<RowAmount amount={amount} isStruck={status === 'failed'} />}
      trailingLabel={amount}
      onPress={() => navigation.navigate('TaxReceipt', { taxPaymentId: id })}
    />
  );
}

function getCreatedAt({ transaction }: TaxPayment): string {
  return transaction.createdAt;
}

export function TaxPaymentsScreen(): ReactNode {
  const { t } = useTranslation();
  const { taxPayments, query } = useTaxPayments();
  if (!taxPayments?.length) {
    return (
      <WalletScreen>
        {taxPayments ? (
          <StatusView icon={Landmark} title={t('taxes.emptyTitle')} description={t('taxes.emptyDescription')} />
        ) : (
          <QueryFallback query={query} skeleton={<ListSkeleton rowCount={5} />} />
        )}
      </WalletScreen>
    );
  }
  return (
    <WalletScreen isScrollable={false}>
      <DatedList
        items={taxPayments}
        query={query}
        getTimestamp={getCreatedAt}
        renderRow={(taxPayment) => <TaxPaymentRow taxPayment={taxPayment} />}
      />
    </WalletScreen>
  );
}
