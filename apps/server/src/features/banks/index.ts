export { listBankAccounts } from './bank-accounts.ts';
export { createBankTransfer } from './create-bank-transfer.ts';
export { inspectBankTransfer } from './inspect-bank-transfer.ts';
export { getHolderDocumentNumber, linkBankAccount } from './link-bank-account.ts';
export { BANK_TRANSFER_PROCESSOR } from './process-bank-transfer.ts';
export { registerBankRoutes } from './routes.ts';
