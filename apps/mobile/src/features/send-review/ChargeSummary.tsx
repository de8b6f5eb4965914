import type { ChargePreview, TransferPreview, TransferPreviewRequest } from '@wallet/api';
import { type Currency, formatAmount, getBalance } from '@wallet/domain';
import Store from 'lucide-react-native/icons/store';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountSummary } from '../../ui/AmountSummary.tsx';
import { Card } from '../../ui/Card.tsx';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { Column } from '../../ui/layout.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';
import { useHasLargeText, useIsCompact } from '../../ui/theme.ts';
import { BalanceOption } from '../payments/index.ts';
import { useWallet } from '../wallet/index.ts';

interface ChargeSummaryProps {
  request: TransferPreviewRequest;
  preview: TransferPreview;
  charge: ChargePreview;
  /** While it is null, the first balance that covers the charge is chosen. */
  chosenCurrency: Currency | null;
  onChooseCurrency: (currency: Currency) => void;
}

/** The Review of a business's charge. Its amount is fixed, so the customer only chooses the balance. */
export function ChargeSummary({
  request,
  preview,
  charge,
  chosenCurrency,
  onChooseCurrency,
}: ChargeSummaryProps): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const isCompact = useIsCompact();
  const { walletId, currency } = request;
  const { data: wallet } = useWallet(walletId);
  const { paymentOptions, usdCents } = charge;
  const coveredOption = paymentOptions.find((option) => wallet && option.amount <= getBalance(wallet, option.currency));
  useEffect(() => {
    if (chosenCurrency === null && wallet) {
      onChooseCurrency(coveredOption?.currency ?? currency);
    }
  }, [chosenCurrency, coveredOption, currency, onChooseCurrency, wallet]);

  function describeOption(option: ChargePreview['paymentOptions'][number]): string {
    const balance = wallet && formatAmount(getBalance(wallet, option.currency), option.currency);
    const cost = option.currency === 'BTC' && t('charge.costs', { amount: formatAmount(option.amount, 'BTC') });
    return [cost, balance && t('wallet.available', { amount: balance })].filter(Boolean).join('\n');
  }

  return (
    <>
      <AmountSummary
        icon={!isCompact && !hasLargeText && <IconCircle icon={Store} tone="primary" size={56} />}
        amount={formatAmount(usdCents, 'USD')}
        description={t('send.toName', { name: charge.businessName })}
      />
      <Column role="radiogroup" aria-label={t('wallet.payFrom')} gap={8}>
        {!isCompact && <SectionHeader title={t('wallet.payFrom')} />}
        {paymentOptions.map((option) => (
          <BalanceOption
            key={option.currency}
            currency={option.currency}
            description={describeOption(option)}
            isSelected={option.currency === currency}
            onPress={() => onChooseCurrency(option.currency)}
          />
        ))}
      </Column>
      <Card hasRows>
        {charge.note !== '' && <DetailRow label={t('transactions.fields.note')} value={charge.note} />}
        <DetailRow label={t('transactions.fields.fee')} value={formatAmount(preview.feeAmount, currency)} />
        <DetailRow label={t('transactions.fields.total')} value={formatAmount(preview.amount, currency)} />
      </Card>
    </>
  );
}
