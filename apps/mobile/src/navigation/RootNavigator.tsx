import { DefaultTheme, NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import type { Theme } from '@wallet/presentation';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useDevice } from '../device/device-services.ts';
import { AppLockGate } from '../features/app-lock/index.ts';
import { useEraseCashCodesAtSignOut } from '../features/atms/index.ts';
import type { RouteParams } from '../routes/index.ts';
import type { InterruptedFlow } from '../routes/interrupted-flow.ts';
import { useAppLock } from '../session/app-lock.tsx';
import { PinPromptProvider } from '../session/PinPromptProvider.tsx';
import { useSession } from '../session/session-store.ts';
import { useTheme } from '../ui/theme.ts';
import { CashierNavigator } from './CashierNavigator.tsx';
import { OnboardingNavigator } from './OnboardingNavigator.tsx';
import { RecoveryNavigator } from './RecoveryNavigator.tsx';
import { SignedOutNavigator } from './SignedOutNavigator.tsx';
import { PendingLinkContext } from './use-open-pending-link.ts';
import { UserNavigator } from './UserNavigator.tsx';

/** People share these screens as screenshots, and none shows a balance. */
const SCREENSHOT_ROUTE_NAMES = [
  'Receive',
  'PaymentResult',
  'SendResult',
  'TransactionDetail',
  'SaleReceipt',
  'TaxResult',
  'TaxReceipt',
] satisfies (keyof RouteParams)[];

function toNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  const { primary, background, text, border, danger } = colors;
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { primary, background, card: background, text, border, notification: danger },
  };
}

function RoleNavigator({ allowsScreenshots }: { allowsScreenshots: boolean }): ReactNode {
  const session = useSession();
  useEraseCashCodesAtSignOut();
  if (!session) {
    return <SignedOutNavigator />;
  }
  if (session.recoveryType) {
    return (
      <PinPromptProvider key={session.recoveryType}>
        <RecoveryNavigator type={session.recoveryType} />
      </PinPromptProvider>
    );
  }
  if (session.role === 'cashier') {
    return <CashierNavigator />;
  }
  if (session.nextStep !== 'home') {
    return <OnboardingNavigator nextStep={session.nextStep} />;
  }
  return (
    <AppLockGate allowsScreenshots={allowsScreenshots}>
      <UserNavigator />
    </AppLockGate>
  );
}

export function RootNavigator({ initialState }: { initialState: InterruptedFlow | undefined }): ReactNode {
  const theme = useTheme();
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);
  const { links, splashScreen } = useDevice();
  const [url, setUrl] = useState<string | null>(null);
  const [allowsScreenshots, setAllowsScreenshots] = useState(false);
  const isLocked = useAppLock().lockStatus === 'locked';
  const pendingLink = useMemo(() => ({ url: isLocked ? null : url, clearUrl: () => setUrl(null) }), [isLocked, url]);
  useEffect(() => links.subscribe(setUrl), [links]);

  return (
    <PendingLinkContext value={pendingLink}>
      <NavigationContainer
        initialState={initialState}
        theme={navigationTheme}
        onReady={splashScreen.hide}
        onStateChange={(state) =>
          setAllowsScreenshots(SCREENSHOT_ROUTE_NAMES.some((name) => name === state?.routes.at(-1)?.name))
        }
      >
        <RoleNavigator allowsScreenshots={allowsScreenshots} />
      </NavigationContainer>
    </PendingLinkContext>
  );
}
