export { insertNationalIdHyphen } from './identity-form.ts';
export { IdentityDetailsScreen } from './IdentityDetailsScreen.tsx';
export { IdentityStatusScreen } from './IdentityStatusScreen.tsx';
export { IdPhotoScreen, IdPhotoStep } from './IdPhotoScreen.tsx';
export { KYC_APPEARANCES } from './kyc-appearance.ts';
export { KycBadge } from './KycBadge.tsx';
export { LastPhotoStep } from './LastPhotoStep.tsx';
export { SelfieScreen } from './SelfieScreen.tsx';
export { StepProgress } from './StepProgress.tsx';
