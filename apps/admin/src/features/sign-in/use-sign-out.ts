import { hasErrorCode } from '@wallet/api';
import { OPERATOR_IDLE_TIMEOUT_MINUTES } from '@wallet/api/console';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { useApi } from '../../api/use-api.ts';
import { useSessionStore } from '../../session/SessionProvider.tsx';
import { showFailure } from '../../ui/notifications.tsx';

/** Returns a function that removes the session from this browser at once, even if the server is unreachable. */
export function useSignOut(): () => void {
  const { t } = useTranslation('signIn');
  const api = useApi();
  const navigate = useNavigate();
  const { clearSession } = useSessionStore();
  return () => {
    api.signOut().catch((error: unknown) => {
      if (!hasErrorCode(error, 'invalid_session')) {
        showFailure(t('signOutUnconfirmed', { minuteCount: OPERATOR_IDLE_TIMEOUT_MINUTES }));
      }
    });
    clearSession();
    void navigate('/');
  };
}
