export { BusinessCodeScreen } from './BusinessCodeScreen.tsx';
export { BusinessMenuScreen } from './BusinessMenuScreen.tsx';
export { BusinessScreen } from './BusinessScreen.tsx';
export { BusinessSettingsScreen } from './BusinessSettingsScreen.tsx';
export { BusinessVerificationScreen, TaxCardPhotoScreen } from './BusinessVerificationScreens.tsx';
export { CreateBusinessScreen } from './CreateBusinessScreen.tsx';
export { OwnerChargeScreen } from './OwnerChargeScreen.tsx';
export { OwnerTransferScreen } from './OwnerTransferScreen.tsx';
