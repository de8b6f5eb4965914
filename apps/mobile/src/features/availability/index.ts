export { FreezeGate, FrozenWalletBanner, FrozenWalletScreen } from './FrozenWallet.tsx';
export { PauseBanner, PauseSummary } from './PauseBanners.tsx';
export { PausedView, PauseGate } from './PausedView.tsx';
export { useDescribePause, usePause, usePauses } from './pauses.ts';
export { PaymentGate } from './PaymentGate.tsx';
export { ServiceStatusScreen } from './ServiceStatusScreen.tsx';
