import { skipToken, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { hasErrorCode, type TaxForm } from '@wallet/api';
import { type Currency, formatAmount, getBalance } from '@wallet/domain';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FETCHED_ONCE } from '../../api/query-options.ts';
import { useApi } from '../../api/use-api.ts';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import { useAppNavigation } from '../../routes/index.ts';
import { Button } from '../../ui/Button.tsx';
import { ErrorMessage } from '../../ui/messages.tsx';
import { PauseBanner, PaymentGate, usePause } from '../availability/index.ts';
import { QuotedPaymentFooter } from '../convert/index.ts';
import { useWallet, WalletScreen } from '../wallet/index.ts';
import { TaxBalanceOptions } from './TaxBalanceOptions.tsx';
import { TaxBillLayout } from './TaxBillLayout.tsx';
import type { ApprovedTaxPayment } from './use-submit-tax-payment.ts';

interface TaxBillProps {
  walletId: string;
  form: TaxForm;
  paymentMutation: UseMutationResult<string | null, Error, ApprovedTaxPayment>;
}

/** The amount due and the choice of the balance that pays it. */
export function TaxBill({ walletId, form, paymentMutation }: TaxBillProps): ReactNode {
  const { t } = useTranslation();
  const { describeCode, describeError } = useErrorMessages();
  const api = useApi();
  const navigation = useAppNavigation();
  const { data: wallet } = useWallet(walletId);
  const [currency, setCurrency] = useState<Currency>('USD');
  const { amountDueCents } = form;
  const quoteRequest = { walletId, direction: 'btcToUsd', outputAmount: amountDueCents } as const;
  const quoteQuery = useQuery({
    ...FETCHED_ONCE,
    queryKey: ['taxQuote', currency, quoteRequest],
    queryFn: currency === 'BTC' ? () => api.createFixedOutputQuote(quoteRequest) : skipToken,
  });
  const { data: quote } = quoteQuery;
  const debitAmount = currency === 'USD' ? amountDueCents : quote?.inputAmount;
  const isAboveBalance = wallet && debitAmount !== undefined && debitAmount > getBalance(wallet, currency);
  const pauseMessage = usePause('conversion') && quote ? t('pauses.titles.conversion') : null;
  const hasAmountChanged = hasErrorCode(paymentMutation.error, 'tax_amount_changed');

  function selectCurrency(nextCurrency: Currency): void {
    paymentMutation.reset();
    setCurrency(nextCurrency);
  }

  function refreshQuote(): void {
    paymentMutation.reset();
    void quoteQuery.refetch();
  }

  const footer =
    debitAmount === undefined || quoteQuery.isError ? (
      <>
        <ErrorMessage message={describeError(quoteQuery.error)} isCentered />
        <Button
          icon={RefreshCw}
          label={t(quoteQuery.isFetching ? 'common.loading' : 'convert.refresh')}
          onPress={refreshQuote}
          isBusy={quoteQuery.isFetching}
        />
      </>
    ) : (
      <QuotedPaymentFooter
        label={t('taxes.pay', { amount: formatAmount(debitAmount, currency) })}
        quote={quote}
        validationMessage={isAboveBalance ? describeCode('insufficient_balance') : pauseMessage}
        error={hasAmountChanged ? null : paymentMutation.error}
        isBusy={paymentMutation.isPending || quoteQuery.isFetching}
        onRefresh={refreshQuote}
        onConfirm={() => paymentMutation.mutate({ form, quote })}
      />
    );
  return (
    <PaymentGate walletId={walletId} features={['tax']}>
      <WalletScreen footer={footer}>
        <TaxBillLayout
          form={form}
          previousAmountCents={hasAmountChanged ? paymentMutation.variables?.form.amountDueCents : undefined}
        >
          {!quoteQuery.isError && <PauseBanner feature="conversion" />}
          <TaxBalanceOptions
            wallet={wallet}
            amountDueCents={amountDueCents}
            quote={quote}
            selectedCurrency={currency}
            onSelect={selectCurrency}
          />
          {isAboveBalance && !paymentMutation.isPending && (
            <Button
              variant="link"
              icon={Plus}
              label={t('taxes.deposit')}
              onPress={() => navigation.navigate('DollarMethod', { walletId, type: 'deposit' })}
            />
          )}
        </TaxBillLayout>
      </WalletScreen>
    </PaymentGate>
  );
}
