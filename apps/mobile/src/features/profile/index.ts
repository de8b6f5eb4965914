export { ChangePhoneCodeScreen, ChangePhoneScreen } from './ChangePhoneScreens.tsx';
export { ChangePinScreen } from './ChangePinScreen.tsx';
export { ChangeUsernameScreen } from './ChangeUsernameScreen.tsx';
export { LimitsScreen } from './LimitsScreen.tsx';
export { PersonalDetailsScreen } from './PersonalDetailsScreen.tsx';
export { LanguageScreen, ThemeScreen } from './PreferenceScreens.tsx';
export { ProfileScreen } from './ProfileScreen.tsx';
