import { DARK_THEME, LIGHT_THEME } from '@wallet/presentation';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { type ApiServices, ApiServicesContext } from './api/api-services.ts';
import { InsecureApiScreen } from './api/InsecureApiScreen.tsx';
import { QueryProvider } from './api/QueryProvider.tsx';
import { createServerClock, ServerClockContext } from './api/server-clock.ts';
import { DeviceContext, type DeviceServices, useDevice } from './device/device-services.ts';
import {
  loadUnconfirmedPayments,
  type UnconfirmedPayments,
  UnconfirmedPaymentsContext,
} from './features/payments/index.ts';
import { I18nProvider } from './i18n/I18nProvider.tsx';
import { RootNavigator } from './navigation/RootNavigator.tsx';
import { AppLockProvider } from './session/app-lock.tsx';
import { loadSessionStore, SessionContext, type SessionStore } from './session/session-store.ts';
import { loadPreferencesStore, PreferencesContext, type PreferencesStore, usePreference } from './state/preferences.ts';
import { ThemeContext } from './ui/theme.ts';
import { useAppFonts } from './ui/use-app-fonts.ts';

/** Renders `children` once the stored state and the fonts are loaded. The splash screen covers the wait. */
function StoredStateProvider({ children }: { children: ReactNode }): ReactNode {
  const { secureStorage, storage } = useDevice();
  const [stores, setStores] = useState<[SessionStore, PreferencesStore, UnconfirmedPayments] | null>(null);
  const areFontsReady = useAppFonts();

  useEffect(() => {
    void Promise.all([
      loadSessionStore(secureStorage),
      loadPreferencesStore(storage),
      loadUnconfirmedPayments(storage),
    ]).then(setStores);
  }, [secureStorage, storage]);

  if (!stores || !areFontsReady) {
    return null;
  }
  const [sessionStore, preferencesStore, unconfirmedPayments] = stores;
  return (
    <SessionContext value={sessionStore}>
      <PreferencesContext value={preferencesStore}>
        <UnconfirmedPaymentsContext value={unconfirmedPayments}>{children}</UnconfirmedPaymentsContext>
      </PreferencesContext>
    </SessionContext>
  );
}

function UiProvider({ children }: { children: ReactNode }): ReactNode {
  const { appearance } = useDevice();
  const [chosenColorScheme] = usePreference('colorScheme');
  const deviceColorScheme = useColorScheme();
  useEffect(() => appearance.setColorScheme(chosenColorScheme), [appearance, chosenColorScheme]);
  const theme = (chosenColorScheme ?? deviceColorScheme) === 'dark' ? DARK_THEME : LIGHT_THEME;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style={theme.isDark ? 'light' : 'dark'} />
          <ThemeContext value={theme}>
            <I18nProvider>{children}</I18nProvider>
          </ThemeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

interface AppProps {
  services: DeviceServices & ApiServices;
  /** Permits an unencrypted API address. Without it, the app sends no request to such an address. */
  allowsPlainHttp?: boolean;
}

export function App({ services, allowsPlainHttp = false }: AppProps): ReactNode {
  const isApiUrlAllowed = (allowsPlainHttp ? /^https?:\/\//i : /^https:\/\//i).test(services.apiUrl);
  const [serverClock] = useState(() => createServerClock(services.clock));
  return (
    <DeviceContext value={services}>
      <ApiServicesContext value={services}>
        <ServerClockContext value={serverClock}>
          <StoredStateProvider>
            <UiProvider>
              {isApiUrlAllowed ? (
                <QueryProvider>
                  <AppLockProvider>
                    <RootNavigator />
                  </AppLockProvider>
                </QueryProvider>
              ) : (
                <InsecureApiScreen />
              )}
            </UiProvider>
          </StoredStateProvider>
        </ServerClockContext>
      </ApiServicesContext>
    </DeviceContext>
  );
}
