export { LanguageScreen } from './LanguageScreen.tsx';
export { ProfileScreen } from './ProfileScreen.tsx';
