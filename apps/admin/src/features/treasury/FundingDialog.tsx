import { Group, Radio, SimpleGrid } from '@mantine/core';
import { fundingEntryRequestSchema } from '@wallet/api/console';
import { CURRENCIES, type Currency } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApi } from '../../api/use-api.ts';
import { closeWithSuccess, FormDialog } from '../../forms/dialogs.tsx';
import { AmountField, buildAmountSchema, ReasonField } from '../../forms/fields.tsx';
import { useRequestForm } from '../../forms/use-request-form.ts';

const fundingSchema = z.discriminatedUnion('currency', [
  fundingEntryRequestSchema.extend({ currency: z.literal('USD'), amount: buildAmountSchema('USD') }),
  fundingEntryRequestSchema.extend({ currency: z.literal('BTC'), amount: buildAmountSchema('BTC') }),
]);

export function FundingDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['treasury', 'common']);
  const texts = t('funding', { returnObjects: true });
  const { form, submission } = useRequestForm({
    isIdempotent: true,
    initialValues: { id: crypto.randomUUID(), type: 'deposit', currency: 'USD', amount: '', reason: '' },
    schema: fundingSchema,
    sendRequest: useApi().recordFundingEntry,
    onSuccess: closeWithSuccess(texts.success, onClose),
  });

  return (
    <FormDialog texts={texts} submission={submission} onClose={onClose}>
      <SimpleGrid cols={2}>
        <Radio.Group label={texts.direction} {...form.getInputProps('type')}>
          <Group mt={2}>
            {fundingEntryRequestSchema.shape.type.options.map((type) => (
              <Radio key={type} value={type} label={t(`entries.types.${type}`)} />
            ))}
          </Group>
        </Radio.Group>
        <Radio.Group label={texts.currency} {...form.getInputProps('currency')}>
          <Group mt={2}>
            {CURRENCIES.map((currency) => (
              <Radio key={currency} value={currency} label={t(`common:currencies.${currency}`)} />
            ))}
          </Group>
        </Radio.Group>
      </SimpleGrid>
      <AmountField
        currency={form.values.currency as Currency}
        label={t('common:amount')}
        data-autofocus
        {...form.getInputProps('amount')}
      />
      <ReasonField rows={2} {...form.getInputProps('reason')} />
    </FormDialog>
  );
}
