import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { FrozenWalletScreen, ServiceStatusScreen } from '../features/availability/index.ts';
import { DevicesScreen } from '../features/devices/index.ts';
import { IdentityStatusScreen } from '../features/identity/index.ts';
import { NotificationsScreen } from '../features/notifications/index.ts';
import { DeletionScreen, PrivacyScreen } from '../features/privacy/index.ts';
import {
  ChangePhoneCodeScreen,
  ChangePhoneScreen,
  ChangePinScreen,
  ChangeUsernameScreen,
  LanguageScreen,
  LimitsScreen,
  PersonalDetailsScreen,
  ThemeScreen,
} from '../features/profile/index.ts';
import { HelpScreen } from '../features/support/index.ts';
import { SHEET_OPTIONS, Stack } from './stack.ts';

/** The screens that open from Profile and from Home's banner. */
export function renderAccountScreens(t: TFunction): ReactNode {
  return (
    <>
      <Stack.Screen
        name="PersonalDetails"
        component={PersonalDetailsScreen}
        options={{ title: t('profile.details') }}
      />
      <Stack.Screen name="IdentityStatus" component={IdentityStatusScreen} options={{ title: t('profile.identity') }} />
      <Stack.Screen name="ChangeUsername" component={ChangeUsernameScreen} />
      <Stack.Screen name="ChangePhone" component={ChangePhoneScreen} />
      <Stack.Screen name="ChangePhoneCode" component={ChangePhoneCodeScreen} />
      <Stack.Screen name="ChangePin" component={ChangePinScreen} options={{ title: t('profile.changePin') }} />
      <Stack.Screen name="Devices" component={DevicesScreen} options={{ title: t('devices.title') }} />
      <Stack.Screen name="Limits" component={LimitsScreen} options={{ title: t('profile.limits.title') }} />
      <Stack.Screen
        name="Notifications"
        component={NotificationsScreen}
        options={{ title: t('notifications.title') }}
      />
      <Stack.Screen name="Language" component={LanguageScreen} options={SHEET_OPTIONS} />
      <Stack.Screen name="Theme" component={ThemeScreen} options={SHEET_OPTIONS} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} options={{ title: t('privacy.title') }} />
      <Stack.Screen name="Deletion" component={DeletionScreen} options={{ title: t('deletion.title') }} />
      <Stack.Screen name="Help" component={HelpScreen} />
      <Stack.Screen name="FrozenWallet" component={FrozenWalletScreen} />
      <Stack.Screen name="ServiceStatus" component={ServiceStatusScreen} options={{ title: t('pauses.title') }} />
    </>
  );
}
