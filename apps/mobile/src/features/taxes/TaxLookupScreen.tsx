import type { TaxLookupRequest } from '@wallet/api';
import { parseTaxFormNumber, parseTaxPeriod } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useServerClock } from '../../api/server-clock.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { Button } from '../../ui/Button.tsx';
import { buildParsedField, buildResolver } from '../../ui/form-schemas.ts';
import { FormField } from '../../ui/FormField.tsx';
import { Heading } from '../../ui/Heading.tsx';
import { FooterNote } from '../../ui/messages.tsx';
import { PaymentGate } from '../availability/index.ts';
import { usePaymentRestriction, WalletScreen } from '../wallet/index.ts';
import { PeriodField } from './PeriodField.tsx';
import { RecentTaxPayments } from './RecentTaxPayments.tsx';
import { listRecentPeriods, toPeriodText } from './tax-periods.ts';

const lookupSchema = object({
  formNumber: buildParsedField(parseTaxFormNumber, 'invalid_tax_form_number'),
  period: buildParsedField(parseTaxPeriod, 'invalid_tax_period'),
});

export function TaxLookupScreen({ navigation, route: { params } }: ScreenProps<'TaxLookup'>): ReactNode {
  const { t } = useTranslation();
  const restriction = usePaymentRestriction();
  const recentPeriods = listRecentPeriods(useServerClock().getNow());
  const { control, handleSubmit, setFocus } = useForm<TaxLookupRequest>({
    defaultValues: { formNumber: '', period: toPeriodText(recentPeriods[0] ?? '') },
    resolver: buildResolver(lookupSchema),
  });

  function openReview(): void {
    if (restriction === null) {
      void handleSubmit((request) => navigation.navigate('TaxReview', { ...params, ...request }))();
    }
  }

  const pausedAction = <Button label={t('taxes.seePastPayments')} onPress={() => navigation.navigate('TaxPayments')} />;
  const footer = (
    <>
      <FooterNote message={restriction} />
      <Button label={t('taxes.lookUp')} onPress={openReview} isDisabled={restriction !== null} />
    </>
  );
  return (
    <PaymentGate walletId={params.walletId} features={['tax']} action={pausedAction}>
      <WalletScreen footer={footer}>
        <Heading title={t('taxes.lookupTitle')} description={t('taxes.lookupDescription')} />
        <FormField
          control={control}
          name="formNumber"
          label={t('taxes.formNumber')}
          placeholder={t('taxes.formNumberPlaceholder')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          onNext={() => setFocus('period')}
        />
        <PeriodField control={control} suggestedPeriods={recentPeriods} onSubmit={openReview} />
        <RecentTaxPayments />
      </WalletScreen>
    </PaymentGate>
  );
}
