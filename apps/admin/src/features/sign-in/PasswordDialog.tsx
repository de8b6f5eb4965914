import { passwordChangeSchema } from '@wallet/api/console';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/use-api.ts';
import { closeWithSuccess, FormDialog } from '../../forms/dialogs.tsx';
import { useRequestForm } from '../../forms/use-request-form.ts';
import { useOperator } from '../../session/SessionProvider.tsx';
import { NewPasswordFields, PasswordField, requireRepetition } from './fields.tsx';

export function PasswordDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('signIn');
  const texts = t('passwordChange', { returnObjects: true });
  const { form, submission } = useRequestForm({
    initialValues: { currentPassword: '', newPassword: '', repetition: '' },
    schema: requireRepetition(passwordChangeSchema, 'newPassword', t),
    sendRequest: useApi().changePassword,
    errorFields: { wrong_password: 'currentPassword' },
    onSuccess: closeWithSuccess(texts.success, onClose),
  });
  return (
    <FormDialog texts={texts} submission={submission} onClose={onClose}>
      <input hidden readOnly autoComplete="username" value={useOperator().email} />
      <PasswordField label={t('currentPassword')} data-autofocus {...form.getInputProps('currentPassword')} />
      <NewPasswordFields
        passwordProps={form.getInputProps('newPassword')}
        repetitionProps={form.getInputProps('repetition')}
      />
    </FormDialog>
  );
}
