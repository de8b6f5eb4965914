import { Button, Code, Group, Paper, Stack, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { hasErrorCode } from '@wallet/api';
import { type Activation, activationRequestSchema } from '@wallet/api/console';
import { QRCodeSVG } from 'qrcode.react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useLocation, useNavigate } from 'react-router';
import { FETCHED_ONCE } from '../../api/query-options.ts';
import { useApi } from '../../api/use-api.ts';
import { Form } from '../../forms/Form.tsx';
import { useRequestForm } from '../../forms/use-request-form.ts';
import { useSessionStore } from '../../session/SessionProvider.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { QueryView } from '../../ui/QueryView.tsx';
import { TextSkeleton } from '../../ui/skeletons.tsx';
import { AccessLayout } from './AccessLayout.tsx';
import { NewPasswordFields, requireRepetition, TotpField } from './fields.tsx';

function AuthenticatorSetup({ totpUri, totpSecret }: Activation): ReactNode {
  const { t } = useTranslation('signIn');
  return (
    <Group gap="lg" wrap="nowrap">
      <Paper withBorder radius="lg" bg="white" lh={0} flex="none" style={{ overflow: 'hidden' }}>
        <QRCodeSVG value={totpUri} size={176} marginSize={4} title={t('activation.qrCode')} />
      </Paper>
      <Stack gap={8}>
        <Text fw={500}>{t('activation.scan')}</Text>
        <Text size="xs" c="dimmed">
          {t('activation.typeKey')}
        </Text>
        <Code fz="xs" px="sm" py={6} bdrs="md" w="calc(19ch + 26px)">
          {totpSecret.replace(/.{4}(?!$)/g, '$& ')}
        </Code>
      </Stack>
    </Group>
  );
}

function ActivationForm({
  activation,
  activationToken,
}: {
  activation: Activation;
  activationToken: string;
}): ReactNode {
  const { t } = useTranslation('signIn');
  const { startSession } = useSessionStore();
  const navigate = useNavigate();
  const { form, submission } = useRequestForm({
    initialValues: { activationToken, totpSecret: activation.totpSecret, password: '', repetition: '', totpCode: '' },
    schema: requireRepetition(activationRequestSchema, 'password', t),
    sendRequest: useApi().completeActivation,
    errorFields: { invalid_totp_code: 'totpCode' },
    onSuccess(session) {
      startSession(session);
      void navigate('/', { replace: true });
    },
  });
  const submitButton = (
    <Button type="submit" size="md" mt={8} loading={submission.isSubmitting}>
      {t('activation.submit')}
    </Button>
  );
  return (
    <Form submission={submission} buttons={submitButton}>
      {/* A password manager stores the new password under this name. */}
      <input hidden readOnly autoComplete="username" value={activation.email} />
      <NewPasswordFields
        passwordProps={form.getInputProps('password')}
        repetitionProps={form.getInputProps('repetition')}
      />
      <AuthenticatorSetup {...activation} />
      <TotpField {...form.getInputProps('totpCode')} />
    </Form>
  );
}

export function ActivationPage(): ReactNode {
  const { t } = useTranslation(['signIn', 'common']);
  const api = useApi();
  // The token is in the fragment, which the browser never sends, so it reaches no access log.
  const activationToken = useLocation().hash.slice(1);
  const query = useQuery({
    queryKey: ['activation', activationToken],
    queryFn: () => api.startActivation({ activationToken }),
    ...FETCHED_ONCE,
  });
  const description = query.data && `${query.data.email} · ${t(`common:roles.${query.data.role}`)}`;

  return (
    <AccessLayout title={t('activation.title')} description={description}>
      {hasErrorCode(query.error, 'invalid_activation_token') ? (
        <Stack gap="lg">
          <Notice tone="warning">{query.error.message}</Notice>
          <Button component={Link} to="/" size="md" variant="default">
            {t('activation.openSignIn')}
          </Button>
        </Stack>
      ) : (
        <QueryView query={query} skeleton={<TextSkeleton lineCount={8} />}>
          {(activation) => <ActivationForm activation={activation} activationToken={activationToken} />}
        </QueryView>
      )}
    </AccessLayout>
  );
}
