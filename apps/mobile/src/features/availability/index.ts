export { FreezeGate, FrozenWalletBanner, FrozenWalletScreen } from './FrozenWallet.tsx';
export { PauseBanner, PauseSummary } from './PauseBanners.tsx';
export { PausedView, PauseGate, PauseReason } from './PausedView.tsx';
export { usePause, usePauses } from './pauses.ts';
export { PaymentGate } from './PaymentGate.tsx';
export { ServiceStatusScreen } from './ServiceStatusScreen.tsx';
