import { useMutation } from '@tanstack/react-query';
import type { SignInCodeRequest } from '@wallet/api';
import { COUNTRY, parsePhone } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Button } from '../../ui/Button.tsx';
import { buildParsedField, buildResolver } from '../../ui/form-schemas.ts';
import { FormField } from '../../ui/FormField.tsx';
import { Heading } from '../../ui/Heading.tsx';
import { ErrorMessage } from '../../ui/messages.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { useHapticFeedback } from '../../ui/use-haptic-feedback.ts';
import { useHelpHeaderButton } from '../support/index.ts';

const phoneFormSchema = object({ phone: buildParsedField(parsePhone, 'invalid_phone') });

interface PhoneFormProps {
  title: string;
  description: string;
  requestCode: (request: SignInCodeRequest) => Promise<void>;
  describeError: (error: Error | null) => string | null;
  onSent: (phone: string) => void;
  children?: ReactNode;
}

/** Asks for a phone number and sends it a one-time code. */
export function PhoneForm({
  title,
  description,
  requestCode,
  describeError,
  onSent,
  children,
}: PhoneFormProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm<SignInCodeRequest>({
    defaultValues: { phone: '' },
    resolver: buildResolver(phoneFormSchema),
  });
  const hasCountryCode = useWatch({ control, name: 'phone' }).includes('+');
  const codeRequest = useMutation({ mutationFn: requestCode });
  useHapticFeedback(codeRequest.isError ? 'failure' : undefined);
  useHelpHeaderButton();

  const submitForm = handleSubmit((form) => {
    // The return key works while the button is busy, and each request sends an SMS.
    if (!codeRequest.isPending) {
      codeRequest.mutate(form, { onSuccess: () => onSent(form.phone) });
    }
  });

  const footer = (
    <>
      <ErrorMessage message={describeError(codeRequest.error)} isCentered />
      <Button label={t('signIn.sendCode')} onPress={() => void submitForm()} isBusy={codeRequest.isPending} />
    </>
  );
  return (
    <Screen footer={footer}>
      <Heading title={title} description={description} />
      <FormField
        control={control}
        name="phone"
        label={t('signIn.phoneLabel')}
        placeholder="7000 0000"
        leading={!hasCountryCode && <Text weight="semibold">+{COUNTRY.callingCode}</Text>}
        autoFocus
        autoComplete="tel"
        inputMode="tel"
        returnKeyType="send"
        onSubmitEditing={() => void submitForm()}
      />
      <Text variant="caption" color="textMuted">
        {t('signIn.foreignNumberHint')}
      </Text>
      {children}
    </Screen>
  );
}
