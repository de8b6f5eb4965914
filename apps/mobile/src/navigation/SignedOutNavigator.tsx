import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';
import { useDevice } from '../device/device-services.ts';
import { useUnconfirmedPayments } from '../features/payments/index.ts';
import { DeletionRequestedScreen } from '../features/privacy/index.ts';
import { LostPhoneScreen } from '../features/recovery/index.ts';
import { PhoneScreen, SignInCodeScreen, WelcomeScreen } from '../features/sign-in/index.ts';
import { HelpScreen } from '../features/support/index.ts';
import { useSessionStore } from '../session/session-store.ts';
import { NO_HEADER_OPTIONS, Stack, useStackOptions } from './stack.ts';

export function SignedOutNavigator(): ReactNode {
  const unconfirmedPayments = useUnconfirmedPayments();
  const dueAt = useStore(useSessionStore(), (state) => state.deletionDueAt);
  useEffect(() => void unconfirmedPayments.removeVoidPayments(), [unconfirmedPayments]);

  // After an offline sign-out the server still has the push token. A failure here is retried at the next start.
  const { documents, notifications } = useDevice();
  useEffect(() => {
    documents.deleteSharedFiles();
    notifications.unregisterDevice().catch(() => undefined);
  }, [documents, notifications]);

  return (
    <Stack.Navigator screenOptions={useStackOptions().defaultOptions}>
      {dueAt ? (
        <Stack.Screen
          name="DeletionRequested"
          component={DeletionRequestedScreen}
          initialParams={{ dueAt }}
          options={NO_HEADER_OPTIONS}
        />
      ) : (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} options={NO_HEADER_OPTIONS} />
          <Stack.Screen name="Phone" component={PhoneScreen} />
          <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
          <Stack.Screen name="LostPhone" component={LostPhoneScreen} />
          <Stack.Screen name="Help" component={HelpScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
