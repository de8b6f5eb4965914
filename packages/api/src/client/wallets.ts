import type { Wallet, WalletSelector, WalletUpdate } from '../schemas/index.ts';
import type { SendRequest } from './send-request.ts';

export interface WalletsClient {
  getWallet: (query?: WalletSelector) => Promise<Wallet>;
  updateWallet: (body: WalletUpdate) => Promise<Wallet>;
}

export function createWalletsClient(sendRequest: SendRequest): WalletsClient {
  return {
    getWallet: (query) => sendRequest('GET', '/wallet', { query }),
    updateWallet: (body) => sendRequest('PATCH', '/wallet', { body }),
  };
}
