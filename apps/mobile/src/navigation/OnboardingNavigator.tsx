import type { SessionStatus } from '@wallet/api';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { SetPinScreen, UnlockScreen } from '../features/sign-in/index.ts';
import { useRefreshNextStep } from '../session/use-refresh-next-step.ts';
import { useSignOut } from '../session/use-sign-out.ts';
import { buildHeaderButton } from '../ui/header-options.tsx';
import { renderIdentityScreens } from './identity-screens.tsx';
import { Stack, useStackOptions } from './stack.ts';

/** These have no screen to go back to, so their header button signs out. */
const FIRST_SCREEN_NAMES = ['IdentityDetails', 'SetPin', 'Unlock'];

export function OnboardingNavigator({ nextStep }: Pick<SessionStatus, 'nextStep'>): ReactNode {
  const { t } = useTranslation();
  const { defaultOptions } = useStackOptions();
  const signOut = useSignOut(t('signIn.leaveMessage'));
  const signOutOptions = buildHeaderButton('left', { icon: X, label: t('common.signOut'), onPress: signOut });
  const refreshNextStep = useRefreshNextStep();
  useEffect(refreshNextStep, [refreshNextStep]);

  return (
    <Stack.Navigator
      screenOptions={(props) => ({
        ...defaultOptions(props),
        ...(FIRST_SCREEN_NAMES.includes(props.route.name) && signOutOptions),
      })}
    >
      {nextStep === 'identity' && renderIdentityScreens()}
      {nextStep === 'setPin' && <Stack.Screen name="SetPin" component={SetPinScreen} />}
      {nextStep === 'unlock' && <Stack.Screen name="Unlock" component={UnlockScreen} />}
    </Stack.Navigator>
  );
}
