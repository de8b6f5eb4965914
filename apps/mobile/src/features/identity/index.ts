export { IdentityDetailsScreen } from './IdentityDetailsScreen.tsx';
export { IdentityStatusScreen } from './IdentityStatusScreen.tsx';
export { IdPhotoScreen } from './IdPhotoScreen.tsx';
export { KycBadge } from './KycBadge.tsx';
export { SelfieScreen } from './SelfieScreen.tsx';
export { StepProgress } from './StepProgress.tsx';
