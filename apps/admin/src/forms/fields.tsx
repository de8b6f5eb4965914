import { Text, Textarea, type TextareaProps, TextInput, type TextInputProps } from '@mantine/core';
import type { ErrorCode } from '@wallet/api';
import { reasonSchema } from '@wallet/api/console';
import { type Currency, parseAmount } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

export const optionalReasonSchema = z
  .string()
  .transform((text) => text.trim() || undefined)
  .pipe(reasonSchema.optional());

export function ReasonField(props: TextareaProps): ReactNode {
  const { t } = useTranslation();
  return <Textarea label={t('reason')} description={t('reasonHint')} rows={3} {...props} />;
}

export function AmountField({ currency, ...props }: TextInputProps & { currency: Currency }): ReactNode {
  const unitProps =
    currency === 'USD' ? { leftSection: <Text>$</Text> } : { rightSection: <Text>sats</Text>, rightSectionWidth: 52 };
  return <TextInput inputMode="decimal" autoComplete="off" {...unitProps} {...props} />;
}

/** Builds the schema of an `AmountField`, whose output is in cents or sats. */
export function buildAmountSchema(currency: Currency): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const result = parseAmount(text, currency);
    if ('reason' in result) {
      context.addIssue(result.reason satisfies ErrorCode);
      return z.NEVER;
    }
    return result.amount;
  });
}
