export { DeletionRequestedScreen } from './DeletionRequestedScreen.tsx';
export { DeletionScreen } from './DeletionScreen.tsx';
export { PrivacyScreen } from './PrivacyScreen.tsx';
