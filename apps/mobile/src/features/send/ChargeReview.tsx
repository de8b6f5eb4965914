import type { ChargePreview, TransferPreview, TransferPreviewRequest } from '@wallet/api';
import { type Currency, formatAmount, getBalance } from '@wallet/domain';
import Store from 'lucide-react-native/icons/store';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountSummary } from '../../ui/AmountSummary.tsx';
import { Card } from '../../ui/Card.tsx';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';
import { useIsCompact } from '../../ui/theme.ts';
import { BalanceOption } from '../payments/index.ts';
import { useWallet, WalletScreen } from '../wallet/index.ts';
import { ConfirmFooter } from './ConfirmFooter.tsx';
import type { ApprovedTransfer } from './send-machine.ts';

interface ChargeReviewProps {
  request: TransferPreviewRequest;
  preview: TransferPreview;
  charge: ChargePreview;
  /** The rejection of the previous attempt. */
  error: unknown;
  isSubmitting: boolean;
  onConfirm: (transfer: ApprovedTransfer) => void;
}

/** The Review of a business's charge. Its amount is fixed, so the customer only chooses the balance. */
export function ChargeReview({ request, preview, charge, onConfirm, ...footerProps }: ChargeReviewProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { data: wallet } = useWallet(request.walletId);
  const [chosenCurrency, setChosenCurrency] = useState<Currency | null>(null);
  const { paymentOptions, usdCents } = charge;
  const { currency, amount } = paymentOptions.find((option) =>
    chosenCurrency
      ? option.currency === chosenCurrency
      : wallet && option.amount <= getBalance(wallet, option.currency),
  ) ?? { currency: 'USD', amount: usdCents };
  const transfer = { preview: { ...preview, amount }, currency, note: '' };

  function describeOption(option: ChargePreview['paymentOptions'][number]): string {
    const balance = wallet && formatAmount(getBalance(wallet, option.currency), option.currency);
    const cost = option.currency === 'BTC' && t('charge.costs', { amount: formatAmount(option.amount, 'BTC') });
    return [cost, balance && t('wallet.available', { amount: balance })].filter(Boolean).join('\n');
  }

  function confirmPayment(): void {
    // The payment lowers the balance, which would otherwise change the default choice.
    setChosenCurrency(currency);
    onConfirm(transfer);
  }

  return (
    <WalletScreen
      footer={
        <ConfirmFooter
          {...footerProps}
          request={{ ...request, currency }}
          transfer={transfer}
          onConfirm={confirmPayment}
        />
      }
    >
      <AmountSummary
        icon={!isCompact && <IconCircle icon={Store} tone="primary" size={56} />}
        amount={formatAmount(usdCents, 'USD')}
        description={t('send.toName', { name: charge.businessName })}
      />
      <Card hasRows>
        {charge.note !== '' && <DetailRow label={t('transactions.fields.note')} value={charge.note} />}
        <DetailRow label={t('transactions.fields.fee')} value={formatAmount(preview.feeAmount, currency)} />
        <DetailRow label={t('transactions.fields.total')} value={formatAmount(amount, currency)} />
      </Card>
      <SectionHeader title={t('wallet.payFrom')} />
      {paymentOptions.map((option) => (
        <BalanceOption
          key={option.currency}
          currency={option.currency}
          description={describeOption(option)}
          isSelected={option.currency === currency}
          onPress={() => setChosenCurrency(option.currency)}
        />
      ))}
    </WalletScreen>
  );
}
