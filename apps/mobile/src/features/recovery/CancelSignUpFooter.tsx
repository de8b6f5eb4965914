import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/use-api.ts';
import { useDevice } from '../../device/device-services.ts';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import { updateSession, useSessionStore } from '../../session/session-store.ts';
import { useRefreshNextStep } from '../../session/use-refresh-next-step.ts';
import { Button } from '../../ui/Button.tsx';
import { ErrorMessage, FooterNote } from '../../ui/messages.tsx';

/** Frees the number of a rejected sign-up, so that the user's existing wallet can move to it. */
export function CancelSignUpFooter({ onCanceled }: { onCanceled: () => void }): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const { biometrics } = useDevice();
  const sessionStore = useSessionStore();
  const cancellation = useMutation({
    async mutationFn() {
      const status = await api.cancelSignUp();
      await updateSession(sessionStore, { ...status, biometricType: undefined });
      onCanceled();
      await biometrics.deleteToken();
    },
    onError: useRefreshNextStep(),
  });
  const errorMessage = useErrorMessages().describeError(cancellation.error);
  return (
    <>
      {errorMessage ? (
        <ErrorMessage message={errorMessage} isCentered />
      ) : (
        <FooterNote message={t('recovery.cancelSignUpNote')} />
      )}
      <Button label={t('common.continue')} onPress={cancellation.mutate} isBusy={cancellation.isPending} />
    </>
  );
}
