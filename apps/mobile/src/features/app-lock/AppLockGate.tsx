import { type ReactNode, useEffect, useState } from 'react';
import { BackHandler, Modal, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useAppLock } from '../../session/app-lock.tsx';
import { useWallet } from '../wallet/index.ts';
import { AppSwitcherCover } from './AppSwitcherCover.tsx';
import { LockScreen } from './LockScreen.tsx';

/** Covers sheets and the PIN prompt too. iOS cannot present a modal while another one is open. */
function Overlay({ children }: { children: ReactNode }): ReactNode {
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>{children}</FullWindowOverlay>
  ) : (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={() => BackHandler.exitApp()}>
      {children}
    </Modal>
  );
}

/** The device's own check unlocks only the cached view, so the first response from the server locks the app again. */
function OfflineUnlockMonitor(): null {
  const { setLockStatus } = useAppLock();
  const { isFetchedAfterMount, isSuccess } = useWallet();
  useEffect(() => {
    if (isFetchedAfterMount && isSuccess) {
      setLockStatus('locked');
    }
  }, [isFetchedAfterMount, isSuccess, setLockStatus]);
  return null;
}

interface AppLockGateProps {
  /** On Android, hiding the app switcher's preview also blocks screenshots. */
  allowsScreenshots: boolean;
  children: ReactNode;
}

/** Mounts `children` at the first unlock. A later lock only hides them, so that the user resumes on the same screen. */
export function AppLockGate({ allowsScreenshots, children }: AppLockGateProps): ReactNode {
  const { lockStatus } = useAppLock();
  const isLocked = lockStatus === 'locked';
  const [wasUnlocked, setWasUnlocked] = useState(false);
  if (!isLocked && !wasUnlocked) {
    setWasUnlocked(true);
  }

  if (!wasUnlocked) {
    return <LockScreen />;
  }
  return (
    <>
      <View aria-hidden={isLocked} collapsable={false} style={{ flex: 1, opacity: isLocked ? 0 : 1 }}>
        {children}
      </View>
      {!allowsScreenshots && <AppSwitcherCover />}
      {lockStatus === 'unlockedOffline' && <OfflineUnlockMonitor />}
      {isLocked && (
        <Overlay>
          <LockScreen />
        </Overlay>
      )}
    </>
  );
}
