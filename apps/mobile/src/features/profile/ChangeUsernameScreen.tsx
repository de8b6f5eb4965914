import { useMutation } from '@tanstack/react-query';
import { hasErrorCode } from '@wallet/api';
import { parseUsername } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useApi } from '../../api/use-api.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { buildParsedField, buildResolver } from '../../ui/form-schemas.ts';
import { FormField } from '../../ui/FormField.tsx';
import { Heading } from '../../ui/Heading.tsx';
import { Text } from '../../ui/Text.tsx';
import { SettingsForm, useReturnKeySubmit } from '../wallet/index.ts';
import { useCacheChangedUser } from './use-cache-changed-user.ts';

const formSchema = object({ username: buildParsedField(parseUsername, 'invalid_username') });

export function ChangeUsernameScreen({ navigation, route }: ScreenProps<'ChangeUsername'>): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, formState, setError } = useForm({
    defaultValues: route.params,
    resolver: buildResolver(formSchema),
  });
  const saving = useMutation({
    mutationFn: useApi().changeUsername,
    onSuccess: useCacheChangedUser(),
    onError(error) {
      if (hasErrorCode(error, 'username_taken')) {
        setError('username', { message: error.code }, { shouldFocus: true });
      }
    },
  });
  // A taken username is reported beside the field, and any other failure above the button.
  const footerError = hasErrorCode(saving.error, 'username_taken') ? null : saving.error;
  const submitForm = handleSubmit((form) => saving.mutate(form));
  const submitOnReturnKey = useReturnKeySubmit(saving, submitForm);
  return (
    <SettingsForm
      saving={{ ...saving, error: footerError }}
      isDirty={formState.isDirty}
      submitLabel={t('common.save')}
      onSubmit={submitForm}
      onSaved={() => navigation.goBack()}
    >
      <Heading title={t('profile.usernameTitle')} description={t('profile.usernameDescription')} />
      <FormField
        control={control}
        name="username"
        label={t('profile.username')}
        leading={<Text weight="semibold">@</Text>}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submitOnReturnKey}
      />
    </SettingsForm>
  );
}
