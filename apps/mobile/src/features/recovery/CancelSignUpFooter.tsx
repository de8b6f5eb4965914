import { useMutation } from '@tanstack/react-query';
import type { SessionStatus } from '@wallet/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/use-api.ts';
import { useDevice } from '../../device/device-services.ts';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import { useRequestAuthorization } from '../../session/pin-prompt.ts';
import { updateSession, useSessionStore } from '../../session/session-store.ts';
import { Button } from '../../ui/Button.tsx';
import { ErrorMessage, FooterNote } from '../../ui/messages.tsx';

/** Frees the number of a rejected sign-up, so that the user's existing wallet can move to it. */
export function CancelSignUpFooter({ onCanceled }: { onCanceled: () => void }): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const { biometrics } = useDevice();
  const sessionStore = useSessionStore();
  const requestAuthorization = useRequestAuthorization();

  async function continueIfCanceled(status: SessionStatus | null): Promise<void> {
    if (status?.nextStep === 'identity') {
      await updateSession(sessionStore, { ...status, biometricType: undefined });
      onCanceled();
      await biometrics.deleteToken();
    }
  }

  const cancellation = useMutation({
    mutationFn: () =>
      requestAuthorization({
        description: t('recovery.cancelSignUpPrompt'),
        sendRequest: (authorization) => api.cancelSignUp({ authorization }),
      }),
    onSuccess: continueIfCanceled,
    // The server can have canceled the sign-up although its response was lost.
    onError: () => api.getSessionStatus().then(continueIfCanceled, () => undefined),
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
