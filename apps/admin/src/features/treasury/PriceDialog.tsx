import { MAX_RATE_STEP_PERCENT, parseAmount, toUsdPerBtc } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApi } from '../../api/use-api.ts';
import { FormDialog } from '../../forms/dialogs.tsx';
import { AmountField, buildAmountSchema } from '../../forms/fields.tsx';
import { useRequestForm } from '../../forms/use-request-form.ts';
import { showSuccess } from '../../ui/notifications.tsx';
import { formatPrice, formatPriceChange } from './format-price.ts';

const priceSchema = z.object({ usdPerBtc: buildAmountSchema('USD').transform(toUsdPerBtc) });

interface PriceDialogProps {
  currentUsdPerBtc: number | undefined;
  onClose: () => void;
}

export function PriceDialog({ currentUsdPerBtc, onClose }: PriceDialogProps): ReactNode {
  const { t } = useTranslation('treasury');
  const texts = t('price', { returnObjects: true, percent: MAX_RATE_STEP_PERCENT });
  const { form, submission } = useRequestForm({
    initialValues: { usdPerBtc: '' },
    schema: priceSchema,
    sendRequest: useApi().setStandingPrice,
    onSuccess({ isApplied }) {
      // For a large step, the page asks for a confirmation instead.
      if (isApplied) {
        showSuccess(texts.success);
      }
      onClose();
    },
  });

  function describeChange(previousUsdPerBtc: number): string {
    const previousPrice = formatPrice(previousUsdPerBtc);
    const result = parseAmount(form.values.usdPerBtc, 'USD');
    return 'amount' in result
      ? t('priceChange', { previousPrice, change: formatPriceChange(previousUsdPerBtc, toUsdPerBtc(result.amount)) })
      : t('currentPrice', { previousPrice });
  }

  return (
    <FormDialog texts={texts} submission={submission} onClose={onClose}>
      <AmountField
        currency="USD"
        label={t('rate.unit')}
        description={currentUsdPerBtc && describeChange(currentUsdPerBtc)}
        data-autofocus
        {...form.getInputProps('usdPerBtc')}
      />
    </FormDialog>
  );
}
