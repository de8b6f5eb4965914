import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useApi } from '../../api/use-api.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { updateSession, useSession, useSessionStore } from '../../session/session-store.ts';
import { USER_QUERY_KEY } from '../../session/use-user.ts';
import { ignoreDuplicateSubmission } from './ignore-duplicate-submission.ts';
import { LastPhotoStep } from './LastPhotoStep.tsx';

export function SelfieScreen({ navigation, route }: ScreenProps<'Selfie'>): ReactNode {
  const api = useApi();
  const queryClient = useQueryClient();
  const sessionStore = useSessionStore();
  const isResubmission = useSession()?.nextStep === 'home';

  async function submitKyc(selfie: string): Promise<void> {
    await api.submitKyc({ ...route.params, selfie }).catch(ignoreDuplicateSubmission);
    if (isResubmission) {
      await queryClient.invalidateQueries({ queryKey: USER_QUERY_KEY });
      navigation.popTo('IdentityStatus');
    } else {
      await updateSession(sessionStore, { nextStep: 'setPin' });
    }
  }
  return <LastPhotoStep kind="selfie" onSubmit={submitKyc} />;
}
