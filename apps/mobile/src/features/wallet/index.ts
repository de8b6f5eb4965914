export { getBalanceName } from './get-balance-name.ts';
export { OfflineBanner } from './OfflineBanner.tsx';
export { buildLedgerKey, useIsFrozen, useIsOffline, usePolledQuery, useRefreshLedger, useWallet } from './queries.ts';
export { useAccountRestriction, usePaymentRestriction } from './restrictions.ts';
export { SettingsForm } from './SettingsForm.tsx';
export { useDiscardConfirmation } from './use-discard-confirmation.ts';
export { useWalletSelector } from './use-wallet-selector.ts';
export { WalletPoller } from './WalletPoller.tsx';
export { WalletScreen } from './WalletScreen.tsx';
