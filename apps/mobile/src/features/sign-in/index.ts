export { CodeForm } from './CodeForm.tsx';
export { NewPinStep } from './NewPinStep.tsx';
export { PhoneForm } from './PhoneForm.tsx';
export { PhoneScreen } from './PhoneScreen.tsx';
export { SetPinScreen } from './SetPinScreen.tsx';
export { SignInCodeScreen } from './SignInCodeScreen.tsx';
export { UnlockScreen } from './UnlockScreen.tsx';
export { WelcomeScreen } from './WelcomeScreen.tsx';
