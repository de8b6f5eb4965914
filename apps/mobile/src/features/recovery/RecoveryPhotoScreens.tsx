import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useApi } from '../../api/use-api.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { IdPhotoStep, ignoreDuplicateSubmission, LastPhotoStep } from '../identity/index.ts';
import { RECOVERY_QUERY_KEY } from './queries.ts';

export function RecoveryIdPhotoScreen({ navigation, route }: ScreenProps<'RecoveryIdPhoto'>): ReactNode {
  return (
    <IdPhotoStep
      onContinue={(idPhoto) => navigation.navigate('RecoverySelfie', { ...route.params, type: 'lostPhone', idPhoto })}
    />
  );
}

export function RecoverySelfieScreen({ navigation, route }: ScreenProps<'RecoverySelfie'>): ReactNode {
  const api = useApi();
  const queryClient = useQueryClient();

  async function submitRecovery(selfie: string): Promise<void> {
    await api.submitRecovery({ ...route.params, selfie }).catch(ignoreDuplicateSubmission);
    await queryClient.resetQueries({ queryKey: RECOVERY_QUERY_KEY });
    navigation.popToTop();
  }
  return <LastPhotoStep kind="selfie" onSubmit={submitRecovery} />;
}
