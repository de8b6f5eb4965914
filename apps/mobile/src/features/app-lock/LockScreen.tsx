import { hasErrorCode, isDefiniteRejection } from '@wallet/api';
import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useApi } from '../../api/use-api.ts';
import { useIsConnected } from '../../api/use-is-connected.ts';
import { useDevice } from '../../device/device-services.ts';
import { useAppLock } from '../../session/app-lock.tsx';
import { PinChallenge } from '../../session/PinChallenge.tsx';
import { useAuthorizationAttempts } from '../../session/use-authorization-attempts.ts';
import { useRefreshNextStep } from '../../session/use-refresh-next-step.ts';
import { useSignOut } from '../../session/use-sign-out.ts';
import { FullScreenPrompt } from '../../ui/FullScreenPrompt.tsx';
import { OfflineUnlock } from './OfflineUnlock.tsx';

function OnlineUnlock({ onUnreachable }: { onUnreachable: () => void }): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const { haptics } = useDevice();
  const { setLockStatus } = useAppLock();
  const refreshNextStep = useRefreshNextStep();

  function handleFailure(error: Error): void {
    if (!isDefiniteRejection(error)) {
      onUnreachable();
    } else if (hasErrorCode(error, 'forbidden')) {
      // The session's role has changed through a request whose response was lost.
      refreshNextStep();
    } else {
      haptics.playFeedback('failure');
    }
  }

  const { challengeProps } = useAuthorizationAttempts(
    {
      description: t('appLock.description'),
      async sendRequest(authorization) {
        await api.unlockApp({ authorization });
        setLockStatus('unlocked');
      },
    },
    handleFailure,
  );
  return <PinChallenge {...challengeProps} />;
}

export function LockScreen(): ReactNode {
  const { t } = useTranslation();
  const { splashScreen } = useDevice();
  const isConnected = useIsConnected();
  const [isReachable, setIsReachable] = useState(true);
  const signOut = useSignOut(t('profile.signOutMessage'));
  useEffect(() => {
    splashScreen.hide();
    Keyboard.dismiss();
  }, [splashScreen]);

  return (
    <FullScreenPrompt testID="app-lock" exitButton={{ icon: LogOut, label: t('common.signOut'), onPress: signOut }}>
      {isConnected && isReachable ? (
        <OnlineUnlock onUnreachable={() => setIsReachable(false)} />
      ) : (
        <OfflineUnlock onRetry={isConnected ? () => setIsReachable(true) : undefined} />
      )}
    </FullScreenPrompt>
  );
}
