import { useQuery } from '@tanstack/react-query';
import { formatTimeOrDay } from '@wallet/presentation';
import Store from 'lucide-react-native/icons/store';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import { useServerClock } from '../../api/server-clock.ts';
import { useApi } from '../../api/use-api.ts';
import { useLanguage } from '../../i18n/language.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { useBusiness } from '../../session/use-business.ts';
import { Button } from '../../ui/Button.tsx';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { Column } from '../../ui/layout.tsx';
import { FooterNote } from '../../ui/messages.tsx';
import { SectionLabel } from '../../ui/SectionLabel.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';
import { useIsCompact } from '../../ui/theme.ts';
import { ReceiptDetails, ShareReceiptButton } from '../receipts/index.ts';
import { TransactionRow } from '../transactions/index.ts';
import { buildLedgerKey, usePaymentRestriction, WalletScreen } from '../wallet/index.ts';
import { buildSaleReceipt } from './describe-sale.ts';

/** The owner's view of a sale: its receipt, what it did to the wallet, and Refund. */
export function SaleDetailScreen({ navigation, route }: ScreenProps<'SaleDetail'>): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const language = useLanguage();
  const isCompact = useIsCompact();
  const now = useServerClock().getNow();
  const restriction = usePaymentRestriction();
  const { id } = route.params.sale;
  const query = useQuery({ queryKey: buildLedgerKey('sale', id), queryFn: () => api.getSale(id) });
  const { data: detail } = query;
  const sale = detail ?? route.params.sale;
  const receipt = buildSaleReceipt({ ...sale, businessName: useBusiness().data?.displayName ?? '' }, t, language);
  const transactions = detail && [...detail.refunds.map((refund) => refund.transaction), detail.transaction];

  const footer = (
    <>
      <ShareReceiptButton receipt={receipt} />
      {sale.refundableCents > 0 && (
        <>
          <FooterNote message={restriction} />
          <Button
            icon={Undo2}
            label={t('refunds.start')}
            onPress={() => detail && navigation.navigate('RefundAmount', { sale: detail })}
            isDisabled={!detail || restriction !== null}
          />
        </>
      )}
    </>
  );
  return (
    <WalletScreen footer={footer}>
      <ReceiptDetails receipt={receipt} icon={!isCompact && <IconCircle icon={Store} tone="success" size={56} />} />
      <Column>
        <SectionLabel label={t('sales.walletActivity')} />
        {transactions ? (
          transactions.map((transaction) => (
            <TransactionRow
              key={transaction.id}
              transaction={transaction}
              timeLabel={formatTimeOrDay(new Date(transaction.createdAt), now, language)}
            />
          ))
        ) : (
          <QueryFallback query={query} skeleton={<ListSkeleton rowCount={1} />} />
        )}
      </Column>
    </WalletScreen>
  );
}
