export { createWallet } from './create-wallet.ts';
export { buildLightningAddress } from './lightning-address.ts';
export { findParty, getParty, toRecipient, type WalletParty } from './parties.ts';
export { registerWalletRoutes } from './routes.ts';
export { changeUsername } from './usernames.ts';
