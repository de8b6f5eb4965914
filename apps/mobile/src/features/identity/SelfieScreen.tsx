import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/use-api.ts';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { updateSession, useSession, useSessionStore } from '../../session/session-store.ts';
import { USER_QUERY_KEY } from '../../session/use-user.ts';
import { Button } from '../../ui/Button.tsx';
import { ErrorMessage } from '../../ui/messages.tsx';
import { PhotoStep } from './PhotoStep.tsx';

/** The last photo of a review. A rejection of `onSubmit` is shown, and the photo is kept for another attempt. */
export function SelfieStep({ onSubmit }: { onSubmit: (selfie: string) => Promise<void> }): ReactNode {
  const { t } = useTranslation();
  const { describeError } = useErrorMessages();
  const submission = useMutation({ mutationFn: onSubmit });
  return (
    <PhotoStep
      kind="selfie"
      renderAction={(selfie) => (
        <>
          <ErrorMessage message={describeError(submission.error)} isCentered />
          <Button
            label={t('identity.submit')}
            onPress={() => submission.mutate(selfie)}
            isBusy={submission.isPending}
          />
        </>
      )}
    />
  );
}

export function SelfieScreen({ navigation, route }: ScreenProps<'Selfie'>): ReactNode {
  const api = useApi();
  const queryClient = useQueryClient();
  const sessionStore = useSessionStore();
  const isResubmission = useSession()?.nextStep === 'home';

  async function submitKyc(selfie: string): Promise<void> {
    await api.submitKyc({ ...route.params, selfie });
    if (isResubmission) {
      await queryClient.invalidateQueries({ queryKey: USER_QUERY_KEY });
      navigation.popTo('IdentityStatus');
    } else {
      await updateSession(sessionStore, { nextStep: 'setPin' });
    }
  }
  return <SelfieStep onSubmit={submitKyc} />;
}
