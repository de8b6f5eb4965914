import type { Wallet, WalletSelector } from '../schemas/index.ts';
import type { SendRequest } from './send-request.ts';

export interface WalletsClient {
  getWallet: (query?: WalletSelector) => Promise<Wallet>;
}

export function createWalletsClient(sendRequest: SendRequest): WalletsClient {
  return {
    getWallet: (query) => sendRequest('GET', '/wallet', { query }),
  };
}
