import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useApi } from '../../api/use-api.ts';
import { updateSession, useSessionStore } from '../../session/session-store.ts';
import { USER_QUERY_KEY } from '../../session/use-user.ts';
import { NewPinStep } from '../sign-in/index.ts';
import { useRefreshRecoverySession } from './queries.ts';

export function RecoveryPinScreen(): ReactNode {
  const api = useApi();
  const queryClient = useQueryClient();
  const sessionStore = useSessionStore();
  const refreshSession = useRefreshRecoverySession();

  async function savePin(pin: string): Promise<void> {
    const { userId } = await api.completeRecovery({ pin }).catch(async (error: unknown) => {
      await refreshSession();
      throw error;
    });
    await updateSession(sessionStore, { userId });
    // The user record has the end of the payment block.
    await queryClient.invalidateQueries({ queryKey: USER_QUERY_KEY });
  }
  return <NewPinStep isReplacement savePin={savePin} />;
}
