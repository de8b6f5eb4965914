export { LostPhoneScreen } from './LostPhoneScreen.tsx';
export { RecoveryNationalIdScreen } from './RecoveryNationalIdScreen.tsx';
export { RecoveryIdPhotoScreen, RecoverySelfieScreen } from './RecoveryPhotoScreens.tsx';
export { RecoveryPinScreen } from './RecoveryPinScreen.tsx';
export { RecoveryScreen } from './RecoveryScreen.tsx';
