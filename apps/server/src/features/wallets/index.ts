export { createWallet } from './create-wallet.ts';
export { registerWalletRoutes } from './routes.ts';
export { changeUsername } from './usernames.ts';
