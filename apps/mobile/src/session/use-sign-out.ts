import { useTranslation } from 'react-i18next';
import { useApi } from '../api/use-api.ts';
import { useDevice } from '../device/device-services.ts';
import { useSessionStore } from './session-store.ts';

/** Returns a function that signs out after a confirmation that shows `message`. */
export function useSignOut(message: string): () => void {
  const { t } = useTranslation();
  const api = useApi();
  const { alerts, biometrics } = useDevice();
  const sessionStore = useSessionStore();

  async function signOut(): Promise<void> {
    const labels = { confirmLabel: t('common.signOut'), cancelLabel: t('common.cancel') };
    if (!(await alerts.requestConfirmation({ title: t('common.signOutTitle'), message, ...labels }))) {
      return;
    }
    // Offline the revocation fails, but the phone still erases the only copy of the token.
    await Promise.allSettled([
      api.revokeSession(),
      sessionStore.saveState({ session: null }),
      biometrics.deleteToken(),
    ]);
  }
  return () => void signOut();
}
