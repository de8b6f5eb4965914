export { ActivationPage } from './ActivationPage.tsx';
export { PasswordDialog } from './PasswordDialog.tsx';
export { SignInPage } from './SignInPage.tsx';
export { useSessionRenewal } from './use-session-renewal.ts';
export { useSignOut } from './use-sign-out.ts';
