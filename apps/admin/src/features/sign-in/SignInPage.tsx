import { Button, TextInput } from '@mantine/core';
import { operatorSignInSchema } from '@wallet/api/console';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/use-api.ts';
import { Form } from '../../forms/Form.tsx';
import { useRequestForm } from '../../forms/use-request-form.ts';
import { useSessionStore } from '../../session/SessionProvider.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { AccessLayout } from './AccessLayout.tsx';
import { PasswordField, TotpField } from './fields.tsx';

export function SignInPage(): ReactNode {
  const { t } = useTranslation(['signIn', 'common']);
  const { session: expiredSession, startSession } = useSessionStore();
  const { form, submission } = useRequestForm({
    initialValues: { email: expiredSession?.operator.email ?? '', password: '', totpCode: '' },
    schema: operatorSignInSchema,
    sendRequest: useApi().signIn,
    onSuccess: startSession,
  });
  const submitButton = (
    <Button type="submit" size="md" mt={8} loading={submission.isSubmitting}>
      {t('title')}
    </Button>
  );

  return (
    <AccessLayout title={t('title')} description={t('description')}>
      <Form submission={submission} buttons={submitButton}>
        {expiredSession && (
          <Notice tone="warning" title={t('expired.title')}>
            {t('expired.description')}
          </Notice>
        )}
        <TextInput
          label={t('common:email')}
          type="email"
          autoComplete="username"
          autoFocus={!expiredSession}
          size="md"
          {...form.getInputProps('email')}
        />
        <PasswordField
          label={t('password')}
          autoFocus={expiredSession !== null}
          size="md"
          {...form.getInputProps('password')}
        />
        <TotpField size="md" {...form.getInputProps('totpCode')} />
      </Form>
    </AccessLayout>
  );
}
