import type {
  Bank,
  BankAccount,
  BankAccountRequest,
  BankTransferRequest,
  Page,
  Transaction,
  WalletSelector,
  WithdrawalLimit,
} from '../schemas/index.ts';
import type { SendRequest } from './send-request.ts';

export interface BanksClient {
  listBanks: () => Promise<Page<Bank>>;
  listBankAccounts: (query?: WalletSelector) => Promise<Page<BankAccount>>;
  linkBankAccount: (body: BankAccountRequest) => Promise<BankAccount>;
  removeBankAccount: (id: string) => Promise<void>;
  createBankTransfer: (body: BankTransferRequest) => Promise<Transaction>;
  getWithdrawalLimit: (query?: WalletSelector) => Promise<WithdrawalLimit>;
}

export function createBanksClient(sendRequest: SendRequest): BanksClient {
  return {
    listBanks: () => sendRequest('GET', '/banks'),
    listBankAccounts: (query) => sendRequest('GET', '/bank/accounts', { query }),
    linkBankAccount: (body) => sendRequest('POST', '/bank/accounts', { body }),
    removeBankAccount: (id) => sendRequest('DELETE', `/bank/accounts/${id}`),
    createBankTransfer: (body) => sendRequest('POST', '/bank/transfers', { body }),
    getWithdrawalLimit: (query) => sendRequest('GET', '/limits/withdrawal', { query }),
  };
}
