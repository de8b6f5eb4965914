import type { SessionStatus } from '@wallet/api';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { SetPinScreen, UnlockScreen } from '../features/sign-in/index.ts';
import { HelpScreen } from '../features/support/index.ts';
import { useOpenTerminal } from '../session/cashier-mode.ts';
import { useSession } from '../session/session-store.ts';
import { useRefreshNextStep } from '../session/use-refresh-next-step.ts';
import { useSignOut } from '../session/use-sign-out.ts';
import { buildHeaderButton } from '../ui/header-options.tsx';
import type { IconButtonProps } from '../ui/IconButton.tsx';
import { renderIdentityScreens } from './identity-screens.tsx';
import { Stack, useStackOptions } from './stack.ts';

/** These have no screen to go back to, so their header button is `useExitButton`. */
const FIRST_SCREEN_NAMES = ['IdentityDetails', 'SetPin', 'Unlock'];

/** Returns the button that goes back to the cashier's terminal, or signs out if there is none. */
function useExitButton(): IconButtonProps {
  const { t } = useTranslation();
  const terminalId = useSession()?.previousTerminalId;
  const opening = useOpenTerminal();
  const signOut = useSignOut(t(terminalId ? 'cashier.reopenFailed' : 'signIn.leaveMessage'));
  return terminalId
    ? {
        icon: ArrowLeft,
        label: t('cashier.backToTerminal'),
        onPress: () => opening.mutate(terminalId, { onError: signOut }),
      }
    : { icon: X, label: t('common.signOut'), onPress: signOut };
}

export function OnboardingNavigator({ nextStep }: Pick<SessionStatus, 'nextStep'>): ReactNode {
  const { defaultOptions } = useStackOptions();
  const exitOptions = buildHeaderButton('left', useExitButton());
  const refreshNextStep = useRefreshNextStep();
  useEffect(refreshNextStep, [refreshNextStep]);

  return (
    <Stack.Navigator
      screenOptions={(props) => ({
        ...defaultOptions(props),
        ...(FIRST_SCREEN_NAMES.includes(props.route.name) && exitOptions),
      })}
    >
      {nextStep === 'identity' && renderIdentityScreens()}
      {nextStep === 'setPin' && <Stack.Screen name="SetPin" component={SetPinScreen} />}
      {nextStep === 'unlock' && <Stack.Screen name="Unlock" component={UnlockScreen} />}
      <Stack.Screen name="Help" component={HelpScreen} navigationKey={nextStep} />
    </Stack.Navigator>
  );
}
