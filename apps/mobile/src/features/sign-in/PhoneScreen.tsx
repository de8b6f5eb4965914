import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import type { SignInCodeRequest } from '@wallet/api';
import { COUNTRY, parsePhone } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useApi } from '../../api/use-api.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { Button } from '../../ui/Button.tsx';
import { buildParsedField } from '../../ui/form-schemas.ts';
import { FormField } from '../../ui/FormField.tsx';
import { Heading } from '../../ui/Heading.tsx';
import { ErrorMessage } from '../../ui/messages.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { useSignInErrorMessage } from './use-sign-in-error-message.ts';

const phoneFormSchema = object({ phone: buildParsedField(parsePhone, 'invalid_phone') });

export function PhoneScreen({ navigation }: ScreenProps<'Phone'>): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm<SignInCodeRequest>({
    defaultValues: { phone: '' },
    resolver: yupResolver(phoneFormSchema),
  });
  const hasCountryCode = useWatch({ control, name: 'phone' }).includes('+');
  const codeRequest = useMutation({ mutationFn: useApi().requestSignInCode });
  const submitForm = handleSubmit((form) =>
    codeRequest.mutate(form, { onSuccess: () => navigation.navigate('SignInCode', form) }),
  );

  const footer = (
    <>
      <ErrorMessage message={useSignInErrorMessage(codeRequest.error)} isCentered />
      <Button label={t('signIn.sendCode')} onPress={() => void submitForm()} isBusy={codeRequest.isPending} />
    </>
  );
  return (
    <Screen footer={footer}>
      <Heading title={t('signIn.phoneTitle')} description={t('signIn.phoneDescription')} />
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
    </Screen>
  );
}
