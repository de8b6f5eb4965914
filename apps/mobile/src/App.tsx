import { DARK_THEME, LIGHT_THEME } from '@wallet/presentation';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { type ApiServices, ApiServicesContext } from './api/api-services.ts';
import { InsecureApiScreen } from './api/InsecureApiScreen.tsx';
import { isAllowedApiUrl } from './api/is-allowed-api-url.ts';
import { QueryProvider } from './api/QueryProvider.tsx';
import { loadServerClock, type ServerClock, ServerClockContext } from './api/server-clock.ts';
import { DeviceContext, type DeviceServices, useDevice } from './device/device-services.ts';
import {
  loadUnconfirmedPayments,
  type UnconfirmedPayments,
  UnconfirmedPaymentsContext,
} from './features/payments/index.ts';
import { I18nProvider } from './i18n/I18nProvider.tsx';
import { RootNavigator } from './navigation/RootNavigator.tsx';
import { consumeInterruptedFlow, type InterruptedFlow } from './routes/interrupted-flow.ts';
import { AppLockProvider } from './session/app-lock.tsx';
import { loadSessionStore, SessionContext, type SessionStore } from './session/session-store.ts';
import { loadPreferencesStore, PreferencesContext, type PreferencesStore, usePreference } from './state/preferences.ts';
import { ThemeContext } from './ui/theme.ts';
import { useAppFonts } from './ui/use-app-fonts.ts';

interface StoredState {
  sessionStore: SessionStore;
  preferencesStore: PreferencesStore;
  unconfirmedPayments: UnconfirmedPayments;
  serverClock: ServerClock;
  interruptedFlow: InterruptedFlow | undefined;
}

async function loadStoredState(device: DeviceServices): Promise<StoredState> {
  const { clock, secureStorage, storage } = device;
  const [sessionStore, preferencesStore, unconfirmedPayments, serverClock, interruptedFlow] = await Promise.all([
    loadSessionStore(secureStorage),
    loadPreferencesStore(storage),
    loadUnconfirmedPayments(storage),
    loadServerClock(clock, storage),
    consumeInterruptedFlow(device),
  ]);
  return { sessionStore, preferencesStore, unconfirmedPayments, serverClock, interruptedFlow };
}

function StoredStateProvider({ state, children }: { state: StoredState; children: ReactNode }): ReactNode {
  return (
    <SessionContext value={state.sessionStore}>
      <PreferencesContext value={state.preferencesStore}>
        <UnconfirmedPaymentsContext value={state.unconfirmedPayments}>
          <ServerClockContext value={state.serverClock}>{children}</ServerClockContext>
        </UnconfirmedPaymentsContext>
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

export function App({ services }: { services: DeviceServices & ApiServices }): ReactNode {
  const [storedState, setStoredState] = useState<StoredState | null>(null);
  const areFontsReady = useAppFonts();
  useEffect(() => void loadStoredState(services).then(setStoredState), [services]);

  // The splash screen covers this wait.
  if (!storedState || !areFontsReady) {
    return null;
  }
  return (
    <DeviceContext value={services}>
      <ApiServicesContext value={services}>
        <StoredStateProvider state={storedState}>
          <UiProvider>
            {isAllowedApiUrl(services.apiUrl) ? (
              <QueryProvider>
                <AppLockProvider>
                  <RootNavigator initialState={storedState.interruptedFlow} />
                </AppLockProvider>
              </QueryProvider>
            ) : (
              <InsecureApiScreen />
            )}
          </UiProvider>
        </StoredStateProvider>
      </ApiServicesContext>
    </DeviceContext>
  );
}
