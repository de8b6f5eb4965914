import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import type { Business } from '@wallet/api';
import { CURRENCIES, parseDisplayName, parseLegalName, parseTaxId } from '@wallet/domain';
import type { ReactNode } from 'react';
import { type Control, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type InferType, object, string } from 'yup';
import { useApi } from '../../api/use-api.ts';
import { BUSINESS_QUERY_KEY } from '../../session/use-business.ts';
import { buildParsedField, buildResolver } from '../../ui/form-schemas.ts';
import { FormField } from '../../ui/FormField.tsx';
import { Column } from '../../ui/layout.tsx';
import { FooterNote } from '../../ui/messages.tsx';
import { SectionLabel } from '../../ui/SectionLabel.tsx';
import { BalanceOption } from '../payments/index.ts';
import { SettingsForm } from '../wallet/index.ts';
import { insertTaxIdHyphens } from './tax-id-text.ts';

const businessFormSchema = object({
  legalName: buildParsedField(parseLegalName, 'invalid_legal_name'),
  tradeName: string()
    .transform((input: string) => (input.trim() === '' ? '' : parseDisplayName(input)))
    .nonNullable('invalid_display_name')
    .defined(),
  taxId: buildParsedField(parseTaxId, 'invalid_tax_id'),
  settlementCurrency: string().oneOf(CURRENCIES).required(),
});

type BusinessFields = InferType<typeof businessFormSchema>;

function useSaveBusiness(businessId: string | undefined): UseMutationResult<Business, Error, BusinessFields> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn(fields) {
      const request = { ...fields, tradeName: fields.tradeName || null };
      return businessId ? api.updateBusiness(businessId, request) : api.createBusiness(request);
    },
    // A request whose response was lost may have succeeded.
    onSettled: () => queryClient.invalidateQueries({ queryKey: BUSINESS_QUERY_KEY }),
  });
}

function SettlementField({ control }: { control: Control<BusinessFields> }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'settlementCurrency' });
  return (
    <Column role="radiogroup" gap={8}>
      <SectionLabel label={t('business.settlement')} />
      {CURRENCIES.map((currency) => (
        <BalanceOption
          key={currency}
          currency={currency}
          description={t(`business.settlementDescriptions.${currency}`)}
          isSelected={field.value === currency}
          onPress={() => field.onChange(currency)}
        />
      ))}
    </Column>
  );
}

interface BusinessFormProps {
  /** Without one, the form creates the business. */
  business?: Business;
  onSaved: () => void;
  /** Shown above the fields. */
  children: ReactNode;
}

export function BusinessForm({ business, onSaved, children }: BusinessFormProps): ReactNode {
  const { t } = useTranslation();
  const saving = useSaveBusiness(business?.id);
  const { control, handleSubmit, formState, setFocus } = useForm<BusinessFields>({
    defaultValues: {
      legalName: business?.legalName ?? '',
      tradeName: business?.tradeName ?? '',
      taxId: business?.taxId ?? '',
      settlementCurrency: business?.settlementCurrency ?? 'USD',
    },
    resolver: buildResolver(businessFormSchema),
  });
  const nameProps = { control, autoCapitalize: 'words', autoComplete: 'off', autoCorrect: false } as const;
  return (
    <SettingsForm
      saving={saving}
      isDirty={formState.isDirty}
      submitLabel={t(business ? 'common.save' : 'business.create')}
      onSubmit={handleSubmit((fields) => saving.mutate(fields))}
      onSaved={onSaved}
    >
      {children}
      <Column gap={16}>
        <FormField
          {...nameProps}
          name="legalName"
          label={t('business.legalName')}
          placeholder={t('business.legalNamePlaceholder')}
          onNext={() => setFocus('tradeName')}
        />
        <FormField
          {...nameProps}
          name="tradeName"
          label={t('business.tradeName')}
          placeholder={t('business.tradeNamePlaceholder')}
          onNext={() => setFocus('taxId')}
        />
        <FormField
          control={control}
          name="taxId"
          label={t('business.taxId')}
          placeholder="0000-000000-000-0"
          formatText={insertTaxIdHyphens}
          autoComplete="off"
          inputMode="numeric"
          returnKeyType="done"
        />
      </Column>
      <SettlementField control={control} />
      <FooterNote message={business && t('business.settlementScope')} />
    </SettingsForm>
  );
}
