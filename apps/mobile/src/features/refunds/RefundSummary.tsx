import type { RefundPreview, Sale } from '@wallet/api';
import { CURRENCIES, formatAmount } from '@wallet/domain';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountSummary } from '../../ui/AmountSummary.tsx';
import { Banner } from '../../ui/Banner.tsx';
import { Card, Divider } from '../../ui/Card.tsx';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { SafetyNote } from '../../ui/SafetyNote.tsx';
import { useIsCompact } from '../../ui/theme.ts';
import { getRefundDebits } from './get-refund-debits.ts';

/** What the customer receives, and what each balance pays for it. */
export function RefundSummary({ sale, preview }: { sale: Sale; preview: RefundPreview }): ReactNode {
  const { t } = useTranslation();
  const { usdCents, currency, amount, feeAmount, quote } = preview;
  const debits = getRefundDebits(preview);
  return (
    <>
      <AmountSummary
        icon={!useIsCompact() && <IconCircle icon={Undo2} tone="primary" size={56} />}
        amount={formatAmount(usdCents, 'USD')}
        secondaryAmount={currency === 'BTC' ? formatAmount(amount, currency) : null}
      />
      <Card hasRows>
        <DetailRow label={t('transactions.fields.to')} value={sale.customerName ?? t('refunds.customerInvoice')} />
        <DetailRow
          label={t(`send.feeLabels.${feeAmount === 0 ? 'internal' : 'lightning'}`)}
          value={formatAmount(feeAmount, currency)}
        />
        {CURRENCIES.filter((source) => debits[source] > 0).map((source) => (
          <DetailRow key={source} label={t(`refunds.debits.${source}`)} value={formatAmount(debits[source], source)} />
        ))}
        <Divider />
        <DetailRow label={t('refunds.originalSale')} value={formatAmount(sale.usdCents, 'USD')} />
        <DetailRow label={t('refunds.remaining')} value={formatAmount(sale.refundableCents - usdCents, 'USD')} />
      </Card>
      {quote && (
        <Banner
          icon={ArrowLeftRight}
          tone="primary"
          message={t('refunds.conversion', {
            input: formatAmount(quote.inputAmount, 'USD'),
            output: formatAmount(quote.outputAmount, 'BTC'),
          })}
        />
      )}
      <SafetyNote message={t('refunds.finalNote')} />
    </>
  );
}
