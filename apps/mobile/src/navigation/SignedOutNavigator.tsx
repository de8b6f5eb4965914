import { type ReactNode, useEffect } from 'react';
import { useUnconfirmedPayments } from '../features/payments/index.ts';
import { PhoneScreen, SignInCodeScreen, WelcomeScreen } from '../features/sign-in/index.ts';
import { NO_HEADER_OPTIONS, Stack, useStackOptions } from './stack.ts';

export function SignedOutNavigator(): ReactNode {
  const unconfirmedPayments = useUnconfirmedPayments();
  useEffect(() => void unconfirmedPayments.removeVoidPayments(), [unconfirmedPayments]);

  return (
    <Stack.Navigator screenOptions={useStackOptions().defaultOptions}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} options={NO_HEADER_OPTIONS} />
      <Stack.Screen name="Phone" component={PhoneScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
    </Stack.Navigator>
  );
}
