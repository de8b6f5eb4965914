import type { TaxLookupRequest } from '@wallet/api';
import { parseTaxFormNumber, parseTaxPeriod } from '@wallet/domain';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import type { ScreenProps } from '../../routes/index.ts';
import { Button } from '../../ui/Button.tsx';
import { buildParsedField, buildResolver } from '../../ui/form-schemas.ts';
import { FormField } from '../../ui/FormField.tsx';
import { Heading } from '../../ui/Heading.tsx';
import { Column } from '../../ui/layout.tsx';
import { FooterNote } from '../../ui/messages.tsx';
import { PaymentGate } from '../availability/index.ts';
import { usePaymentRestriction, WalletScreen } from '../wallet/index.ts';

const lookupSchema = object({
  formNumber: buildParsedField(parseTaxFormNumber, 'invalid_tax_form_number'),
  period: buildParsedField(parseTaxPeriod, 'invalid_tax_period'),
});

/** Inserts the separator of `MM/YYYY`, and leaves a period that starts with the year as it is. */
function insertPeriodSlash(text: string): string {
  return text.replace(/^(0[1-9]|1[0-2])(2\d*)$/, '$1/$2');
}

export function TaxLookupScreen({ navigation, route }: ScreenProps<'TaxLookup'>): ReactNode {
  const { t } = useTranslation();
  const restriction = usePaymentRestriction();
  const { control, handleSubmit, setFocus } = useForm<TaxLookupRequest>({
    defaultValues: { formNumber: '', period: '' },
    resolver: buildResolver(lookupSchema),
  });
  const submitForm = handleSubmit((form) => navigation.navigate('TaxReview', { ...route.params, ...form }));
  const pastPaymentsProps = {
    icon: ReceiptText,
    label: t('taxes.pastPayments'),
    onPress: (): void => navigation.navigate('TaxPayments'),
  };
  const footer = (
    <>
      <FooterNote message={restriction} />
      <Button label={t('taxes.lookUp')} onPress={() => void submitForm()} isDisabled={restriction !== null} />
    </>
  );
  return (
    <PaymentGate walletId={route.params.walletId} features={['tax']} action={<Button {...pastPaymentsProps} />}>
      <WalletScreen footer={footer}>
        <Heading title={t('taxes.lookupTitle')} description={t('taxes.lookupDescription')} />
        <Column gap={16}>
          <FormField
            control={control}
            name="formNumber"
            label={t('taxes.formNumber')}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('period')}
          />
          <FormField
            control={control}
            name="period"
            label={t('taxes.period')}
            placeholder={t('taxes.periodPlaceholder')}
            formatText={insertPeriodSlash}
            inputMode="numeric"
            returnKeyType="done"
          />
        </Column>
        <Button variant="link" {...pastPaymentsProps} />
      </WalletScreen>
    </PaymentGate>
  );
}
