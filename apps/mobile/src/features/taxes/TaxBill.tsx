import { skipToken, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { hasErrorCode, type Quote, type TaxForm } from '@wallet/api';
import { convertRoundingUp, CURRENCIES, type Currency, formatAmount, getBalance } from '@wallet/domain';
import Landmark from 'lucide-react-native/icons/landmark';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FETCHED_ONCE } from '../../api/query-options.ts';
import { useApi } from '../../api/use-api.ts';
import { useLanguage } from '../../i18n/language.ts';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import { AmountSummary } from '../../ui/AmountSummary.tsx';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { Column } from '../../ui/layout.tsx';
import { ErrorMessage } from '../../ui/messages.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';
import { Text } from '../../ui/Text.tsx';
import { useIsCompact } from '../../ui/theme.ts';
import { PauseBanner, PaymentGate, usePause } from '../availability/index.ts';
import { QuotedPaymentFooter } from '../convert/index.ts';
import { BalanceOption } from '../payments/index.ts';
import { useRate } from '../rates/index.ts';
import { formatRate } from '../transactions/index.ts';
import { useWallet, WalletScreen } from '../wallet/index.ts';
import { buildFormFields } from './build-tax-receipt.ts';
import type { ApprovedTaxPayment } from './use-submit-tax-payment.ts';

function TaxFormSummary({ form, previousCents }: { form: TaxForm; previousCents: number | undefined }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {!useIsCompact() && (
        <Column align="center">
          <IconCircle icon={Landmark} tone="primary" size={56} />
        </Column>
      )}
      <Column accessible>
        <Text color="textMuted" align="center">
          {t('taxes.amountDue')}
        </Text>
        <AmountSummary amount={formatAmount(form.amountDueCents, 'USD')} />
      </Column>
      {previousCents !== undefined && (
        <Banner message={t('taxes.amountChanged', { amount: formatAmount(previousCents, 'USD') })} />
      )}
      <Card hasRows>
        {buildFormFields(form, t, useLanguage()).map((field) => (
          <DetailRow key={field.label} {...field} />
        ))}
      </Card>
    </>
  );
}

/** Describes what `usdCents` costs in sats: exactly once there is a `quote`, and approximately before. */
function useBitcoinCost(usdCents: number, quote: Quote | undefined): string {
  const { t } = useTranslation();
  const { centsPerBtc } = useRate();
  if (quote) {
    return t('taxes.exactCost', { amount: formatAmount(quote.inputAmount, 'BTC'), rate: formatRate(quote.rate) });
  }
  return centsPerBtc
    ? t('taxes.approximateCost', { amount: formatAmount(convertRoundingUp(usdCents, 'USD', centsPerBtc), 'BTC') })
    : t('home.priceUnavailable');
}

interface TaxBillProps {
  walletId: string;
  form: TaxForm;
  payment: UseMutationResult<string | null, Error, ApprovedTaxPayment>;
}

/** The amount due and the choice of the balance that pays it. */
export function TaxBill({ walletId, form, payment }: TaxBillProps): ReactNode {
  const { t } = useTranslation();
  const { describeCode, describeError } = useErrorMessages();
  const api = useApi();
  const { data: wallet } = useWallet(walletId);
  const [currency, setCurrency] = useState<Currency>('USD');
  const { amountDueCents } = form;
  const quoteRequest = { walletId, direction: 'btcToUsd', outputAmount: amountDueCents } as const;
  const quoting = useQuery({
    ...FETCHED_ONCE,
    queryKey: ['taxQuote', currency, quoteRequest],
    queryFn: currency === 'BTC' ? () => api.createFixedOutputQuote(quoteRequest) : skipToken,
  });
  const { data: quote } = quoting;
  const cost = currency === 'USD' ? amountDueCents : quote?.inputAmount;
  const isUnaffordable = wallet && cost !== undefined && cost > getBalance(wallet, currency);
  const pauseMessage = usePause('conversion') && quote ? t('pauses.titles.conversion') : null;
  const hasAmountChanged = hasErrorCode(payment.error, 'tax_amount_changed');
  const descriptions = {
    USD: wallet ? t('wallet.available', { amount: formatAmount(wallet.usdCents, 'USD') }) : t('common.loading'),
    BTC: useBitcoinCost(amountDueCents, quote),
  };

  function selectCurrency(nextCurrency: Currency): void {
    payment.reset();
    setCurrency(nextCurrency);
  }

  function refreshQuote(): void {
    payment.reset();
    void quoting.refetch();
  }

  const footer =
    cost === undefined || quoting.isError ? (
      <>
        <ErrorMessage message={describeError(quoting.error)} isCentered />
        <Button
          icon={RefreshCw}
          label={t(quoting.isFetching ? 'common.loading' : 'convert.refresh')}
          onPress={refreshQuote}
          isBusy={quoting.isFetching}
        />
      </>
    ) : (
      <QuotedPaymentFooter
        label={t('taxes.pay', { amount: formatAmount(cost, currency) })}
        quote={quote}
        validationMessage={isUnaffordable ? describeCode('insufficient_balance') : pauseMessage}
        error={hasAmountChanged ? null : payment.error}
        isBusy={payment.isPending || quoting.isFetching}
        onRefresh={refreshQuote}
        onConfirm={() => payment.mutate({ form, quote })}
      />
    );
  return (
    <PaymentGate walletId={walletId} features={['tax']}>
      <WalletScreen footer={footer}>
        <TaxFormSummary
          form={form}
          previousCents={hasAmountChanged ? payment.variables?.form.amountDueCents : undefined}
        />
        <SectionHeader title={t('wallet.payFrom')} />
        {!quoting.isError && <PauseBanner feature="conversion" />}
        {CURRENCIES.map((option) => (
          <BalanceOption
            key={option}
            currency={option}
            description={descriptions[option]}
            isSelected={option === currency}
            onPress={() => selectCurrency(option)}
          />
        ))}
      </WalletScreen>
    </PaymentGate>
  );
}
