import type { Recovery } from '@wallet/api';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  RecoveryIdPhotoScreen,
  RecoveryNationalIdScreen,
  RecoveryPinScreen,
  RecoveryScreen,
  RecoverySelfieScreen,
} from '../features/recovery/index.ts';
import { SignInCodeScreen } from '../features/sign-in/index.ts';
import { HelpScreen } from '../features/support/index.ts';
import { useSession, useSetRecoveryType } from '../session/session-store.ts';
import { useSignOut } from '../session/use-sign-out.ts';
import { buildHeaderButton } from '../ui/header-options.tsx';
import { Stack, useStackOptions } from './stack.ts';

/** A session in recovery has no route to a wallet. */
export function RecoveryNavigator({ type }: Pick<Recovery, 'type'>): ReactNode {
  const { t } = useTranslation();
  const setRecoveryType = useSetRecoveryType();
  const signOut = useSignOut(t('recovery.leaveMessage'));
  const isUnlockedSession = useSession()?.nextStep === 'home';
  const exitAction =
    type === 'forgotPin' || isUnlockedSession
      ? { label: t('common.close'), onPress: () => setRecoveryType(undefined) }
      : { label: t('common.signOut'), onPress: signOut };
  return (
    <Stack.Navigator screenOptions={useStackOptions().defaultOptions}>
      <Stack.Screen
        name="Recovery"
        component={RecoveryScreen}
        initialParams={{ type }}
        options={buildHeaderButton('left', { icon: X, ...exitAction })}
      />
      {/* The verified code replaces the session, which removes this screen. */}
      {isUnlockedSession && <Stack.Screen name="SignInCode" component={SignInCodeScreen} />}
      <Stack.Screen name="RecoveryNationalId" component={RecoveryNationalIdScreen} />
      <Stack.Screen name="RecoveryIdPhoto" component={RecoveryIdPhotoScreen} />
      <Stack.Screen name="RecoverySelfie" component={RecoverySelfieScreen} />
      <Stack.Screen name="RecoveryPin" component={RecoveryPinScreen} />
      <Stack.Screen name="Help" component={HelpScreen} />
    </Stack.Navigator>
  );
}
