import { PasswordInput, type PasswordInputProps, TextInput, type TextInputProps } from '@mantine/core';
import { MIN_PASSWORD_LENGTH } from '@wallet/api/console';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

export function PasswordField(props: PasswordInputProps): ReactNode {
  const { t } = useTranslation('signIn');
  return (
    <PasswordInput
      autoComplete="current-password"
      visibilityToggleFocusable
      visibilityToggleButtonProps={{ 'aria-label': t('showCharacters'), size: 28 }}
      {...props}
    />
  );
}

interface NewPasswordFieldsProps {
  passwordProps: PasswordInputProps;
  repetitionProps: PasswordInputProps;
}

export function NewPasswordFields({ passwordProps, repetitionProps }: NewPasswordFieldsProps): ReactNode {
  const { t } = useTranslation('signIn');
  return (
    <>
      <PasswordField
        label={t('newPassword')}
        description={t('newPasswordHint', { minLength: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        {...passwordProps}
      />
      <PasswordField label={t('repetition')} autoComplete="new-password" {...repetitionProps} />
    </>
  );
}

/** Extends `schema` with a field `repetition`, which must equal `passwordField` and is not part of the request. */
export function requireRepetition<Request extends object>(
  schema: z.ZodType<Request>,
  passwordField: keyof Request & string,
  t: TFunction<'signIn'>,
): z.ZodType<Request> {
  const repetitionSchema = z
    .looseObject({})
    .refine((values) => values.repetition === values[passwordField], { path: ['repetition'], error: t('mismatch') })
    .transform(() => ({}));
  return z.intersection(schema, repetitionSchema);
}

export function TotpField(props: TextInputProps): ReactNode {
  const { t } = useTranslation('signIn');
  return (
    <TextInput
      label={t('totpCode')}
      description={t('totpCodeHint')}
      inputMode="numeric"
      autoComplete="one-time-code"
      styles={{ input: { fontVariantNumeric: 'tabular-nums', letterSpacing: '0.2em' } }}
      {...props}
    />
  );
}
